import { expect, test } from 'vitest';
import { draftTurns } from './draftSections.js';

const draftInspection = (language, ...turns) => draftTurns('acceptance', language, turns);

test('a defect is located in the room that was named last', async () => {
  const { openItems } = await draftInspection(
    'en',
    'We are in the first floor bathroom.',
    'The mirror is cracked.',
  );

  expect(openItems).toMatchObject([{ location: 'First floor bathroom' }]);
});

test('a defect has no location where none was named', async () => {
  const { openItems } = await draftInspection('en', 'The mirror is cracked.');

  expect(openItems.map(({ location }) => location)).toEqual([undefined]);
});

test('the deadline for all defects applies to each', async () => {
  const { openItems } = await draftInspection(
    'de',
    'In der Küche ist die Arbeitsplatte verkratzt.',
    'Im Flur fehlt eine Sockelleiste.',
    'Alle Mängel sind bis zum zwanzigsten März zu beseitigen.',
  );

  expect(openItems.filter(({ location }) => location)).toMatchObject([
    { location: 'Küche', dueDate: '2026-03-20' },
    { location: 'Flur', dueDate: '2026-03-20' },
  ]);
});

test('a finding that is dismissed is no defect', async () => {
  const { openItems } = await draftInspection(
    'en',
    'The floor is uneven.',
    'That is within tolerance.',
  );

  expect(openItems).toEqual([]);
});

test('a defect that nobody takes on belongs to the contractor', async () => {
  const { openItems } = await draftInspection(
    'en',
    'The contractor is Hale Roofing.',
    'The mirror is cracked.',
  );

  expect(openItems).toMatchObject([{ owner: 'Hale Roofing' }]);
});

test.each([
  ['en', ['The blind, it is torn, look.'], 'The blind is torn'],
  ['en', ['The handrail. It is loose.'], 'The handrail is loose'],
  ['en', ['There is no cover on the isolator.'], 'There is no cover on the isolator'],
  ['de', ['Die Abdeckung, die ist verbeult.'], 'Die Abdeckung ist verbeult'],
  ['de', ['Der Handlauf. Der fehlt.'], 'Der Handlauf fehlt'],
])('in %s, %j is listed as "%s"', async (language, turns, title) => {
  expect((await draftInspection(language, ...turns)).openItems).toMatchObject([{ title }]);
});

test.each([
  ['en', 'The tap was dripping last week.'],
  ['en', 'My phone is broken.'],
  ['de', 'Das Fallrohr war letzte Woche undicht.'],
])('in %s, "%s" is no defect', async (language, text) => {
  expect((await draftInspection(language, text)).openItems).toEqual([]);
});

test('a reply that explains a defect adds no second one', async () => {
  const { openItems } = await draftInspection(
    'de',
    ['A', 'Die Trennwand wackelt.'],
    ['B', 'Ja, der Fuß ist lose.'],
  );

  expect(openItems).toHaveLength(1);
});

test('two defects in a row are both listed', async () => {
  const { openItems } = await draftInspection(
    'en',
    'The mirror is cracked. And the socket is loose.',
  );

  expect(openItems).toHaveLength(2);
});

test('the dismissal of a later finding keeps the defect before it', async () => {
  const { openItems } = await draftInspection(
    'en',
    ['A', 'The mirror is cracked.'],
    ['B', 'Is that a stain?'],
    ['A', 'It wipes off.'],
  );

  expect(openItems).toMatchObject([{ title: 'The mirror is cracked' }]);
});

test.each([
  ['Through to the corridor.', 'The door to the kitchen is scratched.'],
  ['Through to the corridor. My brother has a garage like yours.', 'The door is scratched.'],
])('after "%s", "%s" is located in the corridor', async (...turns) => {
  const { openItems } = await draftInspection('en', ...turns);

  expect(openItems).toMatchObject([{ location: 'Corridor' }]);
});

test('a promise to remedy a defect adds no second one', async () => {
  const { openItems } = await draftInspection(
    'en',
    ['A', 'There is a crack in the wall above the window.'],
    ['B', 'We will repair the crack by Friday.'],
  );

  expect(openItems).toHaveLength(1);
});

test.each([
  ['en', 'The mirror is cracked', "I'll order the skip by Friday.", /skip/],
  ['de', 'Der Spiegel hat einen Riss', 'Ich bestelle den Container bis Freitag.', /Container/],
])(
  'in %s, an unrelated task after a defect keeps its own line and date',
  async (language, defect, task, expected) => {
    const { openItems } = await draftInspection(language, ['A', `${defect}.`], ['B', task]);

    expect(openItems).toMatchObject([
      { title: defect, dueDate: null },
      { title: expect.stringMatching(expected), dueDate: '2026-03-13' },
    ]);
  },
);
