import { AppError } from '@chalkline/domain/errors';
import { authenticateToken } from '../services/sessions.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

export const getBearerToken = ({ headers }) => headers.authorization?.match(BEARER_PATTERN)?.[1];

/**
 * Requires a valid access token on every route, so that a new route is protected by default.
 * A route's `config.access` can be "public" or "member" instead. Sets `request.session`, and
 * `request.account`, which services take.
 */
export function registerAuthentication(app, context) {
  app.decorateRequest('session', null);
  app.decorateRequest('account', null);

  // This runs before the body is read, and after the hooks that set headers on every response.
  app.addHook('preParsing', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404 || request.method === 'OPTIONS') return;
    request.session = await authenticateToken(context, getBearerToken(request));
    request.account = { database: context.database, userId: request.session.userId };
    if (access === 'member' && !request.session.email) {
      throw new AppError('MEMBER_REQUIRED', `a guest may not call ${request.routeOptions.url}`);
    }
  });
}
