/** All audio in the engine is mono, as Float32Array at this rate. */
export const SAMPLE_RATE = 16_000;

export const FRAMES_PER_SEC = 100;
export const FRAME_LENGTH = SAMPLE_RATE / FRAMES_PER_SEC;

// A cut should lie in a gap between words, and best in the middle of a long pause.
const GAP_RADIUS_FRAMES = 8;
const GAP_WEIGHT = 3;
const PAUSE_RADIUS_FRAMES = 40;

export function computeRms(samples) {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) sum += samples[index] * samples[index];
  return Math.sqrt(sum / Math.max(1, samples.length));
}

/** Returns the RMS of each `blockLength` samples. */
export function computeLevels(samples, blockLength) {
  return Array.from({ length: Math.ceil(samples.length / blockLength) }, (_, index) =>
    computeRms(samples.subarray(index * blockLength, (index + 1) * blockLength)),
  );
}

export function getNeighbours(values, index, radius) {
  return values.slice(Math.max(0, index - radius), index + radius + 1);
}

export function computeLocalMean(values, index, radius) {
  const neighbours = getNeighbours(values, index, radius);
  return neighbours.reduce((sum, value) => sum + value) / neighbours.length;
}

/** Returns the sample index in the middle of the quietest stretch between two sample indexes. */
export function findMinEnergyIndex(samples, startIndex, endIndex) {
  const levels = computeLevels(samples.subarray(startIndex, endIndex), FRAME_LENGTH);
  const costs = levels.map(
    (_, frame) =>
      GAP_WEIGHT * computeLocalMean(levels, frame, GAP_RADIUS_FRAMES) +
      computeLocalMean(levels, frame, PAUSE_RADIUS_FRAMES),
  );
  return startIndex + costs.indexOf(Math.min(...costs)) * FRAME_LENGTH;
}
