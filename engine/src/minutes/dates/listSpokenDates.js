import {
  getProbability,
  hasLikelyLabel,
  LIKELY_PROBABILITY,
  TASK_LABELS,
} from '../classifier/labels.js';
import { listUnique } from '../text/collections.js';
import { hasMatch, isCoveredBy } from '../text/patterns.js';
import { isDate } from '../text/tokens.js';
import { getOpeningProbability } from '../threads/thread.js';
import { isForeignDate, REVIEW_LOOKAHEAD } from './isForeignDate.js';
import { restatesDate } from './restatesDate.js';
import { listPossibleDates } from './selectDueDate.js';

const MIN_DISTINCT_PROBABILITY = 0.7;
const LOOKAHEAD = 4;

/** Whether the next speaker declines the date: "Could you do Wednesday?" "No, sorry." */
export function isDeclined(sentence, { sentences, language }) {
  const reply = sentences[sentence.index + 1];
  return (
    reply?.turnIndex === sentence.turnIndex + 1 &&
    reply.nounTerms.length <= 1 &&
    getProbability(sentence, 'accept', 'commit', 'assign') <
      (sentence.isQuestion ? 1 : LIKELY_PROBABILITY) &&
    hasMatch(reply.tokens, language.lexicon.patterns.refusal) &&
    !hasMatch(reply.tokens, language.lexicon.patterns.concession)
  );
}

/** Whether a bare date only repeats that of another task: "I'll order it Monday." "Monday, good." */
function echoesOtherTask({ index, terms, dueDate }, thread, { sentences }) {
  const previous = sentences[index - 1];
  return (
    terms.length === 0 &&
    hasLikelyLabel(previous, 'commit', 'correct') &&
    previous.dueDate?.date === dueDate?.date &&
    !thread.sentences.includes(previous)
  );
}

/** Whether a sentence fixes the next meeting, or is part of a thread that clearly has its own task. */
function isTaken(sentence, threads) {
  const thread = threads.find(({ sentences }) => sentences.includes(sentence));
  return (
    hasLikelyLabel(sentence, 'next') ||
    (Boolean(thread) && getOpeningProbability(thread) > MIN_DISTINCT_PROBABILITY)
  );
}

/** Whether a date adds nothing to an earlier one: it is less exact, a fallback, or another event's. */
function isSecondary({ dueDate, sentence }, earlier, { patterns }) {
  return (
    dueDate.rule === 'sameDay' ||
    restatesDate(dueDate, earlier.dueDate) ||
    (dueDate.date !== earlier.dueDate.date &&
      isCoveredBy(dueDate, sentence.tokens, patterns.tentativeDate)) ||
    (earlier.dueDate === sentence.dueDate &&
      isCoveredBy(dueDate, sentence.tokens, patterns.eventDate))
  );
}

/** "I'm on holiday on Friday" names a day on which nothing is due, unlike "They're off by Friday". */
function isAbsenceDate({ dueDate, sentence }) {
  if (dueDate.kind === 'deadline' || hasLikelyLabel(sentence, ...TASK_LABELS)) return false;
  const { cues, tokens } = sentence;
  return cues.some(
    ({ name, start }) => name === 'absence' && tokens[start].clauseIndex === dueDate.clauseIndex,
  );
}

/** The dates spoken in and just after a thread that could be its due date, in their order. */
export function listSpokenDates(thread, threads, context) {
  const { lexicon } = context.language;
  const lookahead = thread.item ? REVIEW_LOOKAHEAD : LOOKAHEAD;
  const nearbySentences = thread.sentences.flatMap(({ index }) =>
    context.sentences.slice(index, index + lookahead + 1),
  );
  const dates = listUnique(nearbySentences)
    .filter(({ tokens }) => tokens.some(isDate))
    .filter((sentence) => thread.sentences.includes(sentence) || !isTaken(sentence, threads))
    .filter(
      (sentence) => !isDeclined(sentence, context) && !echoesOtherTask(sentence, thread, context),
    )
    .flatMap((sentence) =>
      listPossibleDates(sentence, lexicon).map((dueDate) => ({
        dueDate,
        sentence,
        isInThread: thread.sentences.includes(sentence),
      })),
    )
    .filter((date) => !isAbsenceDate(date) && !isForeignDate(date, thread, threads, context));
  // "Next week, Wednesday" names one day.
  const isRefined = ({ dueDate, sentence }) =>
    !dueDate.weekday && sentence.tokens.some((token) => restatesDate(dueDate, token));
  return dates.filter(
    (date, index) =>
      !isRefined(date) &&
      !dates
        .slice(0, index)
        .some((earlier) => earlier.isInThread && isSecondary(date, earlier, lexicon)),
  );
}
