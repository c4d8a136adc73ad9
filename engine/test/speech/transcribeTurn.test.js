import { expect, test, vi } from 'vitest';
import { SAMPLE_RATE } from '../../src/audio/samples.js';
import { isPlausibleText } from '../../src/speech/isPlausibleText.js';
import { transcribeTurn } from '../../src/speech/transcribeTurn.js';

const LOOPING_TEXT = 'We need the the the the the the the';

function transcribeWithDecoder(durationSec, decodeClip) {
  const samples = new Float32Array(durationSec * SAMPLE_RATE).map((_, index) => Math.sin(index));
  samples.fill(0, samples.length / 2 - 2000, samples.length / 2 + 2000);
  const span = { start: 0, clipStart: 0, end: samples.length, clipEnd: samples.length };
  return transcribeTurn(samples, span, decodeClip);
}

test('a looping turn is decoded again in halves', async () => {
  const decodeClip = vi
    .fn()
    .mockResolvedValueOnce(LOOPING_TEXT)
    .mockResolvedValueOnce('We need')
    .mockResolvedValueOnce('the crane.');
  const segments = await transcribeWithDecoder(6, decodeClip);
  expect(segments.map(({ text }) => text)).toEqual(['We need', 'the crane.']);
});

test('a sentence gets its capital, and the word after an abbreviation gets none', async () => {
  const [{ text }] = await transcribeWithDecoder(3, async () => 'Good. we start at 9 a.m. today.');
  expect(text).toBe('Good. We start at 9 a.m. today.');
});

test.each([LOOPING_TEXT, ''])(
  'a turn that always gives "%s" keeps its time and no text',
  async (text) => {
    const segments = await transcribeWithDecoder(3, async () => text);
    expect(segments).toEqual([{ startSec: 0, endSec: 3, text: '' }]);
  },
);

test.each([
  'Thank you. Thank you. Thank you. Thank you.',
  'I will do that now, I will do that now, I will do that now',
  'Hahahahahahahaha',
  '...',
])('"%s" is implausible', (text) => {
  expect(isPlausibleText(text, 5)).toBe(false);
});

test.each(['No, no, no, not Friday.', 'It costs 1000000 pounds.', 'Ja, ja, das prüfen wir.'])(
  '"%s" is plausible',
  (text) => {
    expect(isPlausibleText(text, 2)).toBe(true);
  },
);

test('more text than could be spoken in the clip is implausible', () => {
  expect(isPlausibleText('We agreed to move the manhole towards the road.', 0.5)).toBe(false);
});
