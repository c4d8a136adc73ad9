import { randomUUID } from 'node:crypto';
import { TRIAL_MINUTES } from '@chalkline/domain/limits';
import { expect, test } from 'vitest';
import { createHttpClient } from '../../mobile/src/sync/httpClient.js';
import { readSignInCode } from '../sync/support/client.js';
import { createEmail } from '../support/createEmail.js';
import { openAccount } from './account.js';
import { describeEachBackend } from './backends.js';

describeEachBackend((backend) => {
  const sendRequest = (request) =>
    createHttpClient({ serverUrl: backend.url, signal: new AbortController().signal })(request);
  const postJson = (path, json) => sendRequest({ method: 'POST', path, json });
  const getCredit = ({ accessToken }) =>
    sendRequest({ method: 'GET', path: '/credit', accessToken });

  async function signIn() {
    const email = createEmail();
    const deviceId = randomUUID();
    const guestSession = await postJson('/auth/guest', { deviceId });
    await postJson('/auth/email', { email, language: 'en' });
    const credentials = { email, deviceId, code: await readSignInCode(backend, email) };
    return { credentials, guestSession, session: await postJson('/auth/verify', credentials) };
  }

  test('capabilities need no token', async () => {
    expect(await sendRequest({ method: 'GET', path: '/capabilities' })).toMatchObject({
      languages: expect.arrayContaining(['en']),
      billing: { platforms: [] },
    });
  });

  test('a device id renews the same guest', async () => {
    const deviceId = randomUUID();
    const { user } = await postJson('/auth/guest', { deviceId });
    expect((await postJson('/auth/guest', { deviceId })).user).toEqual({
      id: user.id,
      email: null,
      isGuest: true,
    });
  });

  test('an access token states its lifetime', async () => {
    const { accessToken } = await postJson('/auth/guest', { deviceId: randomUUID() });
    const { exp, iat } = JSON.parse(Buffer.from(accessToken.split('.')[1], 'base64url'));
    expect(exp).toBeGreaterThan(iat);
  });

  test('the trial moves into a new account', async () => {
    const { session } = await signIn();
    expect(await getCredit(session)).toEqual({
      minutesRemaining: TRIAL_MINUTES,
      syncedAt: expect.any(String),
    });
  });

  test('the same device can repeat a verification', async () => {
    const { credentials, session } = await signIn();
    expect((await postJson('/auth/verify', credentials)).user).toEqual(session.user);
  });

  test('another device cannot use a used code', async () => {
    const { credentials } = await signIn();
    await expect(
      postJson('/auth/verify', { ...credentials, deviceId: randomUUID() }),
    ).rejects.toMatchObject({ code: 'CODE_INVALID' });
  });

  test("a merged guest's token gets a 401", async () => {
    const { guestSession } = await signIn();
    await expect(getCredit(guestSession)).rejects.toMatchObject({ status: 401 });
  });

  test('after a merge the device id gives a guest with no trial', async () => {
    const { deviceId } = (await signIn()).credentials;
    expect((await getCredit(await postJson('/auth/guest', { deviceId }))).minutesRemaining).toBe(0);
  });

  test('a refresh can be repeated', async () => {
    const { refreshToken, user } = (await signIn()).session;
    await postJson('/auth/refresh', { refreshToken });
    expect((await postJson('/auth/refresh', { refreshToken })).user).toEqual(user);
  });

  test('signing out revokes the access token', async () => {
    const { session } = await signIn();
    await postJson('/auth/sign-out', { refreshToken: session.refreshToken });
    await expect(getCredit(session)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  test('deleting the account revokes the refresh token', async () => {
    const { accessToken, refreshToken } = (await signIn()).session;
    await sendRequest({ method: 'DELETE', path: '/account', accessToken });
    await expect(postJson('/auth/refresh', { refreshToken })).rejects.toMatchObject({
      code: 'UNAUTHENTICATED',
    });
  });

  test("signing in moves the guest's records to the member", async () => {
    const { client, minutesId } = await openAccount(backend);
    await client.signIn(backend, createEmail());
    const { server } = await client.getContext();
    expect((await server.getMinutes(minutesId)).id).toBe(minutesId);
  });
});
