import { trimPhrase } from '../compose/cleanTokens.js';
import { isInvertedCondition, measureLead } from '../languages/splitConjuncts.js';
import { findMatches, hasMatch } from '../text/patterns.js';
import { isDate, isVerb, isWord } from '../text/tokens.js';
import { readClauses } from './readClauses.js';

const MAX_CLAUSE_COUNT = 4;
const PROVISO_LEAD_LENGTH = 3;

const isProviso = (words, lexicon) =>
  words.slice(0, PROVISO_LEAD_LENGTH).some(({ norm }) => lexicon.words.provisoWord.has(norm)) ||
  measureLead(words, lexicon.patterns.afterthought) > 0;

/** Whether a clause makes the next one conditional or doubtful: "and if it fails", "ich glaube nicht". */
function governsNextClause(words, nextWords, { patterns }) {
  const startsWithCondition = findMatches(words, patterns.conditionMarker).some(
    ({ start }) => start < PROVISO_LEAD_LENGTH,
  );
  return (
    startsWithCondition ||
    isInvertedCondition(words, nextWords) ||
    hasMatch(words, patterns.governingClause)
  );
}

/** A clause without a verb that adds a figure, a date or a circumstance: ", from eight". */
function isDetail(words) {
  const hasFigure = words.some((token) => token.pos === 'NUM' || isDate(token));
  return !words.some(isVerb) && (hasFigure || words[0]?.pos === 'ADP');
}

/** The indexes of the clauses before which a sentence can be cut without changing what it says. */
function listCutIndexes(clauses, lexicon) {
  const clauseWords = clauses.map((clause) => clause.filter(isWord));
  const isAttached = (words, index) =>
    isProviso(words, lexicon) ||
    isDetail(words) ||
    measureLead(words, lexicon.patterns.restrictiveClause) > 0 ||
    governsNextClause(clauseWords[index - 1], words, lexicon) ||
    (index === 1 && isProviso(clauseWords[0], lexicon));
  const indexes = [...clauses.keys()].filter(
    (index) => index === 0 || !isAttached(clauseWords[index], index),
  );
  return [...indexes, clauses.length];
}

/** The second clause of "cold only, or we'll have queues" is what the decision avoids. */
function includesConsequence({ before, kept }, { patterns }) {
  return kept
    .slice(before.length > 0 ? 0 : 1)
    .some((clause) => measureLead(clause.filter(isWord), patterns.avoidedConsequence) > 0);
}

/** "We settled on curtains, the blinds go" must not become "the blinds go". */
function omitsChoice({ before, kept }, { patterns }) {
  const namesChoice = (clause) =>
    hasMatch(clause, patterns.agreedChoice) && clause.some(({ isSubjectNoun }) => isSubjectNoun);
  return before.some(namesChoice) && !kept.some(namesChoice);
}

/** Each run of a sentence's clauses that could be its line, with the clauses `before` and `after` it. */
export function listExcerpts(sentence, lexicon) {
  const clauses = readClauses(sentence, lexicon);
  return listCutIndexes(clauses, lexicon)
    .flatMap((start, index, cutIndexes) =>
      cutIndexes.slice(index + 1, index + 1 + MAX_CLAUSE_COUNT).map((end) => ({
        tokens: trimPhrase(clauses.slice(start, end).flat(), lexicon),
        kept: clauses.slice(start, end),
        before: clauses.slice(0, start),
        after: clauses.slice(end),
      })),
    )
    .filter(({ tokens }) => tokens.length > 0)
    .filter((excerpt) => !includesConsequence(excerpt, lexicon) && !omitsChoice(excerpt, lexicon));
}
