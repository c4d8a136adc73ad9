import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import * as limits from '@chalkline/domain/limits';
import { beforeEach, expect, test } from 'vitest';
import { sendRequest, signInMember } from '../../backend/test/support/apiClient.js';
import { createEmail } from '../support/createEmail.js';
import { sendVersion } from '../../backend/test/support/files.js';
import { createRecording, uploadChunk } from '../../backend/test/support/recordings.js';
import { useTestServer } from '../../backend/test/support/useTestServer.js';

const MEGABYTE = 1024 * 1024;
const server = useTestServer({ hasWorker: false, settings: { MEMBER_STORAGE_MEGABYTES: 1 } });
let member;
let recording;

beforeEach(async () => {
  member = await signInMember(server);
  recording = await createRecording(member);
});

function setUploadedBytes(recordingId, uploadedBytes) {
  const query = 'update transcriptions set "uploadedBytes" = $1 where "recordingId" = $2';
  return server.runQuery(query, [uploadedBytes, recordingId]);
}

function uploadByte(offset) {
  return uploadChunk(member, recording.recordingId, Buffer.alloc(1), { offset });
}

/** Sends `bytes` without ending the request, and returns the status of the response. */
async function sendUnfinishedBody(method, path, { bytes, headers }) {
  const request = http.request(`${server.url}${path}`, {
    method,
    headers: {
      authorization: `Bearer ${member.session.accessToken}`,
      'content-type': 'application/octet-stream',
      ...headers,
    },
  });
  request.write(bytes);
  const [response] = await once(request, 'response');
  response.destroy();
  return response.statusCode;
}

test.each([
  ['POST', '/attachments?key=ID', limits.MAX_PICTURE_BYTES],
  ['PUT', '/pdfs/ID', limits.MAX_PDF_BYTES],
  ['PUT', '/recordings/ID/chunks?offset=0', limits.MAX_CHUNK_BYTES],
])('%s %s refuses an oversized body before it has arrived', async (method, path, maxBytes) => {
  const content = { bytes: Buffer.alloc(1), headers: { 'content-length': maxBytes + 1 } };
  expect(await sendUnfinishedBody(method, path.replace('ID', randomUUID()), content)).toBe(413);
});

test('a body of undeclared length is refused once it passes the limit', async () => {
  const bytes = Buffer.alloc(limits.MAX_PDF_BYTES + 1);
  expect(await sendUnfinishedBody('PUT', `/pdfs/${randomUUID()}`, { bytes })).toBe(413);
});

test('audio past the byte limit is refused', async () => {
  await setUploadedBytes(recording.recordingId, limits.MAX_AUDIO_BYTES);
  expect((await uploadByte(limits.MAX_AUDIO_BYTES)).body.error.details.name).toBe('audioBytes');
});

test('a started recording continues past the storage quota', async () => {
  await uploadChunk(member, recording.recordingId, Buffer.alloc(2 * MEGABYTE));
  expect((await uploadByte(2 * MEGABYTE)).status).toBe(200);
});

test('recordings that were started together cannot evade the storage quota', async () => {
  await uploadByte(0);
  for (const uploadedBytes of [limits.MAX_AUDIO_BYTES, 2 * MEGABYTE]) {
    await setUploadedBytes((await createRecording(member)).recordingId, uploadedBytes);
  }
  expect((await uploadByte(1)).body.error.details.name).toBe('storedBytes');
});

test.each([
  [limits.MAX_BODY_LENGTH, 204],
  [limits.MAX_BODY_LENGTH + 1, 400],
])('a text of %i characters gets the status %i', async (length, expectedStatus) => {
  const fields = { minutesId: recording.minutesId, body: 'ü'.repeat(length) };
  expect((await member.putRecord('agendaItem', randomUUID(), fields)).status).toBe(expectedStatus);
});

test.each([
  [limits.MAX_RECIPIENT_COUNT, 204],
  [limits.MAX_RECIPIENT_COUNT + 1, 400],
])('a mail to %i recipients gets the status %i', async (length, expectedStatus) => {
  const fields = { kind: 'sent', sentTo: Array.from({ length }, createEmail) };
  const { response } = await sendVersion(member, recording.minutesId, fields);
  expect(response.status).toBe(expectedStatus);
});

test('an account with two million records can create no more', async () => {
  await server.runQuery('update users set "recordCount" = 2000000 where id = $1', [member.userId]);
  expect((await member.putRecord('project', randomUUID())).errorCode).toBe('LIMIT_EXCEEDED');
});

test('large records are spread over several pages', async () => {
  const fields = { minutesId: recording.minutesId, segmentIds: Array(20_000).fill(randomUUID()) };
  for (let index = 0; index < 12; index += 1) await member.createRecord('decision', fields);
  const { headers } = await member.sendRequest('GET', '/changes');
  expect(Number(headers.get('content-length'))).toBeLessThan(6 * MEGABYTE);
  expect(await member.listRecords('decision')).toHaveLength(12);
});

test('the request rate is limited for each account, not for their shared address', async () => {
  const limitedServer = { url: await server.startProcess('api2', { REQUESTS_PER_MINUTE: 1 }) };
  const getCredit = ({ session }) =>
    sendRequest(limitedServer, 'GET', '/credit', {
      headers: { authorization: `Bearer ${session.accessToken}` },
    });
  await getCredit(member);
  expect((await getCredit(member)).body.error.details.retryAfterSec).toBeGreaterThan(0);
  expect((await getCredit(await signInMember(server))).status).toBe(200);
});
