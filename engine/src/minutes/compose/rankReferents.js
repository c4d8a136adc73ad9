import { sortByDescending, sumBy, weighFeatures } from '../text/collections.js';
import { describeNoReferent } from './describeFit.js';
import { describeReferents } from './describeReferents.js';
import { findSettledIndex } from './findSettledIndex.js';

// In log-odds. Once a point is settled and the talk has moved on, a line rarely refers back to it.
const SETTLED_POINT_PENALTY = 2.5;
const MIN_NEW_REFERENT_PROBABILITY = 0.08;

// A mention of "Leitung" counts for "Wasserleitung", and not the other way round.
const isCoreferent = (first, second) => first.terms.at(-1).endsWith(second.terms.at(-1));

const sumOdds = (choices) => sumBy(choices, ({ score }) => Math.exp(score));

/** The phrases of a settled point, if a plausible thing has been raised since. */
function listOutdatedReferents(referents, oddsSum, anchor, { sentences }) {
  const startIndex = referents[0]?.sentence.index ?? anchor.index;
  const settledIndex = findSettledIndex(sentences.slice(startIndex, anchor.index));
  const isSettled = ({ sentence }) => sentence.index <= settledIndex;
  const hasNewReferent = referents.some(
    (referent) =>
      !isSettled(referent) && sumOdds([referent]) / oddsSum >= MIN_NEW_REFERENT_PROBABILITY,
  );
  return hasNewReferent ? referents.filter(isSettled) : [];
}

/**
 * Ranks the phrases that a line could refer to by trained `weights`, the likeliest first. A phrase's
 * `probability` is that of all mentions of its thing, against the other things and against none.
 */
export function rankReferents(anchor, query, weights, context) {
  const referents = describeReferents(anchor, query, context);
  for (const referent of referents) {
    const { features, distance, fit } = referent;
    referent.score = sumBy([features, distance, fit], (group) => weighFeatures(group, weights));
  }
  const noReferent = { score: weighFeatures(describeNoReferent(anchor, query, context), weights) };
  const trainedOddsSum = sumOdds([...referents, noReferent]);
  for (const referent of listOutdatedReferents(referents, trainedOddsSum, anchor, context))
    referent.score -= SETTLED_POINT_PENALTY;
  // Only half of the removed odds goes to the other things, so that an unlikely one stays uncertain.
  const oddsSum = (trainedOddsSum + sumOdds([...referents, noReferent])) / 2;
  for (const referent of referents) {
    referent.mentions = referents.filter((other) => isCoreferent(referent, other));
    referent.probability = sumOdds(referent.mentions) / oddsSum;
  }
  return sortByDescending(
    sortByDescending(referents, ({ score }) => score),
    ({ probability }) => probability,
  );
}
