import { sumBy } from '../minutes/text/collections.js';
import { computeSquaredDistance, sumWeights } from './vectors.js';

// Independent windows of one speaker practically never come this near each other.
const MAX_MFCC_DISTANCE = 0.012;
const MAX_NEURAL_DISTANCE = 0.16;

/**
 * The speaker count assumes that each turn is new evidence. Audio that is played several times is
 * not, and would form a separate cluster, so its copies share the weight of one.
 */
export function downweightDuplicates(voices) {
  const maxDistance = voices[0].covariance ? MAX_MFCC_DISTANCE : MAX_NEURAL_DISTANCE;
  const allWindows = voices.flatMap(({ windows }) => windows);
  const countDuplicates = ({ vector }) =>
    allWindows.filter((other) => computeSquaredDistance(vector, other.vector) < maxDistance).length;

  return voices.map((voice) => {
    const duplicateWeight = sumBy(
      voice.windows,
      (window) => window.weight * countDuplicates(window),
    );
    const weightFactor = sumWeights(voice.windows) / duplicateWeight;
    return {
      ...voice,
      weightFactor,
      weight: weightFactor * voice.weight,
      speechSec: weightFactor * voice.speechSec,
    };
  });
}
