import { expect, test } from 'vitest';
import {
  assertValidDoneAt,
  getComparisonKey,
  isOverdue,
  suggestItemNumber,
} from '../src/openItems.js';
import { sortNaturally } from '../src/searchText.js';

const createdAt = '2026-03-10T09:00:00.000Z';
const now = '2026-03-12T09:00:00.000Z';

test('owners that differ in case, outer spaces or Unicode form have one key', () => {
  expect(getComparisonKey(' mu\u0308ller')).toBe(getComparisonKey('Müller'));
});

test('item numbers sort naturally', () => {
  const openItems = ['A-10', 'a-2', '10', '2'].map((number) => ({ number }));
  const actual = sortNaturally(openItems, 'number').map(({ number }) => number);
  expect(actual).toEqual(['2', '10', 'a-2', 'A-10']);
});

test('a suggested number skips the numbers in use', () => {
  expect(suggestItemNumber(7, ['07.01', ' 07.02 ', '06.03'])).toBe('07.03');
});

test.each([
  ['due yesterday', { dueDate: '2026-03-11', doneAt: null }, true],
  ['due today', { dueDate: '2026-03-12', doneAt: null }, false],
  ['done', { dueDate: '2026-03-11', doneAt: now }, false],
  ['without a due date', { dueDate: null, doneAt: null }, false],
])('isOverdue for an item that is %s', (description, openItem, expected) => {
  expect(isOverdue(openItem, '2026-03-12')).toBe(expected);
});

test('a done time in the future is rejected', () => {
  expect(() => assertValidDoneAt({ doneAt: '2026-03-13T09:00:00.000Z', createdAt, now })).toThrow(
    expect.objectContaining({ code: 'DONE_AT_IN_FUTURE' }),
  );
});

test('a done time before creation is rejected with the earliest allowed time', () => {
  expect(() => assertValidDoneAt({ doneAt: '2026-03-09T09:00:00.000Z', createdAt, now })).toThrow(
    expect.objectContaining({ details: { earliestDoneAt: createdAt } }),
  );
});
