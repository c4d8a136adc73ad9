import { computeRms } from '../audio/samples.js';

const TARGET_RMS = 0.06;

/** Returns the clip's text, or '' if it was not understood. */
export async function transcribeSegment(samples, decodeClip) {
  const gain = TARGET_RMS / Math.max(computeRms(samples), 1e-5);
  return decodeClip(samples.map((sample) => sample * gain));
}
