import { expect, test } from 'vitest';
import { parseRecipients } from '../src/recipients.js';

test.each([
  'A <a@example.com>; b@example.org',
  'a@example.com, b@example.org,',
  'a@example.com b@example.org',
  ' A@Example.com\r\nB@EXAMPLE.ORG\na@example.com',
  'Weber, Anna <a@example.com>; Öz, Ben (Roofing) <b@example.org>',
  '"Weber, Anna" <a@example.com>, "b@example.org" <b@example.org>',
  "'a@example.com'; mailto:b@example.org.",
  'a@example.com (Anna), Ben <b@example.org>',
  'Anna Weber\ta@example.com\nBen Öz\tb@example.org',
  '\u202Aa@example.com\u202C;\u00A0<b@example.org>',
  'a@example.com<mailto:a@example.com>; Ben <b@example.org<mailto:b@example.org>>',
])('parseRecipients reads both addresses of %j', (text) => {
  expect(parseRecipients(text)).toEqual({
    addresses: ['a@example.com', 'b@example.org'],
    invalidEntries: [],
  });
});

test.each(['Ben', 'ben.example.org', 'ben@example', 'ben@@example.org'])(
  'parseRecipients reports the entry %j',
  (entry) => {
    expect(parseRecipients(`a@example.com, ${entry}`).invalidEntries).toEqual([entry]);
  },
);

test('a space inside an address does not make another address of its end', () => {
  expect(parseRecipients('anna. weber@example.com').addresses).toEqual([]);
});
