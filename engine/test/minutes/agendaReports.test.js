import { expect, test } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

const FACT = 'The membrane is down on two thirds of the deck.';

async function draftReport(turns) {
  const { agendaItems } = await draftDialogue([
    "A: Let's start with the roof.",
    `C: ${FACT}`,
    ...turns,
  ]);
  return agendaItems.map(({ body }) => body).join(' ');
}

test.each([
  ['a pronoun without its antecedent', 'B: It is 20 mm short at the parapet.'],
  ['a simile', 'B: The gutter looks like a swimming pool.'],
  ['a fragment', 'B: About two metres.'],
  [
    'the detail of a proposal',
    'B: We could use a liquid coating. The primer goes on in two coats.',
  ],
])('a report leaves out %s', async (_, turn) => {
  expect(await draftReport([turn])).toBe(FACT);
});

test('a pronoun stays in one sentence with its antecedent', async () => {
  expect(
    await draftReport(['B: The flashing is loose. It is 20 mm short at the parapet.']),
  ).toContain('The flashing is loose; it is 20 mm short at the parapet.');
});

test('an informal clause is removed from the end of a fact', async () => {
  expect(await draftReport(['B: Three outlets are blocked, the gutter looks like a pond.'])).toBe(
    `${FACT} Three outlets are blocked.`,
  );
});

test('a fact is not reported without its condition', async () => {
  const report = await draftReport(['B: The deck stays dry, unless the damn outlet blocks.']);
  expect(report).not.toContain('The deck stays dry.');
});

test('spoken words are replaced with written ones', async () => {
  expect(await draftReport(['B: The cert for the membrane is missing.'])).toContain(
    'The certificate for the membrane is missing.',
  );
});

test('a speaker is named once in a sentence', async () => {
  expect(await draftReport(['B: I have two outlets and I have five downpipes.'])).toContain(
    'Owen Tarrant has two outlets and has five downpipes.',
  );
});

test('a German report drops the pronoun that repeats its subject', async () => {
  const { agendaItems } = await draftGermanDialogue([
    'C: Die Dachrinne, die ist an zwei Stellen undicht.',
  ]);
  expect(agendaItems[0].body).toBe('Die Dachrinne ist an zwei Stellen undicht.');
});

test('a statement that is later taken back is not reported', async () => {
  const report = await draftReport([
    'B: The walkway is 600 mm wide along the parapet.',
    'A: Scrap the walkway, the client does not want it.',
  ]);
  expect(report).not.toContain('600 mm');
});
