import { expect, test } from 'vitest';
import { estimateGeneralShares } from '../../src/models/moonshine/generalEnglish.js';

const shares = estimateGeneralShares(new Map([[',', 0.07]]));

test.each([
  ['the', 'window'],
  ['window', 'gutter'],
  ['gutter', 'mullion'],
])('"%s" is likelier than "%s"', (commonWord, rareWord) => {
  expect(shares.get(commonWord)).toBeGreaterThan(shares.get(rareWord));
});

test.each([
  ['a British spelling', 'galvanised'],
  ['an American spelling', 'galvanized'],
  ['a name', 'london'],
])('%s is known', (_, word) => {
  expect(shares.has(word)).toBe(true);
});

test('a token that only starts a word is unknown', () => {
  expect(shares.has('constru')).toBe(false);
});

test('punctuation has the share that it has in site talk', () => {
  expect(shares.get(',')).toBe(0.07);
});
