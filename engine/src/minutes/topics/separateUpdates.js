import { countSharedTerms } from '../text/terms.js';
import { isReview, selectLines } from './topicLines.js';

const listNounTerms = (sentences) => sentences.flatMap(({ nounTerms }) => nounTerms);

function isUnrelated(exchange, group) {
  const remainder = group.filter((sentence) => !exchange.includes(sentence));
  return countSharedTerms(listNounTerms(exchange), listNounTerms(remainder)) === 0;
}

/**
 * Makes a group of its own of each update that was spoken within another topic, so that it joins the
 * review of earlier items. In a meeting with no review, an update about that topic stays in it.
 */
export function separateUpdates(groups, lines) {
  const isReviewGroup = (group) => isReview(group, selectLines(lines, group));
  const hasReview = groups.some(isReviewGroup);
  return groups.flatMap((group) => {
    if (isReviewGroup(group)) return [group];
    const exchanges = selectLines(lines, group)
      .map((line) => line.sentences.filter((sentence) => group.includes(sentence)))
      .filter((exchange) => isReviewGroup(exchange) && (hasReview || isUnrelated(exchange, group)));
    const remainder = group.filter((sentence) => !exchanges.flat().includes(sentence));
    return [remainder, ...exchanges].filter((sentences) => sentences.length > 0);
  });
}
