import { distance } from 'fastest-levenshtein';
import { describePhrase } from '../../speech/scoreFuzzyMatch.js';
import { getMaximum } from '../text/collections.js';
import { isWord } from '../text/tokens.js';

const MIN_LETTER_COUNT = 4;
const MIN_SIMILARITY = 0.7;

const compareTexts = (first, second) =>
  1 - distance(first, second) / Math.max(first.length, second.length, 1);

/** The content words of a sentence, alone and joined with a neighbour: "way leave" for "wayleave". */
export function listSounds({ tokens }) {
  const words = tokens.filter(isWord);
  return words
    .flatMap((word, index) => [[word], words.slice(index, index + 2)])
    .filter((phrase) => phrase.some(({ terms }) => terms.length > 0))
    .map((phrase) => describePhrase(phrase.map(({ lemma }) => lemma).join('')));
}

/** How like `sound` the most similar of `sounds` is in letters and phonetic key, or 0 if none is. */
export function measureSoundSimilarity(sound, sounds) {
  if (sound.letters.length < MIN_LETTER_COUNT) return 0;
  const similarity = getMaximum(
    sounds,
    ({ letters, phoneticKey }) =>
      (compareTexts(letters, sound.letters) + compareTexts(phoneticKey, sound.phoneticKey)) / 2,
  );
  return similarity >= MIN_SIMILARITY ? similarity : 0;
}
