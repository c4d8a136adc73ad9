import { findDueDate } from '../../minutes/dates/findDueDate.js';
import { listChangeChoices } from '../../minutes/updates/listChangeChoices.js';
import { fitRanker } from '../fitWeights.js';
import { listFoundThreads } from '../listFoundThreads.js';

export function trainWeights(documents) {
  const reviews = documents.filter(({ context }) => context.meeting.previousOpenItems?.length > 0);
  return fitRanker(
    listFoundThreads(reviews)
      .filter(({ thread }) => thread.item)
      .map(({ thread, threads, context, label }) =>
        listChangeChoices(thread, findDueDate(thread, threads, context), context).map(
          ({ change, features }) => ({ features, isExpected: change === label?.change }),
        ),
      ),
    { l2Penalty: 1 },
  );
}
