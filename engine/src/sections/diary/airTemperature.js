import { isNoun } from '../../minutes/text/tokens.js';
import { containsCue, endsWithCue, equalsCue, replaceCues } from '../text/cues.js';
import { FIGURE, findClause, hasFigure, isContentWord, splitWords } from '../text/words.js';

const MAX_WORDS_BEFORE = 7;
const MAX_WORDS_AFTER = 5;
// Without punctuation, one sentence may run through several topics.
const CONTEXT_WORD_COUNT = 10;

export function getContextText({ before, text, after }) {
  return [
    ...splitWords(before).slice(-CONTEXT_WORD_COUNT),
    text,
    ...splitWords(after).slice(0, CONTEXT_WORD_COUNT),
  ].join(' ');
}

/** Lists the words that say what a number measures: those before it, and a place after it. */
function listDescribingWords({ before, after }, vocabulary) {
  const { conjunction, degreeUnit, placePreposition } = vocabulary;
  const isBoundary = (word) =>
    word === ',' || hasFigure(word) || equalsCue(word, [conjunction, degreeUnit]);
  // Both ends of a range have the same subject.
  const wordsBefore = splitWords(
    replaceCues(before.trim(), `${FIGURE} (?:${vocabulary.rangeWord}|${conjunction})$`, ''),
  );
  const { start } = findClause(wordsBefore, wordsBefore.length, isBoundary);
  const wordsAfter = splitWords(after).filter((word) => !equalsCue(word, [degreeUnit, '°C?']));
  const { end } = findClause(wordsAfter, 0, isBoundary);
  const trailingCount = equalsCue(wordsAfter[0], placePreposition) ? MAX_WORDS_AFTER : 0;
  return [
    ...wordsBefore.slice(start).slice(-MAX_WORDS_BEFORE),
    ...wordsAfter.slice(0, Math.min(end, trailingCount)),
  ];
}

export function listWeatherCues({
  condition,
  ambiguousCondition,
  weatherTopic,
  temperatureTopic,
  outdoors,
}) {
  return [condition, ambiguousCondition, weatherTopic, temperatureTopic, outdoors];
}

/** In "the chiller is running and holds 6 degrees", the verb shares the first clause's subject. */
function sharesOtherSubject({ before }, vocabulary) {
  const { conjunction, stateVerb, weatherSubject } = vocabulary;
  return (
    endsWithCue(before, `(?:${conjunction}) (?:${stateVerb})`) &&
    !containsCue(before, [...listWeatherCues(vocabulary), weatherSubject])
  );
}

/**
 * Angles, materials, rooms and thermostats have degrees too. A number is the air's temperature
 * only if it is said of nothing else, or amid words about the weather and of nothing on the site.
 */
export function isAirTemperature(number, { tokens }, vocabulary) {
  const { condition, weatherTopic, outdoors } = vocabulary;
  if (sharesOtherSubject(number, vocabulary)) return false;
  const contextCues = [
    ...listWeatherCues(vocabulary),
    vocabulary.dayPart,
    vocabulary.lowMarker,
    vocabulary.temperatureWord,
  ];
  const words = listDescribingWords(number, vocabulary);
  // What precedes the last word about the weather belongs to another statement.
  const weatherIndex = words.findLastIndex((word) => equalsCue(word, [condition, weatherTopic]));
  const phrase = words.slice(weatherIndex + 1).join(' ');
  // A condition that follows is a clause of its own: "18 once the sun came out".
  const clauseEnding = replaceCues(
    number.after.split(',')[0],
    `(?:${vocabulary.hypothetical}) .*`,
    '',
  );
  const nextText = splitWords(clauseEnding).slice(0, 2).join(' ');
  if (containsCue(`${phrase} ${nextText}`, [vocabulary.otherMeasure, vocabulary.temperatureLimit]))
    return false;
  if (containsCue(`${phrase} ${nextText}`, outdoors)) return true;
  if (containsCue(phrase, [vocabulary.material, ...vocabulary.location])) return false;

  const subjects = splitWords(phrase).filter(
    (word) =>
      isContentWord(word, vocabulary) &&
      !equalsCue(word, [...contextCues, vocabulary.workStart, vocabulary.workEnd]),
  );
  const nouns = tokens.filter((token) => isNoun(token) && subjects.includes(token.text));
  const hasWeatherContext = number.degrees < 0 || containsCue(getContextText(number), contextCues);
  const isMeasuredObject = ({ text, isSiteNoun }) =>
    isSiteNoun || equalsCue(words[words.indexOf(text) + 1], vocabulary.presenceVerb);
  return nouns.length === 0 || (hasWeatherContext && !nouns.some(isMeasuredObject));
}
