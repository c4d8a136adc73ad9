import { equalsCue, getTextAround, listCueMatches, replaceCues } from './cues.js';
import { FIGURE, findClause, hasFigure, isSeparator, joinWords, splitWords } from './words.js';

/** Stands for a figure that is not today's. */
export const MASK = '#';

// Speech without punctuation has no other limit to what a "yesterday" refers to.
const MAX_WORDS_BEFORE = 8;
const MAX_WORDS_AFTER = 20;

function listWordSpans(text, cues) {
  return listCueMatches(text, cues).map((match) => {
    const start = splitWords(getTextAround(match).before).length;
    return { start, end: start + splitWords(match[0]).length };
  });
}

/** A diary that opens with "Mill Lane, Friday" is Friday's, also if it is dictated on Monday. */
export function findAnnouncedWeekday([firstSentence], vocabulary) {
  const words = splitWords(firstSentence?.text ?? '').slice(0, MAX_WORDS_BEFORE);
  const index = words.findIndex((word) => equalsCue(word, vocabulary.weekdays));
  if (index < 0 || equalsCue(words[index - 1], vocabulary.dayPreposition)) return undefined;
  return vocabulary.weekdays.indexOf(words[index].toLowerCase());
}

/** Returns the bounds of the words that the day named at `marker` applies to. */
function findScope(words, marker, todayIndexes, vocabulary) {
  const isClauseBoundary = (word) => isSeparator(word) || equalsCue(word, vocabulary.conjunction);
  const clause = findClause(
    words,
    marker.start,
    (word, index) => isClauseBoundary(word) || todayIndexes.includes(index),
  );
  const followsFigure = words.slice(clause.start, marker.start).some(hasFigure);
  const todayIndex = todayIndexes.find((index) => index >= marker.end);
  const opensStatement =
    equalsCue(words[marker.end], vocabulary.statementOpener) ||
    (hasFigure(words[marker.end]) && todayIndex === undefined);
  const start = Math.max(clause.start, marker.start - MAX_WORDS_BEFORE);
  if (followsFigure && !opensStatement) return { start, end: marker.end };

  const isAside = clause.start > 0 && words.slice(0, clause.start).some(hasFigure);
  const limits = [
    isAside && !opensStatement ? clause.end : words.length,
    marker.end + MAX_WORDS_AFTER,
  ];
  if (todayIndex !== undefined) {
    const todayClause = findClause(words, todayIndex, isClauseBoundary);
    limits.push(todayClause.start > marker.start ? todayClause.start : todayIndex);
  }
  return { start: followsFigure ? marker.start : start, end: Math.min(...limits) };
}

/**
 * Returns `text` without what it says of other days (`todayText`), and with a mask in place of
 * those days' figures and of figures that are ruled out, as in "not 4" and "planned were 6" (`figureText`).
 */
export function separateToday(text, weekdayIndex, vocabulary) {
  const otherWeekdays = vocabulary.weekdays.filter((name, index) => index !== weekdayIndex);
  const otherDay = [vocabulary.otherDay, ...otherWeekdays].join('|');
  const words = splitWords(text);
  const todayIndexes = listWordSpans(text, vocabulary.today).map(({ start }) => start);
  const scopes = listWordSpans(text, `(?<!\\b(?:${vocabulary.comparison}) )(?:${otherDay})`).map(
    (marker) => findScope(words, marker, todayIndexes, vocabulary),
  );
  const isToday = (word, index) => !scopes.some(({ start, end }) => index >= start && index < end);
  const maskedWords = words.map((word, index) =>
    hasFigure(word) && !isToday(word, index) ? MASK : word,
  );
  return {
    todayText: joinWords(words.filter(isToday)),
    figureText: replaceCues(
      joinWords(maskedWords),
      `(${vocabulary.exclusion}|${vocabulary.promise}) ${FIGURE}`,
      `$1 ${MASK}`,
    ),
    isOtherDay: scopes.some(({ start, end }) => start === 0 && end === words.length),
  };
}
