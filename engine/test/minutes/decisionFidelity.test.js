import { expect, test } from 'vitest';
import { ASSENTS, GERMAN_GUTTERS, GUTTERS, listDecisions } from './listDecisions.js';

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

test('a bare choice and its full statement are one decision', async () => {
  const texts = await listDecisions('de', [
    'C: Lochblech oder Mattglas?',
    'B: Dann Mattglas.',
    'A: Passt auch besser. Brüstungen in Mattglas, ist notiert.',
  ]);
  expect(texts).toHaveLength(1);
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

test.each([
  ['en', 'if the cubes fail', ['C: What if the cubes fail?', 'A: Then we break out the slab.']],
  [
    'de',
    'wenn die Würfel',
    ['C: Was, wenn die Würfel durchfallen?', 'A: Dann brechen wir die Platte ab.'],
  ],
])('in %s, a decision keeps "%s" from its question', async (language, condition, turns) => {
  expect(await listDecisions(language, [...turns, ASSENTS[language]])).toEqual([
    expect.stringContaining(condition),
  ]);
});

test('an informal passive is not taken for a past event', async () => {
  const turns = ["A: That's decided, the joists get spliced in Douglas fir.", ASSENTS.en];
  expect(await listDecisions('en', turns)).toEqual(['The joists will be spliced in Douglas fir']);
});
