import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { convertToLocalDateTime, convertToTimestamp } from '../src/localDateTime.js';

describe.each([
  ['midnight', 'Europe/Berlin', '2026-03-09T23:00:00.000Z', '2026-03-10T00:00'],
  ['the hour before summer time', 'Europe/Berlin', '2026-03-29T00:30:00.000Z', '2026-03-29T01:30'],
  [
    'the first hour of summer time',
    'Europe/Berlin',
    '2026-03-29T01:30:00.000Z',
    '2026-03-29T03:30',
  ],
  ['a day behind UTC', 'America/Denver', '2026-01-01T03:15:00.000Z', '2025-12-31T20:15'],
  ['a half-hour offset', 'Asia/Kolkata', '2026-06-01T08:30:00.000Z', '2026-06-01T14:00'],
])('%s in %s', (description, timeZone, timestamp, localDateTime) => {
  test('converts to the local date and time', () => {
    expect(convertToLocalDateTime(timestamp, timeZone)).toBe(localDateTime);
  });

  test('converts back to the timestamp', () => {
    expect(convertToTimestamp(localDateTime, timeZone)).toBe(timestamp);
  });
});

test('the hour 24 of Hermes on Android is the first hour of the same day', () => {
  const { DateTimeFormat } = Intl;
  const spy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale, { ...options, timeZone: 'UTC', hourCycle: 'h24' });
  });
  onTestFinished(() => spy.mockRestore());

  expect(convertToLocalDateTime('2026-03-10T00:30:00.000Z')).toBe('2026-03-10T00:30');
});
