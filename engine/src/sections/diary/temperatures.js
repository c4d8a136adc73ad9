import { containsCue, endsWithCue, equalsCue, getTextAround, startsWithCue } from '../text/cues.js';
import { isContentWord, splitWords } from '../text/words.js';

const NUMBER = /(?<![\p{L}\d.,:])-?\d{1,3}(?:[.,]\d)?(?![\d:]|[.,]\d|[abd-z])/giu;
const MAX_CELSIUS = 50;
const MAX_FAHRENHEIT = 125;
const NEARBY_WORDS_BEFORE = 4;
const NEARBY_WORDS_AFTER = 2;

function describeNumber(match, vocabulary) {
  const { before, after } = getTextAround(match);
  const degrees = Number(match[0].replace(',', '.'));
  const hasUnit = /^ ?(?:°|C\b)/.test(after) || startsWithCue(after, vocabulary.degreeUnit);
  return { text: match[0], degrees, before, after, isExplicit: hasUnit || degrees < 0 };
}

/** Angles and the temperatures of materials are given in degrees too. */
function isOtherMeasure({ before, after }, { otherMeasure }) {
  const nearbyWords = [
    ...splitWords(before.split(',').at(-1)).slice(-NEARBY_WORDS_BEFORE),
    ...splitWords(after.split(',')[0]).slice(0, NEARBY_WORDS_AFTER),
  ];
  return containsCue(nearbyWords.join(' '), otherMeasure);
}

/** Whether a number without a unit is neither a time of day nor a count of something. */
function isBareTemperature({ before, after }, vocabulary) {
  const { timePrefix, timeSuffix, person, temperatureSuffix, workingTime, condition } = vocabulary;
  const [nextWord] = splitWords(after);
  if (endsWithCue(before, timePrefix) || equalsCue(nextWord, [timeSuffix, person])) return false;
  const opensRange = startsWithCue(after, `\\p{L}+ (?:plus )?-?\\d+ (?:${vocabulary.degreeUnit})`);
  const isDuration = endsWithCue(
    before,
    `(?:(?:${workingTime})(?: from| von)?|(?:${condition}) (?:from|von|bis))(?: [\\d:]+ \\p{L}+)?`,
  );
  if (isDuration && !opensRange) return false;
  return !isContentWord(nextWord, vocabulary) || equalsCue(nextWord, temperatureSuffix);
}

/** Lists the air temperatures that `sentence` gives for today, as `{ degrees, value, isLow }`. */
export function listTemperatures(sentence, vocabulary) {
  const { figureText } = sentence;
  const numbers = [...figureText.matchAll(NUMBER)]
    .map((match) => describeNumber(match, vocabulary))
    .filter((number) => !isOtherMeasure(number, vocabulary));
  const isAboutTemperature =
    numbers.some(({ isExplicit }) => isExplicit) ||
    containsCue(figureText, [vocabulary.temperatureTopic, `# (?:${vocabulary.degreeUnit})`]);
  if (!isAboutTemperature || containsCue(figureText, vocabulary.temperatureLimit)) return [];

  const isFahrenheit = /fahrenheit|° ?F\b/i.test(figureText);
  return numbers
    .filter((number) => number.isExplicit || isBareTemperature(number, vocabulary))
    .filter(({ degrees }) => Math.abs(degrees) <= (isFahrenheit ? MAX_FAHRENHEIT : MAX_CELSIUS))
    .map(({ text, degrees }) => ({
      degrees,
      value: isFahrenheit ? `${text} °F` : text,
      isLow: containsCue(sentence.todayText, vocabulary.lowMarker),
      sentence,
    }));
}
