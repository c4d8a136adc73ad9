import { expect, test } from 'vitest';
import * as de from '../../src/sections/languages/de/index.js';
import * as en from '../../src/sections/languages/en/index.js';
import { joinFragments } from '../../src/sections/text/joinFragments.js';

const createSentence = (text) => ({
  text,
  tokens: text.split(' ').map((word) => ({ text: word, segmentIndex: 0 })),
  segmentIndexes: [0],
});

test.each([
  [['cold between 1', 'and 6 degrees'], en],
  [['dry 4', 'to 9 degrees'], en],
  [['kalt zwischen 2', 'und 8 grad'], de],
])('an inferred boundary inside a temperature range is removed: %j', (fragments, vocabulary) => {
  const text = fragments.join(' ');

  const sentences = joinFragments(fragments.map(createSentence), [{ text }], vocabulary);

  expect(sentences).toMatchObject([{ text }]);
});
