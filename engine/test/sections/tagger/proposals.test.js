import { expect, test } from 'vitest';
import { loadLanguage } from '../../../src/minutes/createContext.js';
import { extractHeadCounts } from '../../../src/sections/diary/headCounts.js';
import { TAGS } from '../../../src/sections/diary/tagger/tags.js';
import { extractExtremes, listTemperatures } from '../../../src/sections/diary/temperatures.js';
import { VOCABULARIES } from '../../../src/sections/sectionContext.js';

const WORKFORCE = { fields: [{ key: 'firm' }, { key: 'headCount' }] };

/** Each entry is a word's text, or `[text, tag, probability]`. */
async function createContext(entries) {
  const words = entries.map((entry, index) => {
    const [text, tag = 'none', probability = 1] = [entry].flat();
    const probabilities = Object.fromEntries(
      TAGS.map((name) => [name, name === tag ? probability : 0]),
    );
    return { text, norm: text.toLowerCase(), index, probabilities, sentence: { text } };
  });
  return { words, meeting: {}, language: await loadLanguage('en'), vocabulary: VOCABULARIES.en };
}

const formatFindings = (findings) =>
  findings.map(({ value, isProposed }) => value + (isProposed ? '?' : '')).join(' ');

test.each([
  [
    'a certain name and count are filled in',
    [
      ['Hale', 'crew'],
      ['6', 'countAfterCrew'],
    ],
    'Hale 6',
  ],
  [
    'an uncertain count makes a proposal',
    [
      ['Hale', 'crew'],
      ['6', 'countAfterCrew', 0.7],
    ],
    'Hale? 6?',
  ],
  [
    'an uncertain name makes a proposal',
    [
      ['Hale', 'crew', 0.5],
      ['6', 'countAfterCrew'],
    ],
    'Hale? 6?',
  ],
  [
    'an unlikely count makes no row',
    [
      ['Hale', 'crew'],
      ['6', 'countAfterCrew', 0.4],
    ],
    '',
  ],
  ['a count without a name makes no row', [['6', 'countBeforeCrew'], 'men'], ''],
  [
    'a later count that differs is proposed',
    [
      ['Hale', 'crew'],
      ['6', 'countAfterCrew'],
      ['Hale', 'crew'],
      ['5', 'countAfterCrew'],
    ],
    'Hale? 5?',
  ],
])('%s', async (description, entries, expected) => {
  expect(formatFindings(extractHeadCounts(WORKFORCE, await createContext(entries)))).toBe(expected);
});

test('an uncertain high makes the low a proposal too', async () => {
  const context = await createContext([
    ['9', 'temperature'],
    ['28', 'temperature', 0.7],
  ]);

  expect(formatFindings(extractExtremes(listTemperatures(context)))).toBe('9? 28?');
});

test('a single temperature that may be the low or the high is proposed', async () => {
  const context = await createContext([['4', 'temperature', 0.6]]);
  context.words[0].probabilities.lowTemperature = 0.4;

  expect(formatFindings(extractExtremes(listTemperatures(context)))).toBe('4?');
});

test('one person after an uncertain count does not replace it', async () => {
  const context = await createContext([
    ['Hale', 'crew'],
    ['7', 'countAfterCrew', 0.7],
    ['1', 'countAfterCrew', 0.6],
  ]);

  expect(formatFindings(extractHeadCounts(WORKFORCE, context))).toBe('Hale? 7?');
});
