import { expect, test } from 'vitest';
import { listMeetingKeys } from '../../src/models/moonshine/searchInput.js';

test('a name gives a key for each of its prefixes and for the complete word', () => {
  expect(listMeetingKeys({ attendees: [{ name: 'Zoë' }] })).toEqual(['z', 'zo', 'zoë', 'zoë ']);
});

test.each([
  ['an identifier', 'B12'],
  ['a word in another script', 'Олег'],
  ['a word longer than a key', 'x'.repeat(40)],
])('%s gives no key', (_, term) => {
  expect(listMeetingKeys({ glossary: [term] })).toEqual([]);
});

test('a glossary of thousands of terms gives keys for 200 words', () => {
  const letters = [...'abcdefghijklmnop'];
  const appendLetters = (prefix) => letters.map((letter) => prefix + letter);
  const glossary = letters.flatMap(appendLetters).flatMap(appendLetters);
  expect(listMeetingKeys({ glossary }).filter((key) => key.endsWith(' '))).toHaveLength(200);
});
