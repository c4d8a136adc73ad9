import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { SPONTANEITY_THRESHOLD } from '../describeMeeting.js';
import { getMaximum, sumBy, weighFeatures } from '../text/collections.js';
import { findCue, hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage, listSpecificTerms } from '../text/terms.js';

const MIN_ANNOUNCEMENT_SCORE = 0.55;
const OVERLAP_WINDOW = 5;
const COHESION_WINDOW = 10;
const LOOKAHEAD = 3;
const CLOSURE_WINDOW = 5;
const MIN_CONTENT_COUNT = 1.5;
// In spontaneous speech, one subject takes this many more sentences.
const SPONTANEITY_CONTENT_COUNT = 16;
const HEADING_WINDOW = 3;
const MAX_QUESTION_CHAT_PROBABILITY = 0.85;
const MAX_SEGMENT_CONTENT_COUNT = 0.5;
const MIN_CLOSURE_PROBABILITY = 0.5;
const RESPONSE_LABELS = ['chat', 'accept', 'reject', 'agree', 'commit', 'correct', 'hypothetical'];
const CLOSURE_LABELS = ['reject', 'accept', 'agree', 'commit', 'decide', 'assign', 'done', 'moved'];

const CUE_WEIGHTS = {
  isStandardHeading: 0.6,
  hasOtherCue: 0.25,
  startsSegmentWithPlace: 0.55,
  continuesSegmentWithPlace: 0.35,
};
const PENALTY_WEIGHTS = { isContinuation: 0.35, termOverlap: 0.3, isOffSite: 0.2 };

/** Counts the sentences that have a noun, each weighted by its probability of being on topic. */
export function countContentSentences(sentences) {
  return sumBy(sentences, (sentence) =>
    sentence.nounTerms.length > 0 ? 1 - getProbability(sentence, 'chat', 'next', 'topic') : 0,
  );
}

/** How clearly a sentence announces a subject: "Right, the roof." */
function scoreAnnouncement(sentence, passage, { isAboutSite }) {
  const previous = passage.at(-1);
  const isCued = hasCue(sentence, 'topicLead', 'otherBusiness', 'standardHeading');
  if ((sentence.nounTerms.length === 0 || sentence.dueDate?.kind === 'deadline') && !isCued)
    return 0;
  const namesPlace =
    findCue(sentence, 'placeHeading')?.start < HEADING_WINDOW &&
    !sentence.dueDate &&
    !previous?.isQuestion &&
    sentence.phrases[0]?.start < HEADING_WINDOW &&
    !sentence.phrases[0].tokens.some(({ isGenericNoun }) => isGenericNoun);
  const isAnswer =
    previous?.isQuestion &&
    previous.speaker !== sentence.speaker &&
    getProbability(previous, 'chat') < MAX_QUESTION_CHAT_PROBABILITY &&
    !hasCue(previous, 'otherBusiness');
  // A fragment that follows a statement in the same segment adds to it: "The gate's stuck. The big one."
  const isApposition =
    passage
      .slice(-2)
      .some(
        (other) =>
          other.segmentIndexes.at(-1) === sentence.segmentIndexes[0] &&
          other.nounTerms.length > 0 &&
          hasLikelyLabel(other, 'report', 'question', 'request', 'topic'),
      ) && !sentence.tokens[0].isDiscourseMarker;
  const penalties = {
    isContinuation: isAnswer || isApposition,
    termOverlap: getCoverage(
      sentence.nounTerms,
      passage.slice(-OVERLAP_WINDOW).flatMap(({ terms }) => terms),
    ),
    isOffSite: isAboutSite && sentence.siteNounCount === 0,
  };
  const isStandardHeading = hasCue(sentence, 'standardHeading');
  const startsSegment = previous?.segmentIndexes.at(-1) !== sentence.segmentIndexes[0];
  const cues = {
    isStandardHeading,
    hasOtherCue: isCued && !isStandardHeading,
    startsSegmentWithPlace: namesPlace && startsSegment,
    continuesSegmentWithPlace: namesPlace && !startsSegment,
  };
  const probability = getProbability(sentence, 'topic');
  const bonus = weighFeatures(cues, CUE_WEIGHTS);
  return bonus > 0 ? probability + bonus : probability - weighFeatures(penalties, PENALTY_WEIGHTS);
}

/** Whether someone raises a new matter unannounced, once the one before has been settled. */
function startsSubtopic(sentence, passage, upcoming, { isAboutSite, isMonologue, spontaneity }) {
  const sameSegment = passage
    .slice(-COHESION_WINDOW)
    .filter(({ segmentIndexes }) => segmentIndexes.includes(sentence.segmentIndexes[0]));
  if (
    countContentSentences(sameSegment) > MAX_SEGMENT_CONTENT_COUNT ||
    sentence.nounTerms.length === 0 ||
    hasCue(sentence, 'consequence', 'recap')
  )
    return false;
  if (isAboutSite && upcoming.slice(0, 2).every(({ siteNounCount }) => siteNounCount === 0))
    return false;
  if (hasLikelyLabel(sentence, ...RESPONSE_LABELS)) return false;
  const closure = getMaximum(passage.slice(-CLOSURE_WINDOW), (other) =>
    getProbability(other, ...CLOSURE_LABELS),
  );
  const isLongPassage =
    (isMonologue || spontaneity > SPONTANEITY_THRESHOLD) &&
    countContentSentences(passage) > COHESION_WINDOW;
  if (closure < MIN_CLOSURE_PROBABILITY && !isLongPassage) return false;
  return (
    countSharedTerms(
      listSpecificTerms(upcoming),
      listSpecificTerms([passage[0], ...passage.slice(-COHESION_WINDOW)]),
    ) === 0
  );
}

/**
 * Sets `opensTopic` on each sentence that announces a subject, and `opensSubtopic` on those and on
 * each that turns to another subject without saying so.
 */
export function markTopicOpenings(sentences, context) {
  let passage = [];
  let contentCount = 0;
  return sentences.map((sentence, index) => {
    // "Next, the roof. The outlets." is one announcement.
    const isSubtitle =
      passage.length === 1 &&
      (passage[0].opensTopic ||
        (passage[0].opensSubtopic && passage[0].turnIndex === sentence.turnIndex)) &&
      !hasCue(sentence, 'standardHeading');
    const mayOpen =
      !isSubtitle && contentCount >= (context.spontaneity * SPONTANEITY_CONTENT_COUNT) / 2;
    const opensTopic =
      hasCue(sentence, 'topicCommand') ||
      (mayOpen && scoreAnnouncement(sentence, passage, context) >= MIN_ANNOUNCEMENT_SCORE);
    const mayShift =
      contentCount >= MIN_CONTENT_COUNT + context.spontaneity * SPONTANEITY_CONTENT_COUNT;
    const opensSubtopic =
      opensTopic ||
      (mayShift &&
        startsSubtopic(sentence, passage, sentences.slice(index, index + LOOKAHEAD), context));
    const marked = { ...sentence, opensTopic, opensSubtopic };
    if (opensSubtopic) [passage, contentCount] = [[], 0];
    passage.push(marked);
    contentCount += countContentSentences([sentence]);
    return marked;
  });
}
