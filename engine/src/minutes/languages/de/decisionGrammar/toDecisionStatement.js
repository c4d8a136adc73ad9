import { createToken, isVerb, splitBefore, splitClauses } from '../../../text/tokens.js';
import { isInvertedCondition, measureLead, splitConjuncts } from '../../splitConjuncts.js';
import { lexicon } from '../lexicon.js';
import { neutralizeDeterminer, toMidSentence } from '../nounPhrases.js';
import { isPluralPhrase, readNounPhrase, toNominative } from './readNounPhrase.js';
import { readProposal } from './readProposal.js';
import { toAssertion } from './toAssertion.js';
import { toPassive } from './toPassive.js';

const { patterns, words } = lexicon;

const FINITE_PASSIVE_VERB = /^(?:wird|werden|bleibt|bleiben)$/;

/** A relative or conditional clause, which stays as it was spoken. */
function isDependent(clause) {
  const [first] = clause;
  const isVerbLast = isVerb(clause.at(-1)) && !clause.slice(0, 2).some(isVerb);
  const isRelativePronoun = first.pos === 'PRON' && words.article.has(first.norm);
  return (
    first.pos === 'SCONJ' ||
    (isVerbLast && (isRelativePronoun || words.dependentClauseWord.has(first.norm)))
  );
}

/** "Und" joins two clauses if each side has a verb, but not in "wird gebohrt und gerammt". */
function startsConjunct(tokens, index) {
  if (tokens[index].norm !== 'und') return false;
  const [following] = splitBefore(
    tokens.slice(index),
    ({ norm, opensClause }) => norm === 'und' || opensClause,
  );
  const preceding = splitClauses(tokens.slice(0, index)).at(-1);
  const sharesAuxiliary =
    preceding.some(({ lemma, form }) => lemma === 'werden' && form !== 'subjunctive') &&
    !following.some(({ norm }) => norm === 'wir');
  return following.some(isVerb) && preceding.some(({ pos }) => pos === 'VERB') && !sharesAuxiliary;
}

/** States a bare choice: "festgelegt wird Eiche". */
function toChoiceStatement(tokens) {
  const phrase = readNounPhrase(tokens);
  const choice = [
    ...(phrase.length > 0 ? toNominative(phrase) : []),
    ...tokens.slice(phrase.length),
  ];
  if (words.negativeDeterminer.has(tokens[0].norm)) return [createToken('es gibt'), ...tokens];
  return [createToken(isPluralPhrase(phrase) ? 'festgelegt werden' : 'festgelegt wird'), ...choice];
}

/** After a dependent clause the verb comes first: "Bis der Befund da ist, wird nicht gebaut". */
function toVerbFirst(clause) {
  const verbIndex = clause.findIndex(({ norm }) => FINITE_PASSIVE_VERB.test(norm));
  const subject = clause.slice(0, verbIndex).filter(({ pos }) => pos);
  return [clause[verbIndex], ...subject, ...clause.slice(verbIndex + 1)];
}

/** Rewrites one conjunct, given the `previous` ones. Returns its `clause` and what kind that is. */
function rewriteConjunct({ connective, body }, previous, isQuestion) {
  // What remains of "ich möchte, dass …" is the main clause.
  const isWish = previous.length === 0 && body[0].norm === 'dass';
  if (!isWish && isDependent(body)) return { clause: body, kind: 'dependent' };
  const isCoordinated = connective.at(-1)?.norm === 'und';
  const followsDependent = previous.length === 1 && previous[0].kind === 'dependent';
  const proposal = readProposal(body.slice(Number(isWish)));
  const passive =
    proposal && toPassive(proposal, isCoordinated && previous.at(-1)?.kind === 'passive');
  if (passive)
    return { clause: followsDependent ? toVerbFirst(passive) : passive, kind: 'passive' };
  const keepsOrder = followsDependent || isCoordinated;
  return {
    clause: keepsOrder ? body : toAssertion(body, isQuestion),
    kind: body.some(isVerb) ? 'clause' : 'fragment',
  };
}

/** Writes a spoken proposal or ruling as a statement. Returns its `tokens` and the `form` that it got. */
export function toDecisionStatement(spokenTokens, isQuestion) {
  const choice = spokenTokens.slice(measureLead(spokenTokens, patterns.choiceLead));
  const tokens = (choice.some(isVerb) ? spokenTokens : choice)
    .map(toMidSentence)
    .flatMap(neutralizeDeterminer);
  const conjuncts = splitConjuncts(tokens, (_, index) => startsConjunct(tokens, index));
  const [first, second] = conjuncts;
  const startsWithCondition =
    !isQuestion &&
    second?.connective.at(-1)?.norm === ',' &&
    isInvertedCondition(spokenTokens, second.body);
  const parts = startsWithCondition ? [{ ...first, clause: first.body, kind: 'dependent' }] : [];
  for (const conjunct of conjuncts.slice(parts.length))
    parts.push({ ...conjunct, ...rewriteConjunct(conjunct, parts, isQuestion) });
  const form = ['passive', 'clause'].find((name) => parts.some(({ kind }) => kind === name));
  if (form)
    return { form, tokens: parts.flatMap(({ connective, clause }) => [...connective, ...clause]) };
  const isChoice = parts[0]?.kind === 'fragment' && !['ADP', 'PRON'].includes(tokens[0].pos);
  return isChoice
    ? { form: 'choice', tokens: toChoiceStatement(tokens) }
    : { form: 'fragment', tokens };
}
