import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { toLogOdds } from '../lines/confidence.js';
import {
  describeCues,
  describeLabels,
  getBucket,
  getFirstWord,
} from '../lines/sentenceFeatures.js';
import { describeAgreement } from './describeAgreement.js';
import { describeSequence } from './describeSequence.js';
import { MAX_EXCHANGE_GAP } from './thread.js';

const MIN_SCALE = 0.05;

/** The feature groups of the choice that `remark` continues `thread`. */
export function describeLink(remark, thread, context) {
  const { sentence, probability, changeEvidence } = remark;
  const gap = sentence.index - thread.sentences.at(-1).index;
  const agreement = describeAgreement(remark, thread, context);
  const features = {
    changeEvidence,
    changesOtherSubject: agreement.hasOnlyOtherNouns && changeEvidence,
    remarkLogOdds: toLogOdds(probability),
    threadLogOdds: toLogOdds(thread.probability),
    openingTask: getProbability(thread.sentences[0], ...TASK_LABELS),
    datesLikelyThread: agreement.givesFirstDate && thread.probability,
    isEarlierItem: Boolean(thread.item),
    spontaneity: context.spontaneity,
  };
  const isNear = gap <= MAX_EXCHANGE_GAP;
  const positionFeatures = isNear
    ? describeSequence(remark, thread, context)
    : {
        ...describeLabels('label', sentence),
        isInRecap: remark.isInRecap,
        isInClosing: remark.isInClosing,
      };
  const scaledGroups = [
    { prefix: 'task', features: agreement, scale: getProbability(sentence, ...TASK_LABELS) },
    { prefix: 'change', features: agreement, scale: changeEvidence },
    { prefix: 'review', features: agreement, scale: thread.item ? 1 : 0 },
  ];
  return [
    { prefix: 'gap', features: { [getBucket(gap, [1, 2, 3, 4, MAX_EXCHANGE_GAP, 12])]: true } },
    ...scaledGroups.filter(({ scale }) => scale >= MIN_SCALE),
    ...[agreement, features, positionFeatures].map((group) => ({
      prefix: isNear ? 'near' : 'far',
      features: group,
    })),
  ];
}

/** The features of the choices that `remark` opens a thread, or is about no open item. */
export function describeUnlinkedRemark({ sentence, probability, verb, parties, ...remark }) {
  return {
    bias: 1,
    remarkLogOdds: toLogOdds(probability),
    ...describeLabels('label', sentence),
    ...describeCues('cue', sentence),
    [`first ${getFirstWord(sentence)}`]: true,
    [`nouns ${getBucket(sentence.nounTerms.length, [0, 1, 3])}`]: true,
    hasAction: Boolean(sentence.action),
    hasVerb: Boolean(verb),
    hasParty: parties.length > 0,
    hasDueDate: Boolean(sentence.dueDate),
    hasSeveralDates: sentence.tokens.filter(({ date }) => date).length > 1,
    isInRecap: remark.isInRecap,
    isInClosing: remark.isInClosing,
  };
}
