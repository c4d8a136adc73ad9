import { generateKeyPairSync } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import Fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { createTemporaryDirectory, removeDirectory } from '../../src/core/localFiles.js';

// These mocks hold our own reading of the stores' APIs. They cannot show that a real store agrees.

const APP_ID = 'test.chalkline';

const PLAY_ACCESS_TOKEN = 'play-access-token';
const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const exportKey = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

function registerAppStoreRoutes(app, keys, purchases) {
  app.get('/inApps/v1/transactions/:transactionId', async ({ headers, params }, reply) => {
    const token = headers.authorization.replace('Bearer ', '');
    const claims = { issuer: 'issuer-1', audience: 'appstoreconnect-v1', typ: 'JWT' };
    const { payload, protectedHeader } = await jwtVerify(token, keys.publicKey, claims);
    if (payload.bid !== APP_ID || protectedHeader.kid !== 'key-1') return reply.status(401).send();
    const { status, ...transaction } = purchases.get(params.transactionId) ?? { status: 404 };
    if (status) return reply.status(status).send({ errorCode: status * 10_000 });
    const signer = new SignJWT({ bundleId: APP_ID, ...params, ...transaction }).setProtectedHeader({
      alg: 'ES256',
    });
    return { signedTransactionInfo: await signer.sign(keys.privateKey) };
  });
}

function registerPlayStoreRoutes(app, keys, purchases) {
  const parseForm = async (_request, body) => new URLSearchParams(body);
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, parseForm);

  app.post('/token', async ({ body }, reply) => {
    const audience = `${app.listeningOrigin}/token`;
    const { payload } = await jwtVerify(body.get('assertion'), keys.publicKey, { audience });
    if (payload.scope !== PLAY_SCOPE) return reply.status(400).send({ error: 'invalid_scope' });
    return { access_token: PLAY_ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 };
  });

  const purchasePath = `/androidpublisher/v3/applications/${APP_ID}/purchases/products/:productId/tokens/:token`;
  app.get(purchasePath, async ({ headers, params }, reply) => {
    if (headers.authorization !== `Bearer ${PLAY_ACCESS_TOKEN}`) return reply.status(401).send();
    const { status, productId, ...purchase } = purchases.get(params.token) ?? {};
    if (status || productId !== params.productId)
      return reply.status(status ?? 400).send({ error: {} });
    return { orderId: `GPA.${params.token}`, purchaseState: 0, consumptionState: 0, ...purchase };
  });
}

/** `purchases` maps a transaction id or purchase token to its fields, or to an HTTP `status`. */
export async function startMockStores() {
  const purchases = new Map();
  const appStoreKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const playStoreKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const app = Fastify({ forceCloseConnections: true });
  registerAppStoreRoutes(app, appStoreKeys, purchases);
  registerPlayStoreRoutes(app, playStoreKeys, purchases);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const directory = await createTemporaryDirectory();
  const settings = {
    APP_STORE_BUNDLE_ID: APP_ID,
    APP_STORE_ISSUER_ID: 'issuer-1',
    APP_STORE_KEY_ID: 'key-1',
    APP_STORE_KEY_FILE: path.join(directory, 'app-store.p8'),
    APP_STORE_API_URL: url,
    APP_STORE_SANDBOX_API_URL: '',
    PLAY_STORE_PACKAGE_NAME: APP_ID,
    PLAY_STORE_KEY_FILE: path.join(directory, 'play-store.json'),
    PLAY_STORE_API_URL: url,
  };
  const serviceAccount = {
    client_email: 'server@firm.test',
    private_key: exportKey(playStoreKeys),
    token_uri: `${url}/token`,
  };
  await writeFile(settings.APP_STORE_KEY_FILE, exportKey(appStoreKeys));
  await writeFile(settings.PLAY_STORE_KEY_FILE, JSON.stringify(serviceAccount));
  return {
    settings,
    purchases,
    stop: () => Promise.all([app.close(), removeDirectory(directory)]),
  };
}
