/** The dialogue acts that a sentence can have. docs/drafting.md defines them. */
export const LABELS = [
  'topic',
  'report',
  'question',
  'request',
  'commit',
  'assign',
  'accept',
  'reject',
  'propose',
  'agree',
  'decide',
  'object',
  'done',
  'moved',
  'correct',
  'hypothetical',
  'next',
  'chat',
];

export const TASK_LABELS = ['request', 'commit', 'assign'];

/** The probability that a classified sentence has one of `labels`. */
export function getProbability(sentence, ...labels) {
  if (!sentence) return 0;
  let sum = 0;
  for (const label of labels) sum += sentence.probabilities[label] ?? 0;
  return sum;
}

export const LIKELY_PROBABILITY = 0.5;

/** Whether the summed probability of `labels` exceeds `LIKELY_PROBABILITY`. */
export function hasLikelyLabel(sentence, ...labels) {
  return getProbability(sentence, ...labels) > LIKELY_PROBABILITY;
}
