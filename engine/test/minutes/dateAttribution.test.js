import { expect, test } from 'vitest';
import { draftDialogue } from './draftDialogue.js';

const PROMISE = "C: I'll replace the gutter on Thursday.";
const OTHER_BUSINESS = [
  'A: Good. The slab was poured last week. The cubes were fine.',
  'B: The client liked the brick. She saw the sample panel. It was raining.',
  'A: The road is open again.',
];
const UNDATED_PROMISE = "B: I'll send you the door schedule.";

async function getDueDate(turns, titlePattern, meeting) {
  const { openItems } = await draftDialogue(turns, meeting);
  return openItems.find(({ title }) => titlePattern.test(title)).dueDate;
}

const CORRECTIONS = [
  'C: That gutter, I have no ladder on Thursday. Monday the sixteenth.',
  "C: My mate can't do Thursday. Monday for the gutter.",
  'C: Just on that gutter, my van is in the garage. Could we say the sixteenth?',
];

test.each(CORRECTIONS)('applies a correction of two sentences: %s', async (correction) => {
  const turns = [PROMISE, ...OTHER_BUSINESS, UNDATED_PROMISE, correction];
  expect(await getDueDate(turns, /gutter/)).toBe('2026-03-16');
});

test.each(CORRECTIONS)('leaves the task before a correction undated: %s', async (correction) => {
  const turns = [PROMISE, ...OTHER_BUSINESS, UNDATED_PROMISE, correction];
  expect(await getDueDate(turns, /door schedule/)).toBeNull();
});

test('ignores the dates of other entries in a closing list', async () => {
  const turns = [PROMISE, ...OTHER_BUSINESS, 'A: So, gutter Thursday, fence Friday, skip Monday.'];
  expect(await getDueDate(turns, /gutter/)).toBe('2026-03-12');
});

test('ignores the date of an event that is reported after an undated task', async () => {
  const turns = [UNDATED_PROMISE, "A: Flooring people start on the twentieth, that's not changed."];
  expect(await getDueDate(turns, /door schedule/)).toBeNull();
});

test.each([
  ['en', "C: We'll fit the gutter tomorrow, then you can start on Monday."],
  ['de', 'C: Die Rinne montieren wir morgen, dann könnt ihr Montag anfangen.'],
])('ignores the day on which the following work can start (%s)', async (language, turn) => {
  expect(await getDueDate([turn], /gutter|Rinne/, { language })).toBe('2026-03-11');
});

test('keeps the date of a task when the date of a further thing is asked for', async () => {
  const turns = [PROMISE, 'A: And the roof drawing, by when?', 'B: The twentieth.'];
  expect(await getDueDate(turns, /gutter/)).toBe('2026-03-12');
});

test.each([
  ["C: The last run is the seventeenth, so I'll raise the invoice by Monday.", '2026-03-16'],
  ["C: The board meets on Wednesday, so I'll sign the invoice on Thursday.", '2026-03-12'],
  ["C: I'll send the invoice by Thursday, so you can pay it on Friday.", '2026-03-12'],
  ['A: Pia, please send the invoice this morning.', '2026-03-10'],
  ["C: I'll print the invoice before I go.", '2026-03-10'],
])('takes the date of the task in "%s"', async (turn, expected) => {
  expect(await getDueDate([turn], /invoice/)).toBe(expected);
});

test('keeps the date of an assignment whose reply negates something else', async () => {
  const turns = [
    'A: Kestrel Drains will clear the culvert this week.',
    "B: Until then my crane can't go up.",
  ];
  expect(await getDueDate(turns, /culvert/)).toBe('2026-03-13');
});
