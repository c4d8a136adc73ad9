import { expect, test } from 'vitest';
import { correctTerms } from '../../src/speech/correctTerms.js';

const MEETING = {
  language: 'en',
  glossary: ['drainage', 'anthracite', 'soffit', 'Block A', 'fire door', 'screed', 'C++ (old)'],
  attendees: [
    { name: 'Gary Walcott', company: 'Hale Roofing' },
    { name: 'Peter Lane', company: null },
    { name: 'Harry' },
  ],
};
const GERMAN_MEETING = { language: 'de', glossary: ['Bewehrung', 'Dichtung', 'Estrich'] };

async function correctSegment(text, meeting = MEETING) {
  const [segment] = await correctTerms([{ text }], meeting);
  return segment;
}

test.each([
  ['Send the brainage drawing.', 'Send the drainage drawing.'],
  ['Ask walcott in the lane.', 'Ask Walcott in the lane.'],
  ['Ask Walcot, please.', 'Ask Walcott, please.'],
  ["That is Wallcott's job.", "That is Walcott's job."],
  ['Call hail roofing today.', 'Call Hale Roofing today.'],
  ['Frames in an thrasite grey.', 'Frames in anthracite grey.'],
])('corrects "%s", and keeps the recognized text', async (recognizedText, text) => {
  expect(await correctSegment(recognizedText)).toEqual({ text, recognizedText });
});

test.each([
  'Can you carry the screen?',
  'Barry is in Block B.',
  'The soffits and the fire doors are in.',
  'Peter came late.',
  'There is no anthracite left.',
  'The whole roofing job needs a drainage plan.',
  'Is a soffit in anthracite a problem?',
  '',
])('does not change "%s"', async (text) => {
  expect(await correctSegment(text)).toEqual({ text });
});

test('corrects a German word that sounds like a term', async () => {
  const { text } = await correctSegment('Die Bewährung fehlt.', GERMAN_MEETING);
  expect(text).toBe('Die Bewehrung fehlt.');
});

test('does not change similar or inflected German words', async () => {
  const text = 'Die Richtung des Estrichs und die Dichtungen.';
  expect(await correctSegment(text, GERMAN_MEETING)).toEqual({ text });
});
