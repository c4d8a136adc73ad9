import { normalizeSearchText } from './searchText.js';

const LEADING_WORD_COUNT = 5;
const MAX_WORD_COUNT = 40;
// A match this early shows within a result's three lines.
const VISIBLE_CHARACTER_COUNT = 80;

/** Returns `text` on one line, starting shortly before its first match of `searchWords`. */
export function createExcerpt(text, searchWords) {
  const words = text.trim().split(/\s+/);
  const matchIndex = words.findIndex((word) =>
    searchWords.some((searchWord) => normalizeSearchText(word).includes(searchWord)),
  );
  const isMatchVisible = words.slice(0, matchIndex + 1).join(' ').length <= VISIBLE_CHARACTER_COUNT;
  const startIndex = isMatchVisible ? 0 : Math.max(0, matchIndex - LEADING_WORD_COUNT);
  const endIndex = startIndex + MAX_WORD_COUNT;
  return [
    startIndex > 0 && '…',
    ...words.slice(startIndex, endIndex),
    endIndex < words.length && '…',
  ]
    .filter(Boolean)
    .join(' ');
}
