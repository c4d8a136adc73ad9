import { getProbability, LABELS } from '../classifier/labels.js';

export const toFlags = (names) => Object.fromEntries(names.map((name) => [name, true]));

/** One feature for each dialogue act, whose value is the act's probability. */
export function describeActs(prefix, sentence) {
  return Object.fromEntries(
    LABELS.map((label) => [`${prefix} ${label}`, getProbability(sentence, label)]),
  );
}
