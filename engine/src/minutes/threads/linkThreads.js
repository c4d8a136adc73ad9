import { hasLikelyLabel } from '../classifier/labels.js';
import { prefixFeatures } from '../classifier/features.js';
import { addProbabilities } from '../lines/rankChoices.js';
import { findBest } from '../text/collections.js';
import { findItemMentions } from '../updates/findItemMentions.js';
import { describeLink, describeUnlinkedRemark } from './describeLink.js';
import { findQuotedThread, findRedatedThread } from './findQuotedThread.js';
import { findRemark, readRemark } from './readRemark.js';
import { relinkCorrections } from './relinkCorrections.js';
import { listReachableThreads, namesDate } from './resumption.js';
import { addRemark, createThread } from './thread.js';

const MIN_OPENING_PROBABILITY = 0.06;
// A missed link costs a duplicate line and a stale date, which is worse than a needless link.
const LINK_FACTOR = 2;

function listChoices(remark, threads, context) {
  const features = describeUnlinkedRemark(remark);
  const choices = [
    { isOpening: true, features: prefixFeatures('opening', features) },
    { isOpening: false, features: prefixFeatures('unrelated', features) },
    ...listReachableThreads(threads, remark, context).map((thread) => ({
      thread,
      features: describeLink(remark, thread, context),
    })),
  ];
  return addProbabilities(choices, context.weights.threadLinks);
}

/** A correction that runs over several sentences is rare in the corpus, so plain evidence overrules the model. */
function reviseLink(thread, remark, choices, context) {
  if (thread && namesDate(remark.sentence, thread)) return thread;
  const threads = choices.flatMap((choice) => choice.thread ?? []);
  const isCorrection = hasLikelyLabel(remark.sentence, 'correct', 'moved');
  if (thread && !isCorrection) return thread;
  return (
    findQuotedThread(remark, threads, context) ??
    thread ??
    findRedatedThread(remark, threads, context)
  );
}

function linkRemark(remark, threads, selectLink, context) {
  const choices = listChoices(remark, threads, context);
  const [opening, unrelated] = choices;
  const linkedRemark = {
    ...remark,
    openingProbability: opening.probability,
    linkProbability: 1 - opening.probability - unrelated.probability,
  };
  const thread = reviseLink(selectLink(choices, remark.sentence).thread, remark, choices, context);
  if (thread) addRemark(thread, linkedRemark);
  else if (remark.probability >= MIN_OPENING_PROBABILITY)
    threads.push(createThread(linkedRemark, {}, context));
}

function selectLikeliestLink(choices) {
  return findBest(choices, ({ probability, thread }) => probability * (thread ? LINK_FACTOR : 1));
}

/**
 * Groups the sentences about each open item into a thread: request, acceptance, date, correction and
 * recap. The mention of an earlier `item` and a spoken `command` each open one. Training passes a
 * `selectLink(choices, sentence)` that follows the labels.
 */
export function linkThreads({ commands, nextMeeting }, context, selectLink = selectLikeliestLink) {
  const mentions = findItemMentions(context);
  const threads = [];
  for (const sentence of context.sentences) {
    const command = commands.find(({ sentences }) => sentences.includes(sentence));
    const origins = command
      ? [{ command }]
      : mentions.filter((other) => other.sentence === sentence);
    if (command?.kind === 'decision') continue;
    if (command && threads.at(-1)?.command === command) {
      addRemark(threads.at(-1), readRemark(sentence, 1, context));
    } else if (origins.length > 0) {
      const remark = readRemark(sentence, 1, context);
      threads.push(...origins.map((origin) => createThread(remark, origin, context)));
    } else if (!nextMeeting.sentences.includes(sentence)) {
      const remark = findRemark(sentence, context);
      if (remark) linkRemark(remark, threads, selectLink, context);
    }
  }
  return relinkCorrections(threads, nextMeeting, context);
}
