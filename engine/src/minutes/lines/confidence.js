import { weighFeatures } from '../text/collections.js';

const MIN_DRAFT_CONFIDENCE = 0.5;
const MAX_SUGGESTION_CONFIDENCE = 0.4;
// Bounds the log-odds, so that a probability near 0 or 1 does not dominate the other features.
const SMOOTHING = 0.02;

/** Whether a line goes into the draft, as opposed to being a suggestion. */
export const isConfident = ({ confidence }) => confidence >= MIN_DRAFT_CONFIDENCE;

/** Keeps a line out of the draft. */
export const toSuggestionConfidence = (confidence) =>
  Math.min(confidence, MAX_SUGGESTION_CONFIDENCE);

export const compareByPosition = (first, second) =>
  first.sentences[0].index - second.sentences[0].index;

export function toLogOdds(probability) {
  return Math.log((probability + SMOOTHING) / (1 - probability + SMOOTHING));
}

export const toProbability = (logOdds) => 1 / (1 + Math.exp(-logOdds));

/** Weighs the evidence for a line, and maps the sum to a confidence between 0 and 1. */
export function toConfidence(evidence, weights) {
  return toProbability(weighFeatures(evidence, weights));
}
