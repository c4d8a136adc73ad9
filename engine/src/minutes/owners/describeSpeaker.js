import { getProbability } from '../classifier/labels.js';
import { prefixFeatures } from '../classifier/features.js';
import {
  describeCues,
  describeLabels,
  getAgentClass,
  getFirstWord,
  toPrefixedFlags,
} from '../lines/sentenceFeatures.js';
import { getMaximum } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';

const listFunctionWords = ({ tokens }) =>
  tokens.filter(({ pos }) => pos === 'PRON' || pos === 'AUX').map(({ norm }) => norm);

/** The features of the choice that the speaker of `sentence` owns the thread's task. */
export function describeSpeaker(sentence, thread, addressee, { sentences, language, isMonologue }) {
  const [first] = thread.sentences;
  const previous = sentences[sentence.index - 1];
  const laterReplies = thread.sentences.filter(
    ({ index, speaker }) => index > sentence.index && speaker !== sentence.speaker,
  );
  const takeovers = thread.remarks
    .slice(1)
    .flatMap((remark) => (remark.isTakeover ? remark.sentence : []));
  const getRole = () => {
    if (!thread.sentences.includes(sentence)) return 'bystander';
    if (isMonologue) return 'dictating';
    return sentence.speaker === first.speaker ? 'opener' : 'responder';
  };
  return {
    ...prefixFeatures('speaker', {
      ...describeLabels('label', sentence),
      ...describeCues('cue', sentence),
      ...toPrefixedFlags('word', listFunctionWords(sentence)),
      [`agent ${getAgentClass(sentence, language.lexicon)}`]: true,
      [`first ${getFirstWord(sentence)}`]: true,
      isAddressed: addressee?.speaker === sentence.speaker,
      answersForAddressee:
        Boolean(addressee?.speaker) &&
        ![addressee.speaker, first.speaker].includes(sentence.speaker),
      isQuestion: sentence.isQuestion,
      answersWhen: Boolean(previous) && hasCue(previous, 'whenQuestion'),
      takesOver: takeovers.includes(sentence),
      precedesTakeover: laterReplies.some((reply) => takeovers.includes(reply)),
      hasLaterReply: laterReplies.length > 0,
      precedesPromise: getMaximum(laterReplies, (reply) => getProbability(reply, 'commit')),
      hasLaterDatedReply: laterReplies.some(({ dueDate }) => dueDate),
    }),
    ...prefixFeatures(getRole(), {
      bias: 1,
      ...describeLabels('after', first),
      [`after agent ${getAgentClass(first, language.lexicon)}`]: true,
      [`agent ${getAgentClass(sentence, language.lexicon)}`]: true,
      hasDueDate: Boolean(sentence.dueDate),
    }),
  };
}

/** The features of the choice that nobody has taken the thread's task. */
export function describeUnassignedTask(thread, passage, { language, isMonologue }) {
  const [first] = thread.sentences;
  return prefixFeatures('nobody', {
    bias: 1,
    ...describeLabels('label', first),
    ...describeCues('cue', first),
    ...toPrefixedFlags('word', thread.sentences.flatMap(listFunctionWords)),
    [`agent ${getAgentClass(first, language.lexicon)}`]: true,
    isPassive: Boolean(first.action?.isPassive),
    isUnassigned: passage.some(
      (other) => other.index >= first.index && hasCue(other, 'unassigned'),
    ),
    isUnanswered: thread.sentences.every(({ speaker }) => speaker === first.speaker),
    isMonologue,
  });
}
