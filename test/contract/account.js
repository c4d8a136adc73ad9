import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { startClient } from '../sync/support/client.js';
import { createEmail } from '../support/createEmail.js';
import { createMeeting } from '../sync/support/records.js';

/** Opens an account with one meeting. Tests call its routes through the app's own `server`. */
export async function openAccount(backend, { isMember = false } = {}) {
  const client = await startClient(backend.url);
  onTestFinished(client.dispose);
  if (isMember) await client.signIn(backend, createEmail());
  const meeting = await createMeeting(client);
  await client.syncNow();
  const { server } = await client.getContext();

  function sendMutation(operation, entityName, recordId, options) {
    return server.sendMutation({
      operation,
      entityName,
      recordId,
      idempotencyKey: randomUUID(),
      ...options,
    });
  }

  async function fetchRecords(entityName) {
    const { changes } = await server.getChanges();
    return changes.filter((change) => change.entityName === entityName).map(({ record }) => record);
  }

  return { ...meeting, client, server, sendMutation, fetchRecords };
}
