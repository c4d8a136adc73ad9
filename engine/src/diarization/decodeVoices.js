import { createWhitener } from './covariance.js';
import { computeCentroid, computeMean, decodeVector, sumWeights } from './vectors.js';

// The means of higher coefficients follow the room's reflections, which change as a speaker moves.
const MEAN_COEFFICIENT_COUNT = 19;

// Speech within one turn is correlated, so no turn weighs more than this many seconds.
const MAX_TURN_WEIGHT = 4;

function createProjection(storedVoices) {
  if (!storedVoices[0].covariance) return (vector) => vector;
  const covariance = computeMean(
    storedVoices.map((voice) => decodeVector(voice.covariance)),
    storedVoices.map((voice) => sumWeights(voice.windows)),
  );
  return createWhitener(covariance, MEAN_COEFFICIENT_COUNT);
}

/** Turns the checkpoints' voices into weighted points in one space for the whole recording. */
export function decodeVoices(storedVoices) {
  const projectVector = createProjection(storedVoices.filter(({ mayBeNoise }) => !mayBeNoise));
  return storedVoices.map((stored) => {
    const windows = stored.windows.map(({ weight, vector }) => ({
      weight,
      vector: projectVector(decodeVector(vector)),
    }));
    const speechSec = sumWeights(windows);
    return {
      windows,
      speechSec,
      mayBeNoise: stored.mayBeNoise,
      weight: 1 / (1 / speechSec + 1 / MAX_TURN_WEIGHT),
      vector: computeCentroid(windows),
      covariance: stored.covariance && decodeVector(stored.covariance),
    };
  });
}
