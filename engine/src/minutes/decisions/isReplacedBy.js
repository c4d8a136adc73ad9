import { hasLikelyLabel } from '../classifier/labels.js';
import { isConfident } from '../lines/confidence.js';
import { hasCue, hasMatch } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';
import { isNoun } from '../text/tokens.js';
import { changesFigure } from './changesFigure.js';
import { compareDecisions, hasDifferentSpecifier, isNegative } from './compareDecisions.js';

const LEAD_IN_LENGTH = 5;

const isFullVerb = ({ pos }) => pos === 'VERB';

/** "We will use the crane" and "we will not use the crane". */
function isNegatedBy(earlier, later, { dropped, added }, lexicon) {
  if (isNegative(earlier, lexicon) === isNegative(later, lexicon)) return false;
  const ownWords = isNegative(later, lexicon) ? added : dropped;
  return ownWords.every(({ lemma }) => lexicon.words.neutralVerb.has(lemma));
}

/** "The chimney stays" and "the chimney comes down". */
function isUndoneBy(earlier, later, { dropped, added }, lexicon) {
  const { retention, removal } = lexicon.patterns;
  const isRemoval = (line) => hasMatch(line.tokens, removal) && !isNegative(line, lexicon);
  if (isRemoval(earlier) === isRemoval(later) || (dropped.some(isNoun) && added.some(isNoun)))
    return false;
  return isRemoval(later)
    ? !isNegative(earlier, lexicon) && !added.some(isNoun)
    : hasMatch(later.tokens, retention) && !isNegative(later, lexicon) && !added.some(isNoun);
}

/** Whether both lines give the same thing a colour, or both a material. */
function hasExclusiveValues({ dropped, added }, { words }) {
  return [words.colour, words.material].some((values) => {
    const isValue = ({ norm, lemma }) => values.has(norm) || values.has(lemma);
    return [dropped, added].every((own) => own.some(isValue) && own.filter(isNoun).every(isValue));
  });
}

/** The earlier line's words whose role the later one fills otherwise: "in the meadow", "in the yard". */
function listReplacedWords({ dropped, added }) {
  return dropped.filter(
    (word) =>
      !isFullVerb(word) && added.some((other) => !isFullVerb(other) && other.role === word.role),
  );
}

/** Whether the earlier choice is mentioned again just before the later decision: "The meadow floods." */
function isReopened(earlier, { statement: { index } }, replacedWords, sentences) {
  const replacedTerms = replacedWords.flatMap(({ terms }) => terms);
  return sentences
    .slice(Math.max(earlier.sentences.at(-1).index + 1, index - LEAD_IN_LENGTH), index)
    .some(
      (sentence) =>
        !hasLikelyLabel(sentence, 'agree', 'done') &&
        countSharedTerms(replacedTerms, sentence.terms) > 0,
    );
}

/** Whether the later line says the same of the same thing, but with another figure or, after "then", in another way. */
function isRevisedBy(earlier, later, comparison, { words, patterns }) {
  const { shared, dropped, added } = comparison;
  const isSameStatement =
    shared.some(({ role, lemma }) => role === 'core' && !words.material.has(lemma)) &&
    !(dropped.some(isFullVerb) && added.some(isFullVerb)) &&
    !added.some(
      (word) => isNoun(word) && (word.role === 'core' || words.purposePreposition.has(word.role)),
    );
  const isConsequence = hasMatch(later.statement.tokens, patterns.consequenceLead);
  return (
    isSameStatement &&
    (changesFigure(earlier, later) || (isConsequence && listReplacedWords(comparison).length > 0))
  );
}

/** Whether the later decision has its own subject, and only mentions the earlier one's: "the skips behind the office". */
function mentionsOnlyAsLocation({ added, shared, dropped }) {
  const isCore = ({ role }) => role === 'core';
  return (
    added.some((word) => isNoun(word) && isCore(word)) &&
    shared.some(isCore) &&
    !dropped.some(isCore)
  );
}

/** Whether a later decision on the same subject contradicts an earlier one. */
export function isReplacedBy(earlier, later, { sentences, language }) {
  const { lexicon } = language;
  const isLater = earlier.tokens && later.tokens && later.statement.index > earlier.statement.index;
  if (!isLater || countSharedTerms(earlier.nounTerms, later.nounTerms) === 0) return false;
  if (hasCue(later.statement, 'addition')) return false;
  const comparison = compareDecisions(earlier, later, language);
  if (comparison.shared.length === 0) return false;
  // A line below the draft's confidence replaces only a line that it negates.
  if (!isConfident(later))
    return (
      !hasDifferentSpecifier(earlier, later, lexicon) &&
      isNegatedBy(earlier, later, comparison, lexicon)
    );
  if (mentionsOnlyAsLocation(comparison)) return false;
  if (isReopened(earlier, later, listReplacedWords(comparison), sentences)) return true;
  return (
    !hasDifferentSpecifier(earlier, later, lexicon) &&
    (isNegatedBy(earlier, later, comparison, lexicon) ||
      isUndoneBy(earlier, later, comparison, lexicon) ||
      (!isNegative(later, lexicon) && hasExclusiveValues(comparison, lexicon)) ||
      isRevisedBy(earlier, later, comparison, lexicon))
  );
}
