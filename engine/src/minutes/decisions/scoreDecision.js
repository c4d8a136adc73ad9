import { getProbability } from '../classifier/labels.js';
import { getMaximum, sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';

const REPLY_WINDOW = 4;

const WEIGHTS = {
  bias: -0.6,
  statementLogOdds: 0.8,
  assent: 1.0,
  isSettled: 1.0,
  isRestated: 0.6,
  dissent: -3,
  isLeftOpen: -2.5,
  isHedged: -0.8,
};

const toLogOdds = (probability) => Math.log((probability + 0.02) / (1.02 - probability));

export function describeDecision({ members, statement }, sentences) {
  const last = members.at(-1);
  const window = sentences.slice(last.index + 1, last.index + 1 + REPLY_WINDOW);
  const topicIndex = window.findIndex(({ opensTopic }) => opensTopic);
  const following = topicIndex < 0 ? window : window.slice(0, topicIndex);
  const assent = getMaximum(
    members.filter(({ speaker }) => speaker !== members[0].speaker),
    (sentence) => getProbability(sentence, 'agree', 'decide'),
  );
  const proposal = getProbability(members[0], 'propose', 'decide');
  return {
    bias: 1,
    statementLogOdds: toLogOdds(
      Math.max(
        getMaximum(members, (sentence) => getProbability(sentence, 'decide')),
        0.7 * proposal * assent,
      ),
    ),
    assent,
    isSettled: Number(members.some((sentence) => hasCue(sentence, 'settled'))),
    isRestated: Number(
      members.filter((sentence) => getProbability(sentence, 'decide') > 0.15).length > 1,
    ),
    dissent: getMaximum(
      following.slice(0, 2).filter(({ speaker }) => speaker !== statement.speaker),
      (sentence) =>
        getProbability(sentence, 'reject') +
        getProbability(sentence, 'object') * (hasCue(sentence, 'objection') ? 1 : 0.3),
    ),
    isLeftOpen: Number(
      [...members, ...following].some((sentence) => hasCue(sentence, 'undecided')),
    ),
    isHedged: Number(hasCue(statement, 'hedge') && members.length === 1),
  };
}

/** The confidence, from 0 to 1, that an exchange settled something. */
export function scoreDecision(evidence) {
  const logOdds = sumBy(Object.entries(WEIGHTS), ([name, weight]) => weight * evidence[name]);
  return 1 / (1 + Math.exp(-logOdds));
}
