import { expect, test } from 'vitest';
import { listDecisions } from './listDecisions.js';

test('a bare choice is led by the heading of its topic', async () => {
  const turns = [
    'A: Next item, the heating.',
    'B: Air source or ground source. The paddock is solid granite.',
    'C: That would cost a fortune to dig.',
    'B: The floor pipes work with either.',
    'A: Air source, then.',
    'C: Agreed.',
  ];
  expect(await listDecisions('en', turns)).toEqual(['Heating: Air source was agreed']);
});

test('a choice stays together with its detail', async () => {
  const turns = [
    'A: How do we keep the dust out of the shop?',
    'C: Plastic sheet, floor to ceiling.',
    'A: Agreed.',
  ];
  expect(await listDecisions('en', turns)).toEqual(['Dust: Plastic sheet, floor to ceiling']);
});

test('a whole statement takes no label from an earlier question', async () => {
  const turns = [
    'A: Does the compressor run?',
    'C: Yes.',
    "B: Then we'll grant practical completion of the building today, subject to the defects.",
    'A: Agreed.',
  ];
  expect((await listDecisions('en', turns))[0]).toMatch(/^Practical completion/);
});
