import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { prefixFeatures } from '../classifier/features.js';
import { isTaskVerb } from '../compose/selectAction.js';
import { toLogOdds } from '../lines/confidence.js';
import {
  describeCues,
  describeLabels,
  getAgentClass,
  getBucket,
  getLogProbability,
  getWordClass,
  listFollowing,
  listPreceding,
} from '../lines/sentenceFeatures.js';
import { isPartyMention } from '../sentences/attendees.js';
import { getMaximum, sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { describeSpontaneity } from './describeSpontaneity.js';

export const ITEM_LABELS = [...TASK_LABELS, 'accept', 'correct', 'moved'];
const OWNERSHIP_CUES = ['selfAssignment', 'partyAssignment', 'roleAssignment', 'unassigned'];
const MIN_ITEM_PROBABILITY = 0.03;
const CONTEXT_WINDOW = 3;
const EDGE_LENGTH = 6;
const MAX_SHORT_MEETING_LENGTH = 24;

/** Whether a sentence could be part of the talk about an open item. Most are not. */
export function isCandidate(sentence) {
  return (
    getProbability(sentence, 'done', ...ITEM_LABELS) >= MIN_ITEM_PROBABILITY ||
    Boolean(sentence.action?.isLed) ||
    sentence.tokens.some(({ date }) => date) ||
    hasCue(sentence, 'whenQuestion', 'explicitFuture', ...OWNERSHIP_CUES)
  );
}

function describeNeighbor(position, neighbor, { speaker }) {
  if (!neighbor) return {};
  return prefixFeatures(`${position} ${neighbor.speaker === speaker ? 'own' : 'other'}`, {
    ...describeLabels('label', neighbor),
    hasDueDate: Boolean(neighbor.dueDate),
    isQuestion: neighbor.isQuestion,
    asksWhen: hasCue(neighbor, 'whenQuestion'),
  });
}

/** The grammar of the action, which in a long sentence says more than the label of the whole. */
function describeAction(sentence, lexicon) {
  const { action, tokens, dueDate } = sentence;
  if (!action) return {};
  const clause = tokens.filter(({ clauseIndex }) => clauseIndex === action.clauseIndex);
  const agent = `agent ${getAgentClass(sentence, lexicon)}`;
  const traits = {
    isLed: Boolean(action.isLed),
    isPassive: Boolean(action.isPassive),
    hasTaskVerb: isTaskVerb(action.verb, lexicon),
    isDated: Boolean(dueDate),
    isQuestion: sentence.isQuestion,
    [`auxiliary ${getWordClass(clause.find(({ pos }) => pos === 'AUX'))}`]: true,
  };
  return {
    [agent]: true,
    ...prefixFeatures('action', traits),
    ...prefixFeatures(agent, traits),
  };
}

/** The features by which the `itemSentences` model judges whether a sentence is about an open item. */
export function describeSentence(sentence, context) {
  const { sentences, language, isMonologue } = context;
  const { index, dueDate, tokens } = sentence;
  const before = listPreceding(sentence, CONTEXT_WINDOW, sentences);
  const after = listFollowing(sentence, CONTEXT_WINDOW, sentences);
  const hasOpeningAndClosing = sentences.length > MAX_SHORT_MEETING_LENGTH;
  return {
    bias: 1,
    itemLogOdds: toLogOdds(getProbability(sentence, ...ITEM_LABELS)),
    ...Object.fromEntries(
      ITEM_LABELS.map((label) => [`log ${label}`, getLogProbability(sentence, label)]),
    ),
    ...describeLabels('label', sentence),
    ...(dueDate && describeLabels('dated', sentence)),
    ...describeCues('cue', sentence),
    ...describeNeighbor('previous', before.at(-1), sentence),
    ...describeNeighbor('next', after[0], sentence),
    ...describeAction(sentence, language.lexicon),
    [`date ${dueDate?.kind}`]: true,
    [`length ${getBucket(tokens.length, [2, 5, 12, 24])}`]: true,
    hasActor: tokens.some(isPartyMention),
    hasNoun: sentence.nounTerms.length > 0,
    hasSiteNoun: sentence.siteNounCount > 0,
    isPast: sentence.isPast,
    isQuestion: sentence.isQuestion,
    followsDefect: before.some((other) => hasCue(other, 'defect')),
    precedesMinuting: after.some((other) => hasCue(other, 'unassigned', 'minuting')),
    followsTask: getMaximum(before, (other) => getProbability(other, ...TASK_LABELS)),
    precedesAcceptance: getMaximum(after, (other) => getProbability(other, 'accept')),
    smallTalk:
      sumBy([...before, ...after], (other) => getProbability(other, 'chat')) / CONTEXT_WINDOW,
    isInOpening: hasOpeningAndClosing && index < EDGE_LENGTH,
    isInClosing: hasOpeningAndClosing && index >= sentences.length - EDGE_LENGTH,
    isMonologue,
    ...describeSpontaneity([sentence], context),
  };
}
