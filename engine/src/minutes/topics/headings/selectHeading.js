import { sortByDescending, weighFeatures } from '../../text/collections.js';
import { countSharedTerms } from '../../text/terms.js';
import { getVocabulary } from '../vocabulary.js';
import { joinHeadings, listHeadingTerms } from './headingText.js';

// In log-odds: an alternative is at least about a quarter as likely as the best heading.
const MAX_SCORE_GAP = 1.3;
const MIN_TRADE_SHARE = 0.45;

/** Whether `other` is the prevailing trade of a thing that was only mentioned in passing. */
function isGeneralization({ kind, isTakenUp, subjects }, other) {
  return (
    kind === 'phrase' &&
    !isTakenUp &&
    other.share >= MIN_TRADE_SHARE &&
    subjects.includes(other.text)
  );
}

/** Whether `other` says which one a heading of one word means: "Main tank" for "Tank". */
function isRefinement(heading, other) {
  return (
    !heading.text.includes(' ') &&
    other.isJoinable &&
    other.text.toLowerCase().split(' ').includes(heading.text.toLowerCase())
  );
}

/** Whether `other` names something else than `heading`, in a line that `heading` does not cover. */
function isComplement(heading, other, context) {
  if (!heading.isJoinable || !other.isJoinable) return false;
  const [keys, otherKeys] = [heading, other].map(({ text, subjects }) => [
    ...listHeadingTerms(text, context),
    ...subjects,
  ]);
  return (
    countSharedTerms(keys, otherKeys) === 0 &&
    other.coveredLines.some((line) => !heading.coveredLines.includes(line))
  );
}

/** "Roof and scaffolding", "East wing: screed", or undefined if `heading` needs no addition. */
function extendHeading(heading, alternatives, headings, context) {
  const trade = headings.find(
    ({ share, text }) => share >= MIN_TRADE_SHARE && !heading.subjects?.includes(text),
  );
  if (heading.isPlace && trade && context.meeting.type !== 'acceptance')
    return joinHeadings(heading, ': ', trade, context);
  const complement = alternatives.find((other) => isComplement(heading, other, context));
  const conjunction = getVocabulary(context).maps.wording.get('conjunction');
  return complement && joinHeadings(heading, ` ${conjunction} `, complement, context);
}

/** The likeliest heading, made more exact or more complete by those that are nearly as likely. */
export function selectHeading(headings, context) {
  const getScore = ({ features }) => weighFeatures(features, context.weights.headings);
  const [best, ...others] = sortByDescending(headings, getScore);
  const alternatives = others.filter((other) => getScore(best) - getScore(other) < MAX_SCORE_GAP);
  const first =
    others.find((other) => isGeneralization(best, other)) ??
    alternatives.find((other) => isRefinement(best, other)) ??
    best;
  return {
    kind: first.kind,
    text: extendHeading(first, alternatives, headings, context) ?? first.text,
  };
}
