import { getProbability, hasLikelyLabel, TASK_LABELS } from '../classifier/labels.js';
import { toConfidence, toLogOdds } from '../lines/confidence.js';
import { getMaximum, scaleFlags } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';

const REPLY_WINDOW = 4;
const MAX_BARE_CHOICE_LENGTH = 3;
const DISCUSSION_WINDOW = 9;
const PLANNING_WINDOW = 15;
const MAX_PLAN_COUNT = 4;
const DIRECT_REPLY_WINDOW = 2;
const MIN_OPTION_PROBABILITY = 0.4;
const MIN_RESTATEMENT_PROBABILITY = 0.15;
const SETTLED_SUPPORT = 1;
const CONCLUDED_SUPPORT = 2;

const WEIGHTS = {
  bias: -0.3,
  statementLogOdds: 0.8,
  assent: 1,
  isSettled: 0.7,
  isResolved: 1.5,
  isReplacement: 1,
  onlyCancels: -4,
  isConcluded: 1.5,
  smallTalk: -1.5,
  isImmediate: -1.5,
  isDefect: -2,
  isRestated: 0.4,
  dissent: -2.5,
  isLeftOpen: -2.5,
  isHedged: -0.8,
  isMinuting: -2,
  isHistory: -4,
  spontaneity: -1.4,
  spontaneousLogOdds: -0.3,
  spontaneousSupport: -0.7,
  spontaneousJointPlan: 1.6,
  spontaneousPlanCount: 0.3,
  spontaneousHasNoun: 0.5,
  spontaneousAboutMeeting: -2.5,
};

/** "So, the grey one": the sentence closes a discussion by picking up one of its options. */
export function drawsConclusion(sentence, sentences) {
  const isBareChoice =
    !sentence.isQuestion &&
    sentence.tokens.length <= MAX_BARE_CHOICE_LENGTH &&
    !hasCue(sentence, 'negation');
  if (
    sentence.dueDate ||
    sentence.isPast ||
    !(isBareChoice || hasCue(sentence, 'conclusion', 'assent', 'standingRule'))
  )
    return false;
  if (hasLikelyLabel(sentence, ...TASK_LABELS, 'hypothetical', 'object', 'question')) return false;
  const before = sentences.slice(Math.max(0, sentence.index - DISCUSSION_WINDOW), sentence.index);
  const isOption = (other) =>
    hasCue(other, 'alternative', 'preference') ||
    getProbability(other, 'propose') > MIN_OPTION_PROBABILITY ||
    (hasCue(sentence, 'standingRule') && hasCue(sentence, 'conclusion'));
  return before.some(
    (other) => isOption(other) && countSharedTerms(sentence.terms, other.terms) > 0,
  );
}

function measureDissent(statement, following) {
  return getMaximum(
    following.slice(0, DIRECT_REPLY_WINDOW).filter(({ speaker }) => speaker !== statement.speaker),
    (sentence) =>
      getProbability(sentence, 'reject') +
      (hasCue(sentence, 'objection') ? 1 + getProbability(sentence, 'object') : 0),
  );
}

/**
 * In spontaneous speech, wording and assent say little. Decisions then come in bursts, when the
 * talk turns to "what we are going to do".
 */
function describeSpontaneity({ members, statement }, evidence, { sentences, spontaneity }) {
  const surroundings = sentences.slice(
    Math.max(0, statement.index - PLANNING_WINDOW),
    statement.index + PLANNING_WINDOW,
  );
  const planCount = surroundings.filter(
    (sentence) =>
      !members.includes(sentence) && sentence.nounTerms.length > 0 && hasCue(sentence, 'jointPlan'),
  ).length;
  const support =
    evidence.assent +
    (evidence.isSettled ? SETTLED_SUPPORT : 0) +
    (evidence.isConcluded ? CONCLUDED_SUPPORT : 0);
  return {
    spontaneity,
    spontaneousLogOdds: spontaneity * evidence.statementLogOdds,
    spontaneousSupport: spontaneity * support,
    spontaneousPlanCount: spontaneity * Math.min(planCount, MAX_PLAN_COUNT),
    ...scaleFlags(
      {
        spontaneousJointPlan: members.some((sentence) => hasCue(sentence, 'jointPlan')),
        spontaneousHasNoun: statement.nounTerms.length > 0,
        spontaneousAboutMeeting: hasCue(
          statement,
          'immediate',
          'topicLead',
          'deferral',
          'procedure',
        ),
      },
      spontaneity,
    ),
  };
}

/** The confidence, from 0 to 1, that an exchange settled something. */
export function scoreDecision(exchange, context) {
  const { members, statement } = exchange;
  const start = members.at(-1).index + 1;
  const window = context.sentences.slice(start, start + REPLY_WINDOW);
  const topicIndex = window.findIndex(({ opensTopic }) => opensTopic);
  const following = topicIndex < 0 ? window : window.slice(0, topicIndex);
  const replies = members.filter(({ speaker }) => speaker !== members[0].speaker);
  const assent = getMaximum(replies, (sentence) => getProbability(sentence, 'agree', 'decide'));
  const acceptedProposal = 0.7 * getProbability(members[0], 'propose', 'decide') * assent;
  const evidence = {
    bias: 1,
    statementLogOdds: toLogOdds(
      Math.max(
        getMaximum(members, (sentence) => getProbability(sentence, 'decide')),
        acceptedProposal,
      ),
    ),
    assent,
    isSettled: members.some((sentence) => hasCue(sentence, 'settled')),
    isResolved: members.some(
      (sentence) =>
        hasCue(sentence, 'resolution') && !hasCue(sentence, 'negation', 'condition', 'hedge'),
    ),
    isReplacement:
      hasCue(statement, 'reversal') &&
      statement.siteNounCount > 0 &&
      statement.tokens.at(-1).clauseIndex > 0,
    onlyCancels:
      hasCue(statement, 'reversal') &&
      statement.nounTerms.length <= 1 &&
      window
        .slice(0, DIRECT_REPLY_WINDOW)
        .some((sentence) => getProbability(sentence, 'decide') > MIN_RESTATEMENT_PROBABILITY),
    isConcluded: members.some((sentence) => drawsConclusion(sentence, context.sentences)),
    smallTalk: getProbability(statement, 'chat'),
    isImmediate: hasCue(statement, 'immediate'),
    isDefect:
      hasCue(statement, 'defect', 'drawback', 'personalRemark') &&
      !hasCue(statement, 'resolution', 'settled', 'conclusion') &&
      !statement.action?.isLed,
    isRestated:
      members.filter((sentence) => getProbability(sentence, 'decide') > MIN_RESTATEMENT_PROBABILITY)
        .length > 1,
    dissent: measureDissent(statement, following),
    isLeftOpen: [
      ...members,
      ...following,
      ...window.slice(topicIndex, topicIndex + 1).filter(({ nounTerms }) => nounTerms.length === 0),
    ].some((sentence) => hasCue(sentence, 'undecided')),
    isHedged: hasCue(statement, 'hedge') && members.length === 1,
    isMinuting: hasCue(statement, 'minuting') && statement.siteNounCount === 0,
    isHistory:
      hasCue(statement, 'anecdote', 'pastDecision') || hasCue(members.at(-1), 'pastDecision'),
  };
  return toConfidence(
    { ...evidence, ...describeSpontaneity(exchange, evidence, context) },
    WEIGHTS,
  );
}
