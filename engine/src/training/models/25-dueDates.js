import { listDateChoices } from '../../minutes/dates/findDueDate.js';
import { fitRanker } from '../fitWeights.js';
import { listFoundThreads } from '../listFoundThreads.js';

function isExpectedDate(dueDate, label, { nextMeeting }) {
  return dueDate ? (dueDate.date ?? nextMeeting) === label.dueDate : !label.dueDate;
}

export function trainWeights(documents) {
  return fitRanker(
    listFoundThreads(documents)
      .filter(({ label }) => label && label.change !== 'done')
      .map(({ thread, threads, context, expected, label }) =>
        listDateChoices(thread, threads, context).map(({ dueDate, features }) => ({
          features,
          isExpected: isExpectedDate(dueDate, label, expected),
        })),
      ),
  );
}
