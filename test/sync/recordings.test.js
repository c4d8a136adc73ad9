import { MAX_CHUNK_BYTES } from '@chalkline/domain/limits';
import { expect } from 'vitest';
import { getCachedValue } from '../../mobile/src/db/cachedValues.js';
import { getUploadProgress } from '../../mobile/src/db/recordingUploads.js';
import { test, waitUntil } from './support/fixtures.js';
import { createFinishedRecording, createMeeting, startRecording } from './support/records.js';

async function flushOnline(phone) {
  phone.setOnline(true);
  await phone.flushSync();
}

function waitForStatus(phone, minutesId, expectedStatus) {
  return waitUntil(
    async () => (await phone.getRecord('minutes', minutesId)).status === expectedStatus,
  );
}

test('chunks upload while the meeting runs', async ({ backend, phone, meeting }) => {
  await flushOnline(phone);
  const recording = await startRecording(phone, meeting.minutesId);
  await recording.addChunk();
  await waitUntil(() => backend.getAudio(recording.id).length > 0);
  expect(backend.getRecord(meeting.minutesId).status).toBe('recorded');
});

test('the audio stays on the phone while the server processes it', async ({ phone, meeting }) => {
  const recording = await createFinishedRecording(phone, meeting.minutesId);
  await flushOnline(phone);
  await waitForStatus(phone, meeting.minutesId, 'processing');
  expect(await recording.hasLocalAudio()).toBe(true);
});

test('the audio is deleted only when the whole draft is on the phone', async ({
  backend,
  phone,
  meeting,
}) => {
  const recording = await createFinishedRecording(phone, meeting.minutesId);
  await flushOnline(phone);
  backend.finishProcessing(meeting.minutesId);
  await waitUntil(async () => !(await recording.hasLocalAudio()));
  expect(await phone.listRecords('transcriptSegment')).toHaveLength(1);
});

test.for([
  [/chunks/, 'lostResponse'],
  [/chunks/, 'repeatedRequest'],
  [/process/, 'lostResponse'],
])(
  'the audio arrives once when %s meets a %s',
  async ([pattern, faultName], { backend, network, phone, meeting }) => {
    const recording = await createFinishedRecording(phone, meeting.minutesId);
    network.injectFault(pattern, faultName);
    phone.setOnline(true);
    await waitForStatus(phone, meeting.minutesId, 'processing');
    expect(backend.getAudio(recording.id)).toEqual(recording.getBytes());
  },
);

test('an upload resumes at its offset after a restart', async ({ backend, phone, meeting }) => {
  const recording = await startRecording(phone, meeting.minutesId);
  await recording.addChunk();
  await flushOnline(phone);
  await phone.restartSession();
  await recording.addChunk();
  await recording.finishUpload();
  await waitForStatus(phone, meeting.minutesId, 'processing');
  expect(backend.listRequests(/chunks/)).toHaveLength(2);
});

test('a file above the chunk limit is sent in requests within the limit', async ({
  backend,
  phone,
  meeting,
}) => {
  const recording = await startRecording(phone, meeting.minutesId);
  await recording.addChunk({ sizeBytes: MAX_CHUNK_BYTES + 1 });
  await recording.finishUpload();
  await flushOnline(phone);
  await waitForStatus(phone, meeting.minutesId, 'processing');
  const sizes = backend.listRequests(/chunks/).map(({ body }) => body.length);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_CHUNK_BYTES);
});

test('a part that was corrupted on the server is sent again', async ({
  backend,
  phone,
  meeting,
}) => {
  const recording = await startRecording(phone, meeting.minutesId);
  await recording.addChunk();
  await flushOnline(phone);
  backend.listRequests(/chunks/)[0].body.fill(0);
  await recording.finishUpload();
  await waitForStatus(phone, meeting.minutesId, 'processing');
  expect(backend.getAudio(recording.id)).toEqual(recording.getBytes());
});

test('a lost chunk file does not block the rest of the meeting', async ({
  backend,
  phone,
  meeting,
}) => {
  const recording = await startRecording(phone, meeting.minutesId);
  await phone.device.files.removeFile((await recording.addChunk()).path);
  const { bytes } = await recording.addChunk();
  await flushOnline(phone);
  expect(backend.getAudio(recording.id).subarray(-bytes.length)).toEqual(bytes);
});

test('a marker reaches the server before processing starts', async ({
  backend,
  phone,
  meeting: { minutesId },
}) => {
  const recording = await startRecording(phone, minutesId);
  await recording.addChunk();
  await flushOnline(phone);
  await phone.createRecord('marker', { minutesId, offsetSec: 12 });
  await recording.finishUpload();
  await waitForStatus(phone, minutesId, 'processing');
  expect(backend.listRequests(/markers|process/)[0].line).toContain('/markers');
});

test('after a 402 the minutes stay "recorded"', async ({ backend, phone, meeting }) => {
  backend.setCredit('all', 1);
  await createFinishedRecording(phone, meeting.minutesId);
  await flushOnline(phone);
  expect(await phone.getRecord('minutes', meeting.minutesId)).toMatchObject({
    status: 'recorded',
    missingCreditMinutes: 1,
  });
});

test('after a 402 the audio stays on the phone', async ({ backend, phone, meeting }) => {
  backend.setCredit('all', 1);
  const recording = await createFinishedRecording(phone, meeting.minutesId);
  await flushOnline(phone);
  expect(await recording.hasLocalAudio()).toBe(true);
});

test('the cached balance follows a charge', async ({ phone, meeting }) => {
  await flushOnline(phone);
  await createFinishedRecording(phone, meeting.minutesId);
  await waitUntil(
    async () => (await phone.runQuery(getCachedValue, 'creditHistory'))?.entries.length === 2,
  );
  expect((await phone.runQuery(getCachedValue, 'credit')).minutesRemaining).toBe(28);
});

test('a recording with no chunk fails with its reason', async ({ phone, meeting }) => {
  await (await startRecording(phone, meeting.minutesId)).finishUpload();
  await flushOnline(phone);
  expect((await phone.getRecord('minutes', meeting.minutesId)).statusReason).toBe('AUDIO_EMPTY');
});

test('Retry processes failed minutes again', async ({ backend, phone, meeting: { minutesId } }) => {
  await createFinishedRecording(phone, minutesId);
  await flushOnline(phone);
  backend.failProcessing(minutesId);
  await (await phone.getContext()).sync.retryProcessing(minutesId);
  expect((await phone.getRecord('minutes', minutesId)).status).toBe('processing');
});

test('a refused upload reports its reason', async ({ backend, phone, meeting }) => {
  backend.failRequests({ pattern: /chunks/, code: 'LIMIT_EXCEEDED' });
  await createFinishedRecording(phone, meeting.minutesId);
  await flushOnline(phone);
  expect(await phone.runQuery(getUploadProgress, meeting.minutesId)).toMatchObject({
    uploadState: 'failed',
    errorCode: 'LIMIT_EXCEEDED',
  });
});

test('a refused upload keeps the audio', async ({ backend, phone, meeting }) => {
  backend.failRequests({ pattern: /chunks/, code: 'LIMIT_EXCEEDED' });
  const recording = await createFinishedRecording(phone, meeting.minutesId);
  await flushOnline(phone);
  expect(await recording.hasLocalAudio()).toBe(true);
});

test('a failing recording does not block another', async ({ backend, phone, meeting }) => {
  const failingRecording = await createFinishedRecording(phone, meeting.minutesId);
  backend.failRequests({ pattern: new RegExp(`${failingRecording.id}/chunks`) });
  const { minutesId } = await createMeeting(phone);
  await createFinishedRecording(phone, minutesId);
  await flushOnline(phone);
  expect(backend.getRecord(minutesId).status).toBe('processing');
});

test('with Wi-Fi only, audio waits on a mobile network', async ({ backend, phone, meeting }) => {
  phone.settings.isWifiOnly = true;
  await createFinishedRecording(phone, meeting.minutesId);
  phone.setOnline(true, false);
  await phone.flushSync();
  expect(backend.listRequests(/chunks/)).toEqual([]);
});

test('with Wi-Fi only, audio uploads once Wi-Fi returns', async ({ backend, phone, meeting }) => {
  phone.settings.isWifiOnly = true;
  const recording = await createFinishedRecording(phone, meeting.minutesId);
  phone.setOnline(true, false);
  await phone.flushSync();
  phone.setOnline(true, true);
  await waitForStatus(phone, meeting.minutesId, 'processing');
  expect(backend.getAudio(recording.id)).toEqual(recording.getBytes());
});

test('a discarded recording is deleted on the server', async ({ backend, phone, meeting }) => {
  const recording = await startRecording(phone, meeting.minutesId);
  await recording.addChunk();
  await flushOnline(phone);
  await phone.deleteRecord('recording', recording.id);
  await phone.flushSync();
  expect(backend.getAudio(recording.id)).toHaveLength(0);
});

test('a discarded recording is deleted on the phone', async ({ phone, meeting }) => {
  const recording = await startRecording(phone, meeting.minutesId);
  await recording.addChunk();
  await flushOnline(phone);
  await phone.deleteRecord('recording', recording.id);
  await phone.flushSync();
  expect(await recording.hasLocalAudio()).toBe(false);
});

test('a running recording restores a project that another device deleted', async ({
  backend,
  phone,
  tablet,
  meeting,
}) => {
  await (await startRecording(phone, meeting.minutesId)).addChunk();
  await phone.syncNow();
  await tablet.deleteRecord('project', meeting.projectId);
  await tablet.syncNow();
  await flushOnline(phone);
  expect(backend.getRecord(meeting.projectId).deletedAt).toBeNull();
});
