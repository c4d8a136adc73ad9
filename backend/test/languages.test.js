import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDirectory, removeDirectory } from '../src/core/localFiles.js';
import { createGuest, sendRequest } from './support/apiClient.js';
import { createSpeechAudio, submitRecording, waitForStatus } from './support/recordings.js';
import { useTestServer } from './support/useTestServer.js';

// The API runs as on a machine of its own, which has no model.
const emptyDirectory = await createTemporaryDirectory();
const server = useTestServer({ hasWorker: false, settings: { MODEL_DIRECTORY: emptyDirectory } });
let guest;
let recording;

beforeAll(async () => {
  guest = await createGuest(server);
  recording = await submitRecording(guest, [createSpeechAudio()]);
});
afterAll(() => removeDirectory(emptyDirectory));

test('a language without a model is not among the capabilities', async () => {
  expect((await sendRequest(server, 'GET', '/capabilities')).body.languages).toEqual([]);
});

test('a recording in a language without a model waits', async () => {
  expect(recording.response.errorCode).toBe('LANGUAGE_UNAVAILABLE');
  expect((await guest.getMinutes(recording.minutesId)).status).toBe('recorded');
});

test('a recording that waits for a model is not charged', async () => {
  expect(await guest.getBalance()).toBe(30);
});

test('the recording is processed once a worker has the model', async () => {
  await server.startProcess('worker', { MODEL_DIRECTORY: process.env.MODEL_DIRECTORY ?? '' });
  await waitForStatus(guest, recording.minutesId, 'ready');
  expect(await guest.getBalance()).toBe(29);
});
