import { sumBy } from '../minutes/text/collections.js';
import { CholeskyDecomposition, inverse, Matrix } from 'ml-matrix';
import { computeDotProduct, computeMean } from './vectors.js';

// A covariance is stored as its lower triangle, row by row.

// Added to the diagonal, so that the estimate from a few seconds of speech can be inverted.
const WHITENING_SHRINKAGE = 0.1;
const MIN_VARIANCE = 1e-3;

/** Returns the covariance of vectors around the mean of their own group. */
export function computeWithinCovariance(groups) {
  const size = groups[0][0].length;
  const sums = new Float64Array((size * (size + 1)) / 2);
  const deviation = new Float64Array(size);
  for (const vectors of groups) {
    const mean = computeMean(vectors);
    for (const vector of vectors) {
      let index = 0;
      for (let row = 0; row < size; row++) {
        deviation[row] = vector[row] - mean[row];
        for (let column = 0; column <= row; column++) {
          sums[index++] += deviation[row] * deviation[column];
        }
      }
    }
  }
  const vectorCount = sumBy(groups, (vectors) => vectors.length);
  return new Float32Array(sums.map((sum) => sum / vectorCount));
}

function computeCholeskyFactor(covariance, size, shrinkage) {
  const matrix = new Matrix(size, size);
  let index = 0;
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < row; column++, index++) {
      matrix.set(row, column, covariance[index]).set(column, row, covariance[index]);
    }
    matrix.set(row, row, covariance[index++] * (1 + shrinkage) + MIN_VARIANCE);
  }
  return new CholeskyDecomposition(matrix).lowerTriangularMatrix;
}

function getDimension(covariance) {
  return Math.floor(Math.sqrt(2 * covariance.length));
}

export function computeLogDeterminant(covariance) {
  return 2 * sumBy(computeCholeskyFactor(covariance, getDimension(covariance), 0).diag(), Math.log);
}

/**
 * Returns a linear map of a vector's first `size` values, under which `covariance` becomes the
 * same in every direction and sums to 1. It attenuates within-speaker variation.
 */
export function createWhitener(covariance, size = getDimension(covariance)) {
  const factor = computeCholeskyFactor(covariance, size, WHITENING_SHRINKAGE);
  const rows = inverse(factor.mul(Math.sqrt(size)))
    .to2DArray()
    .map((row) => new Float32Array(row));
  return (vector) => new Float32Array(rows.map((row) => computeDotProduct(row, vector)));
}
