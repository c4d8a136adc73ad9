import { AppError } from '@chalkline/domain/errors';
import rateLimit from '@fastify/rate-limit';

/** Counts by account where there is one, since the phones of a site share one address. */
export function registerRateLimits(app, settings) {
  return app.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: '1 minute',
    hook: 'preParsing',
    keyGenerator: (request) => request.session?.userId ?? request.ip,
    errorResponseBuilder: (_request, { max, ttl }) =>
      new AppError('RATE_LIMITED', `the request count exceeds the limit (${max})`, {
        retryAfterSec: Math.ceil(ttl / 1000),
      }),
  });
}
