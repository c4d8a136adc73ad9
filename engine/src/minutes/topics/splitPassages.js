import { getProbability } from '../classifier/labels.js';
import { sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';
import { splitBefore } from '../text/tokens.js';

const COHESION_WINDOW = 8;
const MIN_SUBSTANCE_BEFORE_SHIFT = 5;

/** How much of a passage is business, in sentences that name a thing. */
export function measureSubstance(sentences) {
  return sumBy(sentences, (sentence) =>
    sentence.nounTerms.length > 0 ? 1 - getProbability(sentence, 'chat', 'next', 'topic') : 0,
  );
}

/** Whether someone raises a new matter unannounced, once the one before has been settled. */
function isUnannouncedShift(sentence, passage, { sentences, lineEnds, linkedSentences }) {
  const previous = sentences[sentence.index - 1];
  const startsSegment =
    sentence.segmentIndexes[0] !== previous.segmentIndexes.at(-1) ||
    previous.nounTerms.length === 0;
  if (!startsSegment || sentence.nounTerms.length < 2 || linkedSentences.has(sentence))
    return false;
  if (getProbability(sentence, 'report', 'question', 'topic', 'request') < 0.6) return false;
  const recent = passage.slice(-COHESION_WINDOW);
  if (
    !recent.some((other) => lineEnds.has(other)) ||
    measureSubstance(passage) < MIN_SUBSTANCE_BEFORE_SHIFT
  )
    return false;
  const upcomingTerms = sentences
    .slice(sentence.index, sentence.index + 3)
    .flatMap(({ nounTerms }) => nounTerms);
  return (
    countSharedTerms(
      upcomingTerms,
      [passage[0], ...recent].flatMap(({ nounTerms }) => nounTerms),
    ) === 0
  );
}

/** Splits a meeting where a topic is announced, or where the talk moves on without that. */
export function splitPassages(sentences, lines) {
  const lineEnds = new Set(lines.map((line) => line.sentences.at(-1)));
  const linkedSentences = new Set(
    lines.flatMap((line) =>
      sentences.slice(line.sentences[0].index + 1, line.sentences.at(-1).index + 1),
    ),
  );
  let start = 0;
  return splitBefore(sentences, (sentence, index) => {
    // Whoever says "next item" has decided where items start.
    const isCommanded = hasCue(sentences[start], 'topicCommand');
    const isStart =
      sentence.opensTopic ||
      (!isCommanded &&
        isUnannouncedShift(sentence, sentences.slice(start, index), {
          sentences,
          lineEnds,
          linkedSentences,
        }));
    if (isStart) start = index;
    return isStart;
  });
}
