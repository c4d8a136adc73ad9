import { expect } from 'vitest';
import { createAuthenticator } from '../../mobile/src/sync/authenticator.js';
import { createHttpClient } from '../../mobile/src/sync/httpClient.js';
import { test } from './support/fixtures.js';
import { startLocalServer } from '../support/localServer.js';

function requestCapabilities(serverUrl, options) {
  const sendRequest = createHttpClient({ serverUrl, signal: new AbortController().signal });
  return sendRequest({ method: 'GET', path: '/capabilities', ...options });
}

async function startHtmlServer(status, headers) {
  const { url } = await startLocalServer((_request, response) => {
    response.writeHead(status, { 'Content-Type': 'text/html', Connection: 'close', ...headers });
    response.end('<h1>Log in to the site Wi-Fi</h1>');
  });
  return url;
}

test.for([200, 401, 403, 404])(
  'a page with status %i that is not from the API is transient',
  async (status) => {
    await expect(requestCapabilities(await startHtmlServer(status))).rejects.toMatchObject({
      code: 'SERVICE_UNAVAILABLE',
    });
  },
);

test('a redirect is not followed', async ({ backend }) => {
  const serverUrl = await startHtmlServer(307, { Location: `${backend.url}/capabilities` });
  await expect(requestCapabilities(serverUrl)).rejects.toThrow();
  expect(backend.listRequests()).toEqual([]);
});

test('a request times out', async ({ backend }) => {
  backend.setDelay(2000);
  await expect(requestCapabilities(backend.url, { timeoutMs: 10 })).rejects.toMatchObject({
    code: 'NETWORK_UNAVAILABLE',
  });
});

test("a phone clock that is years ahead of the server's causes no refresh", async () => {
  const claims = Buffer.from(JSON.stringify({ iat: 0, exp: 900 })).toString('base64url');
  const account = { status: 'active', accessToken: `header.${claims}.`, receivedAtMs: Date.now() };
  const paths = [];
  const { sendAuthenticatedRequest } = createAuthenticator({
    accountStore: { getAccount: () => account },
    sendRequest: async ({ path }) => paths.push(path),
  });
  await sendAuthenticatedRequest({ method: 'GET', path: '/credit' });
  expect(paths).toEqual(['/credit']);
});
