import { isNoun } from '../../minutes/text/tokens.js';
import {
  containsCue,
  endsWithCue,
  equalsCue,
  getTextAround,
  listCueMatches,
  startsWithCue,
} from '../text/cues.js';
import { MASK } from '../text/otherDays.js';
import { findClause, hasFigure, isContentWord, isSeparator, splitWords } from '../text/words.js';
import { getContextText, isAirTemperature, listWeatherCues } from './airTemperature.js';

const NUMBER = /(?<![\p{L}\d.,:])-?\d{1,3}(?:[.,]\d)?(?![\d:]|[.,]\d|[abd-z])/giu;
const MAX_CELSIUS = 50;
const MAX_FAHRENHEIT = 125;

function describeNumber(match, vocabulary) {
  const { before, after } = getTextAround(match);
  const degrees = Number(match[0].replace(',', '.'));
  const hasUnit = /^ ?(?:°|C\b)/.test(after) || startsWithCue(after, vocabulary.degreeUnit);
  return { text: match[0], degrees, before, after, isExplicit: hasUnit || degrees < 0 };
}

/** Lists the content words between a number and the figure, comma or conjunction before it. */
function listLeadingWords({ before }, vocabulary) {
  const words = splitWords(before);
  const { start } = findClause(
    words,
    words.length,
    (word) => isSeparator(word) || hasFigure(word) || equalsCue(word, vocabulary.conjunction),
  );
  return words.slice(start).filter((word) => isContentWord(word, vocabulary));
}

/** Without punctuation, the weather ends where people are named. */
function followsWorkforce(
  { before },
  { degreeUnit, temperatureTopic, temperatureWord, trade, person },
) {
  const lastCue = listCueMatches(before, [degreeUnit, temperatureTopic, temperatureWord]).at(-1);
  return containsCue(before.slice(lastCue?.index).split(',').at(-1), [...trade, person]);
}

function isNearTemperatureCue(number, { degreeUnit, temperatureTopic, temperatureWord, dayPart }) {
  const text = getContextText(number);
  return (
    /°|-\d|\dC/.test(text) ||
    containsCue(text, [degreeUnit, temperatureTopic, temperatureWord, dayPart])
  );
}

/** Whether a number without a unit is neither a time of day nor a count of something. */
function isBareTemperature(number, { tokens }, vocabulary) {
  const { before, after } = number;
  const { timePrefix, timeSuffix, person, workingTime, condition, degreeUnit } = vocabulary;
  const isTemperatureWord = (word) =>
    equalsCue(word, [vocabulary.temperatureWord, vocabulary.temperatureTopic, degreeUnit]);
  const [nextWord] = splitWords(after);
  if (endsWithCue(before, timePrefix) || equalsCue(nextWord, [timeSuffix, person])) return false;
  if (
    /^ ?[-–] ?\d+ ?°/.test(after) ||
    startsWithCue(after, `\\p{L}+ (?:plus )?-?\\d+ (?:${degreeUnit})`)
  )
    return true;
  const startsTimeRange = startsWithCue(
    after,
    `(?:${vocabulary.rangeWord}) \\d+(?::\\d+| (?:${timeSuffix}))`,
  );
  if (startsTimeRange || endsWithCue(before + number.text, vocabulary.location)) return false;
  const isDuration = endsWithCue(
    before,
    `(?:(?:${workingTime})(?: from| von)?|(?:${condition}) (?:from|von|bis))(?: [\\d:]+ \\p{L}+)?(?!,)`,
  );
  const subject = listLeadingWords(number, vocabulary).at(-1);
  const hasOtherSubject =
    Boolean(subject) &&
    !isTemperatureWord(subject) &&
    (equalsCue(subject, vocabulary.wind) ||
      endsWithCue(before, `(?:${vocabulary.presenceVerb})`) ||
      tokens.some((token) => isNoun(token) && token.text.endsWith(subject)));
  return (
    isNearTemperatureCue(number, vocabulary) &&
    !isDuration &&
    !followsWorkforce(number, vocabulary) &&
    !hasOtherSubject &&
    (!isContentWord(nextWord, vocabulary) || isTemperatureWord(nextWord))
  );
}

/** "Showers, 11 first thing" gives a temperature without naming its unit. */
function hasImpliedUnit(text, { condition, airCondition, weatherTopic, outdoors, dayPart }) {
  return (
    containsCue(text, [condition, airCondition, weatherTopic, outdoors]) &&
    containsCue(text, [`\\d+ (?:${dayPart})`, `(?:${dayPart})(?: \\p{L}+){0,2} \\d+`])
  );
}

/** In "The chilled water is flowing at 7 degrees", nothing refers to the weather. */
function isMaterialReading({ before }, { figureText }, vocabulary) {
  return (
    containsCue(before, vocabulary.material) &&
    !containsCue(figureText, [...listWeatherCues(vocabulary), vocabulary.dayPart])
  );
}

function readSentence(sentence, vocabulary) {
  const { figureText } = sentence;
  const numbers = [...figureText.matchAll(NUMBER)]
    .map((match) => describeNumber(match, vocabulary))
    .filter((number) => isAirTemperature(number, sentence, vocabulary))
    .filter((number) => !isMaterialReading(number, sentence, vocabulary));
  const isAboutTemperature =
    numbers.some(({ isExplicit }) => isExplicit) ||
    containsCue(figureText, [
      vocabulary.temperatureTopic,
      `${MASK} (?:${vocabulary.degreeUnit})`,
    ]) ||
    hasImpliedUnit(figureText, vocabulary);
  if (!isAboutTemperature) return [];

  const isFahrenheit = /fahrenheit|° ?F\b/i.test(figureText);
  return numbers
    .filter((number) => number.isExplicit || isBareTemperature(number, sentence, vocabulary))
    .filter(({ degrees }) => Math.abs(degrees) <= (isFahrenheit ? MAX_FAHRENHEIT : MAX_CELSIUS))
    .map(({ text, degrees }) => ({
      degrees,
      value: isFahrenheit ? `${text} °F` : text,
      isLow: containsCue(sentence.todayText, [vocabulary.lowMarker, vocabulary.startOfDay]),
      sentence,
    }));
}

/** After the weather report, degrees are a material's unless the sentence returns to the weather. */
function returnsToWeather({ text }, readingCount, vocabulary) {
  const { dayPart, temperatureChange, lowMarker } = vocabulary;
  return (
    containsCue(text, listWeatherCues(vocabulary)) ||
    (readingCount === 1 && containsCue(text, [dayPart, temperatureChange, lowMarker]))
  );
}

/** Lists today's air temperatures, as `{ degrees, value, isLow, sentence }`. */
export function listTemperatures(sentences, vocabulary) {
  const temperatures = [];
  for (const sentence of sentences) {
    const followsTemperature = temperatures.at(-1)?.sentence.index === sentence.index - 1;
    const isAfterReport = temperatures.length > 0 && !followsTemperature;
    if (isAfterReport && !returnsToWeather(sentence, temperatures.length, vocabulary)) continue;
    temperatures.push(...readSentence(sentence, vocabulary));
  }
  return temperatures;
}
