import { computeLevels, SAMPLE_RATE } from './samples.js';

const BLOCK_LENGTH = SAMPLE_RATE / 20;
const PEAK_RADIUS_BLOCKS = 20;
const SMOOTHING_RADIUS_BLOCKS = 4;
const TARGET_PEAK_RMS = 0.15;
// Limits the gain to 54 dB.
const MIN_PEAK_RMS = 3e-4;

function getNeighbours(values, index, radius) {
  return values.slice(Math.max(0, index - radius), index + radius + 1);
}

/** Automatic gain control: brings a far speaker to the level of a near one within a second. */
export function normalizeLoudness(samples) {
  const levels = computeLevels(samples, BLOCK_LENGTH);
  const peaks = levels.map((_, index) =>
    Math.max(MIN_PEAK_RMS, ...getNeighbours(levels, index, PEAK_RADIUS_BLOCKS)),
  );
  const gains = peaks.map((_, index) => {
    const neighbours = getNeighbours(peaks, index, SMOOTHING_RADIUS_BLOCKS);
    return (TARGET_PEAK_RMS * neighbours.length) / neighbours.reduce((sum, peak) => sum + peak);
  });
  const normalized = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    normalized[index] = samples[index] * gains[Math.floor(index / BLOCK_LENGTH)];
  }
  return normalized;
}
