import { hasCue } from '../text/patterns.js';

/** The days that a sentence names only to rule them out: "He can't do Monday." */
export function listRejectedDates(sentence) {
  if (!hasCue(sentence, 'negation', 'supersededDate')) return [];
  return sentence.tokens
    .filter(({ date }) => date && date !== sentence.dueDate?.date)
    .map(({ date }) => date);
}
