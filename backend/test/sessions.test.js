import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createGuest,
  requestCode,
  sendRequest,
  signInMember,
  verifyCode,
} from './support/apiClient.js';
import { createEmail } from '../../test/support/createEmail.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer({ hasWorker: false });

const postJson = (path, body) => sendRequest(server, 'POST', path, { body });
const refreshSession = ({ refreshToken }) => postJson('/auth/refresh', { refreshToken });
const revokeSession = ({ refreshToken }) => postJson('/auth/sign-out', { refreshToken });

async function createCredentials() {
  const email = createEmail();
  return { email, code: await requestCode(server, email), deviceId: randomUUID() };
}

describe('sessions', () => {
  test('a new guest has 30 trial minutes', async () => {
    const guest = await createGuest(server);
    expect(await guest.getBalance()).toBe(30);
  });

  test('concurrent requests of one device give one guest', async () => {
    const deviceId = randomUUID();
    const [first, second] = await Promise.all([
      createGuest(server, deviceId),
      createGuest(server, deviceId),
    ]);
    expect(first.userId).toBe(second.userId);
  });

  test('a request without a token gets the error envelope', async () => {
    expect((await sendRequest(server, 'GET', '/credit')).body).toEqual({
      error: {
        code: 'UNAUTHENTICATED',
        message: expect.any(String),
        details: {},
        requestId: expect.any(String),
      },
    });
  });

  test('a refresh can be repeated', async () => {
    const { session } = await signInMember(server);
    await refreshSession(session);
    expect((await refreshSession(session)).body.user).toEqual(session.user);
  });

  test('sign-out revokes the refresh token', async () => {
    const { session } = await signInMember(server);
    await revokeSession(session);
    expect((await refreshSession(session)).status).toBe(401);
  });

  test('sign-out revokes the access token', async () => {
    const member = await signInMember(server);
    await revokeSession(member.session);
    expect((await member.sendRequest('GET', '/credit')).status).toBe(401);
  });

  test("sign-out does not revoke another device's session", async () => {
    const email = createEmail();
    const phone = await signInMember(server, { email });
    const tablet = await signInMember(server, { email });
    await revokeSession(phone.session);
    expect((await tablet.sendRequest('GET', '/credit')).status).toBe(200);
  });
});

describe('sign-in codes', () => {
  test('an address is the same whatever its case or outer spaces', async () => {
    const { email, code } = await createCredentials();
    const response = await verifyCode(server, { email: ` ${email.toUpperCase()} `, code });
    expect(response.body.user).toMatchObject({ email, isGuest: false });
  });

  test('an address with an umlaut in its domain gets its code', async () => {
    const member = await signInMember(server, { email: 'info@müller-bau.test' });
    expect(member.session.user.email).toBe('info@müller-bau.test');
  });

  test('a code with spaces is accepted', async () => {
    const { email, code } = await createCredentials();
    expect(
      (await verifyCode(server, { email, code: `${code.slice(0, 3)} ${code.slice(3)} ` })).status,
    ).toBe(200);
  });

  test('the mail is in the requested language', async () => {
    const email = createEmail();
    await postJson('/auth/email', { email, language: 'de' });
    expect((await server.waitForMail({ to: email })).subject).toContain('Ihr Code');
  });

  test('the device that used a code can repeat the request', async () => {
    const credentials = await createCredentials();
    const first = await verifyCode(server, credentials);
    expect((await verifyCode(server, credentials)).body.user).toEqual(first.body.user);
  });

  test('a used code is refused on another device', async () => {
    const { email, code } = await createCredentials();
    await verifyCode(server, { email, code });
    expect((await verifyCode(server, { email, code })).errorCode).toBe('CODE_INVALID');
  });

  test('a used code is refused after sign-out', async () => {
    const credentials = await createCredentials();
    await revokeSession((await verifyCode(server, credentials)).body);
    expect((await verifyCode(server, credentials)).errorCode).toBe('CODE_INVALID');
  });

  test('five wrong attempts invalidate a code', async () => {
    const { email, code } = await createCredentials();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(server, { email, code: '1' })));
    expect((await verifyCode(server, { email, code })).errorCode).toBe('CODE_EXPIRED');
  });

  test('a code expires after ten minutes', async () => {
    const credentials = await createCredentials();
    await server.runQuery(`update "signInCodes" set "createdAt" = now() - interval '11 minutes'`);
    expect((await verifyCode(server, credentials)).errorCode).toBe('CODE_EXPIRED');
  });

  test('a second code is refused during the cool-down', async () => {
    const { email } = await createCredentials();
    expect((await postJson('/auth/email', { email })).body.error).toMatchObject({
      code: 'RATE_LIMITED',
      details: { retryAfterSec: expect.any(Number) },
    });
  });

  test('an eleventh unused code is refused after the cool-down too', async () => {
    const email = createEmail();
    for (let codeCount = 0; codeCount < 10; codeCount += 1) {
      await requestCode(server, email);
      await server.runQuery(`update "signInCodes" set "createdAt" = now() - interval '1 minute'`);
    }
    expect((await postJson('/auth/email', { email })).errorCode).toBe('RATE_LIMITED');
  });

  test('a code that could not be mailed starts no cool-down', async () => {
    const email = createEmail();
    await server.setSmtpReply(email, 451);
    expect((await postJson('/auth/email', { email })).errorCode).toBe('MAIL_UNAVAILABLE');
    await server.setSmtpReply(email, null);
    expect((await postJson('/auth/email', { email })).status).toBe(200);
  });

  test('an address that the SMTP server rejects permanently returns EMAIL_REJECTED', async () => {
    const email = createEmail();
    await server.setSmtpReply(email, 550);
    expect((await postJson('/auth/email', { email })).errorCode).toBe('EMAIL_REJECTED');
  });

  test('the database holds no code in plain text', async () => {
    const { email, code } = await createCredentials();
    const [row] = await server.runQuery('select * from "signInCodes" where email = $1', [email]);
    expect(Object.values(row)).not.toContain(code);
  });
});
