import { runFfmpeg } from './ffmpeg.js';
import { SAMPLE_RATE } from './samples.js';

export const BYTES_PER_SAMPLE = Float32Array.BYTES_PER_ELEMENT;

// `async` fills gaps in the timestamps, so that a count of samples is a position to seek to.
const PCM_ARGUMENTS = ['-af', `aresample=${SAMPLE_RATE}:async=1`, '-ac', '1', '-f', 'f32le', '-'];

/** Yields the file's audio as buffers of 32-bit floats. A buffer may end within a sample. */
export function decodeAudio(inputPath, options) {
  return runFfmpeg(inputPath, PCM_ARGUMENTS, options);
}

export function convertToSamples(bytes) {
  const sampleCount = Math.floor(bytes.length / BYTES_PER_SAMPLE);
  return new Float32Array(new Uint8Array(bytes).buffer, 0, sampleCount);
}
