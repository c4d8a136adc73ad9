import { expect, onTestFinished, test } from 'vitest';
import { useTestServer } from '../../backend/test/support/useTestServer.js';
import { readServerAudio } from './support/invariants.js';
import { startPhone } from './support/phone.js';
import { createSyncedProject, waitUntilSettled } from './support/round.js';
import { readSpeech } from './support/scenario.js';

const server = useTestServer();

test('a recording can be resumed after both its start and its clean-up failed on a full disk', async () => {
  const phone = await startPhone(server.url);
  onTestFinished(phone.stop);
  const projectId = await createSyncedProject(phone);
  const speech = readSpeech(0, 4);

  await phone.runCommand('fillDisk', { allowedWriteCount: 1, failedWriteCount: 4 });
  await phone.runCommand('recordAudio', { projectId, bytes: speech });
  await phone.runCommand('stopRecording');
  await waitUntilSettled(phone);

  const [recording] = await phone.runCommand('listRecords', 'recording');
  expect(await readServerAudio(server, recording.id)).toEqual(speech);
});
