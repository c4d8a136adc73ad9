import { addProbabilities } from '../../../minutes/lines/rankChoices.js';
import { sumBy } from '../../../minutes/text/collections.js';

// Above 0.5, since a false positive invents a figure and a false negative leaves a field empty.
const MIN_PROBABILITY = 0.7;

/** Turns one number's readings into a ranker's choices, and appends one for "none of them". */
export function createChoices(readings) {
  const choices = readings.map((reading) => ({
    ...reading,
    features: Object.fromEntries(reading.features.map((feature) => [feature, 1])),
  }));
  return [...choices, { features: {}, isNone: true }];
}

/** Keeps the numbers of which some reading is probably right, and gives each reading its `probability`. */
export function verifyReadings(readingsByNumber, weights) {
  return readingsByNumber
    .map((readings) => addProbabilities(createChoices(readings), weights))
    .map((choices) => choices.filter(({ isNone }) => !isNone))
    .filter((readings) => sumBy(readings, ({ probability }) => probability) >= MIN_PROBABILITY);
}
