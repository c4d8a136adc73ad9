import { existsSync } from 'node:fs';
import { getRecordingPrefix } from '@chalkline/backend/core/objectKeys';
import { TRIAL_MINUTES } from '@chalkline/domain/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendRequest, signInMember } from '../../../backend/test/support/apiClient.js';
import {
  createPicture,
  PDF_BYTES,
  sendVersion,
  uploadPicture,
} from '../../../backend/test/support/files.js';
import {
  requestProcessing,
  uploadRecording,
  waitForStatus,
} from '../../../backend/test/support/recordings.js';
import { readSpeech } from '../../faults/support/scenario.js';
import { startTestServer } from '../../support/testServer.js';
import { startSeaweedFs } from './seaweedFs.js';

const RECORDING_COUNT = 4;
let seaweedFs;
let cluster;
let member;
let recordings;

async function startCluster() {
  const settings = { ...seaweedFs.settings, ENGINE_CONCURRENCY: 1 };
  const server = await startTestServer({ settings });
  const [secondUrl] = await Promise.all(
    ['api2', 'worker2'].map((name) => server.startProcess(name)),
  );
  let requestCount = 0;
  return {
    ...server,
    // Requests alternate between the two APIs, as behind a load balancer.
    get url() {
      requestCount += 1;
      return requestCount % 2 === 0 ? server.url : secondUrl;
    },
  };
}

async function processOnBothApis() {
  const recording = await uploadRecording(member, [readSpeech(0, 4.5), readSpeech(4.5, 9.5)]);
  await Promise.all([requestProcessing(member, recording), requestProcessing(member, recording)]);
  await waitForStatus(member, recording.minutesId, 'ready');
  return recording;
}

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  cluster = await startCluster();
  member = await signInMember(cluster);
  recordings = await Promise.all(Array.from({ length: RECORDING_COUNT }, processOnBothApis));
});

afterAll(async () => {
  await cluster?.stop();
  await seaweedFs?.stop();
});

test('each recording is charged once', async () => {
  expect(await member.getBalance()).toBe(TRIAL_MINUTES - RECORDING_COUNT);
});

test('each recording is transcribed once', async () => {
  const query = `select id from "transcriptSegments" where "minutesId" = $1 and text ~* 'kitchen'`;
  for (const { minutesId } of recordings) {
    expect(await cluster.runQuery(query, [minutesId])).toHaveLength(1);
  }
});

test('a picture uploaded to one API is served by the other', async () => {
  const bytes = await createPicture();
  const { key } = await uploadPicture(member, bytes);
  expect((await member.sendRequest('GET', `/files/${key}`)).body).toEqual(bytes);
});

test('a range of the audio is served from the bucket', async () => {
  const link = await member.sendRequest(
    'GET',
    `/recordings/${recordings[0].recordingId}/audio-link`,
  );
  const headers = { range: 'bytes=4-7' };
  expect(String((await sendRequest(cluster, 'GET', link.body.path, { headers })).body)).toBe(
    'ftyp',
  );
});

test('a worker mails the PDF that an API stored', async () => {
  await sendVersion(member, recordings[0].minutesId, {
    kind: 'sent',
    sentTo: ['client@firm.test'],
  });
  const { attachments } = await cluster.waitForMail({ to: 'client@firm.test' });
  expect(attachments[0].content).toEqual(PDF_BYTES);
});

test('deleted audio is removed from the bucket', async () => {
  const { recordingId } = await uploadRecording(member, [readSpeech(0, 1)]);
  const countObjects = () => seaweedFs.countObjects(getRecordingPrefix(recordingId));
  expect(await countObjects()).toBe(1);
  await member.deleteRecord('recording', recordingId);
  await expect.poll(countObjects, { timeout: 60_000 }).toBe(0);
});

test('nothing is stored in the local directory', () => {
  expect(existsSync(cluster.environment.STORAGE_DIRECTORY)).toBe(false);
});
