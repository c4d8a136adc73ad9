import { sumBy } from '../minutes/text/collections.js';

const FULLY_SAMPLED_BATCH_COUNT = 2;
const PREFERRED_SEGMENT_SEC = 4;
const MIN_WORD_COUNT = 20;
const MAX_ERROR_RATE = 0.65;

/**
 * Returns the segments of a batch to decode twice: all of the first two batches, which may be the
 * only ones, and then one of batches 4, 9, 16 and so on, which bounds the cost of a long recording.
 */
export function sampleSegments(segments, batchIndex) {
  const recognizedSegments = segments.filter(({ text }) => text);
  if (batchIndex < FULLY_SAMPLED_BATCH_COUNT) return recognizedSegments;
  if (!Number.isInteger(Math.sqrt(batchIndex))) return [];
  const getDeviationSec = ({ startSec, endSec }) =>
    Math.abs(endSec - startSec - PREFERRED_SEGMENT_SEC);
  return recognizedSegments
    .sort((first, second) => getDeviationSec(first) - getDeviationSec(second))
    .slice(0, 1);
}

/**
 * Returns false if most words changed in `comparisons`, the results of compareDecodings.
 * Another language has that effect, and so has speech that is too far away to be recognized.
 */
export function isTranscriptReliable(comparisons) {
  const wordCount = sumBy(comparisons, (comparison) => comparison.wordCount);
  const errorCount = sumBy(comparisons, (comparison) => comparison.errorCount);
  return wordCount < MIN_WORD_COUNT || errorCount <= MAX_ERROR_RATE * wordCount;
}

/** Turns a draft's lines into suggestions and its section values into proposals, which the user must accept. */
export function demoteToSuggestions(draft) {
  const decisions = draft.decisions.map((decision) => ({ kind: 'decision', ...decision }));
  const openItems = draft.openItems.map(({ number: _number, title, ...item }) => ({
    kind: 'openItem',
    text: title,
    ...item,
  }));
  const suggestions = [...decisions, ...openItems, ...draft.suggestions];
  const sectionValues = draft.sectionValues?.map((value) => ({ ...value, isProposed: true }));
  return { ...draft, decisions: [], openItems: [], suggestions, sectionValues };
}
