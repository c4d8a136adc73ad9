import { expect, test } from 'vitest';
import { selectSuggestions } from '../../src/minutes/lines/selectSuggestions.js';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

test.each([
  ['en', "B: I'll check the lintel sizes. I'm on holiday on Friday."],
  ['de', 'B: Ich prüfe die Stürze. Am Freitag bin ich im Urlaub.'],
])('a day of absence is no due date (%s)', async (language, turn) => {
  const { openItems } = await draftDialogue([turn], { language });
  expect(openItems).toMatchObject([{ dueDate: null }]);
});

test('a promise keeps its date when it also mentions a holiday', async () => {
  const { openItems } = await draftGermanDialogue([
    'B: Ich schicke den Plan am Donnerstag vor meinem Urlaub.',
  ]);
  expect(openItems).toMatchObject([{ dueDate: '2026-03-12' }]);
});

test('the date of an unrelated report is no due date', async () => {
  const { openItems } = await draftGermanDialogue([
    'A: Pia, bitte die Rinnen reinigen.',
    'C: Mache ich.',
    'A: Der Kran kommt am Donnerstag.',
  ]);
  expect(openItems[0].dueDate).toBeNull();
});

test.each([
  ['en', ['A: Owen, can you send the door schedule?', "B: No, that's not in my scope."]],
  ['de', ['A: Owen, kannst du die Türliste schicken?', 'B: Nein, das ist nicht meine Aufgabe.']],
])('whoever disclaims a task does not own it (%s)', async (language, turns) => {
  const { openItems } = await draftDialogue(turns, { language });
  expect(openItems.map(({ owner }) => owner)).not.toContain('Owen Tarrant');
});

test('a task that is dictated again is one item with the later date', async () => {
  const { openItems } = await draftDialogue([
    'A: Action for Gary: order the skips by Friday.',
    'A: Action for Gary: order the skips by Monday.',
  ]);
  expect(openItems).toMatchObject([{ title: 'Order the skips', dueDate: '2026-03-16' }]);
});

test.each([
  ['en', 'A: Action for Gary and Pia: clear the stairwell.', 'Gary and Pia Lindqvist'],
  ['de', 'A: Aufgabe für Owen und Pia: Treppenhaus räumen.', 'Owen Tarrant und Pia Lindqvist'],
])('a task that is dictated for two people names both (%s)', async (language, turn, owner) => {
  const { openItems } = await draftDialogue([turn], { language });
  expect(openItems).toMatchObject([{ owner }]);
});

test('the same task in two agenda items is two items', async () => {
  const { openItems } = await draftDialogue([
    'A: Next item: kitchen. Action for Gary: adjust the door.',
    'A: Next item: bathroom. Action for Gary: adjust the door.',
  ]);
  expect(openItems).toHaveLength(2);
});

test('a condition does not replace the clause that says what to check', async () => {
  const { openItems } = await draftGermanDialogue([
    'A: Aufgabe für Owen: Wenn der Plan kommt, prüft er, ob der Steg ein Geländer braucht.',
  ]);
  expect(openItems[0].title).toContain('ob der Steg ein Geländer braucht');
});

const createLine = (text, confidence, index) => ({
  kind: 'openItem',
  text,
  confidence,
  statement: { index },
  sentences: [{ index }],
  terms: [text],
  subjectTerms: [],
});
const draftLines = [createLine('Fix the gate', 0.9, 0), createLine('Order the skips', 0.9, 1)];

test('a suggestion does not repeat a draft line', () => {
  const lines = [...draftLines, createLine('Fix the gate', 0.4, 2)];
  expect(selectSuggestions(lines, { meeting: {} })).toEqual([]);
});

test('of two equal suggestions the likelier is kept', () => {
  const lines = [...draftLines, createLine('Sweep', 0.3, 2), createLine('Sweep', 0.4, 3)];
  expect(selectSuggestions(lines, { meeting: {} })).toMatchObject([{ confidence: 0.4 }]);
});
