import { beforeAll, describe, expect, test } from 'vitest';
import {
  createGuest,
  requestCode,
  sendRequest,
  signInMember,
  verifyCode,
} from '../../backend/test/support/apiClient.js';
import { createEmail } from '../support/createEmail.js';
import { useTestServer } from '../../backend/test/support/useTestServer.js';

const settings = { ALLOWED_EMAILS: 'firm.test, anna@partner.test' };
const server = useTestServer({ hasWorker: false, settings });

const postCodeRequest = (email) => sendRequest(server, 'POST', '/auth/email', { body: { email } });

test.each(['ben@firm.test', ' Carl@FIRM.test ', 'anna@partner.test'])(
  '"%s" can request a code',
  async (email) => {
    expect((await postCodeRequest(email)).status).toBe(200);
  },
);

test.each([
  'ben@partner.test',
  'ben@otherfirm.test',
  'ben@site.firm.test',
  'ben@firm.test.other.test',
  'ben%other.test@firm.test',
])('%s cannot request a code', async (email) => {
  expect((await postCodeRequest(email)).errorCode).toBe('EMAIL_NOT_ALLOWED');
});

test('an unlisted address receives no mail', async () => {
  await postCodeRequest('dora@partner.test');
  expect(server.listMails().map(({ to }) => to)).not.toContain('dora@partner.test');
});

describe('after a domain is removed from the list', () => {
  let restrictedServer;

  beforeAll(async () => {
    restrictedServer = {
      url: await server.startProcess('api2', { ALLOWED_EMAILS: 'eva@firm.test' }),
    };
  });

  function refreshSession({ session: { refreshToken } }) {
    return sendRequest(restrictedServer, 'POST', '/auth/refresh', { body: { refreshToken } });
  }

  test('its pending codes are rejected', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    expect((await verifyCode(restrictedServer, { email, code })).errorCode).toBe(
      'EMAIL_NOT_ALLOWED',
    );
  });

  test('its members cannot refresh their sessions', async () => {
    expect((await refreshSession(await signInMember(server))).status).toBe(401);
  });

  test('a member who is still listed can refresh', async () => {
    const member = await signInMember(server, { email: 'eva@firm.test' });
    expect((await refreshSession(member)).status).toBe(200);
  });

  test('a guest can refresh', async () => {
    expect((await refreshSession(await createGuest(server))).status).toBe(200);
  });
});
