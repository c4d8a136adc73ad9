import { sumBy } from '../minutes/text/collections.js';

const DEFAULT_OPTIONS = {
  iterationCount: 150,
  learningRate: 0.5,
  // Against the summed log-likelihood, so it weighs less as the examples grow.
  l2Penalty: 2,
  minExampleCount: 3,
  minWeight: 0.02,
};
const WEIGHT_DECIMAL_COUNT = 2;

const listActiveFeatures = (features) => Object.keys(features).filter((name) => features[name]);

/** The features that at least `minExampleCount` examples have. */
function listFeatureNames(examples, minExampleCount) {
  const exampleCounts = new Map();
  for (const choices of examples) {
    for (const name of new Set(choices.flatMap(({ features }) => listActiveFeatures(features))))
      exampleCounts.set(name, (exampleCounts.get(name) ?? 0) + 1);
  }
  return [...exampleCounts.keys()]
    .filter((name) => exampleCounts.get(name) >= minExampleCount)
    .sort();
}

function toSparseVector(features, indexesByName) {
  const names = listActiveFeatures(features).filter((name) => indexesByName.has(name));
  return {
    indexes: Int32Array.from(names, (name) => indexesByName.get(name)),
    values: Float64Array.from(names, (name) => Number(features[name])),
  };
}

function computeDotProduct({ indexes, values }, denseVector) {
  let sum = 0;
  for (let entry = 0; entry < indexes.length; entry++)
    sum += denseVector[indexes[entry]] * values[entry];
  return sum;
}

function addScaledVector(denseVector, { indexes, values }, scale) {
  for (let entry = 0; entry < indexes.length; entry++)
    denseVector[indexes[entry]] += scale * values[entry];
}

/** Adds the gradient of the log-probability that one of the expected choices is taken. */
function addGradients(gradients, choices, weights) {
  const odds = choices.map(({ vector }) => Math.exp(computeDotProduct(vector, weights)));
  const oddsSum = sumBy(odds, (value) => value);
  const expectedOddsSum = sumBy(choices, ({ target }, index) => odds[index] * target);
  choices.forEach(({ vector, target }, index) =>
    addScaledVector(gradients, vector, odds[index] * (target / expectedOddsSum - 1 / oddsSum)),
  );
}

function runAdaGrad(examples, featureCount, { iterationCount, learningRate, l2Penalty }) {
  const weights = new Float64Array(featureCount);
  const squaredGradientSums = new Float64Array(featureCount).fill(1);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const gradients = weights.map((weight) => -l2Penalty * weight);
    for (const choices of examples) addGradients(gradients, choices, weights);
    gradients.forEach((gradient, index) => {
      squaredGradientSums[index] += gradient ** 2;
      weights[index] += (learningRate * gradient) / Math.sqrt(squaredGradientSums[index]);
    });
  }
  return weights;
}

/**
 * Fits a softmax ranker. Each example is a list of choices `{ features, isExpected }`; one without
 * an expected choice is skipped. The result is the `weights` of `weighFeatures`.
 */
export function fitRanker(allExamples, overrides = {}) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const examples = allExamples.filter((choices) => choices.some(({ isExpected }) => isExpected));
  const names = listFeatureNames(examples, options.minExampleCount);
  const indexesByName = new Map(names.map((name, index) => [name, index]));
  const encodedExamples = examples.map((choices) =>
    choices.map(({ features, isExpected }) => ({
      vector: toSparseVector(features, indexesByName),
      target: Number(isExpected),
    })),
  );
  const weights = runAdaGrad(encodedExamples, names.length, options);
  return Object.fromEntries(
    names
      .map((name, index) => [name, weights[index]])
      .filter(([, weight]) => Math.abs(weight) >= options.minWeight)
      .map(([name, weight]) => [name, Number(weight.toFixed(WEIGHT_DECIMAL_COUNT))]),
  );
}

/** Fits a logistic regression to `{ features, isExpected }`, for use with `toConfidence`. */
export function fitLogisticRegression(examples, overrides) {
  return fitRanker(
    examples.map((example) => [example, { features: {}, isExpected: !example.isExpected }]),
    overrides,
  );
}
