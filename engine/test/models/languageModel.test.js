import { expect, test } from 'vitest';
import { sumBy } from '../../src/minutes/text/collections.js';
import { createLanguageModel } from '../../src/models/moonshine/languageModel.js';
import { countNgrams, splitWords } from '../../src/models/moonshine/ngramCounts.js';

const ngrams = countNgrams([splitWords('Fix the floor joists. Check the floor screed.')]);
const { general, site, backoff } = createLanguageModel(ngrams);

function sumWholeWords(table, context) {
  const keyPattern = new RegExp(`^${context}\\S+ $`);
  return sumBy([...table], ([key, share]) => (keyPattern.test(key) ? share : 0));
}

test('clitics and punctuation are words, and a hyphen separates words', () => {
  const expected = ['it', "'s", 'twenty', 'one', ',', 'okay', '.'];
  expect(splitWords('It’s twenty-one; okay!')).toEqual(expected);
});

test('a trigram that occurs once is dropped', () => {
  expect(ngrams.filter(({ words }) => words.length === 3)).toEqual([]);
});

test('the words after a context and its backoff weight sum to 1', () => {
  expect(sumWholeWords(site, 'floor ') + backoff.get('floor ')).toBeCloseTo(1);
});

test('a word counts from its first token', () => {
  expect(site.get('floor jo')).toBeCloseTo(0.1);
});

test('a word of site talk is known although general English lacks it', () => {
  expect(general.get('screed ')).toBeGreaterThan(0);
});
