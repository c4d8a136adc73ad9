export const MAX_LINE_WORDS = 25;

const MIN_HEAD_WORDS = 6;
// Keeps the "as" of "as long as", and the "but do" of "but do not".
const RESTRICTION_LEAD_WORDS = 2;
const CLAUSE_END_PUNCTUATION = /[,:;]$/;

export const countTextWords = (text) => text.split(' ').length;

const removePunctuation = (text) => text.replace(CLAUSE_END_PUNCTUATION, '');

function findClauseStart(words, index) {
  return words.slice(0, index).findLastIndex((word) => CLAUSE_END_PUNCTUATION.test(word)) + 1;
}

/** The index from which a negation or condition would be lost or broken by a cut at `cutIndex`, or -1. */
function findRestrictionStart(words, cutIndex, lexicon) {
  const clauseStart = findClauseStart(words, cutIndex);
  const index = words.findIndex(
    (word, wordIndex) =>
      wordIndex >= clauseStart &&
      lexicon.words.restrictingWord.has(removePunctuation(word).toLowerCase()),
  );
  if (index < 0) return -1;
  const leadStart = Math.max(0, index - RESTRICTION_LEAD_WORDS);
  const ownClauseStart = findClauseStart(words, index);
  return ownClauseStart >= MIN_HEAD_WORDS ? ownClauseStart : leadStart;
}

/**
 * Shortens a line that is too long. The ellipsis tells the reader that more was said. A negation or
 * condition is kept whole, and a line that has no room for it stays uncut.
 */
export function limitWords(text, lexicon, maxWordCount = MAX_LINE_WORDS) {
  const words = text.split(' ');
  if (words.length <= maxWordCount) return text;
  const restrictionStart = findRestrictionStart(words, maxWordCount, lexicon);
  const tail = restrictionStart < 0 ? [] : words.slice(restrictionStart);
  const headLength = maxWordCount - tail.length;
  if (headLength < MIN_HEAD_WORDS) return text;
  return [`${removePunctuation(words.slice(0, headLength).join(' '))}…`, ...tail].join(' ');
}
