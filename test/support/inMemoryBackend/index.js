import { addCreditEntry, findRecord, getBalance, listRecords, saveRecord } from './accountData.js';
import { createApp } from './app.js';
import { purgeProject } from './changes.js';
import { joinChunks, startProcessing, storeDraft } from './recordings.js';

function setBalance(account, minutes) {
  addCreditEntry(account, { kind: 'grant', minutes: minutes - getBalance(account) });
  for (const recording of listRecords(account, 'recording', { deletedAt: null })) {
    const { statusReason } = findRecord(account, 'minutes', recording.minutesId);
    if (statusReason === 'INSUFFICIENT_CREDIT') startProcessing(account, recording);
  }
}

/**
 * Serves the API from memory on a loopback port, except for purchases and playback. Minutes stay
 * "processing" until the test calls `finishProcessing` or `failProcessing`.
 */
export async function startInMemoryBackend({ pageSize = 50 } = {}) {
  const state = {
    pageSize,
    accounts: new Set(),
    guests: new Map(),
    sessions: new Map(),
    accessTokens: new Map(),
    codes: new Map(),
    mails: [],
    requests: [],
    failures: [],
    delayMs: 0,
  };
  const app = createApp(state);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const findOwner = (id) =>
    [...state.accounts].find(({ rows, files }) => rows.has(id) || files.has(id));

  return {
    url,
    stop: () => app.close(),

    setDelay(delayMs) {
      state.delayMs = delayMs;
    },
    /** Answers `count` requests whose "METHOD /path" matches `pattern` with the error `code`. */
    failRequests({ pattern = /./, code = 'SERVICE_UNAVAILABLE', count = Infinity, details } = {}) {
      state.failures.push({ pattern, code, count, details });
    },
    clearFailures() {
      state.failures = [];
    },
    /** With too few `minutes`, processing responds with 402. */
    setCredit(userId, minutes) {
      for (const account of state.accounts) {
        if (userId === 'all' || account.user.id === userId) setBalance(account, minutes);
      }
    },
    expireAccessTokens: () => state.accessTokens.clear(),
    revokeSessions: () => state.sessions.clear(),
    finishProcessing: (minutesId) => storeDraft(findOwner(minutesId), minutesId),
    failProcessing: (id) =>
      saveRecord(findOwner(id), 'minutes', {
        id,
        status: 'failed',
        statusReason: 'PROCESSING_FAILED',
      }),
    purgeProject: (projectId) => purgeProject(findOwner(projectId), projectId),

    waitForMail: async ({ to }) => state.mails.findLast((mail) => mail.to === to),
    listRequests: (pattern = /./) => state.requests.filter(({ line }) => pattern.test(line)),
    getRecord: (id) => findOwner(id)?.rows.get(id).record ?? null,
    getFile: (key) => findOwner(key)?.files.get(key) ?? null,
    getAudio: (recordingId) =>
      joinChunks(findOwner(recordingId)?.uploads.get(recordingId)?.chunks ?? []),
  };
}
