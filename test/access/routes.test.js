import { randomUUID } from 'node:crypto';
import { createTokenSigner } from '@chalkline/backend/core/tokens';
import { ENTITIES } from '@chalkline/domain/entities';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createGuest, sendRequest, signInMember } from '../../backend/test/support/apiClient.js';
import { createSampleAccount } from '../../backend/test/support/sampleAccount.js';
import { useTestServer } from '../../backend/test/support/useTestServer.js';
import { describeApi } from '../../dev/describeApi.js';
import { buildRequest, describeRoute, findBodyEntity } from './sampleRequests.js';

// A route that is in none of these lists must refuse every bad token and every foreign id.
const PUBLIC_ROUTE_PATTERN =
  /^GET \/(health|ready|capabilities|docs(\/.*)?)$|^POST \/auth\/(guest|email|verify|refresh|sign-out)$/;
const ROUTES_WITHOUT_IDS = [
  'DELETE /account',
  'GET /changes',
  'GET /credit',
  'GET /credit/history',
  'POST /credit/purchases',
  // Every account addresses its own company by the same id.
  'PATCH /companies/:id',
];
const MEMBER_ROUTES = ['POST /credit/purchases', 'PUT /pdfs/:key', 'POST /minutes/:id/send'];
const AUDIO_ROUTE = 'GET /recordings/:id/audio';

const routes = (await describeApi()).routes
  .map(describeRoute)
  .filter(({ name }) => !PUBLIC_ROUTE_PATTERN.test(name));
const server = useTestServer({ hasWorker: false });
let owner;
let otherMember;
let signer;

async function createAccount() {
  const member = await createSampleAccount(server);
  const { changes, cursor } = await member.pullChanges();
  const records = Object.fromEntries(changes.map(({ entityName, record }) => [entityName, record]));
  return { ...member, records, cursor };
}

/** Calls `route` on the owner's records with a token for `session`, or with none. */
async function callRoute(route, { session, ttlSec = 3600, tokenSigner = signer }) {
  const { path, body } = buildRequest(route, owner.records);
  const headers = { 'idempotency-key': randomUUID() };
  if (!session) return sendRequest(server, route.method, path, { body, headers });

  const { sub, sid } = await signer.verifyToken(session.accessToken, { audience: 'api' });
  const audience = route.name === AUDIO_ROUTE ? `audio:${owner.records.recording.id}` : 'api';
  const token = await tokenSigner.signToken({ sub, sid }, { audience, ttlSec });
  headers.authorization = `Bearer ${token}`;
  return sendRequest(server, route.method, `${path}&token=${token}`, { body, headers });
}

beforeAll(async () => {
  signer = await createTokenSigner(server.environment.TOKEN_SECRET);
  [owner, otherMember] = await Promise.all([createAccount(), createAccount()]);
});

afterEach(async () => {
  expect((await owner.pullChanges(owner.cursor)).cursor, "the owner's data").toBe(owner.cursor);
});

test('the sample account has a record of every entity', () => {
  expect(Object.keys(owner.records)).toEqual(Object.keys(ENTITIES));
});

test.each(routes.filter(({ method }) => method === 'GET'))(
  '$method $url accepts the owner',
  async (route) => {
    expect((await callRoute(route, owner)).status).toBe(200);
  },
);

describe.each([
  ['no token', () => ({})],
  ['an expired token', () => ({ session: owner.session, ttlSec: -1 })],
  [
    'a token signed with another secret',
    async () => ({ session: owner.session, tokenSigner: await createTokenSigner(randomUUID()) }),
  ],
  [
    'a signed-out token',
    async () => {
      const { session } = await signInMember(server, { email: owner.session.user.email });
      await sendRequest(server, 'POST', '/auth/sign-out', { body: session });
      return { session };
    },
  ],
])('with %s', (_description, createCredentials) => {
  let credentials;
  beforeAll(async () => {
    credentials = await createCredentials();
  });

  test.each(routes)('$method $url is refused', async (route) => {
    expect((await callRoute(route, credentials)).status).toBe(401);
  });
});

test.each(routes.filter(({ name }) => MEMBER_ROUTES.includes(name)))(
  '$method $url is refused to a guest',
  async (route) => {
    expect((await callRoute(route, await createGuest(server))).errorCode).toBe('MEMBER_REQUIRED');
  },
);

describe("with another user's token", () => {
  test.each(routes.filter(({ name }) => !ROUTES_WITHOUT_IDS.includes(name)))(
    '$method $url returns 404',
    async (route) => {
      expect((await callRoute(route, otherMember)).status).toBe(404);
    },
  );

  const fieldCases = routes.flatMap((route) =>
    Object.entries(findBodyEntity(route)?.fields ?? {})
      .filter(([, { type }]) => ['reference', 'fileKey'].includes(type))
      .map(([fieldName, field]) => ({ ...route, fieldName, field })),
  );

  test.each(fieldCases)('$method $url refuses a foreign $fieldName', async (route) => {
    const { method, entity, fieldName, field } = route;
    const foreignId = owner.records[field.entityName]?.id ?? owner.records.sentVersion.pdfKey;
    const records = structuredClone(otherMember.records);
    if (method === 'PUT') records[entity.name].id = randomUUID();
    const { path, body } = buildRequest(route, records, { [fieldName]: foreignId });

    const response = await otherMember.sendRequest(method, path, body);
    expect(response.body.error).toMatchObject({ code: 'NOT_FOUND', details: { id: foreignId } });
  });

  test('processing refuses a foreign recordingId', async () => {
    const path = `/minutes/${otherMember.records.minutes.id}/process`;
    const body = { recordingId: owner.records.recording.id };
    expect((await otherMember.sendRequest('POST', path, body)).errorCode).toBe('NOT_FOUND');
  });

  test('sending refuses the id of a foreign version', async () => {
    const route = routes.find(({ name }) => name === 'POST /minutes/:id/send');
    const { path, body } = buildRequest(route, otherMember.records);
    const { id } = owner.records.sentVersion;
    expect((await otherMember.sendRequest('POST', path, { ...body, id })).errorCode).toBe(
      'NOT_FOUND',
    );
  });

  test.each(['/changes', '/credit/history'])('%s names no foreign minutes', async (path) => {
    const { body } = await otherMember.sendRequest('GET', path);
    expect(JSON.stringify(body)).not.toContain(owner.records.minutes.id);
  });
});
