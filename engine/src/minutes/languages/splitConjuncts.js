import { findMatches } from '../text/patterns.js';
import { isCapitalized, isVerb, isWord, splitBefore } from '../text/tokens.js';

const isConnective = (token) => !isWord(token) || token.pos === 'CCONJ';

/**
 * Splits a sentence at its clause boundaries, and where `startsConjunct(token, index)` holds. Each part
 * is the `connective` that joins it to the one before (", and") and its `body`.
 */
export function splitConjuncts(tokens, startsConjunct) {
  const isBoundary = (token, index) =>
    (token.opensClause || startsConjunct(token, index)) && !isConnective(tokens[index - 1]);
  return splitBefore(tokens, isBoundary).flatMap((conjunct) => {
    const start = conjunct.findIndex((token) => !isConnective(token));
    return start < 0 ? [] : { connective: conjunct.slice(0, start), body: conjunct.slice(start) };
  });
}

/** Whether a sentence opens with a condition that has no conjunction: "Regnet es, warten wir". */
export function isInvertedCondition([first], [nextFirst]) {
  return isVerb(first) && isCapitalized(first) && isVerb(nextFirst);
}

/** The length of the longest match of `patterns` that `tokens` start with, or 0. */
export function measureLead(tokens, patterns) {
  return findMatches(tokens, patterns).find(({ start }) => start === 0)?.end ?? 0;
}
