import { getProbability } from '../classifier/labels.js';
import { composeTitle } from './composeTitle.js';
import { findOwner } from './findOwner.js';
import { linkThreads } from './linkThreads.js';
import { scoreThread } from './scoreThread.js';

/** Of several negotiated dates, the last one counts, unless it was only asked for. */
function findDueSentence({ sentences }) {
  const dated = sentences.filter(({ dueDate }) => dueDate);
  const isLikely = (sentence) =>
    getProbability(sentence, 'report', 'reject', 'hypothetical', 'object') < 0.5;
  return dated.findLast(isLikely) ?? dated.at(-1);
}

/** Finds every candidate for an open item, each with its line, owner, date and confidence. */
export function findTasks(usedSentences, context) {
  return linkThreads(usedSentences, context).map((thread) => {
    const title = composeTitle(thread, context);
    const owner = findOwner(thread, context);
    const dueDate = findDueSentence(thread)?.dueDate;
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
