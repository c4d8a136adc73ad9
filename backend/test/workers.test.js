import { afterEach, beforeEach, expect, test } from 'vitest';
import { runMaintenanceStatement } from '../src/core/database.js';
import { createGuest } from './support/apiClient.js';
import {
  createSilentAudio,
  createSpeechAudio,
  repeatAudio,
  submitRecording,
  waitForStatus,
} from './support/recordings.js';
import { waitUntil } from './support/waitUntil.js';
import { useTestServer } from './support/useTestServer.js';

// Each test starts with a worker that is early in an hour of speech, and none waits for its end.
const server = useTestServer({
  hasWorker: false,
  settings: { ENGINE_CONCURRENCY: 1, JOB_LEASE_SEC: 5 },
});
const longAudio = repeatAudio(createSpeechAudio(), 65);
let guest;
let recording;

function listCheckpointIds() {
  return server.runQuery('select id from checkpoints where "recordingId" = $1 order by id', [
    recording.recordingId,
  ]);
}

function waitForCheckpoints(minCount) {
  return waitUntil(async () => {
    const checkpointIds = await listCheckpointIds();
    return checkpointIds.length >= minCount && checkpointIds;
  });
}

beforeEach(async () => {
  guest = await createGuest(server);
  await server.setCredit(guest.userId, 100);
  recording = await submitRecording(guest, [longAudio]);
  await server.startProcess('worker');
  await waitForCheckpoints(1);
});

afterEach(async () => {
  await guest.deleteRecord('recording', recording.recordingId);
  await server.stopProcess('worker');
});

test.each(['SIGTERM', 'SIGKILL'])(
  'after %s, the next worker resumes from the checkpoints',
  async (signal) => {
    await server.stopProcess('worker', signal);
    const savedIds = await listCheckpointIds();
    await server.startProcess('worker');
    const laterIds = await waitForCheckpoints(savedIds.length + 2);
    expect(laterIds.slice(0, savedIds.length)).toEqual(savedIds);
  },
);

test('a worker resumes after an outage of the database', async () => {
  const setConnectionsAllowed = (isAllowed) =>
    runMaintenanceStatement(
      server.databaseUrl,
      (name) => `alter database ${name} allow_connections ${isAllowed}`,
    );
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  await setConnectionsAllowed(false);
  await runMaintenanceStatement(
    server.databaseUrl,
    () =>
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${databaseName}'`,
  );
  await waitUntil(async () => (await server.readLog()).includes('queue runner failed'));
  await setConnectionsAllowed(true);
  const savedCount = (await listCheckpointIds()).length;
  expect((await waitForCheckpoints(savedCount + 2)).length).toBeGreaterThan(savedCount);
});

test('a busy worker stops cleanly', async () => {
  expect(await server.stopProcess('worker')).toBe(0);
});

test('a short recording does not wait for a long one', async () => {
  const { minutesId } = await submitRecording(guest, [createSilentAudio(5)]);
  await waitForStatus(guest, minutesId, 'failed');
  expect((await guest.getMinutes(recording.minutesId)).status).toBe('processing');
});

test('the minutes show the step, the progress and the time left', async () => {
  const minutes = await waitUntil(async () => {
    const record = await guest.findRecord('minutes', recording.minutesId);
    return record.remainingSec && record;
  });
  expect(minutes.processingStep).toBe('transcribing');
  expect(minutes.progress).toBeGreaterThan(0);
});

async function exhaustAttempts() {
  await server.stopProcess('worker');
  await server.runQuery('update transcriptions set "attemptCount" = 6');
  await server.startProcess('worker');
  return waitForStatus(guest, recording.minutesId, 'failed');
}

test('a recording that repeatedly crashes its worker fails', async () => {
  expect((await exhaustAttempts()).statusReason).toBe('PROCESSING_FAILED');
});

test('a recording that repeatedly crashes its worker is refunded', async () => {
  await exhaustAttempts();
  expect(await guest.getBalance()).toBe(100);
});
