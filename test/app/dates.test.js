import { expect, test } from 'vitest';
import { createDateFormatters, formatDuration } from '../../mobile/src/i18n/dates.js';

test.each([
  ['en', '10\u00a0Mar\u00a02026, 14:00'],
  ['de', '10.\u00a0März\u00a02026, 14:00'],
])('a timestamp is shown in the site’s time zone in "%s"', (language, expected) => {
  const { formatDateTime } = createDateFormatters(language);
  expect(formatDateTime('2026-03-10T13:00:00.000Z', 'Europe/Berlin')).toBe(expected);
});

test('a calendar day does not shift with the time zone', () => {
  expect(createDateFormatters('en').formatDate('2026-03-10', 'Pacific/Honolulu')).toBe(
    '10\u00a0Mar\u00a02026',
  );
});

test.each([
  [0, '00:00'],
  [59.9, '00:59'],
  [247, '04:07'],
  [3847, '1:04:07'],
])('%d seconds are shown as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
