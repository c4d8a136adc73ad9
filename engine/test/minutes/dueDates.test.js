import { expect, test } from 'vitest';
import { draftDialogue } from './draftDialogue.js';

const REQUESTS = {
  en: 'A: Pia, can you send me the gutter drawing?',
  de: 'A: Pia, kannst du mir den Rinnenplan schicken?',
};

async function getDueDate(language, replies) {
  const { openItems } = await draftDialogue([REQUESTS[language], ...replies], { language });
  return openItems[0].dueDate;
}

test.each([
  ['en', "I'll send it to day.", '2026-03-10'],
  ['en', "I'll send it this morning.", '2026-03-10'],
  ['en', "I'll send it in the morning.", '2026-03-11'],
  ['en', "I'll send it by five o'clock.", '2026-03-10'],
  ['en', "Friday, by five o'clock.", '2026-03-13'],
  ['en', "I'll send it in a couple of days.", '2026-03-12'],
  ['en', "I'll send it in the week commencing the 23rd.", '2026-03-27'],
  ['en', "I'll send it in the first week of April.", '2026-04-03'],
  ['en', "I'll send it by the 20th of next month.", '2026-04-20'],
  ['en', "I'll send it by twenty-sixth.", '2026-03-26'],
  ['en', "I'll send it this day week.", '2026-03-17'],
  ['en', "I'll send it by lunch.", '2026-03-10'],
  ['de', 'Den schicke ich nachher.', '2026-03-10'],
  ['de', 'Morgen bis zwölf Uhr.', '2026-03-11'],
  ['de', 'Anfang KW 13.', '2026-03-23'],
  ['de', 'Freitag in acht Tagen.', '2026-03-20'],
])('in %s, "%s" is due on %s', async (language, reply, expected) => {
  expect(await getDueDate(language, [`C: ${reply}`])).toBe(expected);
});

test.each([
  ['en', ['C: Next week.', 'A: Which day?', 'C: Thursday.'], '2026-03-19'],
  ['en', ['C: Not this week.', 'A: When then?', 'C: Wednesday.'], '2026-03-18'],
  ['en', ['C: Yes.', 'A: By Friday?', 'C: The Friday after.'], '2026-03-20'],
  ['en', ['C: End of April.', 'A: Which day?', 'C: The twenty-ninth.'], '2026-04-29'],
  ['en', ['A: The board meets on the 19th.', "C: I'll send it the day before."], '2026-03-18'],
  ['de', ['C: Nächste Woche, ausnahmsweise Mittwoch.'], '2026-03-18'],
  ['de', ['C: Nächste Woche Mittwoch. Nee, Donnerstag.'], '2026-03-19'],
  ['de', ['C: Ja.', 'A: Bis Donnerstag?', 'C: Einen Tag später.'], '2026-03-13'],
])('in %s, a date counts from the one before it: %j', async (language, replies, expected) => {
  expect(await getDueDate(language, replies)).toBe(expected);
});

test('a weekday that answers a protest against next week is in this week', async () => {
  expect(await getDueDate('en', ['C: Next week.', 'A: Too late.', 'C: Thursday then.'])).toBe(
    '2026-03-12',
  );
});

test.each([
  ['en', ['C: Friday.', 'A: Could you do Wednesday?', 'C: No, sorry.']],
  ['en', ['C: Friday. Maybe even Thursday.']],
  ['de', ['C: Freitag.', 'A: Mittwoch wäre besser.', 'C: Keine Chance.']],
])('in %s, a declined or tentative date replaces no firm one: %j', async (language, replies) => {
  expect(await getDueDate(language, replies)).toBe('2026-03-13');
});

test('a "no" that accepts the date keeps it', async () => {
  expect(await getDueDate('en', ['C: Yes.', 'A: By Friday?', "C: No, that's fine."])).toBe(
    '2026-03-13',
  );
});

test.each([
  ['en', ["C: I'll send it tomorrow so they can start on the 20th."]],
  ['en', ['C: Yes, tomorrow. The inspector comes on Friday.']],
  ['de', ['C: Ich schicke ihn morgen für die Abnahme am Freitag.']],
])("in %s, another event's date is not the due date: %j", async (language, replies) => {
  expect(await getDueDate(language, replies)).toBe('2026-03-11');
});

test.each([
  ['en', ["C: Yes, but I can't do it by Friday."]],
  ['en', ["C: I'll send it after the 20th."]],
  ['de', ['C: Ja.', 'A: Bis Freitag?', 'C: Nein, das schaffe ich nicht.']],
])('in %s, a task with no agreed day has no due date: %j', async (language, replies) => {
  expect(await getDueDate(language, replies)).toBeNull();
});

test.each([
  ['en', ['C: Will do.', 'A: That is all for today.']],
  ['de', ['C: Mach ich.', 'A: Das ist alles für heute.']],
])('in %s, closing the meeting sets no due date', async (language, replies) => {
  expect(await getDueDate(language, replies)).toBeNull();
});
