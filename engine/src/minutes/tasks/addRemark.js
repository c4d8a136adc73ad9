import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { hasCue } from '../text/patterns.js';
import { listForeignSentences } from './continuesThread.js';
import { isBareActor } from './findStatementOwner.js';

const MIN_REPLY_PROBABILITY = 0.3;
const MAX_REPORT_PROBABILITY = 0.5;
const MAX_BARE_DATE_REPORT_PROBABILITY = 0.85;

const hasDueDate = ({ sentences }) => sentences.some(({ dueDate }) => dueDate);

/** The number of unrelated sentences that may separate a remark from its thread. */
const getMaxForeignCount = (thread) => (hasDueDate(thread) ? 0 : 1);

function isReply(thread, sentence, sentences) {
  const foreignSentences = listForeignSentences(thread, sentence, sentences);
  const foreignCount = foreignSentences.length;
  const isDated = hasDueDate(thread);
  if (!sentence.dueDate) {
    if (foreignCount > getMaxForeignCount(thread)) return false;
    const correctionProbability = foreignCount === 0 ? getProbability(sentence, 'correct') : 0;
    return (
      getProbability(sentence, 'accept', 'agree') + correctionProbability > MIN_REPLY_PROBABILITY
    );
  }
  if (hasLikelyLabel(sentence, 'next', 'hypothetical', 'done') || hasCue(sentence, 'absence'))
    return false;
  const isByPromiser = thread.sentences.some(
    ({ dueDate, speaker }) => dueDate && speaker === sentence.speaker,
  );
  // Once a task has its date, only talk that stays on the task can change it.
  if (isDated)
    return (
      foreignCount === 0 ||
      (foreignCount === 1 &&
        sentence.nounTerms.length === 0 &&
        isByPromiser &&
        sentences[sentence.index - 1].speaker !== sentence.speaker)
    );
  const raisesOtherDefect = foreignSentences.includes(sentence) && hasCue(sentence, 'defect');
  const maxProbability =
    sentence.nounTerms.length === 0 ? MAX_BARE_DATE_REPORT_PROBABILITY : MAX_REPORT_PROBABILITY;
  return (
    foreignCount <= getMaxForeignCount(thread) &&
    getProbability(sentence, 'report', 'chat') < maxProbability &&
    !raisesOtherDefect
  );
}

/** Adds an acceptance, a date, an owner or the question for one to its thread. */
export function addRemark(thread, sentence, sentences) {
  if (isReply(thread, sentence, sentences)) thread.replies.push(sentence);
  else {
    const isAboutTask =
      hasCue(sentence, 'selfAssignment', 'partyAssignment', 'unassigned', 'whenQuestion') ||
      (isBareActor(sentence) && sentence.index === thread.sentences.at(-1).index + 1);
    if (
      !isAboutTask ||
      listForeignSentences(thread, sentence, sentences).length > getMaxForeignCount(thread)
    )
      return false;
  }
  thread.sentences.push(sentence);
  return true;
}
