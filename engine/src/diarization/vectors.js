import { sumBy } from '../minutes/text/collections.js';

export function computeDotProduct(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
}

export function computeSquaredDistance(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    const difference = first[index] - second[index];
    sum += difference * difference;
  }
  return sum;
}

export function computeMean(vectors, weights) {
  const sum = new Float64Array(vectors[0].length);
  let totalWeight = 0;
  vectors.forEach((vector, vectorIndex) => {
    const weight = weights?.[vectorIndex] ?? 1;
    totalWeight += weight;
    for (let index = 0; index < sum.length; index++) sum[index] += weight * vector[index];
  });
  return new Float32Array(sum.map((value) => value / totalWeight));
}

export function normalizeVector(vector) {
  const norm = Math.sqrt(computeDotProduct(vector, vector)) || 1;
  return vector.map((value) => value / norm);
}

/** Returns the weighted mean of a list of `{ vector, weight }`. */
export function computeCentroid(points) {
  return computeMean(
    points.map(({ vector }) => vector),
    points.map(({ weight }) => weight),
  );
}

export function sumWeights(items) {
  return sumBy(items, ({ weight }) => weight);
}

/** Checkpoints are JSON, where base64 takes a quarter of the space of decimals. */
export function encodeVector(vector) {
  return Buffer.from(vector.buffer, vector.byteOffset, vector.byteLength).toString('base64');
}

export function decodeVector(base64) {
  return new Float32Array(new Uint8Array(Buffer.from(base64, 'base64')).buffer);
}
