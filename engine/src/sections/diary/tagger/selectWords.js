import { findBest, sumBy } from '../../../minutes/text/collections.js';

// Above 0.5, since a false positive invents a figure and a false negative leaves a field empty.
export const MIN_PROBABILITY = 0.6;
const MIN_CERTAIN_PROBABILITY = 0.9;

export const sumProbabilities = (word, tags) => sumBy(tags, (tag) => word.probabilities[tag]);

/** Whether a value is only proposed, because one of the words or names in `sources` is in doubt. */
export function hasUncertainSource(sources) {
  return sources.some(({ probability }) => probability < MIN_CERTAIN_PROBABILITY);
}

/** Lists the words that are likely to have one of `tags`, with that `probability` and the likeliest `tag`. */
export function selectWords(words, tags, minProbability = MIN_PROBABILITY) {
  return words
    .map((word) => ({ ...word, probability: sumProbabilities(word, tags) }))
    .filter(({ probability }) => probability >= minProbability)
    .map((word) => ({ ...word, tag: findBest(tags, (tag) => word.probabilities[tag]) }));
}
