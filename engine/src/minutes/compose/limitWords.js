export const MAX_LINE_WORDS = 25;

export const countTextWords = (text) => text.split(' ').length;

/** Shortens a line that is too long. The ellipsis tells the reader that more was said. */
export function limitWords(text, maxWordCount = MAX_LINE_WORDS) {
  if (countTextWords(text) <= maxWordCount) return text;
  return `${text
    .split(' ')
    .slice(0, maxWordCount)
    .join(' ')
    .replace(/[,:;]$/, '')}…`;
}
