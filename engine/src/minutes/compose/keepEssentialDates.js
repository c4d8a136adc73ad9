import { createToken, isDate } from '../text/tokens.js';
import { listNegations } from './negations.js';

/**
 * A line loses its dates, so those that it needs are retagged as adverbs: the limit of a negation
 * ("not before Friday"), and the target of a move ("back to next month").
 */
export function keepEssentialDates(action, sentence, lexicon) {
  const { negatingAdverb, targetPreposition, timeLimitWord } = lexicon.words;
  const tokens = action.complement;
  // "Without" negates only its own phrase.
  const isNegated = listNegations(sentence, lexicon).some(
    (token) => token.pos !== 'ADP' && tokens.includes(token),
  );
  const isEssential = ({ norm, kind }, previous) =>
    targetPreposition.has(previous?.norm) ||
    (negatingAdverb.has(previous?.norm) && kind !== 'deadline') ||
    (isNegated && timeLimitWord.has(norm.split(' ')[0]));
  const complement = tokens.map((token, index) =>
    isDate(token) && isEssential(token, tokens[index - 1])
      ? createToken(token.text, { pos: 'ADV', terms: [] })
      : token,
  );
  return { ...action, complement };
}
