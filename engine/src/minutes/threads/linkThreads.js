import { weighGroups } from '../classifier/featureGroups.js';
import { applySoftmax } from '../lines/rankChoices.js';
import { findBest } from '../text/collections.js';
import { findItemMentions } from '../updates/findItemMentions.js';
import { describeLink, describeUnlinkedRemark } from './describeLink.js';
import { findRemark, readRemark } from './readRemark.js';
import { relinkCorrections } from './relinkCorrections.js';
import { listReachableThreads } from './resumption.js';
import { addRemark, createThread } from './thread.js';

const MIN_OPENING_PROBABILITY = 0.06;
// A missed link costs a duplicate line and a stale date, which is worse than a needless link.
const LINK_FACTOR = 2;

function listChoices(remark, threads, context) {
  const features = describeUnlinkedRemark(remark);
  const choices = [
    { isOpening: true, groups: [{ prefix: 'opening', features }] },
    { isOpening: false, groups: [{ prefix: 'unrelated', features }] },
    ...listReachableThreads(threads, remark, context).map((thread) => ({
      thread,
      groups: describeLink(remark, thread, context),
    })),
  ];
  return applySoftmax(choices, ({ groups }) => weighGroups(groups, context.weights.threadLinks));
}

function linkRemark(remark, threads, selectLink, context) {
  const choices = listChoices(remark, threads, context);
  const [opening, unrelated] = choices;
  const linkedRemark = {
    ...remark,
    openingProbability: opening.probability,
    linkProbability: 1 - opening.probability - unrelated.probability,
  };
  const { thread } = selectLink(choices, remark.sentence);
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
