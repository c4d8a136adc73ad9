import { endsWithCue } from '../../text/cues.js';
import { hasKind, joinTexts, listWordsBefore } from '../words/spans.js';

const MIN_ENTRY_COUNT = 2;
const MAX_PREPOSITION_WORDS = 3;

/**
 * Whether the number at `index` is in a list whose counts follow their names. Without punctuation,
 * only its ends tell "tilers 6 cleaners 3" from "6 cleaners 3 plumbers".
 */
export function isInNameFirstList(words, index, names, vocabulary) {
  const isInList = (position) =>
    hasKind(words[position], 'number') ||
    names.some(({ start, end }) => position >= start && position < end) ||
    hasKind(words[position], 'group');
  let [start, end] = [index, index + 1];
  while (
    isInList(start - 1) &&
    !words.slice(start - 1, start + 1).every((word) => hasKind(word, 'number'))
  )
    start--;
  while (isInList(end) && !words.slice(end - 1, end + 1).every((word) => hasKind(word, 'number')))
    end++;
  if (words.slice(start, end).filter((word) => hasKind(word, 'number')).length < MIN_ENTRY_COUNT)
    return false;

  const { firmPreposition, placePreposition, timePrefix, rangeWord, workEnd, extreme } = vocabulary;
  const textBefore = joinTexts(listWordsBefore(words, start, MAX_PREPOSITION_WORDS));
  const endsWithNumber = hasKind(words[end - 1], 'number');
  if (!hasKind(words[start], 'number')) {
    // "Voltec 3 plumbers 4 painters" opens with the firm of its first entry.
    const opensWithTrade = names.some(
      (name) => name.start === start && name.kinds.includes('trade'),
    );
    return (
      (opensWithTrade || endsWithNumber) &&
      !endsWithCue(textBefore, [firmPreposition, placePreposition])
    );
  }
  // The first number may end the statement before: "7 till 5 tilers 6 cleaners 3".
  if (endsWithCue(textBefore, [timePrefix, rangeWord, extreme])) return true;
  return endsWithNumber && (endsWithCue(textBefore, workEnd) || hasKind(words[end], 'stop'));
}
