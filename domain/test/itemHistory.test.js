import { describe, expect, test } from 'vitest';
import { getItemStateAtMeeting } from '../src/itemHistory.js';

const buildMinutes = (id, date) => ({ id, heldAt: `${date}T09:00:00.000Z`, timeZone: 'UTC' });
const week3 = buildMinutes('week3', '2026-02-10');
const week7 = buildMinutes('week7', '2026-03-10');
const week9 = buildMinutes('week9', '2026-03-24');

function buildEntry(minutes, kind, fields) {
  return { minutesId: minutes.id, createdAt: minutes.heldAt, kind, ...fields };
}

const buildMove = (minutes, previousDueDate, dueDate) =>
  buildEntry(minutes, 'moved', { previousDueDate, dueDate });

function getState(minutes, itemFields, entries = []) {
  const openItem = { minutesId: week3.id, dueDate: null, doneAt: null, ...itemFields };
  return getItemStateAtMeeting({ openItem, entries, minutes });
}

describe('the status', () => {
  test('is "new" in the minutes that raised the item', () => {
    expect(getState(week3).status).toBe('new');
  });

  test('is "carried" on the due date itself', () => {
    expect(getState(week7, { dueDate: '2026-03-10' }).status).toBe('carried');
  });

  test('is "overdue" from the next day', () => {
    expect(getState(week7, { dueDate: '2026-03-09' }).status).toBe('overdue');
  });

  test('goes by the calendar day at the site', () => {
    const minutes = { ...week7, heldAt: '2026-03-09T20:00:00.000Z', timeZone: 'Pacific/Auckland' };
    expect(getState(minutes, { dueDate: '2026-03-09' }).status).toBe('overdue');
  });

  test('is "done" at the meeting that completed the item', () => {
    const doneAt = '2026-03-24T09:40:00.000Z';
    expect(getState(week9, { doneAt }, [buildEntry(week9, 'done')]).status).toBe('done');
  });

  test('of week 7 ignores a completion in week 9', () => {
    expect(getState(week7, { doneAt: week9.heldAt }, [buildEntry(week9, 'done')]).status).toBe(
      'carried',
    );
  });

  test('of week 7 ignores a later completion whose done time was set back', () => {
    expect(getState(week7, { doneAt: week3.heldAt }, [buildEntry(week9, 'done')]).status).toBe(
      'carried',
    );
  });

  test('stays "done" in week 7 when the item is reopened in week 9', () => {
    const entries = [buildEntry(week7, 'done'), buildEntry(week9, 'reopened')];
    expect(getState(week7, {}, entries).status).toBe('done');
  });

  test('follows doneAt for an item without entries', () => {
    expect(getState(week7, { doneAt: week3.heldAt }).status).toBe('done');
  });
});

describe('the due date', () => {
  const moves = [
    buildMove(week9, '2026-03-20', '2026-04-02'),
    buildMove(week7, '2026-02-27', '2026-03-20'),
  ];

  test.each([
    [week3, '2026-02-27'],
    [week7, '2026-03-20'],
    [week9, '2026-04-02'],
  ])('is the one in force at each meeting (%#)', (minutes, expected) => {
    expect(getState(minutes, { dueDate: '2026-04-02' }, moves).dueDate).toBe(expected);
  });

  test('keeps its first value through several moves', () => {
    expect(getState(week9, { dueDate: '2026-04-02' }, moves).firstDueDate).toBe('2026-02-27');
  });

  test('has no first value at a meeting before any date was agreed', () => {
    const entries = [buildMove(week9, null, '2026-04-02')];
    expect(getState(week7, { dueDate: '2026-04-02' }, entries).firstDueDate).toBeNull();
  });

  test('ignores a deleted move', () => {
    const entries = [{ ...moves[0], deletedAt: week9.heldAt }];
    expect(getState(week7, { dueDate: '2026-05-01' }, entries).dueDate).toBe('2026-05-01');
  });
});

test('each meeting has its own note', () => {
  const entries = [
    buildEntry(week7, 'carried', { note: 'Ordered' }),
    buildEntry(week9, 'carried', { note: 'Delivered' }),
  ];
  expect([week7, week9].map((minutes) => getState(minutes, {}, entries).note)).toEqual([
    'Ordered',
    'Delivered',
  ]);
});
