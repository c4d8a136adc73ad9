import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { measureAudio } from '@chalkline/engine/audio/measureAudio';
import { expect, test } from 'vitest';
import { withTemporaryDirectory } from '../src/core/localFiles.js';
import { createGuest, sendRequest } from './support/apiClient.js';
import {
  createSilentAudio,
  SPEECH_PATH,
  submitRecording,
  uploadRecording,
} from './support/recordings.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer({ hasWorker: false });
const audio = createSilentAudio(10);
const truncatedAudio = audio.subarray(0, -3);

const fetchAudio = (path, headers) => sendRequest(server, 'GET', path, { headers });

async function createLink(parts = [audio]) {
  const guest = await createGuest(server);
  const { recordingId } = await submitRecording(guest, parts);
  const { body } = await guest.sendRequest('GET', `/recordings/${recordingId}/audio-link`);
  return { guest, recordingId, path: body.path };
}

function measureBytes(bytes) {
  return withTemporaryDirectory(async (directory) => {
    const path = join(directory, 'audio');
    await writeFile(path, bytes);
    return (await measureAudio([{ path }])).durationSec;
  });
}

test.each([
  ['one ADTS part that was truncated', [truncatedAudio]],
  ['three ADTS parts', [truncatedAudio, audio, audio]],
  ['an imported Opus file', [await readFile(SPEECH_PATH)]],
])('%s plays as one file of the measured duration', async (_description, parts) => {
  const { guest, recordingId, path } = await createLink(parts);
  const { measuredDurationSec } = await guest.findRecord('recording', recordingId);
  expect(await measureBytes((await fetchAudio(path)).body)).toBeCloseTo(measuredDurationSec, 0);
});

test('a Range request returns only that range', async () => {
  const { path } = await createLink();
  const { body: allBytes } = await fetchAudio(path);
  const response = await fetchAudio(path, { range: 'bytes=10-19' });
  expect(response).toMatchObject({ status: 206, body: allBytes.subarray(10, 20) });
  expect(response.headers.get('content-range')).toBe(`bytes 10-19/${allBytes.length}`);
});

test('a range past the end is refused', async () => {
  const { path } = await createLink();
  expect((await fetchAudio(path, { range: 'bytes=99999999-' })).status).toBe(416);
});

test('an unfinished recording has no link', async () => {
  const guest = await createGuest(server);
  const { recordingId } = await uploadRecording(guest, [audio]);
  expect((await guest.sendRequest('GET', `/recordings/${recordingId}/audio-link`)).errorCode).toBe(
    'UPLOAD_INCOMPLETE',
  );
});

test("a link's token opens no other recording", async () => {
  const { guest, recordingId, path } = await createLink();
  const otherRecording = await submitRecording(guest, [audio]);
  expect((await fetchAudio(path.replace(recordingId, otherRecording.recordingId))).status).toBe(
    401,
  );
});

test("a link's token is not an access token", async () => {
  const { path } = await createLink();
  const headers = { authorization: `Bearer ${path.split('token=')[1]}` };
  expect((await sendRequest(server, 'GET', '/credit', { headers })).status).toBe(401);
});

test('a link ends with its session', async () => {
  const { guest, path } = await createLink();
  await guest.sendRequest('POST', '/auth/sign-out', { refreshToken: guest.session.refreshToken });
  expect((await fetchAudio(path)).status).toBe(401);
});

test('a link to a deleted recording returns AUDIO_DELETED', async () => {
  const { guest, recordingId, path } = await createLink();
  await guest.deleteRecord('recording', recordingId);
  expect((await fetchAudio(path)).errorCode).toBe('AUDIO_DELETED');
});
