import { isListenerPronoun, isPersonalPronoun } from '../../compose/cleanTokens.js';
import { removeMatches } from '../../text/patterns.js';
import { createToken, isVerb, isWord, splitBefore, splitClauses } from '../../text/tokens.js';
import { applyFigureCorrection } from '../applyFigureCorrection.js';
import { addContinuation, trimClause } from './addContinuation.js';
import { findAgentTokens } from './findAgentTokens.js';
import { lexicon } from './lexicon.js';
import { removeTaskPadding } from './removeTaskPadding.js';
import { getVerbClass } from './wordClasses.js';

const { patterns, words } = lexicon;

const isFinite = (token) => isVerb(token) && !['participle', 'zuInfinitive'].includes(token.form);

/** Finds the verb that carries the meaning, and puts a separated particle back on it. */
function readMainVerb(conjunct, hasAgent) {
  const verbs = conjunct.filter(isVerb);
  const token =
    verbs.findLast(({ pos, lemma }) => pos === 'VERB' && !['lassen', 'tun'].includes(lemma)) ??
    verbs.at(-1);
  const isState = words.modal.has(token.lemma) || (words.stateVerb.has(token.lemma) && !hasAgent);
  const particle = conjunct.findLast(
    (candidate, index) =>
      words.particle.has(candidate.text) &&
      (index > conjunct.indexOf(token) || (isState && verbs.length > 1)) &&
      ['ADP', 'DATE', 'CCONJ', 'AUX', undefined].includes(conjunct[index + 1]?.pos),
  );
  const isRequired = token.lemma !== 'sein' || verbs.length > 1;
  const impliedVerb = isState && isRequired && lexicon.maps.verbByParticle.get(particle?.norm);
  if (impliedVerb || words.modal.has(token.lemma)) return { token, particle, verb: impliedVerb };
  const prefix = token.pos === 'VERB' ? particle?.norm : undefined;
  return { token, particle, verb: (prefix ?? '') + token.lemma };
}

/** "Ich will einen Plan" and "ich möchte einen Plan sehen" ask for the plan. */
function isWish(clause, finiteVerb, verb) {
  return (
    ['wollen', 'mögen'].includes(finiteVerb?.lemma) &&
    [undefined, 'sehen', 'haben'].includes(verb) &&
    clause.some(({ isSubjectNoun }) => isSubjectNoun)
  );
}

function readConjunct(conjunct, agentTokens, hasAgent) {
  const { token, particle, verb } = readMainVerb(conjunct, hasAgent);
  const isKept = (candidate, index) =>
    !isVerb(candidate) &&
    candidate !== particle &&
    !agentTokens.includes(candidate) &&
    !(candidate.norm === 'um' && verb === 'kümmern') &&
    !(candidate.norm === 'zu' && isVerb(conjunct[index + 1]));
  const rest = removeMatches(removeTaskPadding(conjunct.filter(isKept)), patterns.padding);
  const isDelegated = token.lemma !== 'lassen' && conjunct.some(({ lemma }) => lemma === 'lassen');
  return { verb: isDelegated && verb ? `${verb} lassen` : verb, complement: trimClause(rest) };
}

/** "Bauen es aus und setzen es neu" becomes one action whose complement holds the first step. */
function joinConjuncts(conjuncts) {
  const meaningful = conjuncts.filter(
    ({ verb, complement }) =>
      verb &&
      getVerbClass(verb) !== 'travelling' &&
      !words.nonTaskVerb.has(verb) &&
      (!words.lightVerb.has(verb) || complement.some(({ isSubjectNoun }) => isSubjectNoun)),
  );
  const steps = meaningful.length > 0 ? meaningful : conjuncts.slice(-1);
  const earlier = steps
    .slice(0, -1)
    .flatMap(({ verb, complement }) => [
      ...complement,
      createToken(verb, { pos: 'VERB', endsStep: true }),
    ]);
  return { verb: steps.at(-1).verb, complement: [...earlier, ...steps.at(-1).complement] };
}

function readClause(clause, dueDate) {
  const finiteVerb = clause.find(isFinite);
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
  const isConjunctStart = (token, index) =>
    token.norm === 'und' &&
    clause.slice(0, index).some(({ pos }) => pos === 'VERB') &&
    splitBefore(clause.slice(index), ({ norm }) => norm === 'und')[0].some(isVerb);
  const conjuncts = splitBefore(clause, isConjunctStart);
  // "Die" is a thing in "die kommen raus", and a firm in "die kommen raus und messen".
  const hasAgent = agentTokens.some(({ norm }) => conjuncts.length > 1 || !words.anaphor.has(norm));
  const action = joinConjuncts(
    conjuncts.map((conjunct) => readConjunct(conjunct, agentTokens, hasAgent)),
  );
  const agent = agentTokens.findLast(({ kind }) => kind) ?? agentTokens.at(-1);
  if (isWish(clause, finiteVerb, action.verb))
    return { ...action, verb: 'liefern', isImplied: true, isLed: true };
  // "Sie bekommen den Plan" and "ich brauche den Plan" both mean that someone else supplies it.
  if (words.receivingVerb.has(action.verb) || words.needingVerb.has(action.verb)) {
    const isSupplier = action.verb === 'schulden';
    const isOwedToSpeaker = clause.some((token) => isPersonalPronoun(token, lexicon));
    const isPossession =
      action.verb === 'haben' &&
      finiteVerb?.form !== 'subjunctive' &&
      !(agent && isListenerPronoun(agent, lexicon));
    if (isPossession && !words.questionWord.has(clause[0].norm)) return undefined;
    return {
      ...action,
      verb: action.verb === 'fehlen' && !isOwedToSpeaker ? 'ergänzen' : 'liefern',
      isImplied: true,
      isLed: action.verb !== 'haben',
      agent: isSupplier ? agent : undefined,
    };
  }
  const isLed = Boolean(agent) || words.modal.has(finiteVerb?.lemma) || isPassive;
  return action.verb && { ...action, agent, isLed, isPassive };
}

/** Lists what a sentence says is to be done, each as `{ agent, verb, complement, isLed }`. */
export function listActions({ tokens, dueDate }) {
  return splitClauses(applyFigureCorrection(tokens, lexicon)).flatMap(
    (spokenClause, index, clauses) => {
      const clause = trimClause(spokenClause.filter(isWord));
      // The verb of a direct question comes second: "wann kommt der Plan".
      const isIndirectQuestion =
        words.questionWord.has(clause[0]?.norm) &&
        clause.length > 2 &&
        clause.findIndex(isVerb) > clause.length - 3 &&
        !isVerb(clause[1]) &&
        isVerb(clause.at(-1));
      const action =
        clause.some(isVerb) &&
        !isIndirectQuestion &&
        readClause(clause[0].pos === 'SCONJ' ? clause.slice(1) : clause, dueDate);
      return action
        ? {
            ...addContinuation(action, clauses.slice(index + 1)),
            clauseIndex: clause[0].clauseIndex,
          }
        : [];
    },
  );
}
