import { AppError } from '@chalkline/domain/errors';
import rateLimit from '@fastify/rate-limit';
import { getBearerToken } from './authentication.js';

function createRateLimitError({ max, ttl }) {
  return new AppError('RATE_LIMITED', `the request count exceeds the limit (${max})`, {
    retryAfterSec: Math.ceil(ttl / 1000),
  });
}

/** Counts by account where there is one, since the phones of a site share one address. */
export function registerRateLimits(app, settings) {
  return app.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: '1 minute',
    hook: 'preParsing',
    keyGenerator: (request) => request.session?.userId ?? request.ip,
    errorResponseBuilder: (_request, limit) => createRateLimitError(limit),
  });
}

/**
 * Returns `throttleError(error, request)`, which turns UNAUTHENTICATED into RATE_LIMITED past the
 * limit. An expired or revoked token counts for its own session, so that nothing else at its address
 * can keep a phone from the 401 that makes it refresh.
 */
export function createInvalidTokenThrottle(app, { settings, tokens }) {
  const countRequest = app.createRateLimit({
    max: settings.invalidTokensPerMinute,
    async keyGenerator(request) {
      const claims = await tokens.readSignedClaims(getBearerToken(request));
      return claims?.sid ?? request.ip;
    },
  });

  return async function throttleError(error, request) {
    if (error.code !== 'UNAUTHENTICATED') return error;
    const limit = await countRequest(request);
    return limit.isExceeded ? createRateLimitError(limit) : error;
  };
}
