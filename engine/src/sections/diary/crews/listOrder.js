import { endsWithCue } from '../../text/cues.js';
import { getTextBefore, hasKind } from '../words/spans.js';

const MIN_ENTRY_COUNT = 2;

/** Finds the span around `index` in which names and numbers alternate without punctuation. */
function findListSpan(words, index, names) {
  const isName = (position) =>
    hasKind(words[position], 'group') ||
    names.some(({ start, end }) => position >= start && position < end);
  const continuesList = (position, neighbor) =>
    isName(position) || (hasKind(words[position], 'number') && isName(neighbor));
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

  const follows = (...cues) => endsWithCue(getTextBefore(words, start), cues);
  const endsWithNumber = hasKind(words[end - 1], 'number');
  const firstName = names.find((name) => name.start === start);
  // "Voltec 3 plumbers 4 painters" opens with the firm of its first entry.
  if (firstName)
    return (
      (firstName.kinds.includes('trade') || endsWithNumber) &&
      !follows(firmPreposition, placePreposition)
    );
  // The first number may end the statement before: "7 till 5 tilers 6 cleaners 3".
  if (follows(timePrefix, rangeWord, extreme)) return true;
  return endsWithNumber && (follows(workEnd) || hasKind(words[end], 'stop'));
}
