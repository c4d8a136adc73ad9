import { hasLikelyLabel, TASK_LABELS } from '../classifier/labels.js';
import { findBest } from '../text/collections.js';
import { measureOverlap } from './describeAgreement.js';
import { MIN_OVERLAP, namesDate } from './resumption.js';

const MIN_THREAD_PROBABILITY = 0.5;

/** The thread that `nounTerms` name best. Its own words count double those that led up to it. */
function findNamedThread(nounTerms, threads, context) {
  return findBest(
    threads.filter(({ probability }) => probability >= MIN_THREAD_PROBABILITY),
    ({ terms, leadInTerms }) =>
      measureOverlap(nounTerms, terms, context) +
      measureOverlap(nounTerms, [...terms, ...leadInTerms], context),
    MIN_OVERLAP,
  );
}

/** The thread whose thing and day a remark both names: "Thursday's no good for the lintels." */
export function findQuotedThread({ sentence, isInRecap }, threads, context) {
  if (hasLikelyLabel(sentence, ...TASK_LABELS) && !isInRecap) return undefined;
  const isQuotable = (thread) =>
    namesDate(sentence, thread) &&
    (isInRecap || thread.sentences.some(({ speaker }) => speaker === sentence.speaker));
  return findNamedThread(sentence.nounTerms, threads.filter(isQuotable), context);
}

/** The thread that a speaker once dated, and names before a bare date: "That channel. Say the 16th?" */
export function findRedatedThread({ sentence, leadIn }, threads, context) {
  const previous = leadIn.at(-1);
  const isBareDate =
    sentence.dueDate && sentence.nounTerms.length === 0 && !hasLikelyLabel(sentence, 'commit');
  if (!isBareDate || previous?.speaker !== sentence.speaker || context.isMonologue)
    return undefined;
  const isDatedBySpeaker = ({ sentences }) =>
    sentences.at(-1).index < previous.index &&
    sentences.some(({ dueDate, speaker }) => dueDate && speaker === sentence.speaker);
  return findNamedThread(previous.nounTerms, threads.filter(isDatedBySpeaker), context);
}
