import { expect, test } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

test('a topic that nobody announces is named by its trade', async () => {
  const { agendaItems } = await draftDialogue([
    'A: We had one near miss with a ladder on Monday.',
    'A: There were no accidents, and six inductions were held.',
  ]);
  expect(agendaItems).toMatchObject([{ heading: 'Health and safety' }]);
});

test('a German compound counts for the trade of its first part', async () => {
  const { agendaItems } = await draftGermanDialogue([
    'C: Die Estrichfeuchte liegt noch bei drei Prozent.',
    'C: Die Estrichfugen sind alle geschnitten.',
  ]);
  expect(agendaItems).toMatchObject([{ heading: 'Estrich' }]);
});

test('an announced place is followed by the trade that is discussed there', async () => {
  const { agendaItems } = await draftDialogue([
    'A: Moving on to the east wing.',
    'C: The screed is laid in all six rooms.',
    'C: The hygrometer shows 82 per cent in the screed.',
  ]);
  expect(agendaItems).toMatchObject([{ heading: 'East wing: screed' }]);
});
