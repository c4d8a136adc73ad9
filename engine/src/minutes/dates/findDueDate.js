import { getProbability } from '../classifier/labels.js';
import { prefixFeatures } from '../classifier/features.js';
import { selectChoice } from '../lines/rankChoices.js';
import { describeLabels, getBucket } from '../lines/sentenceFeatures.js';
import { getMaximum } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getNounTerms } from '../text/terms.js';
import { getOpeningProbability, isCounteroffer, splitExchanges } from '../threads/thread.js';
import { describeSpokenDate } from './describeSpokenDate.js';
import { listSpokenDates } from './listSpokenDates.js';

// A wrong date is worse than none.
const MIN_PROBABILITY = 0.4;

/** How a date stands to the other dates of the thread: the last one agreed usually counts. */
function describeOrder({ dueDate, sentence }, thread) {
  const others = thread.sentences.filter((other) => other.dueDate && other !== sentence);
  const conflicts = others.filter((other) => other.dueDate.date !== dueDate.date);
  const laterConflicts = conflicts.filter(({ index }) => index > sentence.index);
  const earlierConflicts = conflicts.filter(({ index }) => index < sentence.index);
  return {
    isOnlyDate: others.length === 0,
    isRepeated: others.length > conflicts.length,
    hasLaterConflict: laterConflicts.length > 0,
    isReplaced: getMaximum(laterConflicts, (other) =>
      getProbability(other, 'accept', 'correct', 'commit', 'moved'),
    ),
    isReplacedBySpeaker: laterConflicts.some(({ speaker }) => speaker === sentence.speaker),
    replacesOwnDate: earlierConflicts.some(({ speaker }) => speaker === sentence.speaker),
    ...(earlierConflicts.length > 0 && describeLabels('replacing', sentence)),
  };
}

/** Whether the clause of a date speaks of the thread's task, or of something else. */
function describeClause({ dueDate, sentence }, thread) {
  const terms = getNounTerms(
    sentence.tokens.filter(({ clauseIndex }) => clauseIndex === dueDate.clauseIndex),
  );
  const otherTerms = [
    ...(thread.item?.terms ?? thread.leadInTerms),
    ...thread.sentences.filter((other) => other !== sentence).flatMap((other) => other.terms),
  ];
  const isOnTask = countSharedTerms(terms, otherTerms) > 0;
  return {
    isOnTask,
    isOffTask: terms.length > 0 && !isOnTask && sentence !== thread.sentences[0],
  };
}

/** Whether a dated sentence that was not linked to the thread belongs to it after all. */
function describeDistance(sentence, thread, threads, sentences) {
  const last = thread.sentences.findLast(({ index }) => index < sentence.index);
  const otherThread = threads.find((other) => other.sentences.includes(sentence));
  const opensOtherThread = otherThread?.sentences[0] === sentence;
  const threadsBetween = threads.filter(
    ({ sentences: [{ index }] }) => index > last.index && index < sentence.index,
  );
  const answer = sentences[thread.sentences[0].index + 1];
  return {
    [`gap ${getBucket(sentence.index - last.index, [1, 2, 4])}`]: true,
    isByParticipant: [...thread.sentences, answer].some(
      ({ speaker }) => speaker === sentence.speaker,
    ),
    isInReview: Boolean(thread.item) && thread.sentences.every(({ dueDate }) => !dueDate),
    crossesThread: getMaximum(threadsBetween, getOpeningProbability),
    continuesOtherThread: !opensOtherThread && otherThread?.probability,
    opensOtherThread: opensOtherThread && getOpeningProbability(otherThread),
    hasOwnAction: Boolean(sentence.action),
  };
}

function describeChoice(date, thread, threads, { sentences, language }) {
  const { dueDate, sentence, isInThread } = date;
  const previous = sentences[sentence.index - 1];
  const clause = { bias: 1, ...describeClause(date, thread) };
  const relation = {
    ...clause,
    ...describeOrder(date, thread),
    ...describeLabels('label', sentence),
  };
  const isLater = isInThread && !splitExchanges(thread)[0].includes(sentence);
  return {
    ...describeSpokenDate(dueDate, sentence, language),
    ...describeLabels('next', sentences[sentence.index + 1]),
    answersWhen: Boolean(previous) && hasCue(previous, 'whenQuestion'),
    isCounteroffer: isCounteroffer(sentence, thread, language.lexicon),
    ...(isInThread
      ? prefixFeatures('inside', relation)
      : prefixFeatures('outside', {
          ...relation,
          ...describeDistance(sentence, thread, threads, sentences),
        })),
    ...(isLater && prefixFeatures('later', clause)),
  };
}

/** The choices of the `dueDates` model: no date, or one that was spoken in or near the thread. */
export function listDateChoices(thread, threads, context) {
  const noDate = prefixFeatures('none', {
    [`size ${getBucket(thread.sentences.length, [1, 2])}`]: true,
    isEarlierItem: Boolean(thread.item),
    hasVagueDate: thread.sentences.some(({ tokens }) =>
      tokens.some(({ rule }) => rule === 'vague'),
    ),
  });
  return [
    { features: noDate },
    ...listSpokenDates(thread, threads, context).map((date) => ({
      ...date,
      features: describeChoice(date, thread, threads, context),
    })),
  ];
}

/** The `dueDate` token of a thread, with its `sentence`. Both are missing if no day was agreed. */
export function findDueDate(thread, threads, context) {
  const choice = selectChoice(
    listDateChoices(thread, threads, context),
    context.weights.dueDates,
    ({ dueDate }) => dueDate?.date,
  );
  const agreed = choice.probability >= MIN_PROBABILITY ? choice : {};
  // A date taken from the answer's own thread changes with that thread.
  const correction =
    thread.correction ??
    threads.find(({ sentences }) => sentences.includes(agreed.sentence))?.correction;
  if (!correction) return agreed;
  const isAgreedLater = agreed.isInThread && agreed.sentence.index > correction.index;
  return isAgreedLater
    ? agreed
    : { dueDate: correction.dueDate, sentence: correction, isInThread: true, probability: 1 };
}
