import { findDueDate } from '../dates/findDueDate.js';
import { addProbabilities } from '../lines/rankChoices.js';
import { findBest, listUnique } from '../text/collections.js';
import { citeThread } from '../threads/thread.js';
import { listChangeChoices } from './listChangeChoices.js';

// An update is only a proposal, so a missed one costs the user more than a false one.
const MIN_CHANGE_PROBABILITY = 0.05;

/** The likelier of `done` and `moved`, or undefined if the item was hardly reported on. */
function selectChange(choices, weights) {
  const changes = addProbabilities(choices, weights).filter(({ change }) => change);
  return findBest(changes, ({ probability }) => probability, MIN_CHANGE_PROBABILITY)?.change;
}

/** Finds the earlier items that were reported done or given a new date. */
export function findUpdates(threads, context) {
  return threads
    .filter(({ item }) => item)
    .flatMap((thread) => {
      const { item } = thread;
      const date = findDueDate(thread, threads, context);
      const choices = listChangeChoices(thread, date, context);
      const change = selectChange(choices, context.weights.itemChanges);
      if (!change) return [];
      const { dueDate, sentence } = change === 'moved' ? date : {};
      const sentences = listUnique(thread.sentences.concat(sentence ?? [])).sort(
        (first, second) => first.index - second.index,
      );
      return {
        ...citeThread({ sentences }, sentence),
        kind: 'update',
        item,
        change,
        dueDate,
        owner: item.party,
        terms: item.terms,
        subjectTerms: [],
        verbTerms: [],
        confidence: 1,
      };
    });
}
