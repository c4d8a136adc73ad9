import { expect, test } from 'vitest';
import { parseTranscript } from '../../src/minutes/analyzeTranscript.js';
import { joinTokens } from '../../src/minutes/text/tokens.js';

async function parseSegment(segment) {
  const { sentences } = await parseTranscript(
    [{ speaker: 'Speaker 1', startSec: 0, endSec: 5, ...segment }],
    { language: 'en', heldAt: '2026-03-10T09:00:00Z' },
  );
  return sentences.map(({ tokens, isQuestion }) => ({ text: joinTokens(tokens), isQuestion }));
}

const parseRecognizedText = (text) => parseSegment({ text, isUnderstood: true });

test.each([
  ['a comma', 'The gutter is leaking again, I will seal it tomorrow.'],
  ['nothing', 'The gutter is leaking again I will seal it tomorrow.'],
])('two recognised sentences with %s between them are split', async (_, text) => {
  expect(await parseRecognizedText(text)).toMatchObject([
    { text: 'The gutter is leaking again' },
    { text: 'I will seal it tomorrow' },
  ]);
});

test('a comma in typed text ends no sentence', async () => {
  const text = 'The gutter is leaking again, I will seal it tomorrow.';
  expect(await parseSegment({ text })).toHaveLength(1);
});

test.each([
  'If the client agrees, we will replace the gutter.',
  'We will replace the gutter, if the client agrees.',
])('a condition stays with what it limits in "%s"', async (text) => {
  expect(await parseRecognizedText(text)).toHaveLength(1);
});

test('a recognised question needs no question mark', async () => {
  const [sentence] = await parseRecognizedText('Can you seal the gutter.');
  expect(sentence.isQuestion).toBe(true);
});
