import { computeRms } from '../audio/samples.js';

const TARGET_RMS = 0.1;
const MIN_RMS = 1e-5;

// Speech close to a microphone has about this ratio.
const MIN_HIGH_FREQUENCY_RATIO = 0.4;
const PRE_EMPHASIS_STEPS = [0, 0.3, 0.5, 0.65, 0.75, 0.85, 0.9];

function applyPreEmphasis(samples, coefficient, output) {
  for (let index = 1; index < samples.length; index++) {
    output[index] = samples[index] - coefficient * samples[index - 1];
  }
}

/** The level of the first difference relative to the signal's, which grows with frequency. */
function measureHighFrequencyRatio(samples) {
  let sum = 0;
  for (let index = 1; index < samples.length; index++) {
    const difference = samples[index] - samples[index - 1];
    sum += difference * difference;
  }
  return Math.sqrt(sum / samples.length) / Math.max(computeRms(samples), MIN_RMS);
}

/** Returns a copy at a standard level, with the treble of a far or muffled speaker restored. */
export function prepareClip(samples) {
  const clip = new Float32Array(samples.length);
  for (const coefficient of PRE_EMPHASIS_STEPS) {
    applyPreEmphasis(samples, coefficient, clip);
    if (measureHighFrequencyRatio(clip) >= MIN_HIGH_FREQUENCY_RATIO) break;
  }
  const gain = TARGET_RMS / Math.max(computeRms(clip), MIN_RMS);
  for (let index = 0; index < clip.length; index++) clip[index] *= gain;
  return clip;
}
