import { sumBy } from '../minutes/text/collections.js';
import { computeLogDeterminant } from './covariance.js';
import { computeCentroid, computeMean, computeSquaredDistance, sumWeights } from './vectors.js';

function poolCovariances(voices) {
  const covariance = computeMean(
    voices.map((voice) => voice.covariance),
    voices.map((voice) => voice.speechSec),
  );
  return { covariance, logDeterminant: computeLogDeterminant(covariance) };
}

/** Summarizes the voices of several turns. Only MFCC voices have a covariance. */
export function createCluster(voices) {
  const vector = computeCentroid(voices);
  const computeScatter = ({ windows }) =>
    sumBy(windows, (window) => window.weight * computeSquaredDistance(window.vector, vector));
  return {
    voices,
    vector,
    weight: sumWeights(voices),
    speechSec: sumBy(voices, (voice) => voice.speechSec),
    windowCount: sumBy(voices, (voice) => voice.weightFactor * voice.windows.length),
    scatter: sumBy(voices, (voice) => voice.weightFactor * computeScatter(voice)),
    ...(voices[0].covariance && poolCovariances(voices)),
  };
}

export function mergeClusters(first, second) {
  return createCluster([...first.voices, ...second.voices]);
}

function findMinCostIndex(clusters, getCost) {
  const costs = clusters.map(getCost);
  return costs.indexOf(Math.min(...costs));
}

export function findNearestClusterIndex(clusters, voice) {
  return findMinCostIndex(clusters, ({ vector }) => computeSquaredDistance(vector, voice.vector));
}

/** One k-means step with Hartigan's cost, which corrects for a voice's weight in its own centroid. */
export function reassignVoices(clusters) {
  const groups = clusters.map(() => []);
  for (const ownCluster of clusters) {
    for (const voice of ownCluster.voices) {
      const index = findMinCostIndex(clusters, (cluster) => {
        const cost = cluster.weight * computeSquaredDistance(cluster.vector, voice.vector);
        if (cluster !== ownCluster) return cost / (cluster.weight + voice.weight);
        return cluster.voices.length > 1 ? cost / (cluster.weight - voice.weight) : 0;
      });
      groups[index].push(voice);
    }
  }
  return groups.filter((voices) => voices.length > 0).map(createCluster);
}
