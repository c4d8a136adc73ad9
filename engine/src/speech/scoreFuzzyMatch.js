import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';

// The minimum fraction of matching letters, by the other evidence for a correction.
const MIN_SIMILARITY = { nonWordHomophone: 0.6, nonWord: 0.75, homophone: 0.8 };
// Shorter terms need both kinds of evidence: "Barry" is one letter from "Harry".
const MIN_LONG_TERM_LENGTH = 7;
const MAX_LENGTH_DIFFERENCE = 2;

/** Returns what scoreFuzzyMatch compares of a term or of recognized words. */
export function describePhrase(text) {
  const letters = text.toLowerCase().replace(/[^\p{L}]/gu, '');
  const unaccented = letters.replaceAll('ß', 'ss').normalize('NFD').replace(/\p{M}/gu, '');
  return { text, letters, phoneticKey: doubleMetaphone(unaccented)[0] };
}

function isSameText(phrase, term) {
  return phrase.text.toLowerCase() === term.text.toLowerCase();
}

export function countEdits(phrase, term) {
  return distance(phrase.letters, term.letters);
}

function isInflection(first, second) {
  const [shorter, longer] = [first, second].sort((left, right) => left.length - right.length);
  const ending = longer.slice(shorter.length);
  return longer.startsWith(shorter) && /^e?[sndr]?$/.test(ending);
}

function getMinSimilarity(phrase, term) {
  const isHomophone = phrase.phoneticKey === term.phoneticKey;
  if (phrase.hasNonWord && isHomophone) return MIN_SIMILARITY.nonWordHomophone;
  if (term.letters.length < MIN_LONG_TERM_LENGTH) return Infinity;
  if (phrase.hasNonWord) return MIN_SIMILARITY.nonWord;
  return isHomophone ? MIN_SIMILARITY.homophone : Infinity;
}

/**
 * Returns how many letters of `term` a recognized `phrase` matches, or 0 if they are dissimilar.
 * A single dictionary word never matches: "carry" must not become "Gary".
 */
export function scoreFuzzyMatch(phrase, term) {
  if (phrase.letters === term.letters) {
    return phrase.hasNonWord || isSameText(phrase, term) ? term.letters.length : 0;
  }
  const lengthDifference = Math.abs(phrase.letters.length - term.letters.length);
  if (phrase.isDictionaryWord || lengthDifference > MAX_LENGTH_DIFFERENCE) return 0;

  const length = Math.max(phrase.letters.length, term.letters.length);
  const similarity = 1 - countEdits(phrase, term) / length;
  const isSimilar = similarity >= getMinSimilarity(phrase, term);
  return isSimilar && !isInflection(phrase.letters, term.letters)
    ? similarity * term.letters.length
    : 0;
}
