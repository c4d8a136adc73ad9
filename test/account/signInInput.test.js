import { extractCode, typedEmailSchema } from '@chalkline/domain/signIn';
import { expect, test } from 'vitest';

test.each([
  ' Anna.Berg@Firm.com ',
  'Anna Berg <anna.berg@firm.com>',
  '"Berg, Anna" <anna.berg@firm.com>;',
  'mailto:anna.berg@firm.com?subject=Minutes',
  '(anna.berg@firm.com).',
  '\u202Aanna.berg@firm.com\u202C\u00A0',
])('%j is read as one address', (text) => {
  expect(typedEmailSchema.parse(text)).toBe('anna.berg@firm.com');
});

test.each([
  'anna berg@firm.com',
  'anna,berg@firm.com',
  'anna.berg@firm,com',
  'anna@firm.com, tom@firm.com',
  'Anna <anna@firm.com>, Tom <tom@firm.com>',
])('%j is refused', (text) => {
  expect(typedEmailSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['04', '04'],
  ['048 213', '048213'],
  ['048213 is your Chalkline code', '048213'],
  ['Enter this code:\n048213\nIt is valid for 10 minutes.', '048213'],
  ['04048213', '048213'],
])('the code in %j is %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
