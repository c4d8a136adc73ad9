import { fileURLToPath } from 'node:url';
import { beforeAll, expect, test } from 'vitest';
import { evaluateMeetings } from '../../src/evaluation/evaluateMeetings.js';

// These diaries are no training data, but the thresholds were chosen on them.
const DIARY_DIRECTORY = fileURLToPath(
  new URL('../../meetings/diaries/development', import.meta.url),
);
const MIN_CORRECT_SHARE = 0.95;

let figures;

beforeAll(async () => {
  const scores = await evaluateMeetings(DIARY_DIRECTORY);
  figures = scores
    .flatMap(({ sections }) => sections)
    .filter(({ kind }) => ['temperature', 'count'].includes(kind));
});

test('the labelled temperatures and head counts land in their fields', () => {
  const correctCount = figures.filter(({ expected, actual }) => expected === actual).length;

  expect(correctCount / figures.length).toBeGreaterThanOrEqual(MIN_CORRECT_SHARE);
});

test('no temperature or head count that prints unconfirmed is invented', () => {
  expect(figures.filter(({ expected, isProposed }) => !expected && !isProposed)).toEqual([]);
});
