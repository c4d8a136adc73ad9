import { listUnique, sumBy } from '../../../minutes/text/collections.js';

// Above 0.5, since a false positive invents a figure and a false negative leaves a field empty.
const MIN_PROBABILITY = 0.7;

/** A softmax over the `scores` of one number's readings and, with the score 0, "none of them". */
function computeProbabilities(scores) {
  const total = 1 + sumBy(scores, Math.exp);
  return scores.map((score) => Math.exp(score) / total);
}

/** Keeps the numbers of which some reading is probably right, and gives each reading its `probability`. */
export function verifyReadings(readingsByNumber, weights) {
  const scoreReading = ({ features }) =>
    sumBy(listUnique(features), (feature) => weights[feature] ?? 0);
  return readingsByNumber
    .map((readings) =>
      computeProbabilities(readings.map(scoreReading)).map((probability, index) => ({
        ...readings[index],
        probability,
      })),
    )
    .filter((readings) => sumBy(readings, ({ probability }) => probability) >= MIN_PROBABILITY);
}
