const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
// Words that agree in this many letters count as forms of one word.
const STEM_LENGTH = 6;

const listStems = (text) =>
  (text.toLowerCase().match(WORD_PATTERN) ?? []).map((word) => word.slice(0, STEM_LENGTH));

function getCommonSubsequenceLength(firstStems, secondStems) {
  let lengths = new Array(secondStems.length + 1).fill(0);
  for (const stem of firstStems) {
    const previousLengths = lengths;
    lengths = [0];
    for (const [index, otherStem] of secondStems.entries()) {
      lengths.push(
        stem === otherStem
          ? previousLengths[index] + 1
          : Math.max(lengths[index], previousLengths[index + 1]),
      );
    }
  }
  return lengths.at(-1);
}

/** ROUGE-L: the F1, from 0 to 1, of the words that two texts share in the same order. */
export function measureSimilarity(actualText, expectedText) {
  const [actualStems, expectedStems] = [actualText, expectedText].map(listStems);
  const wordCount = actualStems.length + expectedStems.length;
  return wordCount && (2 * getCommonSubsequenceLength(actualStems, expectedStems)) / wordCount;
}
