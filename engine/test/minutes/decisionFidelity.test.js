import { expect, test } from 'vitest';
import { draftDialogue } from './draftDialogue.js';

const ASSENTS = { en: 'B: Agreed.', de: 'B: Einverstanden.' };
const GUTTERS = "A: We'll go with zinc for the gutters.";
const GERMAN_GUTTERS = 'A: Wir nehmen Zink für die Rinnen.';

async function listDecisions(language, turns) {
  const { decisions } = await draftDialogue(turns, { language });
  return decisions.map(({ text }) => text);
}

test.each([
  ['en', 'provided the planners', [`${GUTTERS} Provided the planners approve it.`, 'B: Agreed.']],
  ['en', 'only if the client', [GUTTERS, 'B: Yes, but only if the client pays.', 'A: Agreed.']],
  [
    'de',
    'das Denkmalamt',
    [`${GERMAN_GUTTERS} Vorausgesetzt, das Denkmalamt stimmt zu.`, 'B: Einverstanden.'],
  ],
])('in %s, a decision keeps "%s" from a later sentence', async (language, proviso, turns) => {
  expect(await listDecisions(language, turns)).toEqual([expect.stringContaining(proviso)]);
});

test('an idiom with "if" is no condition of a decision', async () => {
  const texts = await listDecisions('en', [GUTTERS, 'B: Agreed. If only they were all so easy.']);
  expect(texts).toEqual([expect.not.stringContaining('if only')]);
});

test.each([
  ['en', '190', ["A: Let's build the wall in 140 block. Sorry, 190.", 'B: Agreed.']],
  ['en', '65', ["B: Let's make the screed 50 mil.", 'C: Make it 65.', 'A: Agreed.']],
  ['en', '70 mil', ["B: Let's make the screed 50 mil.", 'C: Better make it 70 mil.', 'A: Agreed.']],
  ['de', '65', ['B: Machen wir den Estrich 50 Millimeter.', 'C: Lieber 65.', 'A: Einverstanden.']],
])('in %s, a decision has the amended figure %s', async (language, figure, turns) => {
  expect(await listDecisions(language, turns)).toEqual([expect.stringContaining(figure)]);
});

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

test('a bare choice and its full statement are one decision', async () => {
  const texts = await listDecisions('de', [
    'C: Lochblech oder Mattglas?',
    'B: Dann Mattglas.',
    'A: Passt auch besser. Brüstungen in Mattglas, ist notiert.',
  ]);
  expect(texts).toHaveLength(1);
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

test('a choice does not take its subject from before the proposal that it answers', async () => {
  const texts = await listDecisions('en', [
    'C: The scaffold is up and the blockwork is finished.',
    "A: Let's paint the doors grey.",
    "B: I'd prefer white.",
    'A: Fine, white then.',
  ]);
  expect(texts.join()).not.toMatch(/blockwork/i);
});
