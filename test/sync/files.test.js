import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { listRefusedEntries } from '../../mobile/src/db/outbox.js';
import { createEmail } from '../support/createEmail.js';
import { test, waitUntil } from './support/fixtures.js';
import { addFile, createSentVersion } from './support/records.js';

const PHOTO_BYTES = Buffer.from('photo');

const requestFile = async (client, key) => (await client.getContext()).sync.requestFile(key);

function waitUntilLoaded(client, key) {
  return waitUntil(async () => (await requestFile(client, key)).loadState === 'loaded');
}

test('a photo added offline is pending, and can be shown', async ({ phone }) => {
  const key = await addFile(phone, 'picture', PHOTO_BYTES);
  expect(await requestFile(phone, key)).toMatchObject({
    loadState: 'pending',
    uri: expect.stringContaining(key),
  });
});

test('a photo uploads automatically when the network returns', async ({ backend, phone }) => {
  const key = await addFile(phone, 'picture', PHOTO_BYTES);
  phone.setOnline(true);
  await waitUntilLoaded(phone, key);
  expect(backend.getFile(key)).toEqual(PHOTO_BYTES);
});

test('another device downloads a photo when it is requested', async ({ phone, tablet }) => {
  const key = await addFile(phone, 'picture', PHOTO_BYTES);
  phone.setOnline(true);
  await waitUntilLoaded(phone, key);
  tablet.setOnline(true);
  await waitUntilLoaded(tablet, key);
  const path = await (await tablet.getContext()).sync.ensureLocalFile(key);
  expect(Buffer.from(await tablet.device.files.readBytes(path))).toEqual(PHOTO_BYTES);
});

test('ensureLocalFile rejects with the reason when the file cannot be fetched', async ({
  phone,
}) => {
  const { sync } = await phone.getContext();
  await expect(sync.ensureLocalFile(randomUUID())).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a refused picture fails with the reason, without retries', async ({ backend, phone }) => {
  backend.failRequests({ pattern: /POST \/attachments/, code: 'IMAGE_UNREADABLE' });
  const key = await addFile(phone, 'picture', PHOTO_BYTES);
  phone.setOnline(true);
  await phone.flushSync();
  expect(await requestFile(phone, key)).toMatchObject({
    loadState: 'failed',
    errorCode: 'IMAGE_UNREADABLE',
  });
});

test('a version is sent after its PDF', async ({ backend, phone, meeting }) => {
  await phone.signIn(backend, createEmail());
  const versionId = await createSentVersion(phone, meeting.minutesId);
  phone.setOnline(true);
  await waitUntil(() => backend.getRecord(versionId));
  expect(backend.listRequests(/pdfs|send/).map(({ line }) => line.split(' ')[0])).toEqual([
    'PUT',
    'POST',
  ]);
});

test('a refused PDF shows as the refusal of its version', async ({ backend, phone, meeting }) => {
  await phone.signIn(backend, createEmail());
  backend.failRequests({ pattern: /pdfs/, code: 'PAYLOAD_TOO_LARGE' });
  await createSentVersion(phone, meeting.minutesId);
  phone.setOnline(true);
  await phone.flushSync();
  expect(await phone.runQuery(listRefusedEntries)).toMatchObject([
    { entityName: 'sentVersion', errorCode: 'PAYLOAD_TOO_LARGE' },
  ]);
});
