import { getMagnitude, listNumberFeatures } from '../verifier/numberFeatures.js';
import { classifyWords } from '../words/classifyWords.js';
import { hasKind } from '../words/spans.js';
import { isLowReading } from './lowEvidence.js';
import { findTemperatureProof } from './temperatureEvidence.js';

const TEMPERATURE = /^-?\d{1,3}(?:[.,]\d)?$/;
const DEGREE_SIGN = /(?<=\d) ?(?:° ?[CF]?|C\b)/gi;
const RANGE_DASH = /(?<=\d)(?:[-–]| [-–] )(?=\d)/g;
const FAHRENHEIT = /fahrenheit|° ?F\b/i;
const CUE_NAMES = [
  'temperatureTopic',
  'outdoors',
  'dayPart',
  'startOfDay',
  'temperatureChange',
  'material',
  'otherMeasure',
  'temperatureLimit',
  'wind',
  'workingTime',
  'workEnd',
];
const MAX_CELSIUS = 50;
const MAX_FAHRENHEIT = 125;

/** Rewrites "4-11°C" as "4 to 11 degrees". */
function spellOutSigns(text, { degreeUnit, rangeWord }) {
  const [unit, link] = [degreeUnit, rangeWord].map((cue) => cue.split('|')[0]);
  return text
    .replace(DEGREE_SIGN, ` ${unit} `)
    .replace(RANGE_DASH, ` ${link} `)
    .replaceAll('+', '');
}

/** Angles, materials and rooms have degrees too. The verifier tells them from the air's by these. */
function listTemperatureFeatures(words, start, proof, vocabulary) {
  const end = start + (proof === 'unit' ? 2 : 1);
  const getDistanceTo = (...kinds) => {
    const index = words.slice(0, start).findLastIndex((word) => hasKind(word, ...kinds));
    return index < 0 ? 'none' : getMagnitude(start - index);
  };
  return [
    ...listNumberFeatures({ start, end }, words, CUE_NAMES, vocabulary).flatMap((feature) => [
      feature,
      `${proof} ${feature}`,
    ]),
    `proof ${proof}`,
    `size ${getMagnitude(parseInt(words[start].text, 10))}`,
    `sinceWeather ${getDistanceTo('weather')}`,
    `sinceDegrees ${getDistanceTo('degree')}`,
    `sinceCrew ${getDistanceTo('trade', 'person', 'firm')}`,
  ];
}

/**
 * Lists, for each number that is proven to be a temperature, its one reading: `{ degrees, value,
 * isLow, sentence, features }`.
 */
export function listTemperatureReadings(context) {
  const { vocabulary } = context;
  const words = classifyWords(context, (text) => spellOutSigns(text, vocabulary));
  return words.map(({ text, sentence }, index) => {
    const proof = TEMPERATURE.test(text) && findTemperatureProof(words, index, vocabulary);
    const degrees = Number(text.replace(',', '.'));
    const isFahrenheit = FAHRENHEIT.test(sentence.text);
    if (!proof || Math.abs(degrees) > (isFahrenheit ? MAX_FAHRENHEIT : MAX_CELSIUS)) return [];
    return [
      {
        degrees,
        value: isFahrenheit ? `${text} °F` : text,
        isLow: isLowReading(words, index, vocabulary),
        sentence,
        features: listTemperatureFeatures(words, index, proof, vocabulary),
      },
    ];
  });
}
