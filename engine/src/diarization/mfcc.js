import FFT from 'fft.js';
import { FRAME_LENGTH, SAMPLE_RATE } from '../audio/samples.js';
import { computeDotProduct } from './vectors.js';

const COEFFICIENT_COUNT = 29;
const FILTER_COUNT = 40;
const FFT_LENGTH = 512;
const WINDOW_LENGTH = 400;
const MIN_FREQUENCY = 60;
const MAX_FREQUENCY = 7600;
const PRE_EMPHASIS = 0.97;
const ENERGY_FLOOR = 1e-10;

const convertToMel = (frequency) => 1127 * Math.log(1 + frequency / 700);

function createMelFilter(filterIndex) {
  const spacing = (convertToMel(MAX_FREQUENCY) - convertToMel(MIN_FREQUENCY)) / (FILTER_COUNT + 1);
  const centre = convertToMel(MIN_FREQUENCY) + (filterIndex + 1) * spacing;
  const weights = Float32Array.from({ length: FFT_LENGTH / 2 }, (_, bin) => {
    return 1 - Math.abs(convertToMel((bin * SAMPLE_RATE) / FFT_LENGTH) - centre) / spacing;
  });
  const isPositive = (weight) => weight > 0;
  return { firstBin: weights.findIndex(isPositive), weights: weights.filter(isPositive) };
}

const MEL_FILTERS = Array.from({ length: FILTER_COUNT }, (_, index) => createMelFilter(index));
const HAMMING_WINDOW = Float32Array.from(
  { length: WINDOW_LENGTH },
  (_, index) => 0.54 - 0.46 * Math.cos((2 * Math.PI * index) / (WINDOW_LENGTH - 1)),
);
// Coefficient 0 is left out: it is the loudness, which says little about the voice.
const DCT_ROWS = Array.from({ length: COEFFICIENT_COUNT }, (_, row) =>
  Float32Array.from(
    { length: FILTER_COUNT },
    (_, column) =>
      Math.sqrt(2 / FILTER_COUNT) * Math.cos((Math.PI * (row + 1) * (column + 0.5)) / FILTER_COUNT),
  ),
);

const fft = new FFT(FFT_LENGTH);
const fftInput = new Float64Array(FFT_LENGTH);
const spectrum = new Float64Array(2 * FFT_LENGTH);
const logEnergies = new Float32Array(FILTER_COUNT);

/** Returns the mel-frequency cepstral coefficients of the 25 ms around `frame`. */
export function computeMfcc(samples, frame) {
  const offset = Math.max(1, Math.min((frame - 1) * FRAME_LENGTH, samples.length - WINDOW_LENGTH));
  for (let index = 0; index < WINDOW_LENGTH; index++) {
    const emphasized = samples[offset + index] - PRE_EMPHASIS * samples[offset + index - 1];
    fftInput[index] = emphasized * HAMMING_WINDOW[index];
  }
  fft.realTransform(spectrum, fftInput);

  for (let filterIndex = 0; filterIndex < FILTER_COUNT; filterIndex++) {
    const { firstBin, weights } = MEL_FILTERS[filterIndex];
    let energy = ENERGY_FLOOR;
    for (let index = 0; index < weights.length; index++) {
      const real = spectrum[2 * (firstBin + index)];
      const imaginary = spectrum[2 * (firstBin + index) + 1];
      energy += weights[index] * (real * real + imaginary * imaginary);
    }
    logEnergies[filterIndex] = Math.log(energy);
  }
  const coefficients = new Float32Array(COEFFICIENT_COUNT);
  for (let row = 0; row < COEFFICIENT_COUNT; row++) {
    coefficients[row] = computeDotProduct(DCT_ROWS[row], logEnergies);
  }
  return coefficients;
}
