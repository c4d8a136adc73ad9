import { sortByDescending } from '../../minutes/text/collections.js';
import { describeSize } from '../../sections/diary/tagger/describeWords.js';

// Indexes into the result of `listTranscriptions`, each as often as it is to be drawn.
const TRANSCRIPTION_INDEXES = [0, 0, 0, 1, 2, 2];
// Short excerpts hold the hard cases and cost little, so each is drawn twice.
const MAX_EXCERPT_WORD_COUNT = 18;
// A feature of this many diaries is dropped half of the time, so that rare words are read from their context.
const HALF_DROPOUT_DIARY_COUNT = 5;
const SPELLING_DROPOUT_RATE = 0.2;
const SPELLING_FEATURE = /^(?:word|prefix|suffix) /;
// An untagged figure gets one of these sizes at this rate, so that a likely size alone earns no tag.
const NOISE_SIZES = [2, 5, 9, 12, 19, 24, 40];
const SIZE_NOISE_RATE = 0.3;
const SIZE_FEATURE = /^size /;

const pickElement = (elements, getRandomNumber) =>
  elements[Math.floor(getRandomNumber() * elements.length)];

function varyFeatures({ features, tag }, getRandomNumber) {
  if (!features.includes('figure')) {
    const hasSpelling = getRandomNumber() >= SPELLING_DROPOUT_RATE;
    return hasSpelling ? features : features.filter((feature) => !SPELLING_FEATURE.test(feature));
  }
  if (tag !== 'none' || getRandomNumber() >= SIZE_NOISE_RATE) return features;
  const sizeFeature = describeSize(pickElement(NOISE_SIZES, getRandomNumber));
  return features.map((feature) => (SIZE_FEATURE.test(feature) ? sizeFeature : feature));
}

function sampleWord(word, featureTable, getRandomNumber) {
  const isKept = ({ diaryCount }) =>
    getRandomNumber() < diaryCount / (diaryCount + HALF_DROPOUT_DIARY_COUNT);
  const rows = varyFeatures(word, getRandomNumber)
    .flatMap((feature) => featureTable.get(feature) ?? [])
    .filter(isKept)
    .map(({ row }) => row);
  return { rows, tag: word.tag };
}

/** Returns one transcription of each diary, shuffled and with noise. `featureTable` maps to `{ row, diaryCount }`. */
export function sampleEpoch(diaries, featureTable, getRandomNumber) {
  const excerpts = diaries.filter(([words]) => words.length <= MAX_EXCERPT_WORD_COUNT);
  return sortByDescending([...diaries, ...excerpts], getRandomNumber).map((transcriptions) => {
    const words = transcriptions[pickElement(TRANSCRIPTION_INDEXES, getRandomNumber)];
    const border = { rows: [], tag: 'none' };
    return [border, ...words.map((word) => sampleWord(word, featureTable, getRandomNumber))];
  });
}
