import { expect, test } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';
import { draftReport, FACT } from './draftReport.js';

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

test.each([
  ['at once', ["B: Sorry, it's 450."]],
  ['later', ['C: Two outlets are blocked.', 'A: Noted.', 'B: The upstand is 450 mm, not 600.']],
])('a figure that is corrected %s is not reported', async (_, turns) => {
  const report = await draftReport(['B: The upstand is 600 mm high along the parapet.', ...turns]);
  expect(report).not.toContain('600 mm');
});

test('a figure that nobody corrects is reported', async () => {
  expect(await draftReport(['B: The upstand is 600 mm high along the parapet.'])).toContain(
    'The upstand is 600 mm high along the parapet.',
  );
});

test('a condition that follows as its own sentence stays with its fact', async () => {
  expect(
    await draftReport([
      'B: The insulation is laid on all 400 square metres. Except the plant deck.',
    ]),
  ).toContain('400 square metres, except the plant deck.');
});

test('an answer takes the subject of its question', async () => {
  expect(
    await draftReport(['A: What about the scaffold alarm?', 'C: It went off twice on Saturday.']),
  ).toContain('The scaffold alarm went off twice on Saturday.');
});

test('a pronoun is not replaced when the question names two things', async () => {
  const report = await draftReport([
    'A: What about the gutter and the hatch?',
    'C: It is 20 mm short at the parapet.',
  ]);
  expect(report).not.toContain('20 mm');
});

test('a report does not repeat the open item under it', async () => {
  const { agendaItems } = await draftDialogue([
    'A: Next item: roof.',
    "C: I'll clear the roof outlets by Friday.",
  ]);
  expect(agendaItems[0].body).not.toMatch(/clear/i);
});

test('each earlier item has a paragraph of its own', async () => {
  const previousOpenItems = [
    { number: '3.1', title: 'Send the drainage drawing' },
    { number: '3.2', title: 'Repair the site fence' },
  ];
  const { agendaItems } = await draftDialogue(
    ['B: The drainage drawing is done.', 'C: The site fence is done.'],
    { previousOpenItems },
  );
  expect(agendaItems[0].body.split('\n')).toEqual([
    '3.1 Send the drainage drawing: reported done.',
    '3.2 Repair the site fence: reported done.',
  ]);
});

test('a figure that the next sentence corrects is reported in its last form', async () => {
  expect(
    await draftReport(['B: The upstand is 600 mm high along the parapet. Sorry, 450.']),
  ).toContain('The upstand is 450 mm high along the parapet.');
});

test('a date that has slipped since is not reported', async () => {
  const report = await draftReport([
    'B: The steel arrives on Monday.',
    'A: Two rooflights are cracked.',
    "B: Actually the steel has slipped, it's Wednesday now.",
  ]);
  expect(report).not.toContain('Monday');
});

test('a statement that is flatly contradicted is not reported', async () => {
  expect(await draftReport(['B: The outlet is blocked.', "C: No it isn't."])).toBe(FACT);
});
