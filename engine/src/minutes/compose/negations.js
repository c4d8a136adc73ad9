import { isCoveredBy } from '../text/patterns.js';

/** Whether `token` is the "not" of "can't you move it?", which asks for the thing to be done. */
function isRhetoricalNegation(token, { tokens, isQuestion }, { patterns, words }) {
  if (!isQuestion || !words.negatingAdverb.has(token.norm)) return false;
  const isProhibition = patterns.prohibition && isCoveredBy(token, tokens, patterns.prohibition);
  return !isProhibition && isCoveredBy(token, tokens, patterns.rhetoricalNegation);
}

/** The first token of each negation in a sentence, without the rhetorical ones. */
export function listNegations(sentence, lexicon) {
  return sentence.cues
    .filter(({ name }) => name === 'negation')
    .map(({ start }) => sentence.tokens[start])
    .filter((token) => !isRhetoricalNegation(token, sentence, lexicon));
}

export function removeRhetoricalNegation(action, sentence, lexicon) {
  const complement = action.complement.filter(
    (token) => !isRhetoricalNegation(token, sentence, lexicon),
  );
  return { ...action, complement };
}

/** Whether a referent was named only to rule it out: "it's not the pump, it's the valve". */
export function isDeniedReferent({ sentence, start }, { words }) {
  return words.negatingAdverb.has(sentence.tokens[start - 1]?.norm);
}
