import { expect, test } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

const listHeadings = ({ agendaItems }) => agendaItems.map(({ heading }) => heading);

test('several matters of one trade are named by the trade', async () => {
  const draft = await draftDialogue([
    'A: We had one near miss with a ladder on Monday.',
    'A: There were no accidents, and six inductions were held.',
  ]);
  expect(listHeadings(draft)).toEqual(['Health and safety']);
});

test('a German compound counts for the trade of its first part', async () => {
  const draft = await draftGermanDialogue([
    'C: Die Estrichfeuchte liegt noch bei drei Prozent.',
    'C: Die Estrichfugen sind alle geschnitten.',
  ]);
  expect(listHeadings(draft)).toEqual(['Estrich']);
});

test('an announced place is followed by the trade that is discussed there', async () => {
  const draft = await draftDialogue([
    'A: Moving on to the east wing.',
    'C: The screed is laid in all six rooms.',
    'C: The hygrometer shows 82 per cent in the screed.',
  ]);
  expect(listHeadings(draft)).toEqual(['East wing: screed']);
});

test('one matter is named by its own words, and not by its trade', async () => {
  const draft = await draftDialogue([
    'C: The valley gutter is leaking at two joints.',
    'B: The valley gutter was only fitted in May.',
  ]);
  expect(listHeadings(draft)).toEqual(['Valley gutter']);
});

test('a German heading is in the nominative, with no article', async () => {
  const draft = await draftGermanDialogue([
    'A: Kommen wir zu den Glaswänden.',
    'C: Die Profile sind seit Montag montiert.',
  ]);
  expect(listHeadings(draft)).toEqual(['Glaswände']);
});

test('a spoken number in a heading is written in digits', async () => {
  const draft = await draftDialogue(['A: Next item: plot seven.']);
  expect(listHeadings(draft)).toEqual(['Plot 7']);
});

test('people are no heading', async () => {
  const draft = await draftDialogue([
    'A: Moving on to the ceiling guys.',
    'C: The ceiling guys have closed the ceiling in six rooms.',
  ]);
  expect(listHeadings(draft)).toEqual([expect.stringMatching(/^Ceilings?$/)]);
});

test('an idiom that opens a topic is no heading', async () => {
  const draft = await draftDialogue([
    'A: Are you going to put me out of my agony?',
    'C: The boiler passed its test on Monday.',
  ]);
  expect(listHeadings(draft)).toEqual(['Boiler']);
});

test('reports on earlier items stand under one standard heading', async () => {
  const draft = await draftDialogue(
    [
      'A: The drainage drawing, Owen?',
      'B: Done, I issued it on Friday.',
      'A: And the roof outlet, Pia?',
      'C: We cleared that yesterday.',
    ],
    {
      previousOpenItems: [
        { number: '1.1', title: 'Issue the drainage drawing', owner: 'Owen Tarrant' },
        { number: '1.2', title: 'Clear the roof outlet', owner: 'Pia Lindqvist' },
      ],
    },
  );
  expect(listHeadings(draft)).toEqual(['Items from earlier meetings']);
});

test('other business keeps the name that the chair gives it', async () => {
  const draft = await draftGermanDialogue([
    'A: Zum Dach.',
    'C: Die Dämmung liegt auf zwei Dritteln der Fläche.',
    'A: Verschiedenes.',
    'B: Der Bauzaun ist an der Zufahrt beschädigt.',
  ]);
  expect(listHeadings(draft)).toEqual(['Dach', 'Verschiedenes']);
});
