import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { findDueDate } from '../dates/findDueDate.js';
import { toConfidence } from '../lines/confidence.js';
import { findOwner } from '../owners/findOwner.js';
import { findBest } from '../text/collections.js';
import { hasMatch, isCoveredBy } from '../text/patterns.js';
import { citeThread, getOpeningProbability } from '../threads/thread.js';
import { composeTitle } from './composeTitle.js';
import { describeTask } from './describeTask.js';
import { mergeRepeatedTasks } from './mergeRepeatedTasks.js';
import { readStatement } from './readStatement.js';

const MIN_OPENING_PROBABILITY = 0.05;
const MIN_STATEMENT_PROBABILITY = 0.1;

/** The statements that a title can be made of. A thread without one falls back on its likeliest remark. */
function listStatements({ remarks }, sentences, context) {
  const taskSentences = sentences.filter(
    (sentence) =>
      sentence.action || getProbability(sentence, ...TASK_LABELS) >= MIN_STATEMENT_PROBABILITY,
  );
  const likeliest = findBest(remarks.slice(0, sentences.length), ({ probability }) => probability);
  return (taskSentences.length > 0 ? taskSentences : [likeliest.sentence]).map(
    (sentence) =>
      remarks.find((remark) => remark.sentence === sentence)?.statement ??
      readStatement(sentence, context),
  );
}

/** The line, owner and date of a thread, whether or not it is a real task. */
export function readTask(thread, threads, context) {
  const owner = findOwner(thread, context);
  const { dueDate, sentence } = findDueDate(thread, threads, context);
  const { sentences, sources, correction } = citeThread(thread, sentence);
  const title = composeTitle(
    { sentences, statements: listStatements(thread, sentences, context) },
    context,
  );
  return {
    ...title,
    kind: 'openItem',
    owner,
    dueDate,
    sentences,
    correction,
    isInRecap: thread.remarks[0].isInRecap,
    sources: [...title.sources, ...sources, ...(owner ? [owner.sentence] : [])],
  };
}

/** A spoken command keeps what was dictated, unless later talk gives it a new date. */
function completeCommand(thread, threads, context) {
  const { command } = thread;
  const { dueDate, sentence } = findDueDate(thread, threads, context);
  const isRedated = thread.sentences.includes(sentence) && !command.sentences.includes(sentence);
  const owner = command.owner ?? (command.action?.agent && findOwner(thread, context));
  return {
    ...command,
    owner,
    dueDate: isRedated ? dueDate : command.dueDate,
    sources: [...command.sources, ...thread.sentences, ...(owner ? [owner.sentence] : [])],
  };
}

/** Whether a promise is part of a story. Recognition may have cut "he said" off as a sentence. */
function isNarrated(sentence, { sentences, language }) {
  const { narration } = language.lexicon.patterns;
  const tokens = sentences
    .slice(Math.max(0, sentence.index - 1), sentence.index + 2)
    .filter(({ turnIndex }) => turnIndex === sentence.turnIndex)
    .flatMap((other) => other.tokens);
  return hasMatch(sentence.tokens, narration) || isCoveredBy(sentence.tokens[0], tokens, narration);
}

/** Writing a line is slow, and most threads are a single remark that begins nothing. */
export const isPlausible = (thread) =>
  thread.sentences.length > 1 || getOpeningProbability(thread) >= MIN_OPENING_PROBABILITY;

/** Finds every candidate for an open item, each with its line, owner, date and confidence. */
export function findTasks(threads, updates, context) {
  const updateSentences = new Set(updates.flatMap(({ sources }) => sources));
  const isNewTask = ({ item, sentences }) =>
    !item &&
    !isNarrated(sentences[0], context) &&
    !sentences.some((other) => updateSentences.has(other));
  const tasks = threads
    .filter((thread) => thread.command || (isPlausible(thread) && isNewTask(thread)))
    .map((thread) => {
      if (thread.command) return completeCommand(thread, threads, context);
      const task = readTask(thread, threads, context);
      const features = describeTask(task, thread, context);
      return { ...task, confidence: toConfidence(features, context.weights.openItems) };
    });
  return mergeRepeatedTasks(tasks, context);
}
