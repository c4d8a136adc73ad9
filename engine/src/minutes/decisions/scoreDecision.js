import { getProbability } from '../classifier/labels.js';
import { toConfidence, toLogOdds } from '../lines/confidence.js';
import { getMaximum } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { isVerb } from '../text/tokens.js';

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
  isHistory: -2,
};

function describeDecision({ members, statement }, { sentences, musing, isAboutSite }) {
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
    isHistory: members.every((sentence) => hasCue(sentence, 'anecdote', 'pastDecision')),
    namesNothing: members.every(({ nounTerms }) => nounTerms.length === 0),
    isAside:
      isAboutSite &&
      sentences
        .slice(Math.max(0, members[0].index - REPLY_WINDOW), last.index + 1)
        .every(({ siteNounCount }) => siteNounCount === 0),
    musing,
    musingAssent: musing * assent,
    musingJointPlan: musing * members.some((sentence) => hasCue(sentence, 'jointPlan')),
    musingFragment: musing * !statement.tokens.some(isVerb),
    musingNegation: musing * hasCue(statement, 'negation'),
    musingOnTheSpot: musing * hasCue(statement, 'immediate', 'topicLead', 'deferral'),
    musingNouns: musing * Math.min(statement.nounTerms.length, 3),
    musingPosition: (musing * statement.index) / sentences.length,
    musingFigure: musing * statement.tokens.some(({ value }) => value > 1),
    isHedged: Number(hasCue(statement, 'hedge') && members.length === 1),
  };
}

/** The confidence, from 0 to 1, that an exchange settled something. */
export function scoreDecision(exchange, context) {
  return toConfidence(describeDecision(exchange, context), WEIGHTS);
}
