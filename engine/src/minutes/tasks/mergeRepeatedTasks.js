import { isConfident } from '../lines/confidence.js';

const areCompatible = (first, second) => !first || !second || first === second;

/** The same words with another date are another task, unless the later one was dictated. */
function isRepetition(earlier, later) {
  return (
    areCompatible(earlier.owner?.name, later.owner?.name) &&
    (later.isCommand || areCompatible(earlier.dueDate?.date, later.dueDate?.date))
  );
}

/** Whether a task's line was written from a sentence outside its own thread. */
const hasExternalTitle = ({ isCommand, titleSentence, sentences }) =>
  !isCommand && !sentences.includes(titleSentence);

const sharesTitleSentence = (earlier, later) =>
  Boolean(earlier.titleSentence) && earlier.titleSentence === later.titleSentence;

function mergeTasks(earlier, later) {
  // Where their owners or dates conflict, those spoken with the line count.
  const [primary, secondary] = hasExternalTitle(later) ? [earlier, later] : [later, earlier];
  return {
    ...earlier,
    owner: primary.owner ?? secondary.owner,
    dueDate: primary.dueDate ?? secondary.dueDate,
    confidence: Math.max(earlier.confidence, later.confidence),
    sources: [...earlier.sources, ...later.sentences, ...later.sources],
  };
}

/** On a site walk, "Fix the door" in the next room is another door. */
function isInSameTopic(earlier, later, sentences) {
  return !sentences
    .slice(earlier.sentences[0].index + 1, later.sentences[0].index + 1)
    .some(({ opensTopic, opensSubtopic }) => opensTopic || opensSubtopic);
}

/** Merges each confident task that is repeated word for word, in its topic or a recap, into one. */
export function mergeRepeatedTasks(tasks, { sentences }) {
  const mergedTasks = [];
  for (const task of tasks) {
    const index = mergedTasks.findLastIndex(
      (earlier) =>
        [earlier, task].every(isConfident) &&
        earlier.text === task.text &&
        (sharesTitleSentence(earlier, task) ||
          (isRepetition(earlier, task) &&
            (task.isInRecap || isInSameTopic(earlier, task, sentences)))),
    );
    if (index < 0) mergedTasks.push(task);
    else mergedTasks[index] = mergeTasks(mergedTasks[index], task);
  }
  return mergedTasks;
}
