import { sumBy } from '../minutes/text/collections.js';
import { agglomerateClusters, findNearestPair } from './agglomerateClusters.js';
import {
  createCluster,
  findNearestClusterIndex,
  mergeClusters,
  reassignVoices,
} from './clusters.js';
import { downweightDuplicates } from './downweightDuplicates.js';
import { measureSeparation } from './measureSeparation.js';
import { computeSquaredDistance, sumWeights } from './vectors.js';

const MAX_SPEAKER_COUNT = 12;
const INITIAL_CLUSTER_COUNT = 16;
const SECTION_SPEECH_SEC = 360;
// Shorter turns are assigned to a speaker at the end, and cannot form a cluster.
const MIN_CLUSTERED_SPEECH_SEC = 1;

function measureWardDistance(first, second) {
  const distance = computeSquaredDistance(first.vector, second.vector);
  return distance / (1 / first.weight + 1 / second.weight);
}

function splitIntoSections(voices) {
  const totalSec = sumBy(voices, ({ speechSec }) => speechSec);
  const sections = Array.from({ length: Math.ceil(totalSec / SECTION_SPEECH_SEC) }, () => []);
  let positionSec = 0;
  for (const voice of voices) {
    sections[Math.floor((positionSec / totalSec) * sections.length)].push(voice);
    positionSec += voice.speechSec;
  }
  return sections;
}

/** Starts from too many clusters, and merges them until every two are different speakers. */
function clusterSection(voices) {
  let clusters = agglomerateClusters(
    downweightDuplicates(voices).map((voice) => createCluster([voice])),
    { measureDistance: measureWardDistance, mergeClusters, maxCount: INITIAL_CLUSTER_COUNT },
  );
  while (clusters.length > 1) {
    clusters = reassignVoices(clusters);
    const { distance, first, second } = findNearestPair(
      clusters.length,
      (firstIndex, secondIndex) => measureSeparation(clusters[firstIndex], clusters[secondIndex]),
    );
    if (distance > 1) break;
    clusters[first] = mergeClusters(clusters[first], clusters[second]);
    clusters.splice(second, 1);
  }
  return clusters;
}

/** Joins the clusters of all sections into speakers, by weighted average linkage. */
function linkSections(clusters) {
  const separations = clusters.map((cluster, index) =>
    clusters.slice(0, index).map((other) => measureSeparation(other, cluster)),
  );
  const getSeparation = (first, second) =>
    separations[Math.max(first.index, second.index)][Math.min(first.index, second.index)];
  const computeAverage = (members, getValue) =>
    sumBy(members, (member) => member.weight * getValue(member)) / sumWeights(members);

  const speakers = agglomerateClusters(
    clusters.map((cluster, index) => [{ ...cluster, index }]),
    {
      measureDistance: (firstMembers, secondMembers) =>
        computeAverage(firstMembers, (first) =>
          computeAverage(secondMembers, (second) => getSeparation(first, second)),
        ),
      mergeClusters: (firstMembers, secondMembers) => [...firstMembers, ...secondMembers],
      minDistance: 1,
      maxCount: MAX_SPEAKER_COUNT,
    },
  );
  return speakers.map((members) => createCluster(members.flatMap(({ voices }) => voices)));
}

/**
 * Returns a speaker index for each voice. Sections of six minutes are clustered one by one and then
 * linked, so the thresholds mean the same, and the time stays small, at any length of recording.
 */
export function clusterSpeakers(voices) {
  const longVoices = voices.filter(
    ({ speechSec, mayBeNoise }) => speechSec >= MIN_CLUSTERED_SPEECH_SEC && !mayBeNoise,
  );
  if (longVoices.length === 0) return voices.map(() => 0);
  const sectionClusters = splitIntoSections(longVoices).flatMap(clusterSection);
  const speakers = reassignVoices(linkSections(sectionClusters));
  return voices.map((voice) => findNearestClusterIndex(speakers, voice));
}
