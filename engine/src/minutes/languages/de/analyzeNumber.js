import { isCapitalized } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { maps } = lexicon;
const DIGITS = /^\d+$/;
const NUMERIC_DATE = /^\d\d?\.\d\d?\.(?:\d\d|\d{4})?$/;
const YEAR = /^20\d\d$/;
const ORDINAL_STEM = /^(.+?)(?:(?<=ig)ste[mnr]?|te[mnrs]?|\.)$/;
const OTHER_FIGURE = /^[-+€]?\d|hundert|tausend|einhalb$/;

function parseCardinal(word) {
  if (DIGITS.test(word)) return Number(word);
  const values = word.split('und').map((part) => Number(maps.number.get(part)));
  return values.some(Number.isNaN) ? undefined : values[0] + (values[1] ?? 0);
}

/** The `pos` of a number or ordinal, with its `kind` and `value` where they are known. */
export function analyzeNumber(token) {
  const { norm } = token;
  if (NUMERIC_DATE.test(norm)) return { pos: 'NUM', kind: 'numericDate' };
  if (YEAR.test(norm)) return { pos: 'NUM', kind: 'year', value: Number(norm) };
  const value = norm === 'ein' ? undefined : parseCardinal(norm);
  if (value !== undefined) return { pos: 'NUM', kind: 'number', value };
  const stem = norm.match(ORDINAL_STEM)?.[1];
  const ordinal = stem && Number(maps.ordinal.get(stem) ?? parseCardinal(stem));
  if (ordinal)
    return { pos: 'ADJ', kind: 'ordinal', value: ordinal, isNominalized: isCapitalized(token) };
  return OTHER_FIGURE.test(norm) ? { pos: 'NUM' } : undefined;
}
