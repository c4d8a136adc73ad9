import { findBest, listUnique, sumBy } from '../text/collections.js';
import { countWords, isVerb, isWord, splitClauses } from '../text/tokens.js';
import { cleanTokens, isPersonalPronoun } from './cleanTokens.js';

const MAX_EXCERPT_WORDS = 16;
const MIN_REFERENT_PROBABILITY = 0.1;
// Both are subtracted from an excerpt's probability, so that a short, impersonal one is preferred.
const WORD_PENALTY = 0.01;
const QUOTATION_PENALTY = 0.06;

/** Whether `clause` depends on a main clause, as "if it rains" and "weil es regnet" do. */
function isDependentClause(clause, { words }) {
  const first = clause.find(isWord);
  return first?.pos === 'SCONJ' || words.conditionWord.has(first?.norm);
}

/** Each run of consecutive clauses that has a main clause, and is parted from no condition. */
function listClauseRuns(tokens, lexicon) {
  const clauses = splitClauses(tokens);
  const isCondition = (clause = []) =>
    isDependentClause(clause, lexicon) &&
    clause.some(({ norm }) => lexicon.words.restrictingWord.has(norm));
  const isMainClause = (clause) => clause.some(isVerb) && !isDependentClause(clause, lexicon);
  return clauses
    .flatMap((_, start) => clauses.slice(start).map((_, offset) => [start, start + offset + 1]))
    .filter(([start, end]) => !isCondition(clauses[start - 1]) && !isCondition(clauses[end]))
    .map(([start, end]) => clauses.slice(start, end))
    .filter((run) => run.some(isMainClause))
    .map((run) => run.flat());
}

function createExcerpt(spokenTokens, sentence, referents, lexicon) {
  const cleanedTokens = cleanTokens(spokenTokens, lexicon);
  const tokens = cleanedTokens.slice(Number(cleanedTokens[0]?.pos === 'CCONJ'));
  const namedReferents = referents.filter((referent) => tokens.includes(referent.tokens.at(-1)));
  const mentions = listUnique(namedReferents.flatMap((referent) => referent.mentions));
  return {
    sentence,
    tokens,
    referents: namedReferents,
    isQuotation: sentence.isQuestion || tokens.some((token) => isPersonalPronoun(token, lexicon)),
    probability: sumBy(mentions, ({ mentionProbability }) => mentionProbability),
  };
}

const scoreExcerpt = ({ probability, tokens, isQuotation }) =>
  probability - WORD_PENALTY * countWords(tokens) - (isQuotation ? QUOTATION_PENALTY : 0);

/**
 * Finds the clauses before `action` that most likely name its object, which is one of `referents`.
 * The result has their `tokens` and `sentence`, the `referents` in them and the `probability` of
 * those. `isQuotation` is set if they are no impersonal statement.
 */
export function findExcerpt(referents, action, anchor, lexicon) {
  const sentences = referents
    .filter(({ probability }) => probability >= MIN_REFERENT_PROBABILITY)
    .map(({ sentence }) => sentence);
  const excerpts = listUnique(sentences).flatMap((sentence) => {
    const tokens = sentence.tokens.filter(
      ({ clauseIndex }) => sentence !== anchor || clauseIndex < action.clauseIndex,
    );
    return listClauseRuns(tokens, lexicon).map((run) =>
      createExcerpt(run, sentence, referents, lexicon),
    );
  });
  return findBest(
    excerpts.filter(({ tokens }) => countWords(tokens) <= MAX_EXCERPT_WORDS),
    scoreExcerpt,
    0,
  );
}
