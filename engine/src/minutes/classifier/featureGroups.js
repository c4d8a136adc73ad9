import { sumBy, weighFeatures } from '../text/collections.js';
import { memoizeByObject } from '../text/memoize.js';
import { prefixFeatures } from './features.js';

// A group is `{ prefix, features, scale }`. It stands for its features, each prefixed and multiplied
// by `scale`. Scoring groups copies no feature, which matters for a model with many choices.

const getWeightsByPrefix = memoizeByObject((weights) => {
  const weightsByPrefix = {};
  for (const [name, weight] of Object.entries(weights)) {
    const [prefix, ...words] = name.split(' ');
    (weightsByPrefix[prefix] ??= {})[words.join(' ')] = weight;
  }
  return weightsByPrefix;
});

/** Equals `weighFeatures(flattenGroups(groups), weights)`. A prefix is one word. */
export function weighGroups(groups, weights) {
  const weightsByPrefix = getWeightsByPrefix(weights);
  return sumBy(
    groups,
    ({ prefix, features, scale = 1 }) =>
      scale * weighFeatures(features, weightsByPrefix[prefix] ?? {}),
  );
}

export function flattenGroups(groups) {
  return Object.fromEntries(
    groups.flatMap(({ prefix, features, scale = 1 }) =>
      Object.entries(prefixFeatures(prefix, features)).map(([name, value]) => [
        name,
        value * scale,
      ]),
    ),
  );
}
