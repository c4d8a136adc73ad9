import {
  computeMarginals,
  getTransitionFeature,
} from '../minutes/classifier/conditionalRandomField.js';
import { LABELS } from '../minutes/classifier/labels.js';
import { splitBefore } from '../minutes/text/tokens.js';

const DEFAULT_OPTIONS = {
  epochCount: 7,
  learningRate: 0.2,
  // Feature dropout regularizes, and simulates recognition errors.
  dropoutRate: 0.4,
  minFeatureCount: 4,
  minWeight: 0.05,
  chainLength: 25,
};
const MIN_GRADIENT = 0.002;
const INITIAL_SQUARED_GRADIENT = 0.3;
const MINSTD_MULTIPLIER = 48_271;
const MINSTD_MODULUS = 2_147_483_647;

/** A seeded generator of numbers in [0, 1), so that training is reproducible. */
function createRandomGenerator() {
  let state = 1;
  return () => {
    state = (state * MINSTD_MULTIPLIER) % MINSTD_MODULUS;
    return state / MINSTD_MODULUS;
  };
}

function createParameters(examples, minFeatureCount) {
  const counts = new Map();
  for (const { features } of examples) {
    for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  const createParameter = (isTransition) => ({
    isTransition,
    weights: new Float64Array(LABELS.length),
    squaredGradients: new Float64Array(LABELS.length).fill(INITIAL_SQUARED_GRADIENT),
  });
  const transitionFeatures = LABELS.flatMap((_, label) =>
    [false, true].map((startsTurn) => getTransitionFeature(label, startsTurn)),
  );
  return new Map([
    ...transitionFeatures.map((feature) => [feature, createParameter(true)]),
    ...[...counts]
      .filter(([, count]) => count >= minFeatureCount)
      .map(([feature]) => [feature, createParameter(false)]),
  ]);
}

/** One AdaGrad step that moves `probabilities` towards `observedLabel`. */
function updateParameters(parameters, probabilities, observedLabel, learningRate) {
  probabilities.forEach((probability, label) => {
    const gradient = Number(label === observedLabel) - probability;
    if (Math.abs(gradient) < MIN_GRADIENT) return;
    for (const { weights, squaredGradients } of parameters) {
      squaredGradients[label] += gradient * gradient;
      weights[label] += (learningRate * gradient) / Math.sqrt(squaredGradients[label]);
    }
  });
}

function trainOnChain(chain, parametersByFeature, { getRandomNumber, dropoutRate, learningRate }) {
  const steps = chain.map((example) => {
    const parameters = example.parameters.filter(() => getRandomNumber() >= dropoutRate);
    return { ...example, parameters, weightVectors: parameters.map(({ weights }) => weights) };
  });
  const results = computeMarginals(steps, (feature) => parametersByFeature.get(feature).weights);
  steps.forEach(({ parameters, labelIndex, startsTurn }, index) => {
    updateParameters(parameters, results[index].marginals, labelIndex, learningRate);
    if (index === 0) return;
    LABELS.forEach((_, previousLabel) => {
      const isObserved = previousLabel === steps[index - 1].labelIndex;
      if (!isObserved && results[index - 1].marginals[previousLabel] < MIN_GRADIENT) return;
      const transition = parametersByFeature.get(getTransitionFeature(previousLabel, startsTurn));
      const observedLabel = isObserved ? labelIndex : undefined;
      updateParameters(
        [transition],
        results[index].getPairMarginals(previousLabel),
        observedLabel,
        learningRate,
      );
    });
  });
}

/** Scales the weights for use without dropout, and leaves out the small ones. */
function exportWeights(parametersByFeature, { dropoutRate, minWeight }) {
  const entries = [...parametersByFeature].map(([feature, { weights, isTransition }]) => {
    const scaledWeights = weights.map((weight) =>
      isTransition ? weight : weight * (1 - dropoutRate),
    );
    return [feature, scaledWeights.map((weight) => (Math.abs(weight) < minWeight ? 0 : weight))];
  });
  return new Map(entries.filter(([, weights]) => weights.some(Boolean)));
}

/** Trains the conditional random field on documents, each a list of examples in spoken order. */
export function trainClassifier(documents, overrides = {}) {
  const options = { ...DEFAULT_OPTIONS, ...overrides, getRandomNumber: createRandomGenerator() };
  const parametersByFeature = createParameters(documents.flat(), options.minFeatureCount);
  const addParameters = ({ features, labelIndex, startsTurn }) => ({
    labelIndex,
    startsTurn,
    parameters: features.map((feature) => parametersByFeature.get(feature)).filter(Boolean),
  });
  const chains = documents.flatMap((examples) =>
    splitBefore(examples.map(addParameters), (_, index) => index % options.chainLength === 0),
  );
  for (let epoch = 0; epoch < options.epochCount; epoch++) {
    const shuffledChains = chains
      .map((chain) => ({ chain, key: options.getRandomNumber() }))
      .sort((first, second) => first.key - second.key);
    // The learning rate decays linearly, so that the last chains do not dominate the weights.
    const learningRate = options.learningRate * (1 - epoch / options.epochCount);
    for (const { chain } of shuffledChains)
      trainOnChain(chain, parametersByFeature, { ...options, learningRate });
  }
  return exportWeights(parametersByFeature, options);
}
