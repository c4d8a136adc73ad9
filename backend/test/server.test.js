import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import http from 'node:http';
import { describe, expect, test } from 'vitest';
import { createMinutes, sendRequest, signInMember } from './support/apiClient.js';
import { createEmail } from '../../test/support/createEmail.js';
import { runEntry } from './support/commands.js';
import { waitUntil } from './support/waitUntil.js';
import { useTestServer } from './support/useTestServer.js';

// An empty variable gives the default limit.
const settings = { GUEST_REQUESTS_PER_HOUR: '', CODE_REQUESTS_PER_HOUR: '' };
const server = useTestServer({ hasWorker: false, settings });

const fetchPath = (path) => sendRequest(server, 'GET', path);

/** Sends `count` requests as the reverse proxy would forward them from `address`. */
function postFromAddress(address, count, path, createBody) {
  const headers = { 'x-forwarded-for': address };
  const sendOneRequest = () => sendRequest(server, 'POST', path, { body: createBody(), headers });
  return Promise.all(Array.from({ length: count }, sendOneRequest));
}

const createGuestBody = () => ({ deviceId: randomUUID() });

describe('operation', () => {
  test.each(['/health', '/ready', '/docs', '/docs/static/swagger-ui-bundle.js'])(
    '%s needs no token',
    async (path) => {
      expect((await fetchPath(path)).status).toBe(200);
    },
  );

  test('/ready fails while the storage is missing', async () => {
    const directory = server.environment.STORAGE_DIRECTORY;
    await rename(directory, `${directory}-unmounted`);
    const { status } = await fetchPath('/ready');
    await rename(`${directory}-unmounted`, directory);
    expect(status).toBe(503);
  });

  test('the OpenAPI document describes request bodies', async () => {
    const { paths } = (await fetchPath('/docs/json')).body;
    const { schema } = paths['/minutes/{id}/send'].post.requestBody.content['application/json'];
    expect(schema.required).toEqual(['id', 'fields']);
  });

  test('production has no route for unpaid credit', async () => {
    const member = await signInMember(server);
    expect(
      (await member.sendRequest('POST', '/dev/credit', { productId: 'credit_120' })).errorCode,
    ).toBe('NOT_FOUND');
  });

  test('without store keys, the capabilities list no platform', async () => {
    expect((await fetchPath('/capabilities')).body.billing.platforms).toEqual([]);
  });

  test('without store keys, a purchase is refused', async () => {
    const member = await signInMember(server);
    const receipt = { platform: 'ios', productId: 'credit_120', transactionId: '1' };
    expect((await member.sendRequest('POST', '/credit/purchases', receipt)).errorCode).toBe(
      'BILLING_UNAVAILABLE',
    );
  });

  test.each(['server', 'worker'])('the %s refuses to start without a secret', async (entryName) => {
    const result = await runEntry(entryName, [], { ...server.environment, TOKEN_SECRET: '' });
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('TOKEN_SECRET') });
  });

  test('the log holds no code, token, address or typed text', async () => {
    const member = await signInMember(server);
    const { accessToken, refreshToken, user } = member.session;
    const { minutesId } = await createMinutes(member);
    await server.runQuery("alter table minutes add check (title <> 'Confidential')");
    await fetchPath(`/recordings/${randomUUID()}/audio?token=${refreshToken}`);
    const { body } = await member.patchRecord('minutes', minutesId, { title: 'Confidential' });

    const log = await waitUntil(async () => {
      const text = await server.readLog();
      return new RegExp(`${body.error.requestId}.*request failed`).test(text) && text;
    });
    expect(log).not.toMatch(new RegExp(`[" ]${server.listMails().at(-1).code}\\b`));
    for (const secret of [accessToken, refreshToken, member.deviceId, user.email, 'Confidential']) {
      expect(log).not.toContain(secret);
    }
  });

  test('a stopping API finishes the running request, and then exits cleanly', async () => {
    const url = await server.startProcess('api2');
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    // This client never closes an idle connection by itself, like a reverse proxy.
    const agent = new http.Agent({ keepAlive: true });
    const request = http.request(`${url}/auth/guest`, { method: 'POST', headers, agent });
    await once(request, 'continue');

    const exitCode = server.stopProcess('api2');
    await waitUntil(() => fetch(`${url}/health`).then(({ ok }) => !ok, Boolean));
    const [response] = await once(request.end(JSON.stringify(createGuestBody())), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('rate limits', () => {
  test.each([
    ['/auth/guest', createGuestBody],
    ['/auth/email', () => ({ email: createEmail() })],
  ])('twenty phones behind one router can each call %s twice', async (path, createBody) => {
    const responses = await postFromAddress('192.0.2.1', 40, path, createBody);
    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  });

  test('one address gets at most 100 guests an hour', async () => {
    const responses = await postFromAddress('192.0.2.2', 101, '/auth/guest', createGuestBody);
    expect(responses.filter(({ errorCode }) => errorCode === 'RATE_LIMITED')).toHaveLength(1);
  });
});
