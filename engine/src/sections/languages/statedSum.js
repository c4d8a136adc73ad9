import { sumBy } from '../../minutes/text/collections.js';

// The people who are named instead of counted: "Kev, Dave and 2 lads, so 4".
const MAX_UNCOUNTED_PEOPLE = 3;

const listNumbers = (text) => (text.match(/\d+/g) ?? []).map(Number);

/**
 * Creates the replacement for a match that ends in a sum. It calls `formatCount` with the sum of
 * one crew, and leaves a total of several crews unchanged.
 */
export function createSumReplacement(formatCount) {
  return (matchedText, ...matchArguments) => {
    const [offset, sentenceText] = matchArguments.slice(-2);
    const numbers = listNumbers(matchedText);
    const sum = numbers.at(-1);
    // "And his mate" counts one person without a number.
    const uncountedCount = sum - Math.max(1, sumBy(numbers.slice(0, -1), Number));
    const earlierSum = sumBy(listNumbers(sentenceText.slice(0, offset)), Number);
    const includesEarlierCrews = earlierSum > 1 && uncountedCount === earlierSum;
    const isSiteTotal = uncountedCount > MAX_UNCOUNTED_PEOPLE || includesEarlierCrews;
    return isSiteTotal ? matchedText : formatCount(sum);
  };
}
