import { sortByDescending, sumBy, weighFeatures } from '../text/collections.js';
import { memoizeByObject } from '../text/memoize.js';
import { describeNoReferent } from './describeFit.js';
import { describeReferents } from './describeReferents.js';

// A mention of "Leitung" counts for "Wasserleitung", and not the other way round.
const isCoreferent = (first, second) => first.terms.at(-1).endsWith(second.terms.at(-1));

// The features of a phrase and of its distance are shared by many queries.
const getCachedScorer = memoizeByObject((weights) =>
  memoizeByObject((features) => weighFeatures(features, weights)),
);

const sumOdds = (choices) => sumBy(choices, ({ score }) => Math.exp(score));

/**
 * Ranks the phrases that a line could refer to by trained `weights`, the likeliest first. A phrase's
 * `probability` is that of all mentions of its thing, against the other things and against none.
 */
export function rankReferents(anchor, query, weights, context) {
  const referents = describeReferents(anchor, query, context);
  const weighOnce = getCachedScorer(weights);
  for (const referent of referents) {
    const { features, distance, fit } = referent;
    referent.score = weighOnce(features) + weighOnce(distance) + weighFeatures(fit, weights);
  }
  const noReferent = { score: weighFeatures(describeNoReferent(anchor, query, context), weights) };
  const oddsSum = sumOdds([...referents, noReferent]);
  for (const referent of referents) {
    referent.mentionProbability = sumOdds([referent]) / oddsSum;
    referent.mentions = referents.filter((other) => isCoreferent(referent, other));
    referent.probability = sumOdds(referent.mentions) / oddsSum;
  }
  return sortByDescending(
    sortByDescending(referents, ({ score }) => score),
    ({ probability }) => probability,
  );
}
