import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { getRecordingPrefix } from '@chalkline/backend/core/objectKeys';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { createMinutes, signInMember } from '../../backend/test/support/apiClient.js';
import { sendVersion } from '../../backend/test/support/files.js';
import { createRecording, uploadChunk } from '../../backend/test/support/recordings.js';
import { waitUntil } from '../../backend/test/support/waitUntil.js';
import { createEmail } from '../support/createEmail.js';
import { ALL_WRITES, INSERTS } from './support/databaseDisk.js';
import { startFaultyServer } from './support/faultyServer.js';
import { submitWithOneAttemptLeft, waitForFinalStatus } from './support/lastAttempt.js';
import { readSpeech } from './support/scenario.js';

const speech = readSpeech(0, 4.2);
let server;
let member;

beforeAll(async () => {
  server = await startFaultyServer();
});

beforeEach(async () => {
  member = await signInMember(server);
});

afterEach(() => server.databaseDisk.freeDisk());

afterAll(() => server?.stop());

const waitForRow = (query) => waitUntil(async () => (await server.runQuery(query)).length > 0);

test('a write is reported as a full server, not as a fault of the request', async () => {
  const { recordingId } = await createRecording(member);
  await server.databaseDisk.fillDisk(ALL_WRITES);
  expect((await uploadChunk(member, recordingId, speech)).errorCode).toBe('SERVER_STORAGE_FULL');
});

test('records can be read, even from an API that starts on the full disk', async () => {
  const { minutesId } = await createMinutes(member);
  await server.killAndRestartProcess('api', () => server.databaseDisk.fillDisk(ALL_WRITES));
  expect(await member.listRecords('minutes')).toMatchObject([{ id: minutesId }]);
});

test('a refused chunk leaves no object in the storage', async () => {
  const { recordingId } = await createRecording(member);
  await server.databaseDisk.fillDisk(INSERTS);
  await uploadChunk(member, recordingId, speech);
  const { STORAGE_DIRECTORY } = server.environment;
  expect(await readdir(path.join(STORAGE_DIRECTORY, getRecordingPrefix(recordingId)))).toEqual([]);
});

test('a mail whose acceptance cannot be saved is not sent again', async () => {
  const { minutesId } = await createMinutes(member);
  const recipient = createEmail();
  const deliveryQuery = `select id from deliveries where recipient = '${recipient}'`;
  await server.killAndRestartProcess('worker', async () => {
    await sendVersion(member, minutesId, { kind: 'sent', sentTo: [recipient] });
    await server.databaseDisk.fillDisk(ALL_WRITES, 'changes');
  });

  await waitForRow(`${deliveryQuery} and "attemptCount" > 2`);
  await server.databaseDisk.freeDisk();
  await waitForRow(`${deliveryQuery} and state = 'accepted'`);

  expect(server.listMails().filter(({ to }) => to === recipient)).toHaveLength(1);
});

test("a checkpoint that cannot be saved does not consume a recording's last attempt", async () => {
  const minutesId = await server.killAndRestartProcess('worker', async () => {
    const submittedId = await submitWithOneAttemptLeft(server, member, speech);
    await server.databaseDisk.fillDisk(INSERTS);
    return submittedId;
  });

  await server.waitForLogText('transcription failed');
  await waitForRow(`
    select from graphile_worker.jobs where task_identifier = 'transcribeRecording'
    having count(locked_at) = 0`);
  await server.databaseDisk.freeDisk();

  expect(await waitForFinalStatus(member, minutesId)).toBe('ready');
});
