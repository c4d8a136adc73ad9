/**
 * Optimal change-point detection by dynamic programming. Groups consecutive `spans`
 * (`{ start, end, weight, vector }`) so that the weighted squared distances of the vectors from
 * their group's mean, plus `getCutCost(pauseFrames)` for each cut, are least.
 * No group is longer than `maxFrames`, or holds a pause of `maxPauseFrames`.
 */
export function partitionSpans(spans, { maxFrames, maxPauseFrames, getCutCost }) {
  const bestByCount = [{ cost: 0 }];
  spans.forEach((lastSpan, lastIndex) => {
    const sum = new Float64Array(lastSpan.vector.length);
    let totalWeight = 0;
    let best = { cost: Infinity, firstIndex: lastIndex };
    for (let firstIndex = lastIndex; firstIndex >= 0; firstIndex--) {
      const span = spans[firstIndex];
      if (firstIndex < lastIndex && lastSpan.end - span.start > maxFrames) break;
      totalWeight += span.weight;
      let squaredNorm = 0;
      for (let index = 0; index < sum.length; index++) {
        sum[index] += span.weight * span.vector[index];
        squaredNorm += sum[index] * sum[index];
      }
      const pauseFrames = firstIndex > 0 ? span.start - spans[firstIndex - 1].end : 0;
      // The vectors' own squared norms are the same for every partition, and are left out.
      const groupCost = getCutCost(pauseFrames) - squaredNorm / totalWeight;
      const cost = bestByCount[firstIndex].cost + groupCost;
      if (cost < best.cost) best = { cost, firstIndex };
      if (pauseFrames >= maxPauseFrames) break;
    }
    bestByCount.push(best);
  });

  const groups = [];
  for (let count = spans.length; count > 0; count = bestByCount[count].firstIndex) {
    groups.unshift(spans.slice(bestByCount[count].firstIndex, count));
  }
  return groups;
}
