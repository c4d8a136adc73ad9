export const FIGURE = String.raw`-?\d+(?:[.,:]\d+)?`;

const WHOLE_FIGURE = new RegExp(`^${FIGURE}$`);

/** Splits at spaces, and makes each comma and colon an element of its own. */
export const splitWords = (text) =>
  text
    .replace(/([,:])(?= |$)/g, ' $1')
    .split(' ')
    .filter(Boolean);
export const joinWords = (words) => words.join(' ').replace(/ (?=[,:])/g, '');
export const createWordSet = (text) => new Set(text.trim().split(/\s+/));

export const isSeparator = (word) => /^[,:–—-]$/.test(word);
export const isFigure = (word) => WHOLE_FIGURE.test(word);
export const hasFigure = (text) => /\d/.test(text);
export const startsWithCapital = (word) => /^\p{Lu}/u.test(word);

/** Whether `word` names a thing, a firm or an activity, unlike the words that every report has. */
export function isContentWord(word, { commonWords }) {
  return /^\p{L}/u.test(word ?? '') && !commonWords.has(word.toLowerCase());
}

export function listContentWords(text, vocabulary) {
  return splitWords(text).filter((word) => isContentWord(word, vocabulary));
}

/** Returns the bounds of the words around `index` up to the nearest that satisfy `isBoundary`. */
export function findClause(words, index, isBoundary = isSeparator) {
  const start = words.slice(0, index).findLastIndex(isBoundary) + 1;
  const end = words.findIndex((word, position) => position > index && isBoundary(word, position));
  return { start, end: end < 0 ? words.length : end };
}

/** Removes a leading "Right, so". */
export function removeOpeners(text, { opener }) {
  return text.replace(new RegExp(`^(?:(?:${opener}),? )+`, 'iu'), '');
}
