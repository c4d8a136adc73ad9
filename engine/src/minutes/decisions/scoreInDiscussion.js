import { toMagnitude } from '../classifier/features.js';
import { getProbability } from '../classifier/labels.js';
import { weighFeatures } from '../text/collections.js';
import { hasCue, hasMatch } from '../text/patterns.js';

const SUMMARY_WINDOW = 8;
const PLAN_WINDOW = 4;
const TYPICAL_SENTENCE_COUNT = 700;

// Tuned on AMI meetings, which are no training data. In the corpus, talk is more orderly than there.
const WEIGHTS = {
  bias: -0.6,
  logOdds: 0.5,
  isJointPlan: 2.5,
  nearbyPlans: 0.6,
  followsSummary: 0.8,
  isProcedural: -5,
  smallTalk: -1,
  meetingLength: -0.9,
};

/**
 * The log-odds of a decision in open discussion, given the trained models' `logOdds`. There "yeah"
 * only means "go on", and decisions come in bursts of "we are going to", often in a summing-up.
 */
export function scoreInDiscussion(statement, logOdds, { sentences, language }) {
  const { index } = statement;
  const before = sentences.slice(Math.max(0, index - SUMMARY_WINDOW), index + 1);
  const nearbyPlans = sentences
    .slice(Math.max(0, index - PLAN_WINDOW), index + PLAN_WINDOW + 1)
    .filter((sentence) => sentence !== statement && hasCue(sentence, 'jointPlan', 'requirement'));
  const features = {
    bias: 1,
    logOdds,
    isJointPlan: hasCue(statement, 'jointPlan'),
    nearbyPlans: Math.log1p(nearbyPlans.length),
    followsSummary: before.some((sentence) => hasCue(sentence, 'summary', 'recap')),
    isProcedural: hasMatch(statement.tokens, language.lexicon.patterns.procedure),
    smallTalk: toMagnitude(getProbability(statement, 'chat', 'topic')),
    // A discussion that is twice as long does not decide twice as much.
    meetingLength: Math.max(-1, Math.min(1, Math.log(sentences.length / TYPICAL_SENTENCE_COUNT))),
  };
  return weighFeatures(features, WEIGHTS);
}
