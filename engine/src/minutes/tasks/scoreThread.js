import { getProbability } from '../classifier/labels.js';
import { getMaximum, sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';

const REPLY_WINDOW = 4;
const CONTEXT_WINDOW = 3;

const WEIGHTS = {
  bias: -1.2,
  statementLogOdds: 0.75,
  acceptance: 1.2,
  hasDueDate: 1.6,
  hasOwner: 0.5,
  hasAction: 0.6,
  namesNothing: -2,
  rejection: -4,
  isHedged: -0.8,
  smallTalk: -0.8,
};

const toLogOdds = (probability) => Math.log((probability + 0.02) / (1.02 - probability));

/** How firmly the task is turned down right after it was last stated. */
function measureRejection({ statements, replies }, sentences) {
  const { sentence } = statements.at(-1);
  const following = sentences.slice(sentence.index + 1, sentence.index + 1 + REPLY_WINDOW);
  const answer = following
    .filter(({ turnIndex }) => turnIndex === sentence.turnIndex + 1)
    .slice(0, 2);
  const isSettled = replies.some(({ dueDate }) => dueDate);
  return (
    getMaximum([following[0], ...answer], (other) => getProbability(other, 'reject')) *
    (isSettled ? 0.3 : 1)
  );
}

export function describeThread(thread, { title, owner, dueDate }, sentences) {
  const { statements, replies } = thread;
  const [first] = thread.sentences;
  const surroundings = sentences.slice(
    Math.max(0, first.index - CONTEXT_WINDOW),
    thread.sentences.at(-1).index + CONTEXT_WINDOW + 1,
  );
  return {
    bias: 1,
    statementLogOdds: toLogOdds(getMaximum(statements, ({ probability }) => probability)),
    acceptance: getMaximum(replies, (reply) => getProbability(reply, 'accept', 'commit')),
    hasDueDate: Number(Boolean(dueDate)),
    hasOwner: Number(
      Boolean(owner) || thread.sentences.some((sentence) => hasCue(sentence, 'ownerless')),
    ),
    hasAction: Number(statements.some(({ action }) => action?.isLed)),
    namesNothing: Number(title.terms.length + title.subjectTerms.length === 0),
    rejection: measureRejection(thread, sentences),
    isHedged: Number(statements.every(({ sentence }) => hasCue(sentence, 'hedge'))),
    smallTalk:
      sumBy(surroundings, (sentence) => getProbability(sentence, 'chat')) / surroundings.length,
  };
}

/** The confidence, from 0 to 1, that a thread is a real task. */
export function scoreThread(evidence) {
  const logOdds = sumBy(Object.entries(WEIGHTS), ([name, weight]) => weight * evidence[name]);
  return 1 / (1 + Math.exp(-logOdds));
}
