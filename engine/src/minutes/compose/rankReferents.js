import { sortByDescending, weighFeatures } from '../text/collections.js';
import { describeReferents } from './describeReferents.js';

/** Ranks the phrases that a line could refer to by trained `weights`, the likeliest first. */
export function rankReferents(anchor, query, weights, context) {
  const referents = describeReferents(anchor, query, context).map((referent) => ({
    ...referent,
    score: weighFeatures(referent.features, weights),
  }));
  return sortByDescending(referents, ({ score }) => score);
}
