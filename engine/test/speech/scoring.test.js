import { expect, test } from 'vitest';
import { scoreSpeakers } from '../../src/evaluation/speech/speakerTime.js';
import { countWordErrors } from '../../src/speech/wordErrors.js';

function createTurns(...rows) {
  return rows.map(([speaker, startSec, endSec]) => ({ speaker, startSec, endSec }));
}

test('word errors are substitutions, insertions and deletions', () => {
  const actual = countWordErrors('move the crane to the gate', 'move a crane to gate two');
  expect(actual).toEqual({ errorCount: 3, wordCount: 6 });
});

test('case, punctuation and digits are no word errors', () => {
  expect(countWordErrors('mister hale has 25', 'Mr. Hale has twenty-five.').errorCount).toBe(0);
});

test('only one label counts for a speaker who was split in two', () => {
  const score = scoreSpeakers(createTurns(['A', 0, 10]), createTurns(['1', 0, 3], ['2', 3, 10]));
  expect(score.speakerAccuracy).toBeCloseTo(0.7);
});

test('overlapping speech is not scored', () => {
  const score = scoreSpeakers(createTurns(['A', 0, 10], ['B', 4, 6]), createTurns(['1', 0, 10]));
  expect(score.speakerAccuracy).toBe(1);
});
