import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { registerAuthentication } from './api/authentication.js';
import { registerDocs } from './api/docs.js';
import { sendError, sendNotFoundError } from './api/errors.js';
import { createInvalidTokenThrottle, registerRateLimits } from './api/rateLimits.js';
import { ROUTE_PLUGINS } from './api/routes.js';

// Long enough for the largest upload over a weak mobile connection.
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;

/**
 * Builds the API on the dependencies in `context`, without listening. Each of `plugins` is called
 * as `plugin(app, { context })` before the routes are added, so its hooks apply to them all.
 */
export async function createApp({ context, plugins = [] }) {
  const app = Fastify({
    loggerInstance: context.logger,
    genReqId: () => randomUUID(),
    trustProxy: context.settings.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas only document, so that one invalid record cannot block a device's sync.
  app.setSerializerCompiler(() => JSON.stringify);

  // A phone's HTTP cache would keep responses after sign-out.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  // A connection that stayed open after its last response would delay the shutdown.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
  await app.register(helmet, {
    // No route relies on cookies, so another origin gains nothing by embedding a response.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // The upgrade would break /docs on a plain HTTP address in a local network.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  registerAuthentication(app, context);
  await registerRateLimits(app, context.settings);
  const throttleError = createInvalidTokenThrottle(app, context);
  app.setErrorHandler(async (error, request, reply) =>
    sendError(await throttleError(error, request), request, reply),
  );
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, sendNotFoundError);

  for (const plugin of plugins) await plugin(app, { context });
  await registerDocs(app);
  for (const routePlugin of ROUTE_PLUGINS) await app.register(routePlugin, { context });
  return app;
}
