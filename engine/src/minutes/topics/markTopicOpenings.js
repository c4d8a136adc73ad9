import { getProbability } from '../classifier/labels.js';
import { hasCue } from '../text/patterns.js';
import { getCoverage } from '../text/terms.js';

const MIN_OPENING_SCORE = 0.55;
const LOOKBACK = 5;

function scoreOpening(sentence, sentences) {
  if (hasCue(sentence, 'topicCommand')) return 1;
  const previous = sentences[sentence.index - 1];
  const earlierTerms = sentences
    .slice(Math.max(0, sentence.index - LOOKBACK), sentence.index)
    .flatMap(({ terms }) => terms);
  const isAnswer =
    previous?.isQuestion &&
    previous.speaker !== sentence.speaker &&
    getProbability(previous, 'question', 'propose', 'request') > 0.5;
  const isAnnounced = hasCue(sentence, 'topicLead', 'otherBusiness');
  if ((sentence.nounTerms.length === 0 || sentence.dueDate?.kind === 'deadline') && !isAnnounced)
    return 0;
  // A fragment that follows a statement in the same breath adds to it: "The gate's stuck. The big one."
  const isApposition =
    previous?.segmentIndexes.at(-1) === sentence.segmentIndexes[0] &&
    previous.nounTerms.length > 0 &&
    getProbability(previous, 'report', 'question', 'request') > 0.5 &&
    !sentence.tokens[0].isDiscourseMarker &&
    !sentence.tokens.some(({ isPlaceNoun }) => isPlaceNoun);
  return (
    getProbability(sentence, 'topic') +
    (isAnnounced ? 0.25 : 0) -
    (isAnswer || isApposition ? 0.35 : 0) -
    0.3 * getCoverage(sentence.nounTerms, earlierTerms)
  );
}

/** Sets `opensTopic` on the sentences that announce a new subject. */
export function markTopicOpenings(sentences) {
  let previousOpening;
  return sentences.map((sentence) => {
    // "Next, the roof. The outlets." is one announcement.
    const isSubtitle =
      previousOpening?.index === sentence.index - 1 && !hasCue(sentence, 'topicCommand');
    const opensTopic = !isSubtitle && scoreOpening(sentence, sentences) >= MIN_OPENING_SCORE;
    if (opensTopic) previousOpening = sentence;
    return { ...sentence, opensTopic };
  });
}
