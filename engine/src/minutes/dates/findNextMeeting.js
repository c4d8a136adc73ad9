import { getProbability, hasLikelyLabel, TASK_LABELS } from '../classifier/labels.js';
import { SPONTANEITY_THRESHOLD } from '../describeMeeting.js';
import { findBest, weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';

const MIN_SCORE = 0.6;
const CLOSING_LENGTH = 5;
const MIN_MEETING_LENGTH = 15;
const EXCHANGE_LENGTH = 6;
const MIN_OPENING_PROBABILITY = 0.2;
const MIN_NEW_SUBJECT_PROBABILITY = 0.6;

const OPENING_WEIGHTS = {
  probability: 1,
  isCued: 0.4,
  isUncued: -0.2,
  relativePosition: 0.3,
  taskProbability: -0.5,
};

/** A bare date with which the chair closes the meeting: "Fortnight today, then." */
function findClosingDate(datedSentences, sentences) {
  const [last, previous] = datedSentences.toReversed();
  if (
    last?.speaker !== sentences[0]?.speaker ||
    !(last?.index >= sentences.length - CLOSING_LENGTH)
  )
    return undefined;
  const isRepetition =
    previous?.dueDate.date === last.dueDate.date && last.index - previous.index <= CLOSING_LENGTH;
  const isTask =
    last.dueDate.kind === 'deadline' ||
    last.siteNounCount > 0 ||
    hasLikelyLabel(last, ...TASK_LABELS);
  return isRepetition ||
    isTask ||
    last.dueDate.rule === 'tomorrow' ||
    sentences.length < MIN_MEETING_LENGTH
    ? undefined
    : last;
}

function scoreOpening(sentence, sentenceCount) {
  const isCued = hasCue(sentence, 'nextMeeting');
  const features = {
    probability: getProbability(sentence, 'next'),
    isCued,
    isUncued: !isCued,
    relativePosition: sentence.index / sentenceCount,
    taskProbability: getProbability(sentence, ...TASK_LABELS),
  };
  return weighFeatures(features, OPENING_WEIGHTS);
}

/** Finds the date of the next meeting, with the sentences that fix it. */
export function findNextMeeting({ sentences, meetingDay, spontaneity, isMonologue }) {
  // In spontaneous speech, a bare "the first" is rarely a day.
  const hasFutureDate = ({ dueDate }) =>
    dueDate?.date > meetingDay &&
    !(spontaneity > SPONTANEITY_THRESHOLD && dueDate.rule === 'bareOrdinal' && !dueDate.weekday);
  const readExchange = (opening) => {
    const window = sentences.slice(opening.index, opening.index + EXCHANGE_LENGTH);
    const end = window.findIndex(
      (sentence) =>
        sentence !== opening &&
        sentence.nounTerms.length > 0 &&
        getProbability(sentence, ...TASK_LABELS, 'topic') > MIN_NEW_SUBJECT_PROBABILITY,
    );
    return end < 0 ? window : window.slice(0, end);
  };
  const opening = findBest(
    sentences
      .filter(
        (sentence) =>
          getProbability(sentence, 'next') > MIN_OPENING_PROBABILITY ||
          hasCue(sentence, 'nextMeeting'),
      )
      .filter((sentence) => readExchange(sentence).some(hasFutureDate)),
    (sentence) => scoreOpening(sentence, sentences.length),
    MIN_SCORE,
  );
  if (!opening) {
    const closing = isMonologue
      ? undefined
      : findClosingDate(sentences.filter(hasFutureDate), sentences);
    return { date: closing?.dueDate.date ?? null, sentences: closing ? [closing] : [] };
  }
  const dated = readExchange(opening).filter(hasFutureDate);
  const finalSentence =
    dated.findLast((sentence) =>
      hasLikelyLabel(sentence, 'next', 'correct', 'accept', 'propose', 'agree', 'decide'),
    ) ?? dated[0];
  const { date } = finalSentence.dueDate;
  // A task is often given a new date while the meeting closes.
  const isTaskDate = (sentence) =>
    sentence.dueDate &&
    sentence.dueDate.date !== date &&
    sentence.nounTerms.length > 0 &&
    !hasCue(sentence, 'nextMeeting');
  return {
    date,
    sentences: sentences
      .slice(opening.index, finalSentence.index + 1)
      .filter((sentence) => !isTaskDate(sentence)),
  };
}
