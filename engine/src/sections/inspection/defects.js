import { numberOpenItems } from '../../minutes/formatDraft.js';
import { containsCue } from '../text/cues.js';
import { countSharedWords, findSourceSentence, mergeSegmentIndexes } from '../text/sources.js';
import { dismissesDefect } from './defectCues.js';
import { addLocation } from './locations.js';
import { listObservations } from './observations.js';

// The draft names a task's context in brackets or before a colon. A defect has its own context.
const TASK_CONTEXT = /^.*: | \([^()]+\)$/g;

const getAction = ({ title }) => title.replace(TASK_CONTEXT, '');

/** Prefers the sentence with the words of the action, since the context may name an earlier defect. */
function findTaskSource(item, context) {
  const action = getAction(item);
  const source = findSourceSentence({ ...item, title: action }, context);
  const hasActionWords = source && countSharedWords(action, source.text, context.vocabulary) > 0;
  return hasActionWords ? source : findSourceSentence(item, context);
}

/** Finds the defect that `task` was agreed for: the one under discussion, or one that it names. */
function findObservation({ item, source }, observations, vocabulary) {
  if (containsCue(getAction(item), [vocabulary.paperwork, vocabulary.allDefects])) return undefined;
  const isNamed = ({ text }) => text && countSharedWords(getAction(item), text, vocabulary) > 0;
  const discussed = observations.find(({ discussion, sources }) =>
    [...sources, ...discussion].includes(source),
  );
  return (
    discussed ??
    observations.findLast(
      (observation) =>
        observation.sentence.index < source.index &&
        isNamed(observation) &&
        containsCue(item.title, vocabulary.remedy),
    )
  );
}

/** A list of defects has to say what is wrong, so the task's wording stands only as a remedy. */
function composeTitle({ text }, item, vocabulary) {
  const action = getAction(item);
  if (!text) return item.title;
  if (!containsCue(action, vocabulary.remedy)) return text;
  return countSharedWords(action, text, vocabulary) > 0 && item.title.startsWith(action)
    ? action
    : `${text}: ${action}`;
}

/** A defect that nobody took on is the contractor's. Its deadline is the first one given in reply. */
function createDefect({ sentence, text, discussion }, { sentences, contractor }) {
  const nextTurn = sentences.filter(({ turnIndex }) => turnIndex === sentence.turnIndex + 1);
  const reply = [...discussion, ...nextTurn].find(
    ({ dueDate, isQuestion }) => dueDate?.kind === 'deadline' && !isQuestion,
  );
  return {
    title: text,
    owner: contractor ?? null,
    dueDate: reply?.dueDate.date ?? null,
    duePhrase: reply?.dueDate.text ?? null,
    agendaItemIndex: null,
    segmentIndexes: reply?.segmentIndexes ?? [],
  };
}

function listObservedItems(observation, tasks, context) {
  const { vocabulary } = context;
  const [item, ...laterItems] = tasks
    .filter((task) => task.observation === observation)
    .map((task) => task.item);
  if (item) return [{ ...item, title: composeTitle(observation, item, vocabulary) }, ...laterItems];
  const isDismissed = observation.discussion.some((sentence) =>
    dismissesDefect(sentence, vocabulary),
  );
  // A defect that is raised a second time, by a pronoun, already has its task.
  const isRepeated =
    observation.sources.length > 1 &&
    tasks.some(
      (task) =>
        task.observation &&
        task.source.index > observation.sentence.index &&
        task.observation.sentence.index < observation.sentence.index &&
        countSharedWords(getAction(task.item), observation.text, vocabulary) > 0,
    );
  return observation.text && !isDismissed && !isRepeated
    ? [createDefect(observation, context)]
    : [];
}

/** A deadline that was set for all defects applies to each that has none of its own. */
function addCommonDeadline(item, { sentences, vocabulary }) {
  const sentence = sentences.findLast(
    ({ text, dueDate, isQuestion }) =>
      dueDate?.kind === 'deadline' && !isQuestion && containsCue(text, vocabulary.allDefects),
  );
  if (item.dueDate || !sentence) return item;
  const { date: dueDate, text: duePhrase } = sentence.dueDate;
  return { ...item, dueDate, duePhrase, segmentIndexes: mergeSegmentIndexes([item, sentence]) };
}

/** Returns the open items of an inspection: its defects with their locations, and its other tasks. */
export function listDefects(openItems, context) {
  const { sentences, fieldSentences, vocabulary } = context;
  const observations = listObservations(context);
  const isRemedy = ({ title }) =>
    containsCue(title, vocabulary.remedy) && !containsCue(title, vocabulary.allDefects);
  const completeDefect = (item, ...sources) =>
    addCommonDeadline(addLocation(item, sources, context), context);
  const tasks = openItems
    .map(({ number, ...item }) => ({
      item,
      source: findTaskSource(item, context) ?? sentences[0],
    }))
    // "I will certify practical completion" is the result, and no task.
    .filter(
      ({ item, source }) =>
        !fieldSentences.has(source) || containsCue(item.title, vocabulary.remedy),
    )
    .filter(({ source }) => !containsCue(source.text, vocabulary.routeAnnouncement))
    .map((task) => ({ ...task, observation: findObservation(task, observations, vocabulary) }));

  const defects = observations.flatMap((observation) =>
    listObservedItems(observation, tasks, context).map((item) => ({
      source: observation.sentence,
      item: completeDefect(
        { ...item, segmentIndexes: mergeSegmentIndexes([item, ...observation.sources]) },
        ...observation.sources,
      ),
    })),
  );
  const otherTasks = tasks
    .filter(({ observation }) => !observation)
    .map(({ item, source }) => ({
      source,
      item: isRemedy(item) ? completeDefect(item, source) : item,
    }));
  const entries = [...defects, ...otherTasks].sort(
    (first, second) => first.source.index - second.source.index,
  );
  return numberOpenItems(
    entries.map(({ item }) => item),
    context.meeting.sequenceNumber,
  );
}
