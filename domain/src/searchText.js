import { getComparisonKey } from './openItems.js';

const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_WORD_COUNT = 20;

/** Folds case, spaces and accents, so that "facade" is found in "Façade". */
export function normalizeSearchText(text) {
  // The keyboard of iOS types a curly apostrophe, and speech recognition a straight one.
  const key = getComparisonKey(text).replaceAll('’', "'");
  return key.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ß', 'ss');
}

export function splitSearchWords(searchText) {
  return normalizeSearchText(searchText).split(' ').filter(Boolean);
}

/** Lists the folded words of a long `text`. Repeats are dropped first, since folding is slow. */
export function listDistinctWords(text) {
  const words = new Set(text.toLowerCase().split(/[.,;:!?]?\s+/));
  return splitSearchWords([...words].join(' '));
}

/** Returns the words of typed or pasted `searchText`, or none while it is too short to search. */
export function parseSearchText(searchText) {
  const words = splitSearchWords(searchText)
    .map((word) => word.replace(/^\p{P}+|\p{P}+$/gu, ''))
    .filter(Boolean);
  return words.join('').length < MIN_SEARCH_LENGTH ? [] : words.slice(0, MAX_SEARCH_WORD_COUNT);
}

/** Keeps the `records` whose `fieldNames` together hold every word of `searchText`. */
export function filterBySearchText(records, fieldNames, searchText) {
  const words = splitSearchWords(searchText);
  if (words.length === 0) return records;
  return records.filter((record) => {
    const recordText = normalizeSearchText(fieldNames.map((name) => record[name]).join(' '));
    return words.every((word) => recordText.includes(word));
  });
}

/** Returns a key whose plain string order is the natural order of `text`: 2 before 10. */
export function getNaturalSortKey(text) {
  const prefixDigitCount = (match, digits) => `${String(digits.length).padStart(2, '0')}${digits}`;
  return normalizeSearchText(text).replace(/0*(\d+)/g, prefixDigitCount);
}

function compareCodeUnits(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns `records` in the natural order of their `fieldName`. */
export function sortNaturally(records, fieldName) {
  return records
    .map((record) => ({ record, key: getNaturalSortKey(record[fieldName]) }))
    .sort((first, second) => compareCodeUnits(first.key, second.key))
    .map(({ record }) => record);
}
