import { findMatches, hasMatch } from '../text/patterns.js';
import { getCoverage, getNounTerms } from '../text/terms.js';
import { isNegative } from './compareDecisions.js';

/** Lists `{ sentence, terms }` for each thing that is ruled out by name: "So no marble", "The crane is out". */
export function listWithdrawals({ sentences, language }) {
  return sentences
    .filter(({ isQuestion, nounTerms }) => !isQuestion && nounTerms.length > 0)
    .flatMap((sentence) =>
      findMatches(sentence.tokens, language.lexicon.patterns.withdrawal).map(({ start, end }) => {
        const phrase = sentence.phrases.find((other) => other.start < end && start < other.end);
        // "No marble in the toilets" applies only to a decision on the toilets.
        return { sentence, terms: getNounTerms(phrase?.extendedTokens ?? []) };
      }),
    );
}

/** Whether what a decision chose is later ruled out. A decision against it still stands. */
export function isWithdrawn(line, withdrawals, lexicon) {
  const { tokens, nounTerms, sentences } = line;
  if (!tokens || isNegative(line, lexicon) || hasMatch(tokens, lexicon.patterns.removal))
    return false;
  return withdrawals.some(
    ({ sentence, terms }) =>
      sentence.index > sentences.at(-1).index && getCoverage(terms, nounTerms) === 1,
  );
}
