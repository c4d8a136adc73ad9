import { createHash, createHmac, randomBytes, subtle } from 'node:crypto';
import { AppError } from '@chalkline/domain/errors';
import { compactVerify, decodeJwt, jwtVerify, SignJWT } from 'jose';

export const createRandomToken = () => randomBytes(32).toString('base64url');

/** Hashes a random secret for storage. A low-entropy one needs `computeKeyedHash`. */
export const hashToken = (token) => createHash('sha256').update(token).digest('hex');

export async function createTokenSigner(secret) {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const usages = ['sign', 'verify'];
  const key = await subtle.importKey('raw', Buffer.from(secret), algorithm, false, usages);
  return {
    signToken(claims, { audience, ttlSec }) {
      return new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setIssuedAt()
        .setExpirationTime(`${ttlSec}s`)
        .sign(key);
    },

    async verifyToken(token, { audience }) {
      try {
        return (await jwtVerify(token, key, { audience, algorithms: ['HS256'] })).payload;
      } catch (error) {
        throw new AppError('UNAUTHENTICATED', `token is missing or invalid (${error.code})`);
      }
    },

    /** Returns the claims of a token that this server signed, even an expired one, or else null. */
    async readSignedClaims(token) {
      try {
        await compactVerify(token, key, { algorithms: ['HS256'] });
        return decodeJwt(token);
      } catch {
        return null;
      }
    },

    computeKeyedHash: (email, value) =>
      createHmac('sha256', secret).update(`${email}:${value}`).digest('hex'),
  };
}
