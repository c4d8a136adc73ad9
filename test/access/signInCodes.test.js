import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { sendRequest, verifyCode } from '../../backend/test/support/apiClient.js';
import { createEmail } from '../support/createEmail.js';
import { useTestServer } from '../../backend/test/support/useTestServer.js';

const server = useTestServer({ hasWorker: false });
// The addresses appear only in the header that a reverse proxy sets.
const createRequester = (index) => ({ deviceId: randomUUID(), address: `192.0.2.${index}` });
const owner = createRequester(1);
const otherRequester = createRequester(2);
let email;

beforeEach(() => {
  email = createEmail();
});

function postCodeRequest({ deviceId, address }) {
  const headers = { 'x-forwarded-for': address };
  return sendRequest(server, 'POST', '/auth/email', { body: { email, deviceId }, headers });
}

async function requestOwnerCredentials() {
  await postCodeRequest(owner);
  return { email, deviceId: owner.deviceId, code: (await server.waitForMail({ to: email })).code };
}

async function exhaustCodeQuota(requester) {
  while ((await postCodeRequest(requester)).status === 200) {
    await server.runQuery(`update "signInCodes" set "createdAt" = "createdAt" - interval '1 min'`);
  }
}

test("another device's requests do not exhaust the owner's code quota", async () => {
  await exhaustCodeQuota(otherRequester);
  expect((await postCodeRequest(owner)).status).toBe(200);
});

test("another device's request does not replace the owner's code", async () => {
  const credentials = await requestOwnerCredentials();
  await postCodeRequest(otherRequester);
  expect((await verifyCode(server, credentials)).status).toBe(200);
});

test("another device's wrong attempts do not invalidate the owner's code", async () => {
  const credentials = await requestOwnerCredentials();
  const wrongCredentials = { email, deviceId: otherRequester.deviceId, code: '1' };
  await Promise.all(Array.from({ length: 5 }, () => verifyCode(server, wrongCredentials)));
  expect((await verifyCode(server, credentials)).status).toBe(200);
});

test('a code works only on the device that requested it', async () => {
  const credentials = { ...(await requestOwnerCredentials()), deviceId: otherRequester.deviceId };
  expect((await verifyCode(server, credentials)).errorCode).toBe('CODE_INVALID');
});

test('one mailbox gets at most 30 unused codes from all networks together', async () => {
  for (const index of [3, 4, 5, 6]) await exhaustCodeQuota(createRequester(index));
  expect(server.listMails().filter(({ to }) => to === email)).toHaveLength(30);
});
