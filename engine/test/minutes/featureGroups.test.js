import { expect, test } from 'vitest';
import { flattenGroups, weighGroups } from '../../src/minutes/classifier/featureGroups.js';

const GROUPS = [
  { prefix: 'near', features: { bias: 1, 'label accept': 0.5, isQuestion: false } },
  { prefix: 'task', features: { bias: true }, scale: 0.25 },
];

test('flattening prefixes and scales the active features', () => {
  expect(flattenGroups(GROUPS)).toEqual({
    'near bias': 1,
    'near label accept': 0.5,
    'task bias': 0.25,
  });
});

test('groups are weighed by their flattened names', () => {
  expect(weighGroups(GROUPS, { 'near label accept': 4, 'task bias': 8, 'far bias': 9 })).toBe(4);
});
