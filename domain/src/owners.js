import { getComparisonKey } from './openItems.js';

const FORMS_OF_ADDRESS = new Set(['mr', 'mrs', 'ms', 'dr', 'herr', 'frau', 'fa', 'firma']);

function listNameWords(name) {
  const words = getComparisonKey(name ?? '').match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.filter((word) => !FORMS_OF_ADDRESS.has(word));
}

/** Returns the firm that `owner` stands for among `people`, or null if there is none or several. */
export function findOwnerFirm(owner, people) {
  const ownerKey = getComparisonKey(owner);
  const ownerWords = listNameWords(owner);
  if (ownerWords.length === 0) return null;

  const isExactMatch = ({ name, firm }) =>
    [name, firm ?? ''].map(getComparisonKey).includes(ownerKey);
  function isPartialMatch({ name, firm }) {
    const personWords = [...listNameWords(name), ...listNameWords(firm)];
    return ownerWords.every((word) => personWords.includes(word));
  }
  const exactMatches = people.filter(isExactMatch);
  const matches = exactMatches.length > 0 ? exactMatches : people.filter(isPartialMatch);
  const firmKeys = new Set(matches.map(({ firm }) => getComparisonKey(firm ?? '')));
  return firmKeys.size === 1 ? matches[0].firm?.trim() || null : null;
}
