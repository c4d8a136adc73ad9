import { LABELS } from './labels.js';

const LABEL_COUNT = LABELS.length;
const TYPICAL_FEATURE_COUNT = 130;

/** The feature that stands for the label of the sentence before, in the same turn or another. */
export function getTransitionFeature(labelIndex, startsTurn) {
  return `${startsTurn ? 'answers' : 'continues'} ${LABELS[labelIndex]}`;
}

function normalizeVector(vector) {
  let sum = 0;
  for (const value of vector) sum += value;
  return vector.map((value) => value / sum);
}

function computePotentials(weightVectors) {
  const scores = new Float64Array(LABEL_COUNT);
  for (const weights of weightVectors) {
    for (let label = 0; label < LABEL_COUNT; label++) scores[label] += weights[label];
  }
  const maximum = Math.max(...scores);
  // A long sentence has many features that say the same, and would seem more certain than it is.
  const scale = Math.min(1, TYPICAL_FEATURE_COUNT / weightVectors.length);
  return scores.map((score) => Math.exp(scale * (score - maximum)));
}

/**
 * Runs the forward-backward algorithm of a linear-chain conditional random field.
 * `steps` holds each sentence's `weightVectors` and `startsTurn`. For each sentence, `marginals`
 * gives the probability of each label, and `getPairMarginals(previousLabel)` the same jointly with
 * the label of the sentence before.
 */
export function computeMarginals(steps, getWeights) {
  const transitionTables = [false, true].map((startsTurn) =>
    LABELS.map((_, label) =>
      Float64Array.from(getWeights(getTransitionFeature(label, startsTurn)), Math.exp),
    ),
  );
  const transitions = steps.map(({ startsTurn }) => transitionTables[Number(startsTurn)]);
  const potentials = steps.map(({ weightVectors }) => computePotentials(weightVectors));

  const forward = [];
  const incoming = steps.map((_, index) => {
    const sums = new Float64Array(LABEL_COUNT).fill(index === 0 ? 1 : 0);
    forward[index - 1]?.forEach((probability, previous) => {
      const row = transitions[index][previous];
      for (let label = 0; label < LABEL_COUNT; label++) sums[label] += probability * row[label];
    });
    forward.push(normalizeVector(sums.map((sum, label) => sum * potentials[index][label])));
    return sums;
  });

  const results = [];
  let marginals = forward.at(-1);
  for (let index = steps.length - 1; index >= 0; index--) {
    const ratios = marginals.map((probability, label) => probability / incoming[index][label]);
    const getPairMarginals = (previous) =>
      ratios.map(
        (ratio, label) =>
          ratio * forward[index - 1][previous] * transitions[index][previous][label],
      );
    results[index] = { marginals, getPairMarginals };
    marginals = forward[index - 1]?.map((probability, previous) => {
      const row = transitions[index][previous];
      let sum = 0;
      for (let label = 0; label < LABEL_COUNT; label++) sum += ratios[label] * row[label];
      return probability * sum;
    });
  }
  return results;
}
