import { getProbability } from '../classifier/labels.js';

const MIN_LABEL_PROBABILITY = 0.5;

const isSettlement = (sentence) =>
  getProbability(sentence, 'accept', 'commit', 'assign', 'decide', 'agree') > MIN_LABEL_PROBABILITY;

const introducesReferent = (sentence) =>
  sentence.phrases.length > 0 &&
  sentence.nounTerms.length > 0 &&
  !isSettlement(sentence) &&
  getProbability(sentence, 'chat') < MIN_LABEL_PROBABILITY;

/** The index of the last of `sentences` that is a settlement and precedes a new referent, or -1. */
export function findSettledIndex(sentences) {
  const raisedPosition = sentences.findLastIndex(introducesReferent);
  return sentences.slice(0, Math.max(0, raisedPosition)).findLast(isSettlement)?.index ?? -1;
}
