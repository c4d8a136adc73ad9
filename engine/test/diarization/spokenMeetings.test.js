import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import {
  convertMeeting,
  createAudio,
  getFixturePath,
  MEETING_SCRIPT,
} from '../support/audioFixtures.js';
import { setUpEngine } from '../support/testEngine.js';

const transcribeFiles = setUpEngine();

function findSpeaker(transcript, { start, end }) {
  const middleSec = (start + end) / 2;
  return transcript.find(({ startSec, endSec }) => startSec <= middleSec && middleSec <= endSec)
    ?.speaker;
}

test.each([
  ['three speakers', 'site-meeting'],
  ['six speakers with short replies', 'six-speakers'],
])('every turn of %s has its own speaker', async (_, name) => {
  const { turns } = JSON.parse(await readFile(getFixturePath(`${name}.json`)));
  const { transcript } = await transcribeFiles([getFixturePath(`${name}.opus`)]);
  const expected = turns.map(({ speaker }) => speaker.replace('S', 'Speaker '));
  expect(turns.map((turn) => findSpeaker(transcript, turn))).toEqual(expected);
});

test('one person dictating is one speaker', async () => {
  const ranges = MEETING_SCRIPT.turns
    .filter(({ speaker }) => speaker === 'S1')
    .map(({ start, end }) => `between(t,${start},${end})`);
  const filter = `aselect='${ranges.join('+')}',asetpts=N/SR/TB`;
  const { transcript } = await transcribeFiles([
    await convertMeeting('diary.wav', ['-af', filter]),
  ]);
  expect(new Set(transcript.map(({ speaker }) => speaker))).toEqual(new Set(['Speaker 1']));
});

test('audio that is played four times adds no speaker', async () => {
  const excerptPath = await convertMeeting('excerpt.wav', ['-t', '22']);
  const filePath = await createAudio('looped.wav', ['-stream_loop', '3', '-i', excerptPath]);
  const { transcript } = await transcribeFiles([filePath]);
  expect(new Set(transcript.map(({ speaker }) => speaker)).size).toBe(3);
});
