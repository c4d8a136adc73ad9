import { expect, test } from 'vitest';
import { listMeetingKeys } from '../../src/models/moonshine/searchInput.js';

test('a name gives a key for each of its beginnings and for its end', () => {
  expect(listMeetingKeys({ attendees: [{ name: 'Zoë' }] })).toEqual(['z', 'zo', 'zoë', 'zoë ']);
});

test.each([
  ['an identifier', 'B12'],
  ['a word in another script', 'Олег'],
  ['a word longer than a key', 'x'.repeat(40)],
])('%s gives no key', (_, term) => {
  expect(listMeetingKeys({ glossary: [term] })).toEqual([]);
});
