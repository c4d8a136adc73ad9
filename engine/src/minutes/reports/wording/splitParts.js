import { findMatches } from '../../text/patterns.js';
import { isVerb, isWord, splitBefore, trimTokens } from '../../text/tokens.js';

/** Splits before each punctuation mark, and before the conjunction between two main clauses. */
export function splitParts(tokens, { patterns }) {
  const clauseStarts = findMatches(tokens, patterns.coordinatedClause).map(({ start }) => start);
  const followsVerb = (index) =>
    isVerb(tokens.slice(0, index).findLast((token) => isVerb(token) || !isWord(token)));
  return splitBefore(
    tokens,
    (token, index) => !isWord(token) || (clauseStarts.includes(index) && followsVerb(index)),
  );
}

/** Removes the punctuation and the "and" or "so" that tie `tokens` to what came before. */
export function trimConnectives(tokens, { words }) {
  return trimTokens(
    tokens,
    ({ norm }) => words.connective.has(norm),
    () => false,
  );
}

export function startsWithMatch(part, patterns) {
  return findMatches(part.filter(isWord), patterns)[0]?.start === 0;
}

export const isCoordinated = (part, { words }) => words.connective.has(part.find(isWord)?.norm);

export function isSubordinate(part, lexicon) {
  const { conditionMarker, subordinateStart } = lexicon.patterns;
  const tokens = trimConnectives(part, lexicon);
  return startsWithMatch(tokens, conditionMarker) || startsWithMatch(tokens, subordinateStart);
}
