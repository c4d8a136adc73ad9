/** Returns `{ distance, first, second }` for the nearest two of `count` items, `first < second`. */
export function findNearestPair(count, getDistance) {
  let nearest = { distance: Infinity };
  for (let second = 1; second < count; second++) {
    for (let first = 0; first < second; first++) {
      const distance = getDistance(first, second);
      if (distance < nearest.distance) nearest = { distance, first, second };
    }
  }
  return nearest;
}

/**
 * Hierarchical clustering: merges the nearest two clusters while they are nearer than
 * `minDistance`, or while more than `maxCount` remain.
 */
export function agglomerateClusters(initialClusters, options) {
  const { measureDistance, mergeClusters, maxCount, minDistance = 0 } = options;
  const clusters = [];
  // distances[second][first], so that a merge measures only the new cluster.
  const distances = [];

  function addCluster(cluster) {
    distances.push(clusters.map((other) => measureDistance(other, cluster)));
    clusters.push(cluster);
  }
  function removeCluster(index) {
    distances.splice(index, 1);
    for (const row of distances) row.splice(index, 1);
    return clusters.splice(index, 1)[0];
  }

  initialClusters.forEach(addCluster);
  while (clusters.length > 1) {
    const nearest = findNearestPair(clusters.length, (first, second) => distances[second][first]);
    if (nearest.distance >= minDistance && clusters.length <= maxCount) break;
    addCluster(mergeClusters(removeCluster(nearest.second), removeCluster(nearest.first)));
  }
  return clusters;
}
