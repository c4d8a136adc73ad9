import { sumBy } from '../../../minutes/text/collections.js';
import { equalsCue } from '../../text/cues.js';
import { isContentWord, isFigure } from '../../text/words.js';
import { isDictionaryWord, isListedName } from './dictionary.js';

// The word classes of a language's vocabulary that the tagger is told of.
const CUE_NAMES = [
  'trade',
  'person',
  'groupSuffix',
  'degreeUnit',
  'measure',
  'firmWord',
  'legalSuffix',
  'condition',
  'ambiguousCondition',
  'airCondition',
  'material',
  'numberLabel',
  'location',
  'verbForm',
  'otherDay',
  'weekdays',
  'correction',
];
const SUFFIX_LENGTHS = [2, 3, 5];
const PREFIX_LENGTHS = [4, 6];
const SIZE_LIMITS = [0, 1, 2, 5, 9, 12, 19, 24, 40, 60, 120, 500];
const SUMMAND_COUNTS = [2, 3, 4, 5];
// A word's lower case says nothing if no word within this distance has a capital.
const CASING_RANGE = 20;
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}/u;

/** Groups the sizes of figures, so that the tagger learns no single value. */
export function describeSize(value) {
  return `size ${SIZE_LIMITS.findIndex((limit) => Math.abs(value) <= limit)}`;
}

function describeFigure(norm) {
  return ['figure', `format ${norm.replace(/\d+/g, '0')}`, describeSize(parseInt(norm, 10))];
}

function describeSpelling(norm) {
  const isShorter = (length) => length < norm.length;
  return [
    `word ${norm}`,
    ...SUFFIX_LENGTHS.filter(isShorter).map((length) => `suffix ${norm.slice(-length)}`),
    ...PREFIX_LENGTHS.filter(isShorter).map((length) => `prefix ${norm.slice(0, length)}`),
  ];
}

function listWordClasses(norm, context) {
  const { vocabulary, language } = context;
  const flags = {
    contentWord: isContentWord(norm, vocabulary),
    dictionaryWord: isDictionaryWord(norm, context),
    listedName: isListedName(norm, context),
    unknownWord: language.isUnknownWord(norm),
    siteNoun: language.lexicon.words.siteNoun.has(norm),
    placeWord: language.lexicon.words.placeWord.has(norm),
    month: language.lexicon.maps.month.has(norm),
  };
  return [
    ...CUE_NAMES.filter((name) => equalsCue(norm, vocabulary[name])),
    ...Object.keys(flags).filter((name) => flags[name]),
  ];
}

function getCasing(text, isCased) {
  if (!isCased) return 'uncased';
  if (/^\p{Lu}+$/u.test(text)) return 'uppercase';
  return CAPITALIZED_WORD.test(text) ? 'capitalized' : 'lowercase';
}

/** Compares a figure with its neighbors, which tells a low from a high and a part from its sum. */
function compareFigure(values, index) {
  const [previous, value, next] = [values[index - 1], values[index], values[index + 1]];
  const isSum = SUMMAND_COUNTS.some(
    (count) => count <= index && sumBy(values.slice(index - count, index), Number) === value,
  );
  return [
    `previous ${Math.sign(previous - value)}`,
    `next ${Math.sign(next - value)}`,
    ...(isSum ? ['sum'] : []),
    ...(value === previous + 1 ? ['successor'] : []),
  ];
}

/** Lists the names of each word's features. */
export function describeWords(words, context) {
  const figures = words.filter(({ norm }) => isFigure(norm));
  const values = figures.map(({ norm }) => parseInt(norm, 10));
  const comparisons = new Map(figures.map((word, index) => [word, compareFigure(values, index)]));
  return words.map((word, index) => {
    const { text, norm } = word;
    if (isFigure(norm)) return [...describeFigure(norm), ...comparisons.get(word)];
    const isCased = words
      .slice(Math.max(0, index - CASING_RANGE), index + CASING_RANGE)
      .some((other) => CAPITALIZED_WORD.test(other.text));
    return [
      ...describeSpelling(norm),
      ...listWordClasses(norm, context),
      getCasing(text, isCased),
      ...(text.endsWith("'s") ? ['possessive'] : []),
    ];
  });
}
