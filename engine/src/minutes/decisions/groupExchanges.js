import { getProbability } from '../classifier/labels.js';
import { findBest, weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage } from '../text/terms.js';
import { isVerb } from '../text/tokens.js';
import { describePassage } from './describeSentences.js';

const MAX_DISTANCE = 14;

/** The features that show whether two exchanges are one decision, or undefined if they cannot be. */
export function describePair(first, second, { sentences }) {
  if (Math.abs(first.statement.index - second.statement.index) > MAX_DISTANCE) return undefined;
  const [earlier, later] = [first.statement, second.statement].sort(
    (one, other) => one.index - other.index,
  );
  const between = sentences.slice(earlier.index + 1, later.index);
  // What follows a reversal replaces the earlier decision, and must not lend it its confidence.
  if ([...between, later].some((sentence) => hasCue(sentence, 'reversal'))) return undefined;
  const sharedTermCount = countSharedTerms(later.terms, earlier.terms);
  return Object.assign(describePassage(between), {
    bias: 1,
    distance: Math.log(later.index - earlier.index),
    sharesReply: Boolean(first.link) && first.link.reply === second.link?.reply,
    isReply: [first, second].some(({ link }) => link?.reply === later),
    isSameSpeaker: earlier.speaker === later.speaker,
    isSameTurn: earlier.turnIndex === later.turnIndex,
    sharedTerms: Math.log1p(sharedTermCount),
    coverage: getCoverage(later.terms, earlier.terms),
    newTerms: Math.log1p(later.terms.length - sharedTermCount),
    earlierProposes: getProbability(earlier, 'propose'),
    earlierDecides: getProbability(earlier, 'decide'),
    laterProposes: getProbability(later, 'propose'),
    laterDecides: getProbability(later, 'decide'),
    laterAgrees: getProbability(later, 'agree'),
    laterConcludes: hasCue(later, 'conclusion', 'closure', 'assent', 'consent'),
    laterAdds: later.tokens[0].pos === 'CCONJ',
    laterIsVerbless: !later.tokens.some(isVerb),
  });
}

/** Groups a proposal with its restatements. `exchanges` and each group are ordered by confidence. */
export function groupExchanges(exchanges, context) {
  const groups = [];
  for (const exchange of exchanges) {
    const scoreGroup = ([head]) => {
      const features = describePair(head, exchange, context);
      return features ? weighFeatures(features, context.weights.restatements) : 0;
    };
    const group = findBest(groups, scoreGroup, 0);
    if (group) group.push(exchange);
    else groups.push([exchange]);
  }
  return groups;
}
