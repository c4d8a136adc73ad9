import { BYTES_PER_SAMPLE, convertToSamples, decodeAudio } from './decodeAudio.js';
import { findMinEnergyIndex, SAMPLE_RATE } from './samples.js';

const MIN_BATCH_LENGTH = 18 * SAMPLE_RATE;
const MAX_BATCH_LENGTH = 28 * SAMPLE_RATE;

/**
 * Streams one file from `startSample` as batches that end in a pause, so that each can be
 * transcribed on its own. The remainder is omitted unless the file `isComplete`.
 */
export async function* readBatches(inputPath, { startSample = 0, isComplete = true, ffmpegPath }) {
  const startSec = startSample / SAMPLE_RATE;
  let position = startSample;
  let chunks = [];
  let byteCount = 0;

  for await (const chunk of decodeAudio(inputPath, { startSec, ffmpegPath })) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount < MAX_BATCH_LENGTH * BYTES_PER_SAMPLE) continue;

    const bytes = Buffer.concat(chunks);
    const samples = convertToSamples(bytes);
    const length = findMinEnergyIndex(samples, MIN_BATCH_LENGTH, MAX_BATCH_LENGTH);
    yield { startSample: position, samples: samples.slice(0, length) };
    position += length;
    chunks = [bytes.subarray(length * BYTES_PER_SAMPLE)];
    byteCount = chunks[0].length;
  }
  if (isComplete && byteCount > 0) {
    yield { startSample: position, samples: convertToSamples(Buffer.concat(chunks)) };
  }
}
