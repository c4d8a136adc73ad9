import { toConfidence } from '../lines/confidence.js';

// Added to the log-odds at a `quality` of 1: a missed task costs more than a clear line to delete.
const CLEAR_WORDING_WEIGHT = 0.7;

/** The confidence in a task. In spontaneous speech a clear wording is no evidence of one. */
export function scoreTask(features, quality, { weights, spontaneity }) {
  return toConfidence(
    { ...features, clearWording: quality * (1 - spontaneity) },
    { ...weights.openItems, clearWording: CLEAR_WORDING_WEIGHT },
  );
}
