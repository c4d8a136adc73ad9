import { randomUUID } from 'node:crypto';
import { AppError } from '@chalkline/domain/errors';
import { isEmailAllowed } from '../core/emailAllowlist.js';
import { createRandomToken, hashToken } from '../core/tokens.js';
import {
  deleteSession,
  findSession,
  findSessionByTokenHash,
  insertSession,
} from '../repositories/sessions.js';
import { findOrCreateGuest } from './accounts.js';

const API_AUDIENCE = 'api';

async function issueTokens({ tokens, settings }, { id, userId, email }, refreshToken) {
  const accessToken = await tokens.signToken(
    { sub: userId, sid: id },
    { audience: API_AUDIENCE, ttlSec: settings.accessTokenTtlSec },
  );
  return { user: { id: userId, email, isGuest: !email }, accessToken, refreshToken };
}

export async function createSession(context, transaction, user, sessionId = randomUUID()) {
  const refreshToken = createRandomToken();
  const session = { id: sessionId, userId: user.id };
  await insertSession(transaction, { ...session, refreshTokenHash: hashToken(refreshToken) });
  return issueTokens(context, { ...session, email: user.email }, refreshToken);
}

export function createGuestSession(context, deviceId) {
  return context.database.transaction().execute(async (transaction) => {
    const guest = await findOrCreateGuest(transaction, hashToken(deviceId));
    return createSession(context, transaction, guest);
  });
}

/** The refresh token is not rotated, so a lost response cannot sign the user out. */
export async function refreshSession(context, refreshToken) {
  const session = await findSessionByTokenHash(context.database, hashToken(refreshToken));
  if (!session) throw new AppError('UNAUTHENTICATED', 'refreshToken is unknown or revoked');
  if (session.email && !isEmailAllowed(context.settings, session.email)) {
    throw new AppError('UNAUTHENTICATED', `user (${session.userId}) is not in ALLOWED_EMAILS`);
  }
  return issueTokens(context, session, refreshToken);
}

export function revokeSession({ database }, refreshToken) {
  return deleteSession(database, hashToken(refreshToken));
}

/** Returns the session of `token`. It is read each time, so that sign-out applies at once. */
export async function authenticateToken({ database, tokens }, token, audience = API_AUDIENCE) {
  const claims = await tokens.verifyToken(token, { audience });
  const session = await findSession(database, claims.sid);
  if (!session) throw new AppError('UNAUTHENTICATED', 'the session of the token was revoked');
  return session;
}
