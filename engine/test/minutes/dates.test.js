import { describe, expect, test } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

describe('a due date spoken on Tuesday 10 March 2026', () => {
  test.each([
    ['today', '2026-03-10'],
    ['first thing tomorrow', '2026-03-11'],
    ['the day after tomorrow', '2026-03-12'],
    ['by Friday', '2026-03-13'],
    ['on Tuesday', '2026-03-17'],
    ['by the end of the week', '2026-03-13'],
    ['by the end of next week', '2026-03-20'],
    ['next Wednesday', '2026-03-18'],
    ['a week on Friday', '2026-03-20'],
    ['Monday week', '2026-03-23'],
    ['in a fortnight', '2026-03-24'],
    ['within five working days', '2026-03-17'],
    ['by the 20th', '2026-03-20'],
    ['by the third', '2026-04-03'],
    ['by the twenty fourth', '2026-03-24'],
    ['by Thursday the nineteenth', '2026-03-19'],
    ['by April 2nd', '2026-04-02'],
    ['by the first of May', '2026-05-01'],
    ['by the end of the month', '2026-03-31'],
    ['in week 14', '2026-04-03'],
  ])('"%s" is %s', async (duePhrase, dueDate) => {
    const { openItems } = await draftDialogue([`B: I'll send the stair drawing ${duePhrase}.`]);
    expect(openItems).toMatchObject([{ title: 'Send the stair drawing', dueDate, duePhrase }]);
  });

  test.each([
    ['heute noch', '2026-03-10'],
    ['morgen früh', '2026-03-11'],
    ['übermorgen', '2026-03-12'],
    ['bis Freitag', '2026-03-13'],
    ['bis Ende der Woche', '2026-03-13'],
    ['Anfang nächster Woche', '2026-03-16'],
    ['Ende nächster Woche', '2026-03-20'],
    ['nächste Woche Mittwoch', '2026-03-18'],
    ['Freitag in einer Woche', '2026-03-20'],
    ['in vierzehn Tagen', '2026-03-24'],
    ['in KW 14', '2026-04-03'],
    ['bis zum Zwanzigsten', '2026-03-20'],
    ['bis zum 20. März', '2026-03-20'],
    ['bis 2.4.2026', '2026-04-02'],
    ['am dritten April', '2026-04-03'],
    ['bis Monatsende', '2026-03-31'],
  ])('"%s" is %s', async (duePhrase, dueDate) => {
    const { openItems } = await draftGermanDialogue([
      `B: Ich schicke ${duePhrase} den Treppenplan.`,
    ]);
    expect(openItems).toMatchObject([{ title: 'Treppenplan schicken', dueDate, duePhrase }]);
  });
});

test('"Friday" counts from the day of the meeting, however late it is processed', async () => {
  const { openItems } = await draftDialogue(["B: I'll send the stair drawing by Friday."], {
    heldAt: '2024-02-27T09:00:00Z',
  });
  expect(openItems[0].dueDate).toBe('2024-03-01');
});

test.each([
  ['Pacific/Auckland', '2026-03-10T20:00:00Z', '2026-03-12'],
  ['America/Los_Angeles', '2026-03-11T01:00:00Z', '2026-03-11'],
])('"tomorrow" is the next day at a site in %s', async (timeZone, heldAt, expected) => {
  const { openItems } = await draftDialogue(["B: I'll send the stair drawing tomorrow."], {
    timeZone,
    heldAt,
  });
  expect(openItems[0].dueDate).toBe(expected);
});

test('a calendar week spoken in December can lie in the next year', async () => {
  const { openItems } = await draftGermanDialogue(['B: Ich schicke den Treppenplan in KW 2.'], {
    heldAt: '2026-12-15T09:00:00Z',
  });
  expect(openItems[0].dueDate).toBe('2027-01-15');
});

test('an ordinal that counts floors is no date', async () => {
  const { openItems } = await draftDialogue(["C: I'll repair the handrail on the second floor."]);
  expect(openItems).toMatchObject([
    { title: 'Repair the handrail on the second floor', dueDate: null },
  ]);
});

test('the next meeting is a date of its own and no open item', async () => {
  const draft = await draftDialogue([
    'C: The scaffold is up.',
    'A: Next meeting is on the twenty-fourth, same time.',
  ]);
  expect(draft).toMatchObject({ nextMeeting: '2026-03-24', openItems: [] });
});

test('"by the next meeting" takes the date of that meeting', async () => {
  const { openItems } = await draftDialogue([
    "B: I'll send the stair drawing before the next meeting.",
    'C: The scaffold is up on the north side.',
    'A: Next meeting is on the twenty-fourth.',
  ]);
  expect(openItems[0].dueDate).toBe('2026-03-24');
});
