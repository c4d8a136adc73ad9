import { expect, test } from 'vitest';
import { draftMinutes } from '../../src/minutes/draftMinutes.js';
import { createTranscript, draftDialogue, draftGermanDialogue, HELD_AT } from './draftDialogue.js';

const previousOpenItems = [
  {
    number: '04.01',
    title: 'Send the window schedule',
    owner: 'Owen Tarrant',
    dueDate: '2026-03-06',
  },
  {
    number: '04.02',
    title: 'Repair the gutter on the east gable',
    owner: 'Norbeck Roofing',
    dueDate: '2026-03-09',
  },
];

test('an earlier item that is reported finished is an update and no new item', async () => {
  const draft = await draftDialogue(['A: Owen, the window schedule?', 'B: Sent it on Friday.'], {
    previousOpenItems,
  });
  expect(draft).toMatchObject({
    updates: [{ number: '04.01', change: 'done', dueDate: null }],
    openItems: [],
  });
});

test('an earlier item that gets a new date is an update and no new item', async () => {
  const draft = await draftDialogue(
    ['A: Is the gutter done?', "C: Not yet. I'll repair it by Friday."],
    { previousOpenItems },
  );
  expect(draft).toMatchObject({
    updates: [{ number: '04.02', change: 'moved', dueDate: '2026-03-13' }],
    openItems: [],
  });
});

test('an earlier item can be called by its number', async () => {
  const { updates } = await draftDialogue(['A: Item four point two.', "C: That's done."], {
    previousOpenItems,
  });
  expect(updates).toMatchObject([{ number: '04.02', change: 'done' }]);
});

test('an earlier item that is still open, with no new date, is no update', async () => {
  const { updates } = await draftDialogue(['A: Is the gutter done?', "C: No, it's not done yet."], {
    previousOpenItems,
  });
  expect(updates).toEqual([]);
});

test('a German compound is recognised by its first part', async () => {
  const { updates } = await draftGermanDialogue(
    ['A: Was ist mit dem Gerüst?', 'C: Das haben wir gestern erledigt.'],
    {
      previousOpenItems: [
        { number: '04.03', title: 'Gerüstprüfung durchführen', owner: null, dueDate: null },
      ],
    },
  );
  expect(updates).toMatchObject([{ number: '04.03', change: 'done' }]);
});

test('background that nobody speaks of is never reported as discussed', async () => {
  const draft = await draftDialogue(['A: The kerbs are finished along the north edge.'], {
    previousOpenItems,
    standingAgenda: ['Safety'],
    glossary: ['Purlin'],
  });
  expect(JSON.stringify(draft)).not.toMatch(/window|gutter|04\.0|safety|purlin/i);
});

test('an earlier item that is moved keeps its new date past the closing words', async () => {
  const turns = [
    'A: Is the gutter repaired?',
    'C: No, we could not repair the gutter because of the rain. The repair is moved to the twentieth of March.',
    'A: That is all for today.',
  ];
  expect(await draftDialogue(turns, { previousOpenItems })).toMatchObject({
    updates: [{ number: '04.02', change: 'moved', dueDate: '2026-03-20' }],
    decisions: [],
  });
});

test('an earlier item is recognised by a misheard word', async () => {
  const transcript = createTranscript([
    'Speaker 1: What about the cutter?',
    "Speaker 2: That's done.",
  ]);
  const { updates } = await draftMinutes({
    transcript: transcript.map((segment) => ({ ...segment, isUnderstood: true })),
    meeting: { language: 'en', heldAt: HELD_AT, previousOpenItems },
  });
  expect(updates).toMatchObject([{ number: '04.02', change: 'done' }]);
});
