import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { isTaskVerb } from '../compose/selectAction.js';
import { listRejectedDates } from '../dates/listRejectedDates.js';
import { hasCue } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';
import { addRemark } from './addRemark.js';
import { continuesThread, isLikely, listForeignSentences } from './continuesThread.js';
import { findCounteroffer } from './findCounteroffer.js';
import { findStatementOwner } from './findStatementOwner.js';
import { readStatement } from './readStatement.js';

const MIN_STATEMENT_PROBABILITY = 0.15;
const MIN_CUED_STATEMENT_PROBABILITY = 0.05;
const MIN_ESTABLISHED_PROBABILITY = 0.45;
const MAX_SENTENCE_GAP = 6;
const MAX_TURN_GAP = 2;
const OPEN_THREAD_COUNT = 3;
const MIN_DATED_PROMISE_PROBABILITY = 0.3;
const MIN_UNDATED_PROMISE_PROBABILITY = 0.7;

function isWithinExchange(thread, sentence, sentences) {
  const last = thread.sentences.at(-1);
  if (
    sentence.index - last.index > MAX_SENTENCE_GAP ||
    sentence.turnIndex - last.turnIndex > MAX_TURN_GAP
  )
    return false;
  return !sentences
    .slice(last.index + 1, sentence.index + 1)
    .some(
      (other) =>
        other.opensTopic ||
        (hasCue(other, 'interruption') &&
          !other.dueDate &&
          other.segmentIndexes[0] !== last.segmentIndexes.at(-1) &&
          !last.isQuestion),
    );
}

/** A date belongs to another line if the talk has gone back to that line's subject. */
function returnsToEarlierLine(thread, sentence, earlierSentences, sentences) {
  if (!sentence.dueDate) return false;
  const terms = getNounTerms(
    listForeignSentences(thread, sentence, sentences)
      .flatMap(({ tokens }) => tokens)
      .filter((token) => !token.isPlaceNoun && !token.isGenericNoun),
  );
  return (
    terms.length > 0 &&
    earlierSentences.some(
      (other) =>
        other.index < thread.sentences[0].index && terms.some((term) => other.terms.includes(term)),
    )
  );
}

/** Whether the speaker is taking back a date that they gave for a task other than `thread`. */
function rejectsOtherTaskDate(thread, sentence, threads, sentences) {
  const rejectedDates = sentences
    .slice(thread.sentences.at(-1).index + 1, sentence.index + 1)
    .filter(({ turnIndex }) => turnIndex === sentence.turnIndex)
    .flatMap(listRejectedDates);
  const hasRejectedDate = ({ dueDate }) => rejectedDates.includes(dueDate?.date);
  return (
    rejectedDates.length > 0 &&
    !thread.sentences.some(hasRejectedDate) &&
    threads
      .flatMap((other) => other.sentences)
      .some((other) => other.speaker === sentence.speaker && hasRejectedDate(other))
  );
}

function listDatedTaskSentences(threads) {
  return threads
    .filter(({ sentences }) => sentences.some(({ dueDate }) => dueDate))
    .flatMap(({ statements }) =>
      statements.flatMap(({ sentence, action }) => [sentence, action?.source ?? sentence]),
    );
}

/** Whether a thread is likely enough to be the one that a following "Friday" belongs to. */
function isEstablished({ statements }) {
  return statements.some(
    ({ sentence }) =>
      getProbability(sentence, 'accept', ...TASK_LABELS) >= MIN_ESTABLISHED_PROBABILITY,
  );
}

function mayStateTask(sentence, { language }) {
  const { action } = sentence;
  const isCued =
    hasCue(sentence, 'roleAssignment', 'relayedPromise') ||
    (action?.isLed &&
      (hasCue(sentence, 'requestForm') || isTaskVerb(action.verb, language.lexicon)));
  return (
    getProbability(sentence, ...TASK_LABELS) >=
    (isCued ? MIN_CUED_STATEMENT_PROBABILITY : MIN_STATEMENT_PROBABILITY)
  );
}

/** A date given in answer to a question or a complaint is a promise, even with no task verb. */
function isBarePromise(sentence) {
  return sentence.dueDate
    ? getProbability(sentence, 'accept', 'moved') > MIN_DATED_PROMISE_PROBABILITY
    : getProbability(sentence, 'accept') > MIN_UNDATED_PROMISE_PROBABILITY;
}

/** Adds the counteroffer that follows the sentence `offer`, and returns the sentences used. */
function addCounteroffer(threads, offer, context) {
  const thread = threads.findLast(({ sentences }) => sentences.at(-1) === offer);
  const counteroffer = thread && isEstablished(thread) && findCounteroffer(thread, context);
  if (!counteroffer) return [];
  thread.replies.push(counteroffer);
  thread.sentences.push(counteroffer);
  return context.sentences.slice(offer.index + 1, counteroffer.index + 1);
}

/** Groups request, acceptance, date and restatement into one thread for each task. */
export function linkThreads(usedSentences, context) {
  const { sentences } = context;
  const threads = [];
  const lineSentences = [...usedSentences];
  const skippedSentences = new Set(usedSentences);
  for (const sentence of sentences) {
    for (const negotiated of addCounteroffer(threads, sentences[sentence.index - 1], context))
      skippedSentences.add(negotiated);
    if (skippedSentences.has(sentence)) continue;
    const earlierSentences = sentence.dueDate
      ? [...lineSentences, ...listDatedTaskSentences(threads)]
      : [];
    const recentThreads = threads
      .slice(-OPEN_THREAD_COUNT)
      .filter((thread) => isWithinExchange(thread, sentence, sentences))
      .filter((thread) => !returnsToEarlierLine(thread, sentence, earlierSentences, sentences))
      .filter((thread) => !rejectsOtherTaskDate(thread, sentence, threads, sentences))
      .reverse();
    const openThreads = [
      ...recentThreads.filter(isEstablished),
      ...recentThreads.filter((thread) => !isEstablished(thread)),
    ];
    const isStatement = mayStateTask(sentence, context);
    if (
      !isStatement &&
      (openThreads.some((thread) => addRemark(thread, sentence, sentences)) ||
        !isBarePromise(sentence))
    )
      continue;
    const statement = readStatement(sentence, context);
    statement.owner = findStatementOwner(statement, context);
    const thread = openThreads.find((candidate) => continuesThread(candidate, statement, context));
    if (isLikely(statement)) lineSentences.push(sentence, statement.action?.source ?? sentence);
    if (thread) {
      if (sentence.speaker !== thread.sentences[0].speaker) thread.replies.push(sentence);
      thread.statements.push(statement);
      thread.sentences.push(sentence);
    } else threads.push({ statements: [statement], replies: [], sentences: [sentence] });
  }
  return threads;
}
