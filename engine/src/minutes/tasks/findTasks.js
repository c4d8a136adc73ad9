import { composeTitle } from './composeTitle.js';
import { findDueDate } from './findDueDate.js';
import { findOwner } from './findOwner.js';
import { linkThreads } from './linkThreads.js';
import { scoreThread } from './scoreThread.js';

/** Finds every candidate for an open item, each with its line, owner, date and confidence. */
export function findTasks(usedSentences, context) {
  return linkThreads(usedSentences, context).map((thread) => {
    const title = composeTitle(thread, context);
    const owner = findOwner(thread, context);
    const dueDate = findDueDate(thread, context);
    return {
      ...title,
      kind: 'openItem',
      owner,
      dueDate,
      confidence: scoreThread(thread, { title, owner, dueDate }, context),
      sentences: thread.sentences,
      sources: [...title.sources, ...(owner ? [owner.sentence] : [])],
    };
  });
}
