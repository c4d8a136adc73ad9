import { expect, test } from 'vitest';
import { findOwnerFirm } from '../src/owners.js';

const people = [
  { name: 'Anna Müller', firm: 'Nordbau' },
  { name: 'Anna Rossi', firm: 'Volt & Co' },
  { name: 'Ben Okafor', firm: 'Nordbau' },
];

test.each([
  [' anna müller', 'Nordbau'],
  ['Frau Müller', 'Nordbau'],
  ['NORDBAU', 'Nordbau'],
  ['Anna (Volt)', 'Volt & Co'],
])('the owner "%s" belongs to "%s"', (owner, expected) => {
  expect(findOwnerFirm(owner, people)).toBe(expected);
});

test('a name that fits two firms belongs to neither', () => {
  expect(findOwnerFirm('Anna', people)).toBeNull();
});

test('an unknown name has no firm', () => {
  expect(findOwnerFirm('Carla', people)).toBeNull();
});
