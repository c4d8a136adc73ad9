import { computeSquaredDistance, sumBy, sumWeights } from './vectors.js';

// Independent windows of one speaker practically never come this near each other.
const MAX_MFCC_DISTANCE = 0.012;
const MAX_NEURAL_DISTANCE = 0.16;

/**
 * The speaker count assumes that each turn is new evidence. Audio that is played several times is
 * not, and would pass for a speaker of its own, so its copies share the weight of one.
 */
export function discountRepeats(voices) {
  const maxDistance = voices[0].covariance ? MAX_MFCC_DISTANCE : MAX_NEURAL_DISTANCE;
  const allWindows = voices.flatMap(({ windows }) => windows);
  const countCopies = ({ vector }) =>
    allWindows.filter((other) => computeSquaredDistance(vector, other.vector) < maxDistance).length;

  return voices.map((voice) => {
    const copyWeight = sumBy(voice.windows, (window) => window.weight * countCopies(window));
    const share = sumWeights(voice.windows) / copyWeight;
    return { ...voice, share, weight: share * voice.weight, speechSec: share * voice.speechSec };
  });
}
