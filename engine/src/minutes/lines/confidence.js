import { weighFeatures } from '../text/collections.js';

const MIN_DRAFT_CONFIDENCE = 0.5;
// Bounds the log-odds, so that a probability near 0 or 1 does not dominate the other features.
const SMOOTHING = 0.02;

/** Whether a line goes into the draft, as opposed to being a suggestion. */
export const isConfident = ({ confidence }) => confidence >= MIN_DRAFT_CONFIDENCE;

export const compareByPosition = (first, second) =>
  first.sentences[0].index - second.sentences[0].index;

export function toLogOdds(probability) {
  return Math.log((probability + SMOOTHING) / (1 - probability + SMOOTHING));
}

/** Weighs the evidence for a line, and maps the sum to a confidence between 0 and 1. */
export function toConfidence(evidence, weights) {
  return 1 / (1 + Math.exp(-weighFeatures(evidence, weights)));
}
