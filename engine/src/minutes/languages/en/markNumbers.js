import { mergeTokens, splitBefore } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { maps } = lexicon;
const YEAR = /^20\d\d$/;
const DIGITS_WITH_ORDINAL_SUFFIX = /^(\d+)(st|nd|rd|th)?$/;

function parseNumber(word) {
  if (YEAR.test(word)) return { kind: 'year', value: Number(word) };
  const [, digits, suffix] = word.match(DIGITS_WITH_ORDINAL_SUFFIX) ?? [];
  if (digits) return { kind: suffix ? 'ordinal' : 'number', value: Number(digits) };
  const parts = word.split(/[- ]/);
  const values = parts.map((part) => Number(maps.number.get(part) ?? maps.ordinal.get(part)));
  if (values.some(Number.isNaN)) return undefined;
  const kind = maps.ordinal.has(parts.at(-1)) ? 'ordinal' : 'number';
  return { kind, value: values[0] + (values[1] ?? 0) };
}

/** Marks numbers and ordinals, and joins a "twenty fourth" that was written as two words. */
export function markNumbers(tokens) {
  const isUnitAfterTens = (token, index) =>
    token.segmentIndex === tokens[index - 1].segmentIndex &&
    maps.number.get(tokens[index - 1].norm) >= 20 &&
    parseNumber(token.norm)?.value < 10;
  return splitBefore(tokens, (token, index) => !isUnitAfterTens(token, index)).map((parts) => {
    const token = parts.length > 1 ? mergeTokens(parts) : parts[0];
    const number = parseNumber(token.norm);
    return number ? { ...token, ...number, pos: number.kind === 'ordinal' ? 'ADJ' : 'NUM' } : token;
  });
}
