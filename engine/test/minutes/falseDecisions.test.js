import { expect, test } from 'vitest';
import { draftDialogue } from './draftDialogue.js';
import { ASSENTS, GERMAN_GUTTERS, GUTTERS, listDecisions } from './listDecisions.js';

test.each([
  ['en', [GUTTERS, 'B: Agreed.', 'C: No, I object to that, zinc will corrode there.']],
  ['de', [GERMAN_GUTTERS, 'C: Da melde ich Bedenken an.', 'B: Gut.']],
])('in %s, a point with an objection is no decision despite assent', async (language, turns) => {
  expect(await listDecisions(language, turns)).toEqual([]);
});

test.each([
  ['en', ['B: We could use zinc or aluminium for the gutters.', 'A: Agreed.']],
  ['de', ['B: Wir könnten Zink oder Aluminium für die Rinnen nehmen.', 'A: Einverstanden.']],
])('in %s, assent to two options is no decision', async (language, turns) => {
  expect(await listDecisions(language, turns)).toEqual([]);
});

test('a past event is no decision', async () => {
  const texts = await listDecisions('en', [
    "A: The council voted on Sunday, so that's what we're having.",
    'B: Agreed.',
  ]);
  expect(texts.join()).not.toContain('voted');
});

test('a flatly refused proposal is no suggestion', async () => {
  const { suggestions } = await draftDialogue([
    'B: Shall we paint the soffit?',
    "A: Let's not.",
    'B: Okay, agreed.',
    'A: Owen, can you issue the drainage drawing by Friday?',
    'B: Yes, will do.',
  ]);
  expect(JSON.stringify(suggestions)).not.toContain('will be painted');
});

test('"actually no, make that" replaces a decision', async () => {
  const turns = [GUTTERS, 'B: Agreed.', 'A: Actually no, make that aluminium.', 'B: Agreed.'];
  expect((await listDecisions('en', turns)).join()).not.toMatch(/zinc/i);
});

test('a reversal also removes the other wording of its decision', async () => {
  const texts = await listDecisions('en', [
    'C: We could put two coats of epoxy on the floor.',
    "A: Go on, then. Surface DPM, east wing, we'll do that.",
    'B: The screed is anhydrite, and it will rot if it is sealed.',
    'A: Scrap the DPM, then.',
  ]);
  expect(texts.join()).not.toContain('epoxy');
});

test.each([
  ['en', "We could replace the membrane, but we won't."],
  ['en', "We could replace the membrane, but it's too expensive."],
  ['en', "I'm not saying we should replace the membrane."],
  ['de', 'Wir könnten die Abdichtung tauschen, aber das ist zu teuer.'],
  ['de', 'Ich glaube nicht, dass wir die Decke streichen sollten.'],
])('in %s, assent to "%s" decides nothing', async (language, text) => {
  expect(await listDecisions(language, [`A: ${text}`, ASSENTS[language]])).toEqual([]);
});

test('assent to a counterproposal does not decide the first proposal', async () => {
  const turns = ['A: Wir machen die Türen grau.', 'C: Mir wäre weiß lieber.', ASSENTS.de];
  expect((await listDecisions('de', turns)).join()).not.toContain('grau');
});

test('the reason for a reversal is no decision', async () => {
  const texts = await listDecisions('de', [
    GERMAN_GUTTERS,
    ASSENTS.de,
    'C: Zink hat sechzehn Wochen Lieferzeit.',
    'A: Dann vergessen wir das Zink.',
  ]);
  expect(texts.join()).not.toContain('Lieferzeit');
});

test('assent to a bare "no" does not decide the question', async () => {
  const turns = ['A: Tauschen wir die Abdichtung?', 'C: Nein.', ASSENTS.de];
  expect(await listDecisions('de', turns)).toEqual([]);
});

test('work that could not be done is no decision', async () => {
  const turns = ['C: No, not yet, we could not repair the roof because of the rain.', 'A: Fine.'];
  expect(await listDecisions('en', turns)).toEqual([]);
});
