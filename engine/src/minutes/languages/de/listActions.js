import { isNounPhrase, readDirectObject } from '../../compose/actionParts.js';
import { isListenerPronoun, isPersonalPronoun } from '../../compose/cleanTokens.js';
import { isNoun, isVerb, isWord, splitClauses } from '../../text/tokens.js';
import { applyFigureCorrection } from '../applyFigureCorrection.js';
import { addContinuation, trimClause } from './addContinuation.js';
import { findAgentTokens } from './findAgentTokens.js';
import { lexicon } from './lexicon.js';
import { toPrepositionalPhrase } from './nounPhrases.js';
import { readMainVerb, readSteps } from './readSteps.js';

const { words } = lexicon;

const MAX_FINAL_VERB_COUNT = 2;

const isFinite = (token) => isVerb(token) && !['participle', 'zuInfinitive'].includes(token.form);

/** "Ich will einen Plan" and "ich möchte einen Plan sehen" ask for the plan. */
function isWish(clause, finiteVerb, verb) {
  return (
    ['wollen', 'mögen'].includes(finiteVerb?.lemma) &&
    [undefined, 'sehen', 'haben'].includes(verb) &&
    clause.some(({ isSubjectNoun }) => isSubjectNoun)
  );
}

/** "Ich müsste die Last wissen" asks to be told the load. */
const isWishToKnow = (finiteVerb, verb, agent) =>
  verb === 'wissen' &&
  ['müssen', 'wollen', 'mögen'].includes(finiteVerb?.lemma) &&
  ['ich', 'wir'].includes(agent?.norm);

/** "Die Bank will einen Plan" becomes "einen Plan für die Bank". */
function moveRecipient(complement, clause, finiteVerb) {
  const subject = clause.slice(0, clause.indexOf(finiteVerb));
  const object = complement.filter((token) => !subject.includes(token));
  const hasRecipient =
    isNounPhrase(subject, lexicon) &&
    complement.includes(subject.at(-1)) &&
    readDirectObject(object, lexicon).some(isNoun);
  return hasRecipient
    ? [...object, ...toPrepositionalPhrase('für', { tokens: subject })]
    : complement;
}

/** "Sie bekommen den Plan" and "ich brauche den Plan" both mean that someone else supplies it. */
function toSupplyAction({ agent, verb, complement }, clause, finiteVerb) {
  const isOwedToSpeaker = clause.some((token) => isPersonalPronoun(token, lexicon));
  const isPossession =
    verb === 'haben' &&
    finiteVerb?.form !== 'subjunctive' &&
    !(agent && isListenerPronoun(agent, lexicon));
  if (isPossession && !words.questionWord.has(clause[0].norm)) return undefined;
  return {
    agent: verb === 'schulden' ? agent : undefined,
    verb: verb === 'fehlen' && !isOwedToSpeaker ? 'ergänzen' : 'liefern',
    complement,
    isImplied: true,
    isLed: verb !== 'haben',
  };
}

/** Its verbs come last, whereas that of a direct question comes second: "wann kommt der Plan". */
function isIndirectQuestion(clause) {
  const verbIndex = clause.findIndex(isVerb);
  const endsInVerbs = isVerb(clause.at(-1)) && clause.length - verbIndex <= MAX_FINAL_VERB_COUNT;
  return words.questionWord.has(clause[0].norm) && verbIndex > 1 && endsInVerbs;
}

function readClause(clause, dueDate) {
  // The first word of "Kalkuliert ist ein Meter" only looks finite.
  const isFronted = clause[0]?.isParticiple && clause[1]?.pos === 'AUX';
  const finiteVerb = clause.slice(Number(Boolean(isFronted))).find(isFinite);
  const { token: mainVerb } = readMainVerb(clause);
  const hasLemma = (lemma) =>
    clause.some((token) => token !== mainVerb && isVerb(token) && token.lemma === lemma);
  const isParticiple = mainVerb.isParticiple && mainVerb !== finiteVerb;
  const isPassive =
    mainVerb.form === 'zuInfinitive'
      ? hasLemma('sein')
      : isParticiple && ['werden', 'sein', 'gehören'].some(hasLemma);
  const isPerfect =
    isParticiple && !['werden', 'gehören'].some(hasLemma) && !words.modal.has(finiteVerb?.lemma);
  if (finiteVerb?.form === 'past' && finiteVerb.lemma !== 'sollen') return undefined;
  const isPoliteRequest =
    finiteVerb?.form === 'subjunctive' && clause.some(({ norm }) => norm.startsWith('gern'));
  if (isPerfect && !isPoliteRequest && !clause.includes(dueDate)) return undefined;
  const agentTokens = isPassive ? [] : findAgentTokens(clause, finiteVerb);
  const action = readSteps(clause, agentTokens);
  const agent = agentTokens.findLast(({ kind }) => kind) ?? agentTokens.at(-1);
  if (isWish(clause, finiteVerb, action.verb))
    return {
      verb: 'liefern',
      complement: agent ? action.complement : moveRecipient(action.complement, clause, finiteVerb),
      isImplied: true,
      isLed: true,
    };
  if (isWishToKnow(finiteVerb, action.verb, agent))
    return { ...action, verb: 'mitteilen', isImplied: true, isLed: true };
  // "Es gibt keine Liste" states a fact.
  if (
    finiteVerb?.norm === 'gibt' &&
    action.verb === 'geben' &&
    clause.some(({ norm }) => norm === 'es')
  )
    return undefined;
  if (words.receivingVerb.has(action.verb) || words.needingVerb.has(action.verb))
    return toSupplyAction({ ...action, agent }, clause, finiteVerb);
  const isLed = Boolean(agent) || words.modal.has(finiteVerb?.lemma) || isPassive;
  return action.verb && { ...action, agent, isLed, isPassive };
}

/** Lists what a sentence says is to be done, each as `{ agent, verb, complement, isLed }`. */
export function listActions({ tokens, dueDate }) {
  return splitClauses(applyFigureCorrection(tokens, lexicon)).flatMap(
    (spokenClause, index, clauses) => {
      const clause = trimClause(spokenClause.filter(isWord));
      if (!clause.some(isVerb) || isIndirectQuestion(clause)) return [];
      const action = readClause(clause[0].pos === 'SCONJ' ? clause.slice(1) : clause, dueDate);
      return action
        ? {
            ...addContinuation(action, clauses.slice(index + 1)),
            clauseIndex: clause[0].clauseIndex,
          }
        : [];
    },
  );
}
