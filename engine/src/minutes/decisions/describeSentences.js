import { toMagnitude } from '../classifier/features.js';
import { getProbability, LABELS, TASK_LABELS } from '../classifier/labels.js';
import { listTraits } from '../classifier/listTraits.js';
import { getMaximum } from '../text/collections.js';
import { isWord } from '../text/tokens.js';

// Words are many and each is rare, so a value below 1 regularizes their weights more.
const WORD_VALUE = 0.6;

const PASSAGE_LABELS = [
  'propose',
  'decide',
  'agree',
  'reject',
  'object',
  'accept',
  'topic',
  'question',
  'hypothetical',
];
const PASSAGE_CUES = new Set([
  'alternative',
  'closure',
  'consent',
  'consentQuestion',
  'defect',
  'jointPlan',
  'objection',
  'postponement',
  'recap',
  'refusal',
  'requirement',
  'reversal',
  'settled',
  'suggestion',
  'summary',
  'undecided',
]);

/** A function word itself, and the part of speech of any other word. */
export const getFunctionWord = ({ terms, kind, norm, pos }) =>
  terms.length > 0 || kind ? pos : norm;

/** The features of one sentence: its labels, its traits and its function words. */
export function describeSentence(sentence, sentences) {
  const features = {};
  for (const label of LABELS) {
    features[`probability ${label}`] = sentence.probabilities[label];
    features[`magnitude ${label}`] = toMagnitude(sentence.probabilities[label]);
  }
  for (const trait of listTraits(sentence, sentence.index, sentences))
    features[`trait ${trait}`] = true;
  sentence.tokens
    .filter(isWord)
    .map(getFunctionWord)
    .forEach((word, index, words) => {
      features[`word ${word}`] = WORD_VALUE;
      features[`words ${words[index - 1] ?? '^'} ${word}`] = WORD_VALUE;
    });
  return features;
}

/** The features of a few sentences: which labels and cues occur among them. */
export function describePassage(passage) {
  const features = {
    task: getMaximum(passage, (sentence) => getProbability(sentence, ...TASK_LABELS)),
  };
  for (const label of PASSAGE_LABELS)
    features[label] = getMaximum(passage, ({ probabilities }) => probabilities[label]);
  for (const { name } of passage.flatMap(({ cues }) => cues)) {
    if (PASSAGE_CUES.has(name)) features[`cue ${name}`] = true;
  }
  return features;
}
