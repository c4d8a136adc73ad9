import { expect, test } from 'vitest';
import { draftDialogue } from './draftDialogue.js';

async function getOwner(turns, language = 'en') {
  return (await draftDialogue(turns, { language })).openItems[0].owner;
}

test('agreeing with a request to someone else does not accept it', async () => {
  const turns = ['A: Pia, can you send the drawing by Friday?', 'B: Good idea.', 'C: Yes.'];
  expect(await getOwner(turns)).toBe('Pia Lindqvist');
});

test('a task for anyone has no owner', async () => {
  const turns = [
    'B: The warning sign has blown down.',
    "A: That has to go back up today, I don't care who.",
  ];
  expect(await getOwner(turns)).toBeNull();
});

test("a task for the speaker's own crew belongs to the speaker", async () => {
  const turns = [
    'A: Die Dämmung vom Estrichleger muss aus dem Flur raus.',
    'C: Meine Jungs tragen die morgen in die Garage.',
  ];
  expect(await getOwner(turns, 'de')).toBe('Pia Lindqvist');
});

test('a promise that is passed on belongs to the firm that made it', async () => {
  const turns = [
    'B: Das Netz am Gerüst ist lose.',
    'A: Ich habe mit Harms gesprochen, die machen es bis Freitag wieder fest.',
  ];
  expect(await getOwner(turns, 'de')).toBe('Harms');
});

test('a task that its speaker delegates to an unnamed trade stays with the speaker', async () => {
  const { openItems } = await draftDialogue([
    'A: The hatch cover is loose.',
    "C: I'll get the joiner to refix it on Monday.",
  ]);
  expect(openItems[0].owner).toBe('Pia Lindqvist');
});

test.each([
  ['en', ["C: I'll ring the supplier tomorrow.", "B: No, leave that with me, I'll do it."]],
  ['de', ['C: Ich rufe morgen den Lieferanten an.', 'B: Nein, das übernehme ich.']],
])('in %s, a task that another speaker takes over is theirs', async (language, turns) => {
  const { openItems } = await draftDialogue(turns, { language });
  expect(openItems).toMatchObject([{ owner: 'Owen Tarrant' }]);
});

test.each([
  ['en', 'A: Hirebase need to replace the generator by Friday.', 'Hirebase'],
  [
    'de',
    'A: Die Firma Sonnenschutz Url muss die Lamellen bis Freitag erneuern.',
    'Sonnenschutz Url',
  ],
])(
  'in %s, a firm that is on no list owns a task by its whole name',
  async (language, turn, expected) => {
    expect(await getOwner([turn], language)).toBe(expected);
  },
);
