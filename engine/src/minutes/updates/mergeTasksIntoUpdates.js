import { hasLikelyLabel } from '../classifier/labels.js';
import { isConfident } from '../lines/confidence.js';
import { isSameParty } from '../sentences/attendees.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage } from '../text/terms.js';
import { MAX_EXCHANGE_GAP } from '../threads/thread.js';
import { namesOtherSubject } from './namesOtherSubject.js';

const MIN_COVERAGE = 0.6;

const listCitedSentences = ({ sentences, sources }) => [...sentences, ...sources];

/** Whether `task` is only more talk about the earlier item that `update` moves, and no further work. */
function repeatsUpdate(task, { change, item, sentences }) {
  if (task.isCommand || change !== 'moved') return false;
  const isPromisedByOtherParty =
    hasLikelyLabel(task.statement, 'commit') &&
    task.owner?.isPerson &&
    item.party &&
    !isSameParty(task.owner, item.party);
  if (isPromisedByOtherParty) return false;
  const isNearby = listCitedSentences(task).some(({ index }) =>
    sentences.some((other) => Math.abs(other.index - index) <= MAX_EXCHANGE_GAP),
  );
  const isSameWork =
    task.verbTerms.length === 0 ||
    countSharedTerms(task.verbTerms, item.terms) > 0 ||
    hasCue(task.statement, 'unfinished');
  return (
    isNearby &&
    isSameWork &&
    getCoverage(task.terms, item.terms) >= MIN_COVERAGE &&
    !namesOtherSubject(task.statement, item)
  );
}

/** Gives `update` the date of a task that repeats it, if that date was spoken after its own. */
function applyLaterDate(update, tasks) {
  const laterTask = tasks.findLast(
    (task) =>
      isConfident(task) &&
      repeatsUpdate(task, update) &&
      task.dueDate?.segmentIndex >= update.dueDate.segmentIndex,
  );
  if (!laterTask) return update;
  const sources = [...update.sources, ...listCitedSentences(laterTask)];
  return { ...update, dueDate: laterTask.dueDate, sources };
}

/** Lists `updates`, and those of `tasks` that repeat none of them. */
export function mergeTasksIntoUpdates(tasks, updates) {
  return [
    ...updates.map((update) => applyLaterDate(update, tasks)),
    ...tasks.filter((task) => !updates.some((update) => repeatsUpdate(task, update))),
  ];
}
