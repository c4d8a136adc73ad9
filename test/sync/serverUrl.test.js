import { expect, onTestFinished } from 'vitest';
import { normalizeServerUrl } from '../../mobile/src/sync/serverUrl.js';
import { startInMemoryBackend } from '../support/inMemoryBackend/index.js';
import { startClient } from './support/client.js';
import { createEmail } from '../support/createEmail.js';
import { test } from './support/fixtures.js';
import { createMeeting } from './support/records.js';

async function startOtherBackend() {
  const otherBackend = await startInMemoryBackend();
  onTestFinished(otherBackend.stop);
  return otherBackend;
}

test.for([
  [' Minutes.Example.com/ ', 'https://minutes.example.com'],
  ['HTTPS://example.com:443/chalkline/', 'https://example.com/chalkline'],
  ['example.com:8443', 'https://example.com:8443'],
  ['', null],
])('the address "%s" is normalized to %s', ([input, expected]) => {
  expect(normalizeServerUrl(input)).toBe(expected);
});

test.for(['ftp://example.com', 'our server', 'anna@example.com'])('"%s" is rejected', (input) => {
  expect(() => normalizeServerUrl(input)).toThrow('is not an HTTP address');
});

test('work done without a server address is sent once there is one', async ({ backend }) => {
  const phone = await startClient(null);
  onTestFinished(phone.dispose);
  const { decisionId } = await createMeeting(phone);
  await expect(phone.syncNow()).rejects.toMatchObject({ code: 'SERVER_URL_MISSING' });
  await phone.session.changeServer(backend.url);
  await phone.syncNow();
  expect(backend.getRecord(decisionId).text).toBe('Grey render');
});

test('an address where no server works is not saved', async ({ backend, phone }) => {
  const otherBackend = await startOtherBackend();
  otherBackend.failRequests();
  await expect(phone.session.changeServer(otherBackend.url)).rejects.toThrow();
  await phone.restartSession();
  expect(phone.session.getState().serverUrl).toBe(backend.url);
});

test('another server receives neither a token nor the device id', async ({ backend, phone }) => {
  await phone.signIn(backend, createEmail());
  backend.expireAccessTokens();
  await phone.syncNow();
  const secrets = backend
    .listRequests()
    .flatMap(({ authorization, body }) => [authorization, body?.deviceId, body?.refreshToken])
    .filter(Boolean);
  const otherBackend = await startOtherBackend();
  await phone.session.changeServer(otherBackend.url);
  await phone.syncNow();
  const receivedText = JSON.stringify(otherBackend.listRequests());
  expect(secrets.filter((secret) => receivedText.includes(secret))).toEqual([]);
});

test('changing the address back resumes the account with its unsent edits', async ({
  backend,
  phone,
  meeting,
}) => {
  await phone.updateRecord('decision', meeting.decisionId, { text: 'White' });
  await phone.session.changeServer((await startOtherBackend()).url);
  await phone.syncNow();
  await phone.session.changeServer('');
  await phone.syncNow();
  expect(backend.getRecord(meeting.decisionId).text).toBe('White');
});
