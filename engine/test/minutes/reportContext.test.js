import { expect, test } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';
import { joinBodies } from './draftReport.js';

test("a denial of another speaker's figure is not reported as a fact of its own", async () => {
  const draft = await draftDialogue([
    'A: How long is the new drain, fifty metres?',
    'C: The whole field is not fifty metres.',
    'A: The manhole by the gate is cracked.',
  ]);
  expect(joinBodies(draft)).toBe('The manhole by the gate is cracked.');
});

test('a moved due date is in its open item, and not in the report', async () => {
  const draft = await draftDialogue([
    "C: I'll send the saw cut plan on Monday.",
    'B: The yard gate is broken.',
    'C: Sorry, the saw cut plan will be Wednesday.',
  ]);
  expect(joinBodies(draft)).toBe('The yard gate is broken.');
});

test('a speaker who is against a proposal is named', async () => {
  const draft = await draftGermanDialogue([
    'A: Wir könnten die Platten direkt auf die alte Lattung schrauben.',
    'C: Da bin ich dagegen, die Lattung ist morsch.',
  ]);
  expect(joinBodies(draft)).toMatch(/Pia Lindqvist.*dagegen/);
});
