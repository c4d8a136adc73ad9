import { expect, test } from 'vitest';
import { draftDialogue } from './draftDialogue.js';

async function listOwners(turns, meeting) {
  const { openItems } = await draftDialogue(turns, meeting);
  return openItems.map(({ owner }) => owner);
}

test('gives the work of their own staff to the speaker', async () => {
  expect(await listOwners(['C: My joiner will replace the hatch tomorrow.'])).toEqual([
    'Pia Lindqvist',
  ]);
});

test('writes the name of a firm without its possessive ending', async () => {
  const turns = [
    "A: The tank is leaking. That's Kestrel Energy's, they need to replace it by Friday.",
  ];
  expect(await listOwners(turns)).toEqual(['Kestrel Energy']);
});

test('gives a task to the speaker who raises it and takes it on', async () => {
  expect(await listOwners(["A: And the crane has got to be booked. I'll handle that."])).toEqual([
    'Nora Quill',
  ]);
});

test('takes no indefinite pronoun for a name', async () => {
  const turns = [
    'C: The cabin is leaning.',
    "A: Somebody's got to level the cabin. Put it on the list.",
  ];
  expect(await listOwners(turns)).toEqual([null]);
});
