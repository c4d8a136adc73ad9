import { computeLogDeterminant } from './covariance.js';
import { computeMean, computeSquaredDistance } from './vectors.js';

// How far two samples of one speaker may differ: a `floor` for the changes of one voice, plus
// sampling `noise` that falls with the seconds of speech.
const MEAN_TOLERANCE = { floor: 0.4, noise: 1.6 };
const COVARIANCE_TOLERANCE = { floor: 0.4, noise: 9 };
const NEURAL_TOLERANCE = { floor: 0.16, noise: 0.52 };

// Moving relative to the microphone shifts the MFCCs' mean but not their covariance.
const COVARIANCE_WEIGHT = 0.7;

// Regularizes the variance of clusters with few windows.
const PRIOR_VARIANCE = 0.1;
const PRIOR_WINDOW_COUNT = 5;

function computeTolerance({ floor, noise }, firstSec, secondSec) {
  return floor + noise * (1 / firstSec + 1 / secondSec);
}

function compareCentroids(first, second, tolerance) {
  const distance = computeSquaredDistance(first.vector, second.vector);
  return distance / computeTolerance(tolerance, first.weight, second.weight);
}

/** Normalizes by the pooled within-cluster variance, which differs between speakers. */
function compareMeans(first, second) {
  const scatter = first.scatter + second.scatter + PRIOR_VARIANCE * PRIOR_WINDOW_COUNT;
  const degreesOfFreedom = first.windowCount + second.windowCount - 2 + PRIOR_WINDOW_COUNT;
  return compareCentroids(first, second, MEAN_TOLERANCE) / (scatter / degreesOfFreedom);
}

/** Uses the covariance term of the Bhattacharyya distance. */
function compareCovariances(first, second) {
  const pooled = computeLogDeterminant(computeMean([first.covariance, second.covariance]));
  const distance = Math.max(0, pooled - (first.logDeterminant + second.logDeterminant) / 2);
  return distance / computeTolerance(COVARIANCE_TOLERANCE, first.speechSec, second.speechSec);
}

/** Returns how much two clusters differ, relative to one speaker's range. Above 1 they are two. */
export function measureSeparation(first, second) {
  if (!first.covariance) return compareCentroids(first, second, NEURAL_TOLERANCE);
  return (
    compareMeans(first, second) ** (1 - COVARIANCE_WEIGHT) *
    compareCovariances(first, second) ** COVARIANCE_WEIGHT
  );
}
