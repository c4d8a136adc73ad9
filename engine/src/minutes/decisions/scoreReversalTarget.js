import { getProbability } from '../classifier/labels.js';
import { listUnique, weighFeatures } from '../text/collections.js';
import { hasMatch } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';

const PRECEDING_WINDOW = 8;
const FOLLOWING_WINDOW = 2;
const MIN_CANCELLATION_PROBABILITY = 0.3;
const MIN_REPLACEMENT_PROBABILITY = 0.4;
const MAX_DIRECT_DISTANCE = 3;
const NEARBY_DISTANCE = 2;
const MAX_SHARED_TERM_COUNT = 2;

const WEIGHTS = {
  reversalOverlap: 0.7,
  nearbyOverlap: 0.4,
  contextOverlap: 0.4,
  isDirect: 1.5,
  isReplaced: 1.1,
};

function countOverlap(line, passage) {
  const lineTerms = listUnique([...line.terms, ...line.subjectTerms, ...(line.spokenTerms ?? [])]);
  const passageTerms = passage.flatMap(({ terms }) => terms);
  return Math.min(countSharedTerms(lineTerms, passageTerms), MAX_SHARED_TERM_COUNT);
}

/** Whether `reversal` answers another speaker's question that has nothing to do with `line`. */
function answersOtherProposal(line, reversal, sentences) {
  const previous = sentences[reversal.index - 1];
  return (
    previous.index > line.sentences.at(-1).index &&
    previous.isQuestion &&
    previous.speaker !== reversal.speaker &&
    countOverlap(line, [previous]) === 0
  );
}

const canCancel = (line, reversal) =>
  line.kind !== 'openItem' ||
  getProbability(reversal, 'reject', 'decide', 'correct') >= MIN_CANCELLATION_PROBABILITY;

/** The evidence that the sentence `reversal` takes back the earlier `line`, or 0 if it cannot. */
export function scoreReversalTarget(line, reversal, { sentences, language: { lexicon } }) {
  if (!canCancel(line, reversal) || answersOtherProposal(line, reversal, sentences)) return 0;
  const lastIndex = line.sentences.at(-1).index;
  const start = Math.max(lastIndex + 1, reversal.index - PRECEDING_WINDOW);
  const preceding = sentences.slice(start, reversal.index);
  const following = sentences.slice(reversal.index + 1, reversal.index + 1 + FOLLOWING_WINDOW);
  const features = {
    reversalOverlap: countOverlap(line, [reversal]),
    nearbyOverlap: countOverlap(line, [...preceding.slice(-NEARBY_DISTANCE), reversal]),
    contextOverlap: countOverlap(line, [...preceding, reversal, ...following]),
    isDirect:
      reversal.index - lastIndex <= MAX_DIRECT_DISTANCE &&
      preceding.every(({ nounTerms }) => nounTerms.length === 0) &&
      (reversal.nounTerms.length === 0 ||
        hasMatch(reversal.tokens, lexicon.patterns.replacementLead)),
    isReplaced:
      line.kind === 'decision' &&
      [reversal, ...following].some(
        (sentence) => getProbability(sentence, 'decide') > MIN_REPLACEMENT_PROBABILITY,
      ),
  };
  const overlap = features.isReplaced ? features.contextOverlap : features.reversalOverlap;
  return features.isDirect || overlap > 0 ? weighFeatures(features, WEIGHTS) : 0;
}
