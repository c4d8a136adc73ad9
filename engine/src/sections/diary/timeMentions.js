import { endsWithCue, equalsCue, listCueMatches, startsWithCue } from '../text/cues.js';
import { MASK } from '../text/otherDays.js';
import { findClause, hasFigure, isContentWord, splitWords } from '../text/words.js';

const TIME = String.raw`(?<hour>[01]?\d|2[0-3])(?:[:.]?(?<minute>[0-5]\d))?`;

/** Returns the words on either side of `match`, up to the nearest comma, conjunction or figure. */
function getPhraseAround({ input, index, 0: matchedText }, { conjunction }) {
  const wordsBefore = splitWords(input.slice(0, index));
  const words = [
    ...wordsBefore,
    matchedText,
    ...splitWords(input.slice(index + matchedText.length)),
  ];
  const { start, end } = findClause(
    words,
    wordsBefore.length,
    (word) => [',', MASK].includes(word) || hasFigure(word) || equalsCue(word, conjunction),
  );
  return {
    before: words.slice(start, wordsBefore.length).join(' '),
    after: words.slice(wordsBefore.length + 1, end).join(' '),
    startIndex: wordsBefore.length,
    nextIndex: end + splitWords(matchedText).length - 1,
    followsFigure: hasFigure(words[start - 1]),
    precedesFigure: hasFigure(words[end]),
  };
}

/**
 * Lists the figures in `text` that may be times of day, as `{ hour, minute, suffix, isExplicit,
 * ...phrase }`. `isExplicit` is true for "7:30" and "4 pm".
 */
export function listTimeMentions(text, vocabulary) {
  const { timePrefix, timeSuffix, rangeWord, person, trade, degreeUnit, measure } = vocabulary;
  const cue = String.raw`(?<![-.,:])${TIME}(?![:.,]\d| ?°)(?: ?(?<suffix>${timeSuffix}))?`;
  const startsWithNounOrVerb = (after) =>
    isContentWord(splitWords(after)[0], vocabulary) ||
    startsWithCue(after, vocabulary.bareTimeVerb);
  // "Finished 4 walls" and "2 left at noon" have a count where "finished at 4" has a time.
  const isCount = ({ before, after }) =>
    startsWithCue(after, [person, degreeUnit, measure, 'of', trade]) ||
    (startsWithNounOrVerb(after) && !endsWithCue(before, [timePrefix, rangeWord]));
  return listCueMatches(text, cue)
    .map((match) => ({
      ...match.groups,
      ...getPhraseAround(match, vocabulary),
      isExplicit: Boolean(match.groups.minute ?? match.groups.suffix),
    }))
    .filter((mention) => mention.isExplicit || !isCount(mention));
}

/** Returns HH:MM. An hour that would precede `earliestTime` is read as one of the afternoon. */
export function formatTime(mention, { afternoon }, earliestTime = '') {
  const { hour, minute = '00', suffix = '', before, after } = mention;
  const [literalTime, afternoonTime] = [0, 12].map(
    (offset) => `${String(Number(hour) + offset).padStart(2, '0')}:${minute}`,
  );
  if (Number(hour) >= 12 || hour.startsWith('0') || /^a/i.test(suffix)) return literalTime;
  const isAfternoon =
    /^p/i.test(suffix) ||
    startsWithCue(after, afternoon) ||
    endsWithCue(before, afternoon) ||
    (literalTime <= earliestTime && afternoonTime > earliestTime);
  return isAfternoon ? afternoonTime : literalTime;
}
