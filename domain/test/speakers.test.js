import { expect, test } from 'vitest';
import { resolveSpeakerLabels } from '../src/speakers.js';

test('a label is replaced only where its whole number matches', () => {
  const actual = resolveSpeakerLabels('Speaker 1 asked Speaker 12.', { 'Speaker 1': 'Ines' }, 'en');
  expect(actual).toBe('Ines asked Speaker 12.');
});

test('an unmapped label is translated', () => {
  expect(resolveSpeakerLabels('Speaker 2', {}, 'de')).toBe('Sprecher 2');
});
