import { expect, test } from 'vitest';
import { toConfidence } from '../../src/minutes/lines/confidence.js';
import { fitLogisticRegression, fitRanker } from '../../src/training/fitWeights.js';

const repeatExample = (example, count) => new Array(count).fill(example);

test('a ranker prefers the feature of the expected choices', () => {
  const choices = [
    { features: { isNear: true }, isExpected: true },
    { features: { isFar: true }, isExpected: false },
  ];
  const weights = fitRanker(repeatExample(choices, 10));
  expect(weights.isNear).toBeGreaterThan(weights.isFar);
});

test('a feature of too few examples gets no weight', () => {
  expect(fitLogisticRegression([{ features: { isRare: true }, isExpected: true }])).toEqual({});
});

test('a logistic regression predicts the share of expected examples', () => {
  const features = { bias: 1 };
  const weights = fitLogisticRegression([
    ...repeatExample({ features, isExpected: true }, 800),
    ...repeatExample({ features, isExpected: false }, 200),
  ]);
  expect(toConfidence(features, weights)).toBeCloseTo(0.8, 1);
});
