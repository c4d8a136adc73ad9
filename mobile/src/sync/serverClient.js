import { ENTITIES } from '@chalkline/domain/entities';
import { createAuthenticator } from './authenticator.js';
import { createHttpClient } from './httpClient.js';

// The server checks and measures up to four hours of audio before it responds.
const PROCESS_TIMEOUT_MS = 180_000;

const getRecordPath = (entityName, id) => `${ENTITIES[entityName].path}/${id}`;

function buildMutationRequest({ entityName, recordId, operation, fields, previous }) {
  if (entityName === 'sentVersion') {
    const json = { id: recordId, fields };
    return { method: 'POST', path: `/minutes/${fields.minutesId}/send`, json };
  }
  const path = getRecordPath(entityName, recordId);
  const requests = {
    create: { method: 'PUT', path, json: { fields } },
    update: { method: 'PATCH', path, json: { fields, previous } },
    delete: { method: 'DELETE', path },
    restore: { method: 'POST', path: `${path}/restore` },
  };
  return requests[operation];
}

/** One method for each route of the server that `accountStore` belongs to. */
export function createServerClient({ accountStore, signal }) {
  const { serverUrl } = accountStore;
  const sendRequest = createHttpClient({ serverUrl, signal });
  const { sendAuthenticatedRequest } = createAuthenticator({ sendRequest, accountStore });
  const callRoute = (method, path, options) =>
    sendAuthenticatedRequest({ method, path, ...options });

  return {
    serverUrl,
    callRoute,

    getCapabilities: () => sendRequest({ method: 'GET', path: '/capabilities' }),
    async requestCode({ email, language }) {
      const json = { email, language, deviceId: await accountStore.getDeviceId() };
      return sendRequest({ method: 'POST', path: '/auth/email', json });
    },
    async verifyCode({ email, code }) {
      const json = { email, code, deviceId: await accountStore.getDeviceId() };
      return sendRequest({ method: 'POST', path: '/auth/verify', json });
    },
    deleteAccount: () => callRoute('DELETE', '/account'),

    getCredit: () => callRoute('GET', '/credit'),
    getCreditHistory: () => callRoute('GET', '/credit/history'),
    submitPurchase: ({ platform, productId, transactionId, purchaseToken }) =>
      callRoute('POST', '/credit/purchases', {
        json: { platform, productId, transactionId, purchaseToken },
      }),

    sendMutation: (entry) =>
      sendAuthenticatedRequest({
        ...buildMutationRequest(entry),
        idempotencyKey: entry.idempotencyKey,
      }),
    getChanges: (cursor) =>
      callRoute('GET', cursor ? `/changes?since=${encodeURIComponent(cursor)}` : '/changes'),
    getMinutes: (minutesId) => callRoute('GET', `/minutes/${minutesId}`),

    getUploadStatus: (recordingId) => callRoute('GET', `/recordings/${recordingId}`),
    uploadChunk: (recordingId, { offset, partIndex, bytes }) =>
      callRoute(
        'PUT',
        `/recordings/${recordingId}/chunks?offset=${offset}&partIndex=${partIndex}`,
        { bytes },
      ),
    processMinutes: (minutesId, json) =>
      callRoute('POST', `/minutes/${minutesId}/process`, { json, timeoutMs: PROCESS_TIMEOUT_MS }),
    /** Returns `{ path, url }`, an expiring link that plays without a token. */
    async getAudioLink(recordingId) {
      const { path } = await callRoute('GET', `/recordings/${recordingId}/audio-link`);
      return { path, url: serverUrl + path };
    },

    uploadPicture: (key, bytes) => callRoute('POST', `/attachments?key=${key}`, { bytes }),
    uploadPdf: (key, bytes) => callRoute('PUT', `/pdfs/${key}`, { bytes }),
    downloadFile: (key) => callRoute('GET', `/files/${key}`, { isFileExpected: true }),
  };
}
