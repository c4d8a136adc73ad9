import { findBest, sumBy, weighFeatures } from '../text/collections.js';

/** Adds to each choice its `probability`, the softmax of `getScore(choice)`. */
export function applySoftmax(choices, getScore) {
  const odds = choices.map((choice) => Math.exp(getScore(choice)));
  const oddsSum = sumBy(odds, (value) => value);
  return choices.map((choice, index) => ({ ...choice, probability: odds[index] / oddsSum }));
}

/** Adds to each choice its `probability` under the `weights` of a trained ranker. */
export function addProbabilities(choices, weights) {
  return applySoftmax(choices, ({ features }) => weighFeatures(features, weights));
}

/**
 * The likeliest choice. Choices with the same `getKey(choice)` stand for one outcome, such as two
 * mentions of one day, so the result has the sum of their probabilities.
 */
export function selectChoice(choices, weights, getKey = (choice) => choice) {
  const weighted = addProbabilities(choices, weights);
  const sums = new Map();
  for (const choice of weighted)
    sums.set(getKey(choice), (sums.get(getKey(choice)) ?? 0) + choice.probability);
  const [key, probability] = findBest([...sums], ([, sum]) => sum);
  const members = weighted.filter((choice) => getKey(choice) === key);
  return { ...findBest(members, (choice) => choice.probability), probability };
}
