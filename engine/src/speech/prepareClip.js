import { computeRms } from '../audio/samples.js';

const TARGET_RMS = 0.1;
const MIN_RMS = 1e-5;

// Speech close to a microphone has about this brightness.
const MIN_BRIGHTNESS = 0.4;
const PRE_EMPHASIS_STEPS = [0.3, 0.5, 0.65, 0.75, 0.85, 0.9];

function applyPreEmphasis(samples, coefficient) {
  const filtered = new Float32Array(samples.length);
  for (let index = 1; index < samples.length; index++) {
    filtered[index] = samples[index] - coefficient * samples[index - 1];
  }
  return filtered;
}

/** The level of the first difference relative to the signal's, which grows with frequency. */
function measureBrightness(samples) {
  return computeRms(applyPreEmphasis(samples, 1)) / Math.max(computeRms(samples), MIN_RMS);
}

/** Returns a copy at a standard level, with the treble of a far or muffled speaker restored. */
export function prepareClip(samples) {
  let equalized = samples;
  for (const coefficient of PRE_EMPHASIS_STEPS) {
    if (measureBrightness(equalized) >= MIN_BRIGHTNESS) break;
    equalized = applyPreEmphasis(samples, coefficient);
  }
  const gain = TARGET_RMS / Math.max(computeRms(equalized), MIN_RMS);
  return equalized.map((sample) => sample * gain);
}
