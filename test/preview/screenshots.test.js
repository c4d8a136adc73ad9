import { expect, test } from 'vitest';
import { listCoverageFailures } from '../../dev/screenshots/coverage.js';
import { OMITTED_STATES } from '../../dev/screenshots/omittedStates.js';
import { listVariants, parseFilters } from '../../dev/screenshots/options.js';
import { listRouteNames } from '../../dev/screenshots/routeNames.js';

const routeNames = ['People'];
const OFFLINE_OMISSION = { routeNames, states: ['offline'], reason: 'It needs no network.' };

function checkCoverage(capturedStates, omittedStates) {
  const pictures = capturedStates.map((state) => ({ routeName: 'People', state }));
  return listCoverageFailures({ routeNames, pictures, omittedStates });
}

test('a route without a picture fails', () => {
  expect(checkCoverage([], [])).toEqual(['Route People has no picture.']);
});

test('a missing state without a reason fails', () => {
  expect(checkCoverage(['empty', 'loading', 'error'], [])).toEqual([
    expect.stringMatching(/offline.*People.*neither/),
  ]);
});

test('a missing state with a reason passes', () => {
  expect(checkCoverage(['empty', 'loading', 'error'], [OFFLINE_OMISSION])).toEqual([]);
});

test('a reason for a state that has a picture fails', () => {
  expect(checkCoverage(['empty', 'loading', 'offline', 'error'], [OFFLINE_OMISSION])).toEqual([
    expect.stringMatching(/offline.*People.*both/),
  ]);
});

test('the omitted states name only existing routes', () => {
  const omittedNames = OMITTED_STATES.flatMap((omission) => omission.routeNames);
  expect(listRouteNames()).toEqual(expect.arrayContaining(omittedNames));
});

test('without filters, there are 16 distinct variants', () => {
  const variants = listVariants(parseFilters([], routeNames));
  expect(new Set(variants.map((variant) => JSON.stringify(variant))).size).toBe(16);
});
