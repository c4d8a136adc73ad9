import { expect, test } from 'vitest';
import { createExcerpt } from '../src/excerpts.js';

test('a text with an early match keeps its start', () => {
  expect(createExcerpt('Clean the\nFaçade', ['facade'])).toBe('Clean the Façade');
});

test('a text with a late match starts five words before it', () => {
  const text = `${'word '.repeat(30)}one two three four five Façade`;

  expect(createExcerpt(text, ['facade'])).toBe('… one two three four five Façade');
});
