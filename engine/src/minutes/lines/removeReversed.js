import { getProbability } from '../classifier/labels.js';
import { isMereCancellation, isSuperseded } from '../decisions/isSuperseded.js';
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

/** Whether the assent to `line` runs on into `other`, which makes them two wordings of one decision. */
function isSettledWith(line, other) {
  if (line.kind !== 'decision' || other?.kind !== 'decision' || line.isCommand) return false;
  const [assent, next] = [line.sentences.at(-1), other.sentences.at(-1)];
  return (
    assent !== line.statement &&
    assent.turnIndex === next.turnIndex &&
    Math.abs(next.index - assent.index) === 1 &&
    hasCue(next, 'closure')
  );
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
    // An uncertain line must not draw the reversal away from one that would be printed.
    for (const targets of [candidates, candidates.filter(isConfident)]) {
      reversed.add(
        findBest(
          targets.toReversed(),
          (line) => scoreTarget(line, reversal, sentences),
          MIN_TARGET_SCORE,
        ),
      );
    }
  }
  return lines.filter(
    (line) =>
      !reversed.has(line) &&
      ![...reversed].some((other) => isSettledWith(line, other)) &&
      !isSuperseded(line, lines, sentences) &&
      !isMereCancellation(line, lines),
  );
}
