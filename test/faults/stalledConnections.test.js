import { afterAll, beforeAll, expect, test } from 'vitest';
import { createGuest, createMinutes, signInMember } from '../../backend/test/support/apiClient.js';
import { PDF_BYTES, sendVersion } from '../../backend/test/support/files.js';
import { createEmail } from '../support/createEmail.js';
import { startFaultyServer } from './support/faultyServer.js';

let server;

beforeAll(async () => {
  server = await startFaultyServer({ DATABASE_TIMEOUT_SEC: 5 });
});

afterAll(() => server?.stop());

test('a request on a stalled database connection is reported as an outage', async () => {
  const guest = await createGuest(server);
  server.databaseProxy.stallConnections();
  expect((await guest.sendRequest('GET', '/credit')).errorCode).toBe('SERVICE_UNAVAILABLE');
});

test('the API replaces its stalled database connections', async () => {
  await server.killAndRestartProcess('api');
  const guest = await createGuest(server);
  const getCredit = () => guest.sendRequest('GET', '/credit');
  const exhaustPool = () =>
    Promise.all(Array.from({ length: server.environment.DATABASE_POOL_SIZE }, getCredit));
  await exhaustPool();

  server.databaseProxy.stallConnections();
  await exhaustPool();

  expect((await getCredit()).status).toBe(200);
});

test('a worker whose database connections have stalled sends mail again', async () => {
  await server.killAndRestartProcess('api', server.databaseProxy.stallConnections);
  const member = await signInMember(server);
  const { minutesId } = await createMinutes(member);
  const recipient = createEmail();

  await sendVersion(member, minutesId, { kind: 'sent', sentTo: [recipient] });

  const { attachments } = await server.waitForMail({ to: recipient });
  expect(attachments[0].content).toEqual(PDF_BYTES);
});
