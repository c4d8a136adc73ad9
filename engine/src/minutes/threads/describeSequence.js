import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import {
  describeLabels,
  getAgentClass,
  getBucket,
  listProbableLabels,
} from '../lines/sentenceFeatures.js';
import { getMaximum } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { isCounteroffer } from './thread.js';

const MIN_PROMISE_PROBABILITY = 0.4;

/** The state of a thread and the role of `speaker` in it: "promised undated opener". */
function getDialogueState({ sentences }, speaker) {
  const promise = sentences.findLast(
    (sentence) => getProbability(sentence, 'commit', 'accept', 'moved') > MIN_PROMISE_PROBABILITY,
  );
  const otherRole = sentences[0].speaker === speaker ? 'opener' : 'outsider';
  return [
    promise ? 'promised' : 'asked',
    sentences.some(({ dueDate }) => dueDate) ? 'dated' : 'undated',
    promise?.speaker === speaker ? 'promiser' : otherRole,
  ].join(' ');
}

function getContent({ dueDate, nounTerms, action }) {
  return [dueDate && 'date', nounTerms[0] && 'noun', action && 'action'].filter(Boolean).join('+');
}

/** How a remark follows the thread's last sentence in the dialogue. */
export function describeSequence(
  { sentence, action, isTakeover },
  thread,
  { sentences, language },
) {
  const last = thread.sentences.at(-1);
  const between = sentences.slice(last.index + 1, sentence.index);
  const speaker = sentence.speaker === last.speaker ? 'own' : 'other';
  const state = getDialogueState(thread, sentence.speaker);
  const labelPairs = listProbableLabels(last).flatMap(([lastLabel, lastProbability]) =>
    listProbableLabels(sentence).map(([label, probability]) => [
      `${lastLabel} then ${speaker} ${label}`,
      lastProbability * probability,
    ]),
  );
  return {
    ...Object.fromEntries(labelPairs),
    ...describeLabels(speaker, sentence),
    ...describeLabels(state, sentence),
    ...(thread.item && describeLabels('review', sentence)),
    [`${state} agent ${getAgentClass(sentence, language.lexicon)}`]: true,
    [`${state} says ${getContent(sentence)}`]: true,
    [`turns ${getBucket(sentence.turnIndex - last.turnIndex, [0, 1, 2, 3])}`]: true,
    [`size ${getBucket(thread.sentences.length, [1, 2, 3])}`]: true,
    takesOverPromise: isTakeover && speaker === 'other' && state.startsWith('promised'),
    isCounteroffer: isCounteroffer(sentence, thread, language.lexicon),
    answersQuestion: last.isQuestion && sentence.turnIndex === last.turnIndex + 1,
    crossesTopic: [...between, sentence].some(({ opensTopic }) => opensTopic),
    crossesDefect: between.some((other) => hasCue(other, 'defect')),
    crossesTask: getMaximum(between, (other) => getProbability(other, ...TASK_LABELS)),
    crossesQuestion: between.some(
      ({ isQuestion, nounTerms }) => isQuestion && nounTerms.length > 0,
    ),
    refersBeyondThread: action?.source?.index > last.index,
  };
}
