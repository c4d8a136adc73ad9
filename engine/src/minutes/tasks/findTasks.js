import { getProbability } from '../classifier/labels.js';
import { getMaximum } from '../text/collections.js';
import { composeTitle } from './composeTitle.js';
import { findOwner } from './findOwner.js';
import { linkThreads } from './linkThreads.js';
import { describeThread, scoreThread } from './scoreThread.js';

/** Of the dates that were bargained over, the last one counts, unless it was only asked for. */
function findDueSentence({ sentences }) {
  const dated = sentences.filter(({ dueDate }) => dueDate);
  const isFirm = (sentence) =>
    getProbability(sentence, 'report', 'reject', 'hypothetical', 'object') < 0.5;
  return dated.findLast(isFirm) ?? dated.at(-1);
}

/** Finds every candidate for an open item, each with its line, owner, date and confidence. */
export function findTasks(sentences, usedSentences, context) {
  const threads = linkThreads(sentences, usedSentences, context);
  const threadEnds = new Set(
    threads
      .filter(({ statements }) => getMaximum(statements, ({ probability }) => probability) > 0.5)
      .map((thread) => thread.sentences.at(-1)),
  );
  return threads.map((thread) => {
    const isBoundary = (sentence) =>
      threadEnds.has(sentence) && sentence.index < thread.sentences[0].index;
    const title = composeTitle(thread, { ...context, sentences, isBoundary });
    const owner = findOwner(thread, { ...context, sentences });
    const dueDate = findDueSentence(thread)?.dueDate;
    const evidence = describeThread(thread, { title, owner, dueDate }, sentences);
    return {
      ...title,
      kind: 'openItem',
      owner,
      dueDate,
      evidence,
      confidence: scoreThread(evidence),
      sentences: thread.sentences,
      sources: [...title.sources, ...(owner ? [owner.sentence] : [])],
    };
  });
}
