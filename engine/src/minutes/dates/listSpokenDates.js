import {
  getProbability,
  hasLikelyLabel,
  LIKELY_PROBABILITY,
  TASK_LABELS,
} from '../classifier/labels.js';
import { listPreceding } from '../lines/sentenceFeatures.js';
import { listUnique } from '../text/collections.js';
import { hasMatch, isCoveredBy } from '../text/patterns.js';
import { countSharedTerms, listSpecificTerms } from '../text/terms.js';
import { isDate } from '../text/tokens.js';
import { getOpeningProbability } from '../threads/thread.js';
import { restatesDate } from './restatesDate.js';
import { listPossibleDates } from './selectDueDate.js';

const MIN_DISTINCT_PROBABILITY = 0.7;
const LEAD_IN_LENGTH = 3;
const LOOKAHEAD = 4;
// Excuses often come between the mention of a late item and its new date.
const REVIEW_LOOKAHEAD = 8;

/** Whether the next speaker declines the date: "Could you do Wednesday?" "No, sorry." */
function isDeclined(sentence, { sentences, language }) {
  const reply = sentences[sentence.index + 1];
  return (
    reply?.turnIndex === sentence.turnIndex + 1 &&
    reply.nounTerms.length <= 1 &&
    getProbability(sentence, 'accept', 'commit') < (sentence.isQuestion ? 1 : LIKELY_PROBABILITY) &&
    hasMatch(reply.tokens, language.lexicon.patterns.refusal) &&
    !hasMatch(reply.tokens, language.lexicon.patterns.concession)
  );
}

/** Whether a bare date only repeats that of another task: "I'll order it Monday." "Monday, good." */
function echoesOtherTask({ index, terms, dueDate }, thread, { sentences }) {
  const previous = sentences[index - 1];
  return (
    terms.length === 0 &&
    hasLikelyLabel(previous, 'commit') &&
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

/** "The crane arrives on Thursday" reports on something else, however soon after the task. */
function isUnrelatedReport({ sentence }, thread) {
  if (thread.item || sentence === thread.sentences[0]) return false;
  const taskTerms = thread.sentences
    .filter((other) => other !== sentence)
    .flatMap(({ terms }) => terms);
  return (
    hasLikelyLabel(sentence, 'report') &&
    sentence.nounTerms.length > 0 &&
    countSharedTerms(sentence.nounTerms, [...taskTerms, ...thread.leadInTerms]) === 0
  );
}

/** Whether a date belongs to other work, assigned long after an earlier item was reviewed. */
function isLaterAssignment({ sentence }, { item, sentences: [mention] }, { sentences }) {
  const isLater = sentence.index - mention.index > REVIEW_LOOKAHEAD;
  if (!item || !isLater || !hasLikelyLabel(sentence, 'assign')) return false;
  const passage = [...listPreceding(sentence, LEAD_IN_LENGTH, sentences), sentence];
  return countSharedTerms(listSpecificTerms(passage), item.terms) === 0;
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
    .filter((date) => !isAbsenceDate(date) && !isUnrelatedReport(date, thread))
    .filter((date) => !isLaterAssignment(date, thread, context));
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
