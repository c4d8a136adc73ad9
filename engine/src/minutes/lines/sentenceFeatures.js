import { prefixFeatures, toFlags } from '../classifier/features.js';
import { getProbability, LABELS } from '../classifier/labels.js';
import { isListenerPronoun } from '../compose/cleanTokens.js';
import { hasCue } from '../text/patterns.js';
import { isWord } from '../text/tokens.js';

// Leaving out improbable labels keeps feature sets small.
const MIN_LABEL_PROBABILITY = 0.05;
const LOG_FLOOR = 0.0005;
const RECAP_LENGTH = 10;

export const listPreceding = ({ index }, count, sentences) =>
  sentences.slice(Math.max(0, index - count), index);

export const listFollowing = ({ index }, count, sentences) =>
  sentences.slice(index + 1, index + 1 + count);

/** Whether a sentence opens a recap, or follows such an opening closely. */
export const isInRecap = (sentence, sentences) =>
  [...listPreceding(sentence, RECAP_LENGTH, sentences), sentence].some((other) =>
    hasCue(other, 'recap'),
  );

/** Tells an unlikely label from an impossible one, as the probability itself does not. */
export function getLogProbability(sentence, ...labels) {
  return Math.log10(1 + getProbability(sentence, ...labels) / LOG_FLOOR);
}

export const toPrefixedFlags = (prefix, names) => prefixFeatures(prefix, toFlags(names));

/** Lists `[label, probability]` for the labels that a sentence may have. */
export function listProbableLabels(sentence) {
  return LABELS.filter((label) => sentence?.probabilities[label] >= MIN_LABEL_PROBABILITY).map(
    (label) => [label, sentence.probabilities[label]],
  );
}

export const describeLabels = (prefix, sentence) =>
  prefixFeatures(prefix, Object.fromEntries(listProbableLabels(sentence)));

export const describeCues = (prefix, ...sentences) =>
  toPrefixedFlags(
    prefix,
    sentences.flatMap((sentence) => sentence?.cues.map(({ name }) => name) ?? []),
  );

/** A token as a feature: a name, date or number by its kind, and any other word as it is. */
export const getWordClass = (token) => token?.kind ?? token?.norm ?? 'none';

export const getFirstWord = ({ tokens }) => getWordClass(tokens.find(isWord));

/** Who acts in a sentence: `speaker`, `group`, `listener`, `thirdPerson`, a token kind or `none`. */
export function getAgentClass({ action }, lexicon) {
  const agent = action?.agent;
  if (!agent) return 'none';
  if (isListenerPronoun(agent, lexicon)) return 'listener';
  const person = ['speaker', 'group', 'thirdPerson'].find((name) =>
    lexicon.words[`${name}Pronoun`].has(agent.norm),
  );
  return agent.kind ?? person ?? 'other';
}

/** The first of the ascending `limits` that `value` does not exceed, for use in a feature's name. */
export const getBucket = (value, limits) => limits.find((limit) => value <= limit) ?? 'more';
