import { expect, test } from 'vitest';
import { isConfident } from '../../src/minutes/lines/confidence.js';
import { demoteIdeas } from '../../src/minutes/lines/demoteIdeas.js';

function staysInDraft({ spontaneity = 1, dueDate, isCommand }) {
  const sentences = [{ index: 0, cues: [], dueDate }];
  const task = { confidence: 0.8, sentences, isCommand };
  return demoteIdeas([task], { sentences, spontaneity }).every(isConfident);
}

test('an undated task in open discussion is only a suggestion', () => {
  expect(staysInDraft({})).toBe(false);
});

test.each([
  ['has a date', { dueDate: { date: '2026-03-13' } }],
  ['is a spoken command', { isCommand: true }],
  ['is from a site meeting', { spontaneity: 0.3 }],
])('a task that %s stays in the draft', (_, options) => {
  expect(staysInDraft(options)).toBe(true);
});
