import { getProbability, LABELS } from './labels.js';

const MIN_PROBABILITY = 0.001;
const MAGNITUDE_SCALE = 2;
const MIN_FEATURE_VALUE = 0.02;

/** The value of a `bias` feature. Above 1, it regularizes the intercept less than the other weights. */
export const BIAS_VALUE = 3;

export function toFlags(names) {
  const flags = {};
  for (const name of names) flags[name] = true;
  return flags;
}

/** Maps a probability to a logarithmic scale, which separates values near 0. */
export const toMagnitude = (probability) =>
  MAGNITUDE_SCALE * (1 - Math.log(probability + MIN_PROBABILITY) / Math.log(MIN_PROBABILITY));

/** One feature for each dialogue act, whose value is the act's probability. */
export function describeActs(prefix, sentence) {
  return Object.fromEntries(
    LABELS.map((label) => [`${prefix} ${label}`, getProbability(sentence, label)]),
  );
}

/** Joins groups of features, each name prefixed with that of its group. Values near 0 are omitted. */
export function joinFeatures(featuresByGroup) {
  const joinedFeatures = {};
  for (const [group, features] of Object.entries(featuresByGroup)) {
    for (const name of Object.keys(features)) {
      if (Math.abs(features[name]) > MIN_FEATURE_VALUE)
        joinedFeatures[`${group} ${name}`] = features[name];
    }
  }
  return joinedFeatures;
}

/** Puts `prefix` before the name of each non-zero feature, so that it has its own weight in that role. */
export function prefixFeatures(prefix, features) {
  const prefixedFeatures = {};
  for (const name in features) {
    if (features[name]) prefixedFeatures[`${prefix} ${name}`] = features[name];
  }
  return prefixedFeatures;
}
