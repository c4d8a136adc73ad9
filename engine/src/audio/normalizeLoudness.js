import { computeLevels, computeLocalMean, getNeighbours, SAMPLE_RATE } from './samples.js';

const BLOCK_LENGTH = SAMPLE_RATE / 20;
const PEAK_RADIUS_BLOCKS = 20;
const SMOOTHING_RADIUS_BLOCKS = 4;
const TARGET_PEAK_RMS = 0.15;
// Limits the gain to 54 dB.
const MIN_PEAK_RMS = 3e-4;

/** Automatic gain control: brings a far speaker to the level of a near one within a second. */
export function normalizeLoudness(samples) {
  const levels = computeLevels(samples, BLOCK_LENGTH);
  const peaks = levels.map((_, index) =>
    Math.max(MIN_PEAK_RMS, ...getNeighbours(levels, index, PEAK_RADIUS_BLOCKS)),
  );
  const gains = peaks.map(
    (_, index) => TARGET_PEAK_RMS / computeLocalMean(peaks, index, SMOOTHING_RADIUS_BLOCKS),
  );
  const normalized = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    normalized[index] = samples[index] * gains[Math.floor(index / BLOCK_LENGTH)];
  }
  return normalized;
}
