import { isCoveredBy } from '../text/patterns.js';
import { createToken, isDate } from '../text/tokens.js';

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

/**
 * Removes a rhetorical negation from an action. The date of a real one ("not before Friday") is
 * retagged as an adverb, since a line loses its dates and would then forbid the work for good.
 */
export function resolveNegations(action, sentence, lexicon) {
  const tokens = action.complement.filter(
    (token) => !isRhetoricalNegation(token, sentence, lexicon),
  );
  const { negatingAdverb, timeLimitWord } = lexicon.words;
  // "Without" negates only its own phrase.
  const isNegated = listNegations(sentence, lexicon).some(
    (token) => token.pos !== 'ADP' && tokens.includes(token),
  );
  const isTimeLimit = ({ norm }, index) =>
    timeLimitWord.has(norm.split(' ')[0]) || negatingAdverb.has(tokens[index - 1]?.norm);
  const complement = tokens.map((token, index) =>
    isNegated && isDate(token) && isTimeLimit(token, index)
      ? createToken(token.text, { pos: 'ADV', terms: [] })
      : token,
  );
  return { ...action, complement };
}

/** Whether a referent was named only to rule it out: "it's not the pump, it's the valve". */
export function isDeniedReferent({ sentence, start }, { words }) {
  return words.negatingAdverb.has(sentence.tokens[start - 1]?.norm);
}
