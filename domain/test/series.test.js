import { expect, test } from 'vitest';
import { getObjectionDeadline } from '../src/series.js';

test('the period for objections counts calendar days', () => {
  expect(getObjectionDeadline('2026-03-27', 7)).toBe('2026-04-03');
});
