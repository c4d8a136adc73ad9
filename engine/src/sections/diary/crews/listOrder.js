import { endsWithCue } from '../../text/cues.js';
import { getTextBefore, hasKind } from '../words/spans.js';

const MIN_ENTRY_COUNT = 2;

/** Finds the span around `index` in which names and numbers alternate without punctuation. */
function findListSpan(words, index, names) {
  const isName = (wordIndex) =>
    hasKind(words[wordIndex], 'group') ||
    names.some(({ start, end }) => wordIndex >= start && wordIndex < end);
  const continuesList = (wordIndex, neighborIndex) =>
    isName(wordIndex) || (hasKind(words[wordIndex], 'number') && isName(neighborIndex));
  let [start, end] = [index, index + 1];
  while (continuesList(start - 1, start)) start--;
  while (continuesList(end, end - 1)) end++;
  return { start, end };
}

/** Only the ends of its list tell "tilers 6 cleaners 3" from "6 cleaners 3 plumbers". */
export function isInNameFirstList(words, index, names, vocabulary) {
  const { firmPreposition, placePreposition, timePrefix, rangeWord, workEnd, extreme } = vocabulary;
  const { start, end } = findListSpan(words, index, names);
  const numbers = words.slice(start, end).filter((word) => hasKind(word, 'number'));
  if (numbers.length < MIN_ENTRY_COUNT) return false;

  const followsCue = (...cues) => endsWithCue(getTextBefore(words, start), cues);
  const endsWithNumber = hasKind(words[end - 1], 'number');
  const firstName = names.find((name) => name.start === start);
  // "Voltec 3 plumbers 4 painters" opens with the firm of its first entry.
  if (firstName) {
    return (
      (firstName.kinds.includes('trade') || endsWithNumber) &&
      !followsCue(firmPreposition, placePreposition)
    );
  }
  // The first number may end the statement before: "7 till 5 tilers 6 cleaners 3".
  if (followsCue(timePrefix, rangeWord, extreme)) return true;
  return endsWithNumber && (followsCue(workEnd) || hasKind(words[end], 'stop'));
}
