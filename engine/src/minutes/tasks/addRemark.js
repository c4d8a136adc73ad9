import { getProbability } from '../classifier/labels.js';
import { hasCue } from '../text/patterns.js';
import { listForeignSentences } from './continuesThread.js';
import { isBareActor } from './findStatementOwner.js';

const MIN_REPLY_PROBABILITY = 0.3;

const hasDueDate = ({ sentences }) => sentences.some(({ dueDate }) => dueDate);

function isReply(thread, sentence, sentences) {
  const foreignCount = listForeignSentences(thread, sentence, sentences).length;
  const isDated = hasDueDate(thread);
  if (!sentence.dueDate)
    return (
      foreignCount <= Number(!isDated) &&
      getProbability(sentence, 'accept', 'agree') +
        (foreignCount === 0) * getProbability(sentence, 'correct') >
        MIN_REPLY_PROBABILITY
    );
  if (getProbability(sentence, 'next', 'hypothetical', 'done') > 0.5 || hasCue(sentence, 'absence'))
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
  return (
    foreignCount <= 1 &&
    getProbability(sentence, 'report', 'chat') < (sentence.nounTerms.length === 0 ? 0.85 : 0.5)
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
      listForeignSentences(thread, sentence, sentences).length > Number(!hasDueDate(thread))
    )
      return false;
  }
  thread.sentences.push(sentence);
  return true;
}
