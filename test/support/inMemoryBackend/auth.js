import { randomInt, randomUUID } from 'node:crypto';
import { emailSchema } from '@chalkline/domain/email';
import { AppError } from '@chalkline/domain/errors';
import { TRIAL_MINUTES } from '@chalkline/domain/limits';
import { addCreditEntry, createAccount, getBalance, saveRow } from './accountData.js';

const ACCESS_TOKEN_TTL_SEC = 900;

const encodeJwtPart = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

function issueTokens(state, refreshToken) {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { iat, exp: iat + ACCESS_TOKEN_TTL_SEC, jti: randomUUID() };
  const accessToken = `${encodeJwtPart({ alg: 'none' })}.${encodeJwtPart(claims)}.`;
  state.accessTokens.set(accessToken, refreshToken);
  return { user: requireSession(state, refreshToken).user, accessToken, refreshToken };
}

function createSession(state, account) {
  const refreshToken = randomUUID();
  state.sessions.set(refreshToken, account);
  return issueTokens(state, refreshToken);
}

function requireSession(state, refreshToken) {
  const account = state.sessions.get(refreshToken);
  if (!state.accounts.has(account)) throw new AppError('UNAUTHENTICATED', 'token is unknown');
  return account;
}

export function authenticateRequest(state, { headers }) {
  return requireSession(state, state.accessTokens.get(headers.authorization?.split(' ')[1]));
}

function findOrCreateGuest(state, deviceId) {
  if (!state.accounts.has(state.guests.get(deviceId))) {
    const guest = createAccount(null);
    if (!state.guests.has(deviceId))
      addCreditEntry(guest, { kind: 'trial', minutes: TRIAL_MINUTES });
    state.guests.set(deviceId, guest);
    state.accounts.add(guest);
  }
  return state.guests.get(deviceId);
}

function mergeGuest(state, deviceId, email) {
  const guest = findOrCreateGuest(state, deviceId);
  const existingMember = [...state.accounts].find(({ user }) => user.email === email);
  const member = existingMember ?? createAccount(email);
  for (const row of guest.rows.values()) if (row.entityName !== 'company') saveRow(member, row);
  guest.idempotencyKeys.forEach((key) => member.idempotencyKeys.add(key));
  guest.files.forEach((bytes, key) => member.files.set(key, bytes));
  guest.uploads.forEach((upload, id) => member.uploads.set(id, upload));
  if (!existingMember) addCreditEntry(member, { kind: 'transfer', minutes: getBalance(guest) });
  state.accounts.delete(guest);
  state.accounts.add(member);
  return member;
}

export function registerAuthRoutes(app, state) {
  app.post('/auth/guest', ({ body }) =>
    createSession(state, findOrCreateGuest(state, body.deviceId)),
  );

  app.post('/auth/email', ({ body }) => {
    const email = emailSchema.parse(body.email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    state.codes.set(email, { code, deviceId: null });
    state.mails.push({ to: email, code });
    return { expiresInSec: 600, resendAfterSec: 0 };
  });

  app.post('/auth/verify', ({ body: { code, deviceId, ...body } }) => {
    const email = emailSchema.parse(body.email);
    const expected = state.codes.get(email);
    if (expected?.code !== code || (expected.deviceId ?? deviceId) !== deviceId) {
      throw new AppError('CODE_INVALID', 'code does not match');
    }
    expected.deviceId = deviceId;
    return createSession(state, mergeGuest(state, deviceId, email));
  });

  app.post('/auth/refresh', ({ body }) => issueTokens(state, body.refreshToken));

  app.post('/auth/sign-out', async ({ body }) => {
    state.sessions.delete(body.refreshToken);
  });
}
