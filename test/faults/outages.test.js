import { runStatement } from '@chalkline/backend/core/database';
import { isConnectionError } from '@chalkline/backend/core/outages';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createGuest, signInMember } from '../../backend/test/support/apiClient.js';
import { hasStoredObject, sendVersion, uploadPicture } from '../../backend/test/support/files.js';
import { submitRecording, waitForStatus } from '../../backend/test/support/recordings.js';
import { startFaultyServer } from './support/faultyServer.js';
import { submitWithOneAttemptLeft, waitForFinalStatus } from './support/lastAttempt.js';
import { readSpeech } from './support/scenario.js';

const speech = readSpeech(0, 4.2);
let server;

beforeAll(async () => {
  server = await startFaultyServer();
});

afterAll(() => server?.stop());

test('a dropped database connection is reported as an outage, not as a fault of the request', async () => {
  const guest = await createGuest(server);
  server.databaseProxy.cutConnections();
  const { errorCode } = await guest.sendRequest('GET', '/credit');
  server.databaseProxy.allowConnections();
  expect(errorCode).toBe('SERVICE_UNAVAILABLE');
});

test("a stopped database's missing Unix socket counts as an outage", async () => {
  const databaseUrl = `postgres://chalkline@/chalkline?host=${server.environment.TMPDIR}`;
  await expect(runStatement(databaseUrl, 'select 1')).rejects.toSatisfy(isConnectionError);
});

test('a worker whose first request for a job failed takes jobs later', async () => {
  const alterTasks = (action) =>
    server.runQuery(`alter table graphile_worker._private_tasks ${action}`);
  await server.killAndRestartProcess('worker', () =>
    alterTasks('add constraint outage check (false) not valid'),
  );
  await server.waitForLogText('queue runner failed');
  await alterTasks('drop constraint outage');

  const guest = await createGuest(server);
  const { minutesId } = await submitRecording(guest, [speech]);
  expect(await waitForStatus(guest, minutesId, 'ready')).toMatchObject({ statusReason: null });
});

test("a full disk does not consume a recording's last attempt", async () => {
  const guest = await createGuest(server);
  const minutesId = await server.killAndRestartProcess('worker', async () => {
    const submittedId = await submitWithOneAttemptLeft(server, guest, speech);
    await server.setDiskFull(true);
    return submittedId;
  });
  await server.waitForLogText('ENOSPC');
  await server.setDiskFull(false);
  expect(await waitForFinalStatus(guest, minutesId)).toBe('ready');
});

test('a file is removed although a killed worker holds its removal job', async () => {
  const guest = await createGuest(server);
  const { key } = await uploadPicture(guest);
  await server.killAndRestartProcess('worker', async () => {
    await guest.sendRequest('DELETE', '/account');
    await server.runQuery(`
      update graphile_worker._private_jobs
      set locked_by = 'killed', locked_at = now() - interval '3 minutes' where key like 'removeFile:%'`);
  });
  await expect.poll(() => hasStoredObject(server, key), { timeout: 60_000 }).toBe(false);
});

test("the worker's log holds no speech, subject or recipient", async () => {
  const member = await signInMember(server);
  const { minutesId } = await submitRecording(member, [speech]);
  await waitForStatus(member, minutesId, 'ready');
  await server.setSmtpReply('claimant@firm.test', 550);
  const mailFields = { kind: 'sent', sentTo: ['claimant@firm.test'], subject: 'Penalty' };
  await sendVersion(member, minutesId, mailFields);
  await server.waitForLogText('mail was not accepted');
  expect(await server.readLog()).not.toMatch(/morning|\broof|claimant|penalty/i);
});
