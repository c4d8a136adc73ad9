import { findBest } from '../../minutes/text/collections.js';
import { isFigure } from '../text/words.js';
import { hasUncertainSource, selectWords } from './tagger/selectWords.js';

const UNITS_BY_WORD = { fahrenheit: 'F', f: 'F', celsius: 'C', centigrade: 'C', c: 'C' };
const UNIT_WORD_COUNT = 2;
const MIN_LOW_PROBABILITY = 0.5;
const MAX_DEGREES = { C: 50, F: 125 };

/** Returns the unit that follows a figure, as in "68 Fahrenheit" and "20 °C", if there is one. */
function findOwnUnit({ index }, words) {
  const nextWords = words.slice(index + 1, index + 1 + UNIT_WORD_COUNT);
  return nextWords.map(({ norm }) => UNITS_BY_WORD[norm]).find(Boolean);
}

/** Celsius stands unless only Fahrenheit is named, or a figure is too high for it. */
function selectUnit(readings, words) {
  const ownUnits = readings.map(({ ownUnit }) => ownUnit);
  if (ownUnits.includes('C')) return { unit: 'C' };
  if (ownUnits.includes('F') || words.some(({ norm }) => norm === 'fahrenheit'))
    return { unit: 'F' };
  const isTooHigh = readings.some(
    ({ degrees }) => degrees > MAX_DEGREES.C && degrees <= MAX_DEGREES.F,
  );
  return isTooHigh ? { unit: 'F', isUnitInferred: true } : { unit: 'C' };
}

/** Lists the words that give an air temperature of the day in one unit, each with its `degrees` and `value`. */
export function listTemperatures({ words }) {
  const readings = selectWords(words, ['temperature', 'lowTemperature'])
    .filter(({ norm }) => isFigure(norm))
    .map((word) => ({
      ...word,
      degrees: Number(word.norm.replace(',', '.')),
      ownUnit: findOwnUnit(word, words),
    }));
  const { unit, isUnitInferred } = selectUnit(readings, words);
  return readings
    .filter(
      ({ degrees, ownUnit = unit }) => ownUnit === unit && Math.abs(degrees) <= MAX_DEGREES[unit],
    )
    .map((reading) => ({
      ...reading,
      isUnitInferred,
      value: unit === 'F' ? `${reading.norm} °F` : reading.norm,
    }));
}

/** A single reading is the day's high, unless it was taken at night or in the morning. */
function selectExtremes(temperatures) {
  const lowest = findBest(temperatures, ({ degrees }) => -degrees);
  const highest = findBest(temperatures, ({ degrees }) => degrees);
  if (!lowest) return {};
  if (lowest !== highest) return { minTemperature: lowest, maxTemperature: highest };
  // Its probability is that of its field, so that a reading of uncertain field is proposed.
  const { lowTemperature, temperature } = lowest.probabilities;
  return lowTemperature >= MIN_LOW_PROBABILITY
    ? { minTemperature: { ...lowest, probability: lowTemperature } }
    : { maxTemperature: { ...lowest, probability: temperature } };
}

/** Returns the findings for the low and the high. A false one would put the other in the wrong field. */
export function extractExtremes(temperatures) {
  const extremes = selectExtremes(temperatures);
  const isProposed =
    hasUncertainSource(Object.values(extremes)) ||
    temperatures.some(({ isUnitInferred }) => isUnitInferred);
  return Object.entries(extremes).map(([fieldKey, { value, sentence }]) => ({
    fieldKey,
    value,
    isProposed,
    sentences: [sentence],
  }));
}
