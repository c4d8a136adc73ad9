import { createHash, randomUUID } from 'node:crypto';
import { ENTITIES } from '@chalkline/domain/entities';
import { createEmail } from '../../../test/support/createEmail.js';

export const HELD_AT = '2026-03-10T09:00:00.000Z';

const REQUIRED_FIELDS = {
  project: { name: 'Mill Lane', language: 'en', createdAt: HELD_AT },
  minutes: { type: 'site_meeting', heldAt: HELD_AT, timeZone: 'Europe/London', language: 'en' },
  recording: { createdAt: HELD_AT },
  openItem: { number: '1', createdAt: HELD_AT },
  openItemEntry: { createdAt: HELD_AT },
  attachment: { kind: 'photo', width: 4, height: 3, createdAt: HELD_AT },
};

export const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Returns `{ status, headers, body, errorCode }`. A buffer is sent as an octet stream. */
export async function sendRequest(server, method, path, { body, headers } = {}) {
  const isBinary = Buffer.isBuffer(body);
  const contentType = isBinary ? 'application/octet-stream' : 'application/json';
  const response = await fetch(`${server.url}${path}`, {
    method,
    headers: { ...(body && { 'content-type': contentType }), ...headers },
    body: isBinary ? body : JSON.stringify(body),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = method !== 'HEAD' && response.headers.get('content-type')?.includes('json');
  const responseBody = isJson ? JSON.parse(bytes) : bytes;
  return {
    status: response.status,
    headers: response.headers,
    body: responseBody,
    errorCode: responseBody.error?.code,
  };
}

function assertSuccess({ status, body }) {
  if (status >= 300) throw new Error(`status (${status}) is not 2xx: ${body.error.message}`);
  return body;
}

function createClient(server, session, deviceId) {
  function sendAuthorizedRequest(method, path, body, headers) {
    const authorization = `Bearer ${session.accessToken}`;
    return sendRequest(server, method, path, {
      body,
      headers: { authorization, 'idempotency-key': randomUUID(), ...headers },
    });
  }
  const getPath = (entityName, id) => `${ENTITIES[entityName].path}/${id}`;

  function putRecord(entityName, id, fields) {
    return sendAuthorizedRequest('PUT', getPath(entityName, id), {
      fields: { ...REQUIRED_FIELDS[entityName], ...fields },
    });
  }

  /** Reads /changes until nothing is left. */
  async function pullChanges(since) {
    const result = { changes: [], removals: [], cursor: since, hasMore: true };
    while (result.hasMore) {
      const path = result.cursor ? `/changes?since=${result.cursor}` : '/changes';
      const { changes, removals, cursor, hasMore } = assertSuccess(
        await sendAuthorizedRequest('GET', path),
      );
      result.changes.push(...changes);
      result.removals.push(...removals);
      Object.assign(result, { cursor, hasMore });
    }
    return result;
  }

  async function listAllRecords(entityName) {
    const { changes } = await pullChanges();
    return changes.filter((change) => change.entityName === entityName).map(({ record }) => record);
  }

  return {
    session,
    deviceId,
    userId: session.user.id,
    sendRequest: sendAuthorizedRequest,
    putRecord,
    pullChanges,
    async createRecord(entityName, { id = randomUUID(), ...fields } = {}) {
      assertSuccess(await putRecord(entityName, id, fields));
      return id;
    },
    patchRecord: (entityName, id, fields, previous) =>
      sendAuthorizedRequest('PATCH', getPath(entityName, id), { fields, previous }),
    deleteRecord: (entityName, id) => sendAuthorizedRequest('DELETE', getPath(entityName, id)),
    restoreRecord: (entityName, id) =>
      sendAuthorizedRequest('POST', `${getPath(entityName, id)}/restore`),
    /** Finds tombstones too. */
    findRecord: async (entityName, id) =>
      (await listAllRecords(entityName)).find((record) => record.id === id),
    listRecords: async (entityName) =>
      (await listAllRecords(entityName))
        .filter(({ deletedAt }) => !deletedAt)
        .sort((first, second) => (first.order ?? 0) - (second.order ?? 0)),
    getMinutes: async (id) => assertSuccess(await sendAuthorizedRequest('GET', `/minutes/${id}`)),
    getBalance: async () =>
      assertSuccess(await sendAuthorizedRequest('GET', '/credit')).minutesRemaining,
  };
}

export async function createGuest(server, deviceId = randomUUID()) {
  const response = await sendRequest(server, 'POST', '/auth/guest', { body: { deviceId } });
  return createClient(server, assertSuccess(response), deviceId);
}

export async function requestCode(server, email) {
  assertSuccess(await sendRequest(server, 'POST', '/auth/email', { body: { email } }));
  return (await server.waitForMail({ to: email, hasAttachment: false })).code;
}

export function verifyCode(server, { email, code, deviceId = randomUUID() }) {
  return sendRequest(server, 'POST', '/auth/verify', { body: { email, code, deviceId } });
}

export async function signInMember(
  server,
  { email = createEmail(), deviceId = randomUUID() } = {},
) {
  const code = await requestCode(server, email);
  const session = assertSuccess(await verifyCode(server, { email, code, deviceId }));
  return createClient(server, session, deviceId);
}

/** Creates minutes in a new project. */
export async function createMinutes(client, fields) {
  const projectId = await client.createRecord('project');
  return { projectId, minutesId: await client.createRecord('minutes', { projectId, ...fields }) };
}
