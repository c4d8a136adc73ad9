import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { readBatches } from '../../src/audio/readBatches.js';
import { computeRms, SAMPLE_RATE } from '../../src/audio/samples.js';
import { convertMeeting, MEETING_PATH } from '../support/audioFixtures.js';

function listBatches(filePath, options = {}) {
  return Readable.from(readBatches(filePath, options)).toArray();
}

function getEndSec(batches) {
  return (batches.at(-1).startSample + batches.at(-1).samples.length) / SAMPLE_RATE;
}

test('batches hold every sample once', async () => {
  const batches = await listBatches(await convertMeeting('audio.wav', ['-t', '50']));
  expect(batches.reduce((sum, { samples }) => sum + samples.length, 0)).toBe(50 * SAMPLE_RATE);
});

test('a batch ends in a pause', async () => {
  const [{ samples }] = await listBatches(MEETING_PATH);
  expect(computeRms(samples.subarray(-SAMPLE_RATE / 10))).toBeLessThan(computeRms(samples) / 30);
});

test('the remainder of a growing file is not yielded', async () => {
  const filePath = await convertMeeting('audio.aac', ['-t', '30']);
  expect(await listBatches(filePath, { isComplete: false })).toHaveLength(1);
});

test.each(['aac', 'webm', 'm4a', 'mp3'])(
  'resuming a .%s file neither skips nor repeats audio',
  async (extension) => {
    const filePath = await convertMeeting(`audio.${extension}`);
    const batches = await listBatches(filePath);
    const resumed = await listBatches(filePath, { startSample: batches[1].startSample });
    expect(getEndSec(resumed)).toBeCloseTo(getEndSec(batches), 1);
  },
);
