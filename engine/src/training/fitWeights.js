import { sumBy } from '../minutes/text/collections.js';

const DEFAULT_OPTIONS = {
  iterationCount: 150,
  learningRate: 0.5,
  // Against the summed log-likelihood, so it weighs less as the examples grow.
  l2Penalty: 2,
  minExampleCount: 3,
  minWeight: 0.02,
};

const listActiveFeatures = (features) => Object.keys(features).filter((name) => features[name]);

/** One parameter for each feature that at least `minExampleCount` examples have. */
function createParameters(examples, minExampleCount) {
  const exampleCounts = new Map();
  for (const choices of examples) {
    for (const name of new Set(choices.flatMap(({ features }) => listActiveFeatures(features))))
      exampleCounts.set(name, (exampleCounts.get(name) ?? 0) + 1);
  }
  return new Map(
    [...exampleCounts.keys()]
      .filter((name) => exampleCounts.get(name) >= minExampleCount)
      .sort()
      .map((name) => [name, { weight: 0, gradient: 0, squaredGradientSum: 1 }]),
  );
}

function linkParameters({ features, isExpected }, parametersByName) {
  const terms = listActiveFeatures(features)
    .filter((name) => parametersByName.has(name))
    .map((name) => ({ parameter: parametersByName.get(name), value: Number(features[name]) }));
  return { terms, target: Number(isExpected) };
}

/** Adds the gradient of the log-probability that one of the expected choices is taken. */
function addGradients(choices) {
  const odds = choices.map(({ terms }) =>
    Math.exp(sumBy(terms, ({ parameter, value }) => parameter.weight * value)),
  );
  const oddsSum = sumBy(odds, (value) => value);
  const expectedOddsSum = sumBy(choices, ({ target }, index) => odds[index] * target);
  choices.forEach(({ terms, target }, index) => {
    const error = odds[index] * (target / expectedOddsSum - 1 / oddsSum);
    for (const { parameter, value } of terms) parameter.gradient += error * value;
  });
}

/**
 * Fits a softmax ranker with AdaGrad. Each example is a list of choices `{ features, isExpected }`;
 * one without an expected choice is skipped. The result is the `weights` of `weighFeatures`.
 */
export function fitRanker(allExamples, overrides = {}) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const examples = allExamples.filter((choices) => choices.some(({ isExpected }) => isExpected));
  const parametersByName = createParameters(examples, options.minExampleCount);
  const parameters = [...parametersByName.values()];
  const linkedExamples = examples.map((choices) =>
    choices.map((choice) => linkParameters(choice, parametersByName)),
  );
  for (let iteration = 0; iteration < options.iterationCount; iteration++) {
    for (const parameter of parameters) parameter.gradient = -options.l2Penalty * parameter.weight;
    linkedExamples.forEach(addGradients);
    for (const parameter of parameters) {
      parameter.squaredGradientSum += parameter.gradient ** 2;
      parameter.weight +=
        (options.learningRate * parameter.gradient) / Math.sqrt(parameter.squaredGradientSum);
    }
  }
  return Object.fromEntries(
    [...parametersByName]
      .filter(([, { weight }]) => Math.abs(weight) >= options.minWeight)
      .map(([name, { weight }]) => [name, Number(weight.toFixed(2))]),
  );
}

/** Fits a logistic regression to `{ features, isExpected }`, for use with `toConfidence`. */
export function fitLogisticRegression(examples, overrides) {
  return fitRanker(
    examples.map((example) => [example, { features: {}, isExpected: !example.isExpected }]),
    overrides,
  );
}
