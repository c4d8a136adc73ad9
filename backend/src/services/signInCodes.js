import { randomInt, randomUUID } from 'node:crypto';
import { AppError } from '@chalkline/domain/errors';
import { CODE_DIGIT_COUNT, RESEND_AFTER_SEC } from '@chalkline/domain/signIn';
import { composeCodeMail } from '../core/codeMail.js';
import { isEmailAllowed } from '../core/emailAllowlist.js';
import { convertSmtpError } from '../core/mailer.js';
import { hashToken } from '../core/tokens.js';
import {
  deleteOldSignInCodes,
  deleteSignInCode,
  insertSignInCode,
  lockSignInCodes,
  updateSignInCode,
} from '../repositories/signInCodes.js';
import { mergeGuestIntoMember } from './accounts.js';
import { createSession } from './sessions.js';

const CODE_TTL_SEC = 10 * 60;
const MAX_ATTEMPT_COUNT = 5;
const QUOTA_PERIOD_SEC = 6 * 60 * 60;
// The first limit keeps one network from exhausting the second, which bounds guessing.
const MAX_UNUSED_CODES_PER_NETWORK = 10;
const MAX_UNUSED_CODES_PER_EMAIL = 30;

function assertEmailAllowed(settings, email) {
  if (!isEmailAllowed(settings, email)) {
    throw new AppError('EMAIL_NOT_ALLOWED', 'email matches no entry of ALLOWED_EMAILS');
  }
}

/** `codes` are those of one address, newest first. A code that was used counts for no limit. */
function assertCodeQuota(codes, networkHash) {
  const isUnused = ({ usedByDeviceHash }) => !usedByDeviceHash;
  const networkCodes = codes.filter((code) => code.networkHash === networkHash);
  const getRetryDelaySec = (code, periodSec) =>
    code && isUnused(code) ? Math.ceil(periodSec - code.ageSec) : 0;
  const retryAfterSec = Math.max(
    getRetryDelaySec(networkCodes[0], RESEND_AFTER_SEC),
    getRetryDelaySec(
      networkCodes.filter(isUnused)[MAX_UNUSED_CODES_PER_NETWORK - 1],
      QUOTA_PERIOD_SEC,
    ),
    getRetryDelaySec(codes.filter(isUnused)[MAX_UNUSED_CODES_PER_EMAIL - 1], QUOTA_PERIOD_SEC),
  );
  if (retryAfterSec > 0) {
    throw new AppError(
      'RATE_LIMITED',
      `code quota is exhausted for retryAfterSec (${retryAfterSec})`,
      { retryAfterSec },
    );
  }
}

/** Mails a code at once and not from the queue, so that it is never stored in plain text. */
export async function sendSignInCode(
  { database, tokens, mailer, settings, logger },
  { email, language, deviceId, ip },
) {
  assertEmailAllowed(settings, email);
  const networkHash = tokens.computeKeyedHash(email, ip);
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const { id } = await database.transaction().execute(async (transaction) => {
    assertCodeQuota(await lockSignInCodes(transaction, email), networkHash);
    return insertSignInCode(transaction, {
      email,
      codeHash: tokens.computeKeyedHash(email, code),
      deviceHash: deviceId ? hashToken(deviceId) : null,
      networkHash,
    });
  });
  try {
    const content = composeCodeMail(language, { code, validMinutes: CODE_TTL_SEC / 60 });
    await mailer.sendMail({ to: { address: email }, ...content });
  } catch (error) {
    await deleteSignInCode(database, id);
    logger.warn({ code: error.code, responseCode: error.responseCode }, 'code was not mailed');
    throw convertSmtpError(error);
  }
  return { expiresInSec: CODE_TTL_SEC, resendAfterSec: RESEND_AFTER_SEC };
}

/** Returns the AppError that rejects `codeHash`, or null. */
function findCodeError(storedCode, { codeHash, deviceHash }) {
  const invalidError = new AppError('CODE_INVALID', 'code is not the latest unused code of email');
  if (!storedCode) return invalidError;
  const { ageSec, attemptCount, usedByDeviceHash, sessionId } = storedCode;
  if (ageSec > CODE_TTL_SEC || attemptCount >= MAX_ATTEMPT_COUNT) {
    return new AppError(
      'CODE_EXPIRED',
      `ageSec (${Math.round(ageSec)}) or attemptCount (${attemptCount}) has reached its limit`,
    );
  }
  // The device that used the code may repeat the request, until it signs out.
  const isUsable = !usedByDeviceHash || (usedByDeviceHash === deviceHash && sessionId !== null);
  return isUsable && storedCode.codeHash === codeHash ? null : invalidError;
}

export async function verifySignInCode(context, { email, code, deviceId }) {
  assertEmailAllowed(context.settings, email);
  const deviceHash = hashToken(deviceId);
  const codeHash = context.tokens.computeKeyedHash(email, code);
  // The error is thrown after the commit, so that the failed attempt counts.
  const { error, session } = await context.database.transaction().execute(async (transaction) => {
    const storedCodes = await lockSignInCodes(transaction, email);
    const storedCode =
      storedCodes.find((candidate) => candidate.deviceHash === deviceHash) ??
      storedCodes.find((candidate) => candidate.deviceHash === null);
    const codeError = findCodeError(storedCode, { codeHash, deviceHash });
    if (codeError && storedCode) {
      await updateSignInCode(transaction, storedCode.id, {
        attemptCount: storedCode.attemptCount + 1,
      });
    }
    if (codeError) return { error: codeError };

    const member = await mergeGuestIntoMember(transaction, { deviceHash, email });
    const sessionId = randomUUID();
    const newSession = await createSession(context, transaction, member, sessionId);
    await updateSignInCode(transaction, storedCode.id, { usedByDeviceHash: deviceHash, sessionId });
    return { session: newSession };
  });
  if (error) throw error;
  return session;
}

export function purgeSignInCodes({ database }) {
  return deleteOldSignInCodes(database, QUOTA_PERIOD_SEC);
}
