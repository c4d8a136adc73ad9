import { expect, test } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

const ROOF = [
  "A: Let's start with the roof.",
  'C: The membrane is down on two thirds of the deck.',
];
const DRAINAGE = ['A: Moving on to the drainage.', 'B: The manhole is 450 mm too high.'];

const listHeadings = ({ agendaItems }) => agendaItems.map(({ heading }) => heading);

test('each topic gets a short heading', async () => {
  expect(listHeadings(await draftDialogue([...ROOF, ...DRAINAGE]))).toEqual(['Roof', 'Drainage']);
});

test('a resumed topic is merged with its first mention', async () => {
  const { agendaItems } = await draftDialogue([
    ...ROOF,
    ...DRAINAGE,
    'A: Back to the roof.',
    'C: Two rooflights arrived cracked.',
  ]);
  expect(agendaItems.map(({ segmentIndexes }) => segmentIndexes)).toEqual([
    [0, 1, 4, 5],
    [2, 3],
  ]);
});

test('small talk is left out', async () => {
  const draft = await draftDialogue([
    'A: Morning all, did you see the match?',
    'B: Terrible game. Any coffee left?',
    ...ROOF,
  ]);
  expect(JSON.stringify(draft.agendaItems)).not.toMatch(/match|game|coffee/i);
});

test('a discussion in which no sentence stands alone still yields an agenda item', async () => {
  const draft = await draftDialogue([
    'A: Would the cladding be cheaper that way?',
    'B: It might be, if the cladding were thinner.',
    'C: Would the cladding last, though?',
  ]);
  expect(draft.agendaItems.map(({ body }) => body)).toEqual(['Discussed: cladding.']);
});

test('what was said is filed under the standing agenda, in its order', async () => {
  const draft = await draftDialogue(
    [...ROOF, 'A: Next, accidents.', 'C: One near miss with a ladder on Monday.'],
    {
      standingAgenda: ['Health and safety', 'Costs', 'Roof works'],
    },
  );
  expect(listHeadings(draft)).toEqual(['Health and safety', 'Roof works']);
});

test.each([
  [
    'a figure and its unit',
    'B: The manhole is 450 mm too high.',
    'The manhole is 450 mm too high.',
  ],
  [
    'a negation',
    "C: Well, the outlet isn't connected to the downpipe.",
    'The outlet is not connected to the downpipe.',
  ],
  [
    'a condition',
    'C: The deck holds water when the outlet is blocked.',
    'The deck holds water when the outlet is blocked.',
  ],
])('a report keeps %s', async (_, turn, expected) => {
  expect((await draftDialogue([turn])).agendaItems[0].body).toBe(expected);
});

test('a report is in the third person', async () => {
  const { agendaItems } = await draftDialogue([
    "C: Yeah, so we've laid 200 square metres of membrane.",
  ]);
  expect(agendaItems[0].body).toBe('Norbeck Roofing has laid 200 square metres of membrane.');
});

test('a German report is in the third person', async () => {
  const { agendaItems } = await draftGermanDialogue([
    'C: Also, wir haben 200 Quadratmeter Dämmung verlegt.',
  ]);
  expect(agendaItems[0].body).toBe('Norbeck Roofing hat 200 Quadratmeter Dämmung verlegt.');
});

test('a notice of extra cost names who gave it', async () => {
  const { agendaItems } = await draftDialogue([
    ...ROOF,
    'C: The second outlet is a variation, and it means extra cost.',
  ]);
  expect(agendaItems[0].body).toContain(
    'Pia Lindqvist gave notice that the second outlet is a variation',
  );
});

test('Bedenken name who raised them', async () => {
  const { agendaItems } = await draftGermanDialogue([
    'A: Zum Dach.',
    'C: Ich melde Bedenken gegen das geringe Gefälle an.',
  ]);
  expect(agendaItems[0].body).toBe('Pia Lindqvist meldet Bedenken gegen das geringe Gefälle an.');
});

test('an assent with a condition is reported as a condition', async () => {
  const { agendaItems } = await draftDialogue([
    ...ROOF,
    'B: We could take the flue through the roof.',
    "C: That works for me, as long as it's clear of the valley.",
  ]);
  expect(agendaItems[0].body).toMatch(/Pia Lindqvist.*as long as it is clear of the valley/);
});

test('a figure that its speaker corrects is reported in its last form', async () => {
  const { agendaItems } = await draftDialogue([
    'C: There are five, no, sorry, four cracked panes in the atrium.',
  ]);
  expect(agendaItems[0].body).toBe('There are four cracked panes in the atrium.');
});
