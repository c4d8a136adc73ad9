import { expect, test } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

const listTexts = ({ decisions }) => decisions.map(({ text }) => text);

test('a proposal that is agreed becomes a decision', async () => {
  const draft = await draftDialogue([
    'C: We could move the hoist to the east gable.',
    'A: Agreed, do that.',
  ]);
  expect(listTexts(draft)).toEqual(['Move the hoist to the east gable']);
});

test('a proposal that was put as a question is written as a statement', async () => {
  const draft = await draftDialogue([
    'B: Could the downpipe run inside the column?',
    "A: Yes, agreed, let's do that.",
  ]);
  expect(listTexts(draft)).toEqual(['The downpipe is to run inside the column']);
});

test('a bare choice is given its subject', async () => {
  const draft = await draftDialogue([
    'A: Next, the entrance doors. Oak or steel?',
    "B: We're going with oak.",
  ]);
  expect(listTexts(draft)).toEqual(['Entrance doors: Proceed with oak']);
});

test('a German decision loses its preamble', async () => {
  const draft = await draftGermanDialogue([
    'A: Gut, wir halten fest: Die Haustür wird in Eiche ausgeführt.',
  ]);
  expect(listTexts(draft)).toEqual(['Die Haustür wird in Eiche ausgeführt']);
});

test('a decision keeps its negation', async () => {
  const draft = await draftDialogue(["A: So it's agreed, we will not paint the basement walls."]);
  expect(listTexts(draft)).toEqual([expect.stringMatching(/not paint the basement walls/)]);
});

test('a reversed decision counts in its last form', async () => {
  const draft = await draftDialogue([
    "A: Right, the canopy. We're going with a glass canopy, that's decided.",
    'A: Moving on to the car park.',
    'C: The kerbs are laid along the north edge.',
    'B: Sorry, the glass canopy is too heavy for that wall.',
    "A: Then scrap the glass. We're going with a zinc canopy instead.",
  ]);
  expect(listTexts(draft)).toEqual([expect.stringContaining('zinc canopy')]);
});

test('a contested point is no decision', async () => {
  const draft = await draftDialogue([
    "A: So we'll go with the thinner insulation.",
    "B: No, I don't agree with that, I object.",
    "A: Then it's still open, we'll come back to it.",
  ]);
  expect(draft.decisions).toEqual([]);
});
