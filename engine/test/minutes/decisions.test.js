import { expect, test } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

const listTexts = ({ decisions }) => decisions.map(({ text }) => text);

test('a proposal that is agreed becomes a decision', async () => {
  const draft = await draftDialogue([
    'C: We could move the hoist to the east gable.',
    'A: Agreed, do that.',
  ]);
  expect(listTexts(draft)).toEqual(['The hoist will be moved to the east gable']);
});

test('a proposal that was put as a question is written as a statement', async () => {
  const draft = await draftDialogue([
    'B: Could the downpipe run inside the column?',
    "A: Yes, agreed, let's do that.",
  ]);
  expect(listTexts(draft)).toEqual(['The downpipe will run inside the column']);
});

test('a bare choice is given its subject', async () => {
  const draft = await draftDialogue([
    'A: Next, the entrance doors. Oak or steel?',
    "B: We're going with oak.",
  ]);
  expect(listTexts(draft)).toEqual([
    expect.stringMatching(
      /^(?:Oak was chosen for the entrance doors|Entrance doors: Oak was chosen)$/,
    ),
  ]);
});

test('a German decision loses its preamble', async () => {
  const draft = await draftGermanDialogue([
    'A: Gut, wir halten fest: Die Haustür wird in Eiche ausgeführt.',
  ]);
  expect(listTexts(draft)).toEqual(['Die Haustür wird in Eiche ausgeführt']);
});

test('a decision keeps its negation', async () => {
  const draft = await draftDialogue(["A: So it's agreed, we will not paint the basement walls."]);
  expect(listTexts(draft)).toEqual(['The basement walls will not be painted']);
});

test('a reversed decision counts in its last form', async () => {
  const draft = await draftDialogue([
    "A: Right, the canopy. We're going with a glass canopy, that's decided.",
    'A: Moving on to the car park.',
    'C: The kerbs are laid along the north edge.',
    'B: Sorry, the glass canopy is too heavy for that wall.',
    "A: Then scrap the glass. We're going with a zinc canopy instead.",
  ]);
  expect(listTexts(draft)).toEqual(['There will be a zinc canopy']);
});

test('a contested point is no decision', async () => {
  const draft = await draftDialogue([
    "A: So we'll go with the thinner insulation.",
    "B: No, I don't agree with that, I object.",
    "A: Then it's still open, we'll come back to it.",
  ]);
  expect(draft.decisions).toEqual([]);
});

test('of two proposals, only the accepted one is a decision', async () => {
  const draft = await draftDialogue([
    'C: Could we run the pipe through the beam?',
    'B: No, not a chance.',
    'C: Then could we take the pipe under the beam?',
    "B: Yes, that's fine by me.",
  ]);
  expect(listTexts(draft)).toEqual(['The pipe will be taken under the beam']);
});

const QUESTIONED_PROPOSAL = [
  "C: I'd suggest we move the hoist to the east gable.",
  'A: Would the lorries still get past?',
  "C: There's four metres to spare.",
  "A: Then that's fine by me, go ahead.",
];

test('assent counts although questions came before it', async () => {
  const draft = await draftDialogue(QUESTIONED_PROPOSAL);
  expect(listTexts(draft)).toEqual(['The hoist will be moved to the east gable']);
});

test('a decision cites its proposal and assent, and not the talk between them', async () => {
  const { decisions } = await draftDialogue(QUESTIONED_PROPOSAL);
  expect(decisions[0].segmentIndexes).toEqual([0, 3]);
});

test('a proposal and its restatement are one decision', async () => {
  const draft = await draftDialogue([
    'C: Could we fit drop seals to the bedroom doors?',
    "B: Yes, I'm happy with that.",
    'A: Right, drop seals it is.',
  ]);
  expect(listTexts(draft)).toEqual(['Drop seals will be fitted to the bedroom doors']);
});

test('a decision that is taken back without naming it counts in its last form', async () => {
  const draft = await draftDialogue([
    'A: Okay, so the generator stays in the basement.',
    'A: Moving on to the car park.',
    'C: The kerbs are laid along the north edge.',
    'B: I have just heard that the insurers will not cover fuel indoors.',
    'A: Right, forget what we said earlier. The generator goes in the yard, that is decided.',
  ]);
  expect(listTexts(draft)).toEqual(['The generator goes in the yard']);
});

test('a decision that is repeated with another figure has the last one', async () => {
  const draft = await draftDialogue([
    "A: So the ramp will be 1200 wide, that's decided.",
    'A: Moving on to the car park.',
    'C: The kerbs are laid along the north edge.',
    'B: Sorry, two wheelchairs have to pass on that ramp.',
    "A: Then the ramp will be 1800 wide, that's final.",
  ]);
  expect(listTexts(draft)).toEqual(['The ramp will be 1800 wide']);
});
