import { describe, expect, it } from 'vitest';
import { analyzeTranscript } from '../../src/minutes/analyzeTranscript.js';
import { rankReferents } from '../../src/minutes/compose/rankReferents.js';
import { addLeadIn } from '../../src/minutes/tasks/addLeadIn.js';
import { ATTENDEES, createTranscript, HELD_AT } from './draftDialogue.js';

/** Analyses `turns` with empty subject weights, under which all phrases are equally likely. */
async function analyzeTurns(turns) {
  const meeting = { language: 'en', heldAt: HELD_AT, attendees: ATTENDEES };
  const context = await analyzeTranscript(createTranscript(turns), meeting);
  return { ...context, weights: { ...context.weights, subjects: {} } };
}

function createTask(statement, text) {
  const { action, nounTerms: terms } = statement;
  return {
    text,
    statement,
    action,
    terms,
    sentences: [statement],
    subjectTerms: [],
    sources: [],
    confidence: 1,
  };
}

describe('addLeadIn', () => {
  const PROBLEM = 'A: The outlet has no leaf guard.';

  async function completeLastTask(turns, text, earlierTaskIndexes = []) {
    const context = await analyzeTurns(turns);
    const earlierTasks = earlierTaskIndexes.map((index) => createTask(context.sentences[index]));
    return addLeadIn(createTask(context.sentences.at(-1), text), earlierTasks, context).text;
  }

  it('names the thing that was spoken with the object', async () => {
    const turns = [PROBLEM, "C: I'll fit the leaf guard."];
    expect(await completeLastTask(turns, 'Fit the leaf guard')).toBe('Fit the leaf guard (outlet)');
  });

  it('omits a thing that belongs to the previous task', async () => {
    const turns = [PROBLEM, "C: I'll fit the leaf guard."];
    expect(await completeLastTask(turns, 'Fit the leaf guard', [0])).toBe('Fit the leaf guard');
  });

  it('keeps a line that names its location', async () => {
    const turns = [PROBLEM, "C: I'll fit the leaf guard on the roof."];
    const text = 'Fit the leaf guard on the roof';
    expect(await completeLastTask(turns, text)).toBe(text);
  });
});

describe('rankReferents', () => {
  it('ranks a newly raised thing above the thing of a settled point', async () => {
    const context = await analyzeTurns([
      'A: The gate is broken.',
      "C: I'll repair it tomorrow.",
      'A: The gutter is loose.',
      "C: I'll fix it on Friday.",
    ]);
    const [referent] = rankReferents(context.sentences.at(-1), { lineTokens: [] }, {}, context);
    expect(referent.tokens.at(-1).text).toBe('gutter');
  });
});
