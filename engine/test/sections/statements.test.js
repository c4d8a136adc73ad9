import { expect, test } from 'vitest';
import { listSectionFigures } from '../../src/evaluation/sections/formatSectionReport.js';
import { scoreSections } from '../../src/evaluation/sections/scoreSections.js';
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

test('the evaluation counts a figure without a label as invented', async () => {
  const draft = await draftDiary('Between two and nine degrees.');
  const sections = scoreSections(draft, { weather: { minTemperature: 2 } }, 'site_diary');

  expect(listSectionFigures([{ sections }])).toEqual([
    'temperatures   1 of 1 in the right field  wrong 0  invented 1',
  ]);
});
