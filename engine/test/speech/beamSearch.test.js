import { expect, test } from 'vitest';
import { convertMeeting, createAudio, getFixturePath } from '../support/audioFixtures.js';
import { setUpEngine } from '../support/testEngine.js';

const transcribeFiles = setUpEngine();

/** Returns the model's own words, before any correction. */
async function recognizeText(filePath, meeting) {
  const { transcript } = await transcribeFiles([filePath], {
    meeting: { language: 'en', ...meeting },
  });
  return transcript.map(({ text, recognizedText = text }) => recognizedText).join(' ');
}

const cutMeeting = (startSec, endSec) =>
  convertMeeting('turn.wav', ['-ss', String(startSec), '-to', String(endSec)]);

test('a trade word wins over a common word that sounds like it', async () => {
  // Greedy decoding gives "brown tails".
  expect(await recognizeText(await cutMeeting(16.5, 22.2))).toContain('brown tiles');
});

test("a firm gets the spelling of the meeting's attendees", async () => {
  const filePath = await createAudio('start.wav', [
    '-i',
    getFixturePath('acceptance.opus'),
    '-t',
    '7',
  ]);
  const attendees = [{ name: 'Zoë Łukasik', company: 'Millar Decorating' }];
  expect(await recognizeText(filePath, { attendees })).toMatch(/millar/i);
});

test('glossary terms that are not spoken change no word', async () => {
  const filePath = await cutMeeting(9.5, 16.5);
  const glossary = ['Rooflite', 'Fridley', 'Prepaire', 'Yeadon'];
  expect(await recognizeText(filePath, { glossary })).toBe(await recognizeText(filePath));
});

test('a number of one word is not replaced by one of two that sounds like it', async () => {
  const filePath = await createAudio('week.aac', ['-i', getFixturePath('series-week-2.opus')]);
  expect(await recognizeText(filePath)).toContain('twentieth');
});
