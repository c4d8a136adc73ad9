import Color from 'color';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getAccentTextColor, parseColorCode } from '../src/pdf/design.js';

test('text in any accent colour has a contrast of 4.5 on paper', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (rgbNumber) => {
      const textColor = getAccentTextColor(Color(rgbNumber).hex());
      expect(Color(textColor).contrast(Color('white'))).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

test('a dark accent colour is used unchanged', () => {
  expect(getAccentTextColor('#1D4E9E')).toBe('#1D4E9E');
});

test.each([
  [' 1d4e9e ', '#1D4E9E'],
  ['#f00', '#FF0000'],
  ['#1D4E', null],
])('parseColorCode reads %j as %j', (text, expected) => {
  expect(parseColorCode(text)).toBe(expected);
});
