import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { isSameParty } from '../sentences/attendees.js';
import { getMaximum } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getNounTerms } from '../text/terms.js';
import { findStatementOwner } from './findOwner.js';
import { readStatement } from './readStatement.js';

const MIN_STATEMENT_PROBABILITY = 0.15;
const MIN_REPLY_PROBABILITY = 0.3;
const MAX_SENTENCE_GAP = 6;
const MAX_TURN_GAP = 2;

const getOwnTerms = ({ spokenAction, sentence }) =>
  getNounTerms(spokenAction?.complement ?? sentence.tokens);
const isAsking = ({ sentence }) =>
  getProbability(sentence, 'request', 'assign') > getProbability(sentence, 'commit');

function isWithinExchange(thread, sentence, sentences) {
  const last = thread.sentences.at(-1);
  if (
    sentence.index - last.index > MAX_SENTENCE_GAP ||
    sentence.turnIndex - last.turnIndex > MAX_TURN_GAP
  )
    return false;
  return !sentences.slice(last.index + 1, sentence.index + 1).some(({ opensTopic }) => opensTopic);
}

/** Whether a statement says more about the thread's task, as opposed to starting another. */
function continuesThread(thread, statement, { words }) {
  const { sentence, action, owner } = statement;
  const previous = thread.statements.at(-1);
  const isReply =
    isAsking(previous) && !isAsking(statement) && sentence.speaker !== previous.sentence.speaker;
  const hasOtherOwner =
    owner && thread.statements.some((other) => other.owner && !isSameParty(other.owner, owner));
  const hasOwnVerb = (candidate) => candidate.action && !words.lightVerb.has(candidate.action.verb);
  const hasOtherVerb =
    hasOwnVerb(statement) && hasOwnVerb(previous) && action.verb !== previous.action.verb;
  if (hasOtherOwner && hasOtherVerb && !isReply && previous.probability > 0.5) return false;
  const ownTerms = getOwnTerms(statement);
  if (ownTerms.length === 0) {
    const source = action?.antecedent?.sentence;
    const isNewMatter =
      source &&
      source.index > thread.sentences.at(-1).index &&
      getProbability(source, 'report', 'topic', ...TASK_LABELS) > 0.5;
    return !isNewMatter || (isReply && source.speaker === sentence.speaker);
  }
  if (hasCue(sentence, 'addition')) return false;
  const threadTerms = thread.statements.flatMap((other) =>
    getNounTerms(other.action?.complement ?? other.sentence.tokens),
  );
  const isAnswered = thread.replies.some(({ dueDate }) => dueDate);
  if (
    isReply &&
    !isAnswered &&
    sentence.turnIndex ===
      thread.sentences.findLast(({ speaker }) => speaker !== sentence.speaker).turnIndex + 1
  )
    return true;
  const hasOtherDate =
    sentence.dueDate &&
    thread.sentences.some(({ dueDate }) => dueDate && dueDate.date !== sentence.dueDate.date);
  if (hasOtherDate && hasOtherVerb) return false;
  const isElaboration =
    thread.statements.every((other) => getOwnTerms(other).length === 0 && !hasOwnVerb(other)) &&
    sentence.turnIndex === previous.sentence.turnIndex;
  return (
    isElaboration ||
    countSharedTerms(ownTerms, threadTerms) >=
      Math.min(ownTerms.length, threadTerms.length || 1) / 2
  );
}

/** A date given in answer to a question or a complaint is a promise, even with no task verb. */
function isBarePromise(sentence) {
  return getProbability(sentence, 'accept') > (sentence.dueDate ? 0.25 : 0.6);
}

function addReply(thread, sentence, sentences) {
  const last = thread.sentences.at(-1);
  const isNearby =
    sentences
      .slice(last.index + 1, sentence.index + 1)
      .filter(({ nounTerms }) => nounTerms.length > 0).length <= 1;
  const givesDate =
    sentence.dueDate &&
    getProbability(sentence, 'next', 'report', 'hypothetical', 'done') <
      (sentence.nounTerms.length === 0 ? 0.7 : 0.35) &&
    getProbability(sentence, 'chat') < 0.8;
  const isReply =
    getProbability(sentence, 'accept', 'agree', 'correct') > MIN_REPLY_PROBABILITY || givesDate;
  const namesOwner = hasCue(sentence, 'selfAssignment', 'partyAssignment', 'ownerless');
  if (!isNearby || !(isReply || namesOwner || hasCue(sentence, 'whenQuestion'))) return false;
  thread.sentences.push(sentence);
  if (isReply) thread.replies.push(sentence);
  return true;
}

/** Groups request, acceptance, date and restatement into one thread for each task. */
export function linkThreads(sentences, usedSentences, context) {
  const threads = [];
  for (const sentence of sentences) {
    if (usedSentences.has(sentence)) continue;
    const openThreads = threads
      .slice(-2)
      .filter((thread) => isWithinExchange(thread, sentence, sentences))
      .reverse();
    const isStatement = getProbability(sentence, ...TASK_LABELS) >= MIN_STATEMENT_PROBABILITY;
    const addressed =
      openThreads.find(
        ({ statements }) => getMaximum(statements, ({ probability }) => probability) > 0.35,
      ) ?? openThreads[0];
    if (
      !isStatement &&
      ((addressed && addReply(addressed, sentence, sentences)) || !isBarePromise(sentence))
    )
      continue;
    const statement = readStatement(sentence, { ...context, sentences });
    statement.owner = findStatementOwner(statement, { ...context, sentences });
    const thread = openThreads.find((candidate) =>
      continuesThread(candidate, statement, context.language.lexicon),
    );
    if (!thread) {
      threads.push({ statements: [statement], replies: [], sentences: [sentence] });
      continue;
    }
    if (sentence.speaker !== thread.sentences[0].speaker) thread.replies.push(sentence);
    thread.statements.push(statement);
    thread.sentences.push(sentence);
  }
  return threads;
}
