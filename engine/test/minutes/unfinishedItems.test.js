import { expect, test } from 'vitest';
import { draftDialogue } from './draftDialogue.js';

const TITLES = {
  en: ['Issue the revised drainage drawing', 'Repair the roof flashing on block B'],
  de: ['Entwässerungsplan überarbeiten', 'Dachrinne an Haus B reparieren'],
};

function draftReview(language, turns) {
  const [drawingTitle, roofTitle] = TITLES[language];
  const previousOpenItems = [
    { number: '03.01', title: drawingTitle, owner: 'Owen Tarrant', dueDate: '2026-03-09' },
    { number: '03.02', title: roofTitle, owner: 'Pia Lindqvist', dueDate: '2026-03-09' },
  ];
  return draftDialogue(turns, { language, previousOpenItems });
}

test.each([
  ['en', ['A: Owen, the drainage drawing?', "B: I've started on it."]],
  ['en', ['A: Pia, the flashing?', 'C: We ordered the lead yesterday.']],
  ['de', ['A: Owen, der Entwässerungsplan?', 'B: Zur Hälfte erledigt.']],
  ['de', ['A: Pia, die Dachrinne?', 'C: Das Material haben wir gestern bestellt.']],
])('partial progress closes no item (%s: %j)', async (language, turns) => {
  expect((await draftReview(language, turns)).updates).toEqual([]);
});

test.each([
  ['en', ['A: Owen, the drainage drawing?', 'B: I was ill last week.']],
  ['en', ['A: Owen, the drainage drawing?', "B: I'll have to check."]],
  ['de', ['A: Owen, der Entwässerungsplan?', 'B: Gute Frage.']],
])('an evasive answer closes no item (%s: %j)', async (language, turns) => {
  expect((await draftReview(language, turns)).updates).toEqual([]);
});

test.each([
  ['en', ['A: Once the drainage drawing is issued, we can start digging.']],
  ['en', ['A: The roof flashing should have been repaired last week.']],
  ['de', ['A: Die Dachrinne hätte letzte Woche repariert werden sollen.']],
])('a hypothetical completion closes no item (%s: %j)', async (language, turns) => {
  expect((await draftReview(language, turns)).updates).toEqual([]);
});

test.each([
  ['en', ['A: Pia, the roof flashing?', "C: That's done.", "A: No it isn't, it's still leaking."]],
  ['de', ['A: Pia, die Dachrinne?', 'C: Ist erledigt.', 'A: Nein, stimmt nicht, die tropft.']],
])('a contradicted report closes no item (%s: %j)', async (language, turns) => {
  expect((await draftReview(language, turns)).updates).toEqual([]);
});

test.each([
  ['en', ['B: I issued the revised window drawing yesterday.']],
  ['en', ['C: We repaired the roof flashing on block A.']],
  ['de', ['C: Die Dachrinne an Haus A ist repariert.']],
])('a report on a similar thing closes no item (%s: %j)', async (language, turns) => {
  expect((await draftReview(language, turns)).updates).toEqual([]);
});

test("another party's follow-up task does not move an earlier item", async () => {
  const { updates } = await draftReview('en', [
    'A: Owen, the drainage drawing?',
    'B: Not yet, Thursday.',
    "C: Then I'll get the drainage drawing to the groundworker on Friday.",
  ]);
  expect(updates).toMatchObject([{ dueDate: '2026-03-12' }]);
});

test('a time of day is no partial progress', async () => {
  const { updates } = await draftReview('en', [
    'A: Pia, the flashing?',
    'C: Finished it at half four yesterday.',
  ]);
  expect(updates).toMatchObject([{ change: 'done' }]);
});

test('postponing an earlier item is no new task', async () => {
  const { openItems } = await draftReview('de', [
    'A: Die Dachrinne?',
    'C: Diese Woche wird das nichts. Die hängt in KW 14.',
    'A: KW 14, Mensch. Na gut, schieb ich.',
  ]);
  expect(openItems).toEqual([]);
});
