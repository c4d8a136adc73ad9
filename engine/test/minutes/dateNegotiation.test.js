import { expect, test } from 'vitest';
import { draftDialogue } from './draftDialogue.js';

const REQUESTS = {
  en: 'A: Pia, can you send me the gutter drawing?',
  de: 'A: Pia, kannst du mir den Rinnenplan schicken?',
};

async function listDueDates(language, replies) {
  const { openItems } = await draftDialogue([REQUESTS[language], ...replies], { language });
  return openItems.map(({ dueDate }) => dueDate);
}

test.each([
  [
    'en',
    [
      'C: End of next week.',
      'A: Planning committee sits on the nineteenth.',
      'C: The eighteenth, then.',
    ],
  ],
  [
    'de',
    [
      'C: Ende nächster Woche.',
      'A: Der Bauausschuss tagt am Neunzehnten.',
      'C: Dann am Achtzehnten.',
    ],
  ],
])(
  'in %s, a counteroffer after a conflicting event replaces the date',
  async (language, replies) => {
    expect(await listDueDates(language, replies)).toEqual(['2026-03-18']);
  },
);

test.each([
  [
    'en',
    [
      'C: Next week.',
      'B: The scaffold is coming down before that, and the crane goes too.',
      'C: Fine. Thursday, then.',
    ],
  ],
  [
    'de',
    [
      'C: Nächste Woche.',
      'B: Da ist das Gerüst schon weg, und der Kran auch.',
      'C: Na gut, dann Donnerstag.',
    ],
  ],
])('in %s, the conflict before a counteroffer needs no date', async (language, replies) => {
  expect(await listDueDates(language, replies)).toEqual(['2026-03-12']);
});

test("repeating the date of another speaker's task is no counteroffer", async () => {
  const replies = ['C: Friday.', "B: And I'll order the zinc on Monday.", 'C: Monday, good.'];
  expect(await listDueDates('en', replies)).toEqual(['2026-03-13', '2026-03-16']);
});

test('the date of an unrelated event does not replace a due date', async () => {
  const replies = ['C: Freitag.', 'A: Gut. Der Bauherr kommt am Zwanzigsten.'];
  expect(await listDueDates('de', replies)).toEqual(['2026-03-13']);
});

test.each([
  ['en', ['C: Yes.', 'A: By when?', 'C: Twenty-third.']],
  ['de', ['C: Ja.', 'A: Bis wann?', 'C: Dreiundzwanzigster.']],
])('in %s, a lone ordinal in reply to "when" is a day of the month', async (language, replies) => {
  expect(await listDueDates(language, replies)).toEqual(['2026-03-23']);
});

test('a rejected date identifies the earlier task that is corrected', async () => {
  const replies = [
    'C: Friday.',
    "B: I'll ring the insurer tomorrow.",
    "C: Sorry, I can't do Friday. Monday for the drawing.",
  ];
  expect(await listDueDates('en', replies)).toEqual(['2026-03-16', '2026-03-11']);
});
