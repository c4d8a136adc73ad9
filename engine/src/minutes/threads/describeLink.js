import { mapValues } from '@chalkline/domain/collections';
import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { prefixFeatures } from '../classifier/features.js';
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

function scaleFeatures(prefix, features, scale) {
  if (scale < MIN_SCALE) return {};
  return mapValues(prefixFeatures(prefix, features), (value) => value * scale);
}

/** The features of the choice that `remark` continues `thread`. */
export function describeLink(remark, thread, context) {
  const { sentence, probability, changeEvidence } = remark;
  const gap = sentence.index - thread.sentences.at(-1).index;
  const agreement = { bias: 1, ...describeAgreement(remark, thread, context) };
  const features = {
    ...agreement,
    changeEvidence,
    changesOtherSubject: agreement.hasOnlyOtherNouns && changeEvidence,
    remarkLogOdds: toLogOdds(probability),
    threadLogOdds: toLogOdds(thread.probability),
    openingTask: getProbability(thread.sentences[0], ...TASK_LABELS),
    datesLikelyThread: agreement.givesFirstDate && thread.probability,
    isEarlierItem: Boolean(thread.item),
    spontaneity: context.spontaneity,
  };
  return {
    [`gap ${getBucket(gap, [1, 2, 3, 4, MAX_EXCHANGE_GAP, 12])}`]: true,
    ...scaleFeatures('task', agreement, getProbability(sentence, ...TASK_LABELS)),
    ...scaleFeatures('change', agreement, changeEvidence),
    ...(thread.item && prefixFeatures('review', agreement)),
    ...(gap <= MAX_EXCHANGE_GAP
      ? prefixFeatures('near', { ...features, ...describeSequence(remark, thread, context) })
      : prefixFeatures('far', {
          ...features,
          ...describeLabels('label', sentence),
          isInRecap: remark.isInRecap,
          isInClosing: remark.isInClosing,
        })),
  };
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
