import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { sumDurationSec } from '../../src/speech/checkpoints.js';
import {
  convertMeeting,
  MEETING_PATH,
  MEETING_SCRIPT,
  writeTestFile,
} from '../support/audioFixtures.js';
import { computeMeetingErrorRate, setUpEngine } from '../support/testEngine.js';

const transcribeFiles = setUpEngine();

function createCheckpointStore() {
  const checkpoints = [];
  const onCheckpoint = (checkpoint) => checkpoints.push(JSON.parse(JSON.stringify(checkpoint)));
  return { checkpoints, onCheckpoint };
}

async function truncateFile(filePath, fraction) {
  const bytes = await readFile(filePath);
  return writeTestFile('partial', bytes.subarray(0, Math.floor(bytes.length * fraction)));
}

async function splitMeeting() {
  const splitSec = String(MEETING_SCRIPT.turns[9].start);
  return [
    await convertMeeting('first.aac', ['-t', splitSec]),
    await convertMeeting('second.aac', ['-ss', splitSec]),
  ];
}

test.each(['aac', 'webm'])(
  'a .%s recording that is transcribed incrementally has a complete transcript',
  async (extension) => {
    const filePath = await convertMeeting(`audio.${extension}`);
    const store = createCheckpointStore();
    await transcribeFiles([await truncateFile(filePath, 0.7)], { ...store, isComplete: false });
    expect(store.checkpoints).toHaveLength(1);

    const { transcript } = await transcribeFiles([filePath], store);
    expect(computeMeetingErrorRate(transcript)).toBeLessThan(0.1);
  },
);

test('maxDurationSec stops the work before that position', async () => {
  const store = createCheckpointStore();
  expect(await transcribeFiles([MEETING_PATH], { ...store, maxDurationSec: 30 })).toBeNull();
  expect(sumDurationSec(store.checkpoints)).toBeLessThanOrEqual(30);
});

test('an aborted job resumes without repeating a batch', async () => {
  const store = createCheckpointStore();
  const controller = new AbortController();
  const request = { ...store, signal: controller.signal, onProgress: () => controller.abort() };
  await expect(transcribeFiles([MEETING_PATH], request)).rejects.toMatchObject({
    name: 'AbortError',
  });

  await transcribeFiles([MEETING_PATH], store);
  expect(store.checkpoints.filter(({ startSample }) => startSample === 0)).toHaveLength(1);
});

test('a batch that was saved twice counts once', async () => {
  const store = createCheckpointStore();
  const expected = await transcribeFiles([MEETING_PATH], store);
  const checkpoints = store.checkpoints.flatMap((checkpoint) => [checkpoint, checkpoint]);
  const actual = await transcribeFiles([MEETING_PATH], { checkpoints });
  expect(actual.transcript).toEqual(expected.transcript);
});

test('checkpoints made under the wrong language are not used', async () => {
  const models = { voiceActivity: 'silero-v5', speech: 'whisper-turbo', speakerEmbedding: 'mfcc' };
  const checkpoints = [
    { models, partIndex: 0, startSample: 0, endSample: 400_000, levels: [], turns: [] },
  ];
  const { transcript } = await transcribeFiles([MEETING_PATH], { checkpoints });
  expect(computeMeetingErrorRate(transcript)).toBeLessThan(0.1);
});

test('segment times are continuous across parts', async () => {
  const { transcript } = await transcribeFiles(await splitMeeting());
  expect(Math.abs(transcript.at(-1).endSec - MEETING_SCRIPT.turns.at(-1).end)).toBeLessThan(1);
});

test('a part that grows after a later one has arrived loses nothing', async () => {
  const [firstPath, secondPath] = await splitMeeting();
  const store = createCheckpointStore();
  await transcribeFiles([await truncateFile(firstPath, 0.8), secondPath], {
    ...store,
    isComplete: false,
  });
  const { transcript } = await transcribeFiles([firstPath, secondPath], store);
  expect(computeMeetingErrorRate(transcript)).toBeLessThan(0.1);
});
