// A span is `{ start, end }`: indexes into the result of `classifyWords`, with `end` exclusive.

const PHRASE_WORD_COUNT = 7;

/** The edges of the diary count as the kind `stop`. */
export const hasKind = (word, ...kinds) => kinds.includes(word?.kind ?? 'stop');
export const joinTexts = (words) => words.map(({ text }) => text).join(' ');

/** Lists up to `maxCount` words before `index`, back to the nearest one of `boundaryKinds`. */
export function listWordsBefore(words, index, maxCount, boundaryKinds = []) {
  const nearest = words.slice(Math.max(0, index - maxCount), index);
  return nearest.slice(
    nearest.findLastIndex((word) => hasKind(word, 'stop', ...boundaryKinds)) + 1,
  );
}

/** Lists up to `maxCount` words after `index`, up to the nearest one of `boundaryKinds`. */
export function listWordsAfter(words, index, maxCount, boundaryKinds = []) {
  const nearest = words.slice(index + 1, index + 1 + maxCount);
  const end = nearest.findIndex((word) => hasKind(word, 'stop', ...boundaryKinds));
  return end < 0 ? nearest : nearest.slice(0, end);
}

export function getSurroundingText(words, index, maxCount, boundaryKinds) {
  return joinTexts([
    ...listWordsBefore(words, index, maxCount, boundaryKinds),
    words[index],
    ...listWordsAfter(words, index, maxCount, boundaryKinds),
  ]);
}

export function getTextBefore(words, index) {
  return joinTexts(listWordsBefore(words, index, PHRASE_WORD_COUNT, ['separator']));
}

export function getTextAfter(words, index, boundaryKinds = ['separator']) {
  return joinTexts(listWordsAfter(words, index, PHRASE_WORD_COUNT, boundaryKinds));
}
