/** All audio in the engine is mono, as Float32Array at this rate. */
export const SAMPLE_RATE = 16_000;

export const FRAMES_PER_SEC = 100;
export const FRAME_LENGTH = SAMPLE_RATE / FRAMES_PER_SEC;

const PAUSE_FRAMES = 24;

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

/** Returns the sample index in the middle of the quietest stretch between two sample indexes. */
export function findQuietestIndex(samples, startIndex, endIndex) {
  const levels = computeLevels(samples.subarray(startIndex, endIndex), FRAME_LENGTH);
  let quietest = { sum: Infinity, frame: Math.floor(levels.length / 2) };
  let sum = 0;
  levels.forEach((level, frame) => {
    sum += level - (levels[frame - PAUSE_FRAMES] ?? 0);
    if (frame >= PAUSE_FRAMES - 1 && sum < quietest.sum) {
      quietest = { sum, frame: frame + 1 - PAUSE_FRAMES / 2 };
    }
  });
  return startIndex + quietest.frame * FRAME_LENGTH;
}
