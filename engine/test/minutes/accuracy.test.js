import { fileURLToPath } from 'node:url';
import { beforeAll, describe, expect, test } from 'vitest';
import { evaluateMeetings } from '../../src/evaluation/evaluateMeetings.js';
import { summarizeScores } from '../../src/evaluation/scoreDraft.js';

const MEETING_DIRECTORY = fileURLToPath(new URL('../../meetings/development', import.meta.url));
const EVALUATION_TIMEOUT_MS = 180_000;

let scores;
beforeAll(async () => {
  scores = await evaluateMeetings(MEETING_DIRECTORY);
}, EVALUATION_TIMEOUT_MS);

// The rules were tuned on these meetings, so the thresholds catch a regression and prove no more.
describe.each(['en', 'de'])('on the development meetings in %s', (language) => {
  test.each([
    ['F1 of open items', 0.75, (summary) => summary.openItems.f1],
    ['F1 of decisions', 0.7, (summary) => summary.decisions.f1],
    ['F1 of updates', 0.8, (summary) => summary.updates.f1],
    ['F1 of topic starts', 0.64, (summary) => summary.topics.f1],
    ['share of right owners', 0.85, (summary) => summary.ownerAccuracy],
    ['share of right dates', 0.85, (summary) => summary.dateAccuracy],
    ['share of cited labels', 0.9, (summary) => summary.citedShare],
  ])('the %s is at least %d', (_, minimum, getFigure) => {
    const summary = summarizeScores(scores.filter((score) => score.language === language));
    expect(getFigure(summary)).toBeGreaterThanOrEqual(minimum);
  });
});

test('no meeting gets more suggestions than draft lines', () => {
  expect(
    scores.filter((score) => score.suggestionCount > score.draftLineCount).map(({ name }) => name),
  ).toEqual([]);
});

test('talk with no task or decision in it yields no line', () => {
  expect(
    scores.filter(({ labelCount }) => labelCount === 0).map(({ draftLineCount }) => draftLineCount),
  ).toEqual(new Array(14).fill(0));
});
