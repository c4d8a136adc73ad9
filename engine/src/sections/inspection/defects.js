import { numberOpenItems } from '../../minutes/formatDraft.js';
import { containsCue } from '../text/cues.js';
import { countSharedWords, mergeSegmentIndexes } from '../text/sources.js';
import { dismissesDefect } from './defectCues.js';
import { addLocation } from './locations.js';
import { listObservations } from './observations.js';
import { findObservation, findTaskSource, getAction } from './taskSources.js';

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
function createDefect({ sentence, text, discussion }, tasks, { sentences, contractor }) {
  const nextTurn = sentences.filter(({ turnIndex }) => turnIndex === sentence.turnIndex + 1);
  const taskSources = tasks.map(({ source }) => source);
  const reply = [...discussion, ...nextTurn]
    .filter((other) => !taskSources.includes(other))
    .find(({ dueDate, isQuestion }) => dueDate?.kind === 'deadline' && !isQuestion);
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
    ? [createDefect(observation, tasks, context)]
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
