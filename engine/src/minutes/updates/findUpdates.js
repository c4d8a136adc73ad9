import { findDueDate } from '../dates/findDueDate.js';
import { selectChoice } from '../lines/rankChoices.js';
import { listUnique } from '../text/collections.js';
import { citeThread } from '../threads/thread.js';
import { listChangeChoices } from './listChangeChoices.js';

/** Finds the earlier items that were reported done or given a new date. */
export function findUpdates(threads, context) {
  return threads
    .filter(({ item }) => item)
    .flatMap((thread) => {
      const { item } = thread;
      const date = findDueDate(thread, threads, context);
      const choices = listChangeChoices(thread, date, context);
      const { change } = selectChoice(choices, context.weights.itemChanges);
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
