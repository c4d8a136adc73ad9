import { expect, test } from 'vitest';
import { correctTerms } from '../../src/speech/correctTerms.js';

async function correctFirstSegment(texts, meeting = {}) {
  const segments = texts.map((text) => ({ text }));
  const [segment] = await correctTerms(segments, { language: 'en', ...meeting });
  return segment;
}

test.each([
  ['a non-word', 'Send the brainage drawing.', 'Send the drainage drawing.'],
  ['a plural', 'Order the balistrades.', 'Order the balustrades.'],
  ['a split word', 'Fix the plaster board.', 'Fix the plasterboard.'],
  ['joined words', 'Hire a cherripicker.', 'Hire a cherry picker.'],
  ['a dictionary word in a collocation', 'Order sealing tiles.', 'Order ceiling tiles.'],
])('corrects %s without a glossary', async (description, recognizedText, text) => {
  expect(await correctFirstSegment([recognizedText])).toEqual({ text, recognizedText });
});

test.each([
  ['a dictionary word without context', 'We had lentil soup.'],
  ['a name', 'Ask Tyler and Mr. Ballard.'],
  ['a name that starts a sentence', 'Ballard will call.'],
  ['a number', 'The mullion costs a million.'],
  ['a negation', 'It is not water, and there are no boards.'],
  ['a negative prefix', 'The rail is ungalvanised.'],
  ['a word into its opposite', 'There is a remobilisation charge.'],
  ['a consonant of a dictionary word', 'Use the side entrance.'],
  ['a derived word', 'The gable is scaffolded.'],
  ['a phrasal verb', 'We hand over on Friday.'],
  ['words on both sides of punctuation', 'After the sealing, tiles go on.'],
  ['one term into another', 'The humidifier is beside the dehumidifier.'],
])('does not change %s', async (description, text) => {
  expect(await correctFirstSegment([text])).toEqual({ text });
});

test('corrects a homophone of a term that the recording has elsewhere', async () => {
  const { text } = await correctFirstSegment(['Replace the censor.', 'Which sensor?']);
  expect(text).toBe('Replace the sensor.');
});

test.each([
  ['an earlier open item', { previousOpenItems: [{ title: 'Deliver the autoclave' }] }],
  ['the standing agenda', { standingAgenda: ['Autoclave'] }],
])('corrects a word of %s', async (description, meeting) => {
  const { text } = await correctFirstSegment(['The ortoclave is here.'], meeting);
  expect(text).toBe('The autoclave is here.');
});

test('does not change a word of the glossary', async () => {
  const text = 'Check the headwell.';
  expect(await correctFirstSegment([text], { glossary: ['headwell'] })).toEqual({ text });
});

test('does not apply English terms to German', async () => {
  const text = 'Wir fragen nach dem mazonine.';
  expect(await correctFirstSegment([text], { language: 'de' })).toEqual({ text });
});
