import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { createTokenSigner } from '../src/core/tokens.js';
import { createGuest, sendRequest } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const PHONE_COUNT = 20;
const server = useTestServer({ hasWorker: false, settings: { INVALID_TOKENS_PER_MINUTE: 1 } });
let addressIndex = 0;

// Each test has its own network address, which a proxy on loopback would report.
function switchAddress() {
  addressIndex += 1;
}

beforeEach(switchAddress);

function sendFromAddress(method, path, { body, token } = {}) {
  const headers = { 'x-forwarded-for': `192.0.2.${addressIndex}` };
  if (token) headers.authorization = `Bearer ${token}`;
  return sendRequest(server, method, path, { body, headers });
}

const getCredit = (token) => sendFromAddress('GET', '/credit', { token });
const refreshSession = (refreshToken) =>
  sendFromAddress('POST', '/auth/refresh', { body: { refreshToken } });

async function createExpiredToken({ accessToken }, secret = server.environment.TOKEN_SECRET) {
  const signer = await createTokenSigner(secret);
  return signer.signToken(decodeJwt(accessToken), { audience: 'api', ttlSec: -1 });
}

async function exceedAddressLimit() {
  await getCredit('invalid');
  await getCredit('invalid');
}

test.each([
  ['no token', () => getCredit()],
  ['an invalid access token', () => getCredit(randomUUID())],
  ['an invalid refresh token', () => refreshSession(randomUUID())],
  [
    'an invalid audio link',
    () => sendFromAddress('GET', `/recordings/${randomUUID()}/audio?token=invalid`),
  ],
])('requests with %s are throttled', async (_name, sendInvalidRequest) => {
  const responses = [await sendInvalidRequest(), await sendInvalidRequest()];
  expect(responses.map(({ errorCode }) => errorCode)).toEqual(['UNAUTHENTICATED', 'RATE_LIMITED']);
});

test('an expired token is throttled across addresses', async () => {
  const token = await createExpiredToken((await createGuest(server)).session);
  await getCredit(token);
  switchAddress();
  expect((await getCredit(token)).errorCode).toBe('RATE_LIMITED');
});

test('a token with a wrong signature counts for its address, whatever session it names', async () => {
  const token = await createExpiredToken((await createGuest(server)).session, 'another secret');
  await exceedAddressLimit();
  expect((await getCredit(token)).errorCode).toBe('RATE_LIMITED');
});

test('a throttled address does not affect another', async () => {
  await exceedAddressLimit();
  switchAddress();
  expect((await getCredit('invalid')).errorCode).toBe('UNAUTHENTICATED');
});

test('twenty phones at a throttled address renew their expired tokens at once', async () => {
  await exceedAddressLimit();
  async function renewExpiredToken() {
    const { session } = await createGuest(server);
    const refusal = await getCredit(await createExpiredToken(session));
    const renewal = await refreshSession(session.refreshToken);
    const retry = await getCredit(renewal.body.accessToken);
    return [refusal.status, renewal.status, retry.status];
  }
  const statuses = await Promise.all(Array.from({ length: PHONE_COUNT }, renewExpiredToken));
  expect(statuses).toEqual(Array(PHONE_COUNT).fill([401, 200, 200]));
});

test('requests for an unknown path are throttled', async () => {
  const limitedServer = { url: await server.startProcess('api2', { REQUESTS_PER_MINUTE: 1 }) };
  await sendRequest(limitedServer, 'GET', '/unknown');
  expect((await sendRequest(limitedServer, 'GET', '/unknown')).errorCode).toBe('RATE_LIMITED');
});
