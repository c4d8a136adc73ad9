import { expect, test } from 'vitest';
import { draftTurns, listValues } from './draftSections.js';

const draftDiary = (...turns) => draftTurns('site_diary', 'en', turns);

test('a value cites the segment in which it was spoken', async () => {
  const { sectionValues } = await draftDiary(
    'Site diary for Tuesday.',
    'The bricks were delivered.',
  );

  expect(sectionValues).toMatchObject([{ sectionKey: 'deliveries', segmentIndexes: [1] }]);
});

test('a dictated heading collects the sentences after it', async () => {
  expect(listValues(await draftDiary('Deliveries. Sand. Roof tiles.'), 'deliveries')).toEqual([
    'Sand.\nRoof tiles.',
  ]);
});

test('a heading does not reach into the next segment', async () => {
  const draft = await draftDiary('Incidents. None.', 'Blockwork on the first floor.');

  expect(listValues(draft, 'incidents')).toEqual(['None.']);
});

test('a delay is no delivery, although it names one', async () => {
  const { sectionValues } = await draftDiary('The steel delivery was delayed.');

  expect(sectionValues).toMatchObject([{ sectionKey: 'obstructions' }]);
});

test('a site meeting has no section values', async () => {
  expect(await draftTurns('site_meeting', 'en', ['It is six degrees.'])).not.toHaveProperty(
    'sectionValues',
  );
});

test('a transcript without words fills nothing', async () => {
  expect((await draftDiary('')).sectionValues).toEqual([]);
});

test.each([
  'The engineer would not pass the rebar.',
  'Once the scaffold was clear we took the sheeting down.',
  'Four scaffolders from Albers dismantled the loading tower.',
])('"%s" is kept in a text section', async (text) => {
  const { sectionValues } = await draftDiary(text);

  expect(sectionValues.map(({ fieldKey }) => fieldKey)).toContain('text');
});

test.each([
  'I am off to watch the football with Gary.',
  'If the ground were contaminated we would have to redesign the piles.',
])('"%s" stays out of the sections', async (text) => {
  expect((await draftDiary(text)).sectionValues).toEqual([]);
});

test('the cause of a delay is filed with the delay', async () => {
  const draft = await draftDiary(
    'Work done. Kerbs laid.',
    'There is an old tank under the slab. The piling is delayed.',
  );

  expect(listValues(draft, 'obstructions')).toEqual([expect.stringContaining('old tank')]);
});

test.each([
  'Harbour Hotel roof, Tuesday the tenth of March.',
  'I said this morning we would pour the slab regardless.',
  'Ten degrees early on, eighteen this afternoon, breezy but fine for lifting.',
  'Gates opened at seven and I locked up at six.',
])('"%s" stays out of the text sections', async (text) => {
  const { sectionValues } = await draftDiary(text);

  expect(sectionValues.map(({ fieldKey }) => fieldKey)).not.toContain('text');
});

test('a number that is read digit by digit is written as one', async () => {
  const draft = await draftDiary('Lintels delivered, hang on, ticket four four seven two.');

  expect(listValues(draft, 'deliveries')).toEqual(['Lintels delivered, ticket 4472.']);
});

test('a diary that names its own weekday keeps its figures on another day', async () => {
  const draft = await draftDiary('Mill Lane, Monday, four roofers.');

  expect(listValues(draft, 'workforce')).toEqual(['Roofers', '4']);
});
