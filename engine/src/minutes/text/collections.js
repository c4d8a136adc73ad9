export function sumBy(elements, getValue) {
  return elements.reduce((sum, element, index) => sum + getValue(element, index), 0);
}

/** The largest value, or 0 if there is no positive one. */
export function getMaximum(elements, getValue) {
  return elements.reduce((maximum, element) => Math.max(maximum, getValue(element)), 0);
}

/** The first element with the highest score, if that score exceeds `minScore`. */
export function findBest(elements, getScore, minScore = -Infinity) {
  let best;
  let bestScore = minScore;
  elements.forEach((element, index) => {
    const score = getScore(element, index);
    if (score > bestScore) [best, bestScore] = [element, score];
  });
  return best;
}

export function sortByDescending(elements, getScore) {
  return elements
    .map((element) => ({ element, score: getScore(element) }))
    .sort((first, second) => second.score - first.score)
    .map(({ element }) => element);
}

export function listUnique(elements) {
  return [...new Set(elements)];
}

/** The sum of each feature's value, a number or a boolean, times its weight. */
export function weighFeatures(features, weights) {
  let sum = 0;
  for (const name in features) {
    if (features[name]) sum += features[name] * (weights[name] ?? 0);
  }
  return sum;
}
