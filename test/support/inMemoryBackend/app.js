import { setTimeout as sleep } from 'node:timers/promises';
import { AppError } from '@chalkline/domain/errors';
import { LANGUAGES } from '@chalkline/domain/languages';
import { MAX_PICTURE_BYTES } from '@chalkline/domain/limits';
import Fastify from 'fastify';
import { getBalance } from './accountData.js';
import { authenticateRequest, registerAuthRoutes } from './auth.js';
import { registerChangeRoutes } from './changes.js';
import { registerFileRoutes } from './files.js';
import { registerRecordingRoutes } from './recordings.js';
import { registerRecordRoutes } from './records.js';

function sendError(error, request, reply) {
  const fallbackCode = error.name === 'ZodError' ? 'VALIDATION_FAILED' : 'INTERNAL_ERROR';
  const { code, status, message, details } =
    error instanceof AppError ? error : new AppError(fallbackCode, error.message);
  reply.code(status).send({ error: { code, message, details, requestId: request.id } });
}

async function injectFaults(state, { method, url, headers, body }) {
  const line = `${method} ${url}`;
  state.requests.push({ line, authorization: headers.authorization, body });
  if (state.delayMs > 0) await sleep(state.delayMs);
  const failure = state.failures.find(({ pattern, count }) => count > 0 && pattern.test(line));
  if (!failure) return;
  failure.count -= 1;
  throw new AppError(failure.code, `${line} was set to fail`, failure.details);
}

function registerAccountRoutes(app, state) {
  app.get('/credit', ({ account }) => ({
    minutesRemaining: getBalance(account),
    syncedAt: new Date().toISOString(),
  }));
  app.get('/credit/history', ({ account }) => ({ entries: account.creditEntries }));
  app.delete('/account', async ({ account }) => {
    state.accounts.delete(account);
  });
}

export function createApp(state) {
  const app = Fastify({ bodyLimit: MAX_PICTURE_BYTES, forceCloseConnections: true });
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    async (_request, body) => body,
  );
  app.setErrorHandler(sendError);
  app.addHook('preHandler', (request) => injectFaults(state, request));
  app.addHook('onSend', async (_request, reply, payload) => {
    if (payload === undefined) reply.code(204);
  });

  app.get('/capabilities', () => ({
    languages: LANGUAGES,
    billing: { platforms: [], products: [] },
  }));
  registerAuthRoutes(app, state);
  app.register(async (protectedApp) => {
    protectedApp.decorateRequest('account', null);
    protectedApp.addHook('preHandler', async (request) => {
      request.account = authenticateRequest(state, request);
    });
    registerAccountRoutes(protectedApp, state);
    registerChangeRoutes(protectedApp, state);
    registerRecordRoutes(protectedApp);
    registerRecordingRoutes(protectedApp);
    registerFileRoutes(protectedApp);
  });
  return app;
}
