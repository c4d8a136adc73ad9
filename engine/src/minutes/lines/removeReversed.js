import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { findBest, listUnique, weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';
import { isConfident } from './confidence.js';

const LEAD_IN_LENGTH = 8;
const FOLLOW_UP_LENGTH = 2;
const MIN_TARGET_SCORE = 1.4;
const MIN_CANCELLATION_PROBABILITY = 0.3;
const MIN_TARGET_CONFIDENCE = 0.3;
const MAX_UNRELATED_PROBABILITY = 0.6;
const MIN_REPLACEMENT_PROBABILITY = 0.4;
const MAX_DIRECT_DISTANCE = 3;
const NEARBY_DISTANCE = 2;
const MAX_SHARED_TERM_COUNT = 2;

const TARGET_WEIGHTS = {
  reversalOverlap: 0.7,
  nearbyOverlap: 0.4,
  contextOverlap: 0.4,
  isDirect: 1.5,
  isReplaced: 1.1,
};

function isReversal(sentence) {
  if (!hasCue(sentence, 'reversal') || sentence.isQuestion) return false;
  return (
    getProbability(sentence, 'report', 'hypothetical', 'chat', 'done', 'commit') <
    MAX_UNRELATED_PROBABILITY
  );
}

function scoreTarget(line, reversal, sentences) {
  const lastIndex = line.sentences.at(-1).index;
  const surroundings = sentences.slice(
    Math.max(lastIndex + 1, reversal.index - LEAD_IN_LENGTH),
    reversal.index + FOLLOW_UP_LENGTH + 1,
  );
  const terms = listUnique([...line.terms, ...line.subjectTerms, ...(line.spokenTerms ?? [])]);
  const isDirect =
    surroundings.filter(({ index, nounTerms }) => index <= reversal.index && nounTerms.length > 0)
      .length === 0 && reversal.index - lastIndex <= MAX_DIRECT_DISTANCE;
  const isReplaced =
    line.kind === 'decision' &&
    surroundings.some(
      (other) =>
        other.index >= reversal.index &&
        getProbability(other, 'decide') > MIN_REPLACEMENT_PROBABILITY,
    );
  const nearbySentences = surroundings.filter(
    ({ index }) => index <= reversal.index && index >= reversal.index - NEARBY_DISTANCE,
  );
  const countShared = (others) =>
    Math.min(
      countSharedTerms(
        terms,
        others.flatMap((other) => other.terms),
      ),
      MAX_SHARED_TERM_COUNT,
    );
  if (!isDirect && countShared(isReplaced ? surroundings : [reversal]) === 0) return 0;
  const previous = sentences[reversal.index - 1];
  const answersProposal =
    previous.index > lastIndex &&
    previous.isQuestion &&
    previous.speaker !== reversal.speaker &&
    countShared([previous]) === 0;
  if (answersProposal) return 0;
  if (
    line.kind === 'openItem' &&
    getProbability(reversal, 'reject', 'decide', 'correct') < MIN_CANCELLATION_PROBABILITY
  )
    return 0;
  const features = {
    reversalOverlap: countShared([reversal]),
    nearbyOverlap: countShared(nearbySentences),
    contextOverlap: countShared(surroundings),
    isDirect,
    isReplaced,
  };
  return weighFeatures(features, TARGET_WEIGHTS);
}

/** Whether the meeting came back to a decision's subject, found fault with it, and decided anew. */
function isSuperseded(line, lines, sentences) {
  if (line.kind !== 'decision' || line.isCommand) return false;
  const ownTerms = listUnique([...line.terms, ...line.subjectTerms, ...line.spokenTerms]);
  return lines.some((later) => {
    const [end, laterStart] = [line.sentences.at(-1).index + 1, later.sentences[0].index];
    if (later.kind !== 'decision' || !isConfident(later) || laterStart < end) return false;
    if (
      countSharedTerms(ownTerms, later.terms) + countSharedTerms(ownTerms, later.subjectTerms) ===
      0
    )
      return false;
    const start = Math.max(end, laterStart - LEAD_IN_LENGTH);
    const leadIn = sentences.slice(start, later.sentences.at(-1).index + 1);
    // Directly after a decision, a rejection concerns the next proposal.
    const isReopened = leadIn.some(
      (sentence) =>
        hasCue(sentence, 'reversal') || (start > end && hasLikelyLabel(sentence, 'reject')),
    );
    return (
      isReopened && leadIn.filter(({ terms }) => countSharedTerms(ownTerms, terms) > 0).length > 1
    );
  });
}

/** "Scrap the glass" is no line of its own when the next sentence says what takes its place. */
function isMereCancellation({ kind, statement }, lines) {
  if (kind !== 'decision' || !statement || !hasCue(statement, 'reversal')) return false;
  const isReplacement = (line) =>
    line.kind === 'decision' && isConfident(line) && line.statement?.index === statement.index + 1;
  return statement.nounTerms.length <= 1 && lines.some(isReplacement);
}

/** Drops each decision or task that a later "scrap that" takes back. */
export function removeReversed(lines, { sentences }) {
  const reversed = new Set();
  for (const reversal of sentences.filter(isReversal)) {
    const candidates = lines.filter(
      (line) =>
        line.kind !== 'update' &&
        line.confidence > MIN_TARGET_CONFIDENCE &&
        line.sentences.at(-1).index < reversal.index,
    );
    reversed.add(
      findBest(
        candidates.reverse(),
        (line) => scoreTarget(line, reversal, sentences),
        MIN_TARGET_SCORE,
      ),
    );
  }
  return lines.filter(
    (line) =>
      !reversed.has(line) &&
      !isSuperseded(line, lines, sentences) &&
      !isMereCancellation(line, lines),
  );
}
