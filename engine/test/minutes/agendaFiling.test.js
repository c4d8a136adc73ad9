import { expect, test } from 'vitest';
import { draftDialogue } from './draftDialogue.js';

const TOPICS = [
  "A: Let's start with the roof.",
  'C: The membrane is down on two thirds of the deck.',
  'C: The membrane is torn in two places.',
  'A: Moving on to the drainage.',
  'B: The manhole is 450 mm too high.',
  'B: The drain to the manhole passed its test.',
];

const getFirstItemHeading = ({ agendaItems, openItems }) =>
  agendaItems[openItems[0].agendaItemIndex].heading;

test('a task from the closing words is filed under the topic that it is about', async () => {
  const draft = await draftDialogue([...TOPICS, "C: I'll patch the membrane by Friday."]);
  expect(getFirstItemHeading(draft)).toBe('Roof');
});

test('a task that names no earlier topic stays where it was spoken', async () => {
  const draft = await draftDialogue([...TOPICS, "B: I'll lower the manhole by Friday."]);
  expect(getFirstItemHeading(draft)).toBe('Drainage');
});

test('places that differ only in their number are separate agenda items', async () => {
  const { agendaItems } = await draftDialogue([
    'A: Plot one.',
    'A: The kitchen door is scratched.',
    'A: Plot two.',
    'A: The bedroom window is cracked.',
  ]);
  expect(agendaItems).toMatchObject([{ heading: 'Plot 1' }, { heading: 'Plot 2' }]);
});

test('an agenda item does not cite the small talk after it', async () => {
  const { agendaItems } = await draftDialogue([
    ...TOPICS,
    'A: Thanks everyone, any coffee left?',
    'C: Cheers, bye.',
  ]);
  expect(agendaItems.at(-1).segmentIndexes).toEqual([3, 4, 5]);
});

test('an update is not reported under a topic that it has nothing to do with', async () => {
  const { agendaItems } = await draftDialogue(
    [
      ...TOPICS.slice(0, 2),
      'B: I issued the ironmongery schedule on Friday, so that is done.',
      ...TOPICS.slice(2),
    ],
    { previousOpenItems: [{ number: '4.1', title: 'Issue the ironmongery schedule' }] },
  );
  const reportingItem = agendaItems.find(({ body }) => body.includes('4.1'));
  expect(reportingItem.heading).toBe('Items from earlier meetings');
});
