import { expect, test } from 'vitest';
import { mergeTasksIntoUpdates } from '../../src/minutes/updates/mergeTasksIntoUpdates.js';

const sentence = { index: 3, tokens: [], terms: [], cues: [], probabilities: {} };
const update = {
  kind: 'update',
  change: 'moved',
  item: { terms: ['submit', 'tank', 'calculation'], tokens: [] },
  dueDate: { date: '2026-03-16', segmentIndex: 3 },
  sentences: [sentence],
  sources: [],
};

const createTask = (dueDate) => ({
  kind: 'openItem',
  confidence: 0.9,
  terms: ['tank', 'calculation'],
  verbTerms: ['submit'],
  dueDate,
  statement: sentence,
  sentences: [sentence],
  sources: [],
});

test('a task that repeats an update is left out', () => {
  expect(mergeTasksIntoUpdates([createTask()], [update])).toEqual([update]);
});

test('an update takes the date that a repetition gives later', () => {
  const dueDate = { date: '2026-03-19', segmentIndex: 5 };
  expect(mergeTasksIntoUpdates([createTask(dueDate)], [update])).toMatchObject([{ dueDate }]);
});

test('an update keeps its date over one that was spoken earlier', () => {
  const task = createTask({ date: '2026-03-12', segmentIndex: 1 });
  expect(mergeTasksIntoUpdates([task], [update])).toEqual([update]);
});
