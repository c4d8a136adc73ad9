import { AppError } from '@chalkline/domain/errors';
import { jwtDecode } from 'jwt-decode';

const REFRESH_AFTER_LIFETIME_FRACTION = 0.9;

// Compares the token's age with its lifetime, so the offset of the phone's clock has no effect.
function isNearExpiry({ accessToken, receivedAtMs }) {
  const { exp, iat } = jwtDecode(accessToken);
  const ageSec = (Date.now() - receivedAtMs) / 1000;
  return ageSec > (exp - iat) * REFRESH_AFTER_LIFETIME_FRACTION;
}

/** Obtains and refreshes all tokens. Concurrent requests share one refresh. */
export function createAuthenticator({ sendRequest, accountStore }) {
  let pendingRenewal = null;

  async function refreshSession(refreshToken) {
    try {
      return await sendRequest({ method: 'POST', path: '/auth/refresh', json: { refreshToken } });
    } catch (error) {
      if (error.code === 'UNAUTHENTICATED') return null;
      throw error;
    }
  }

  async function requestGuestSession(expectedUser) {
    const json = { deviceId: await accountStore.getDeviceId() };
    const session = await sendRequest({ method: 'POST', path: '/auth/guest', json });
    // Another id means that a sign-in merged this guest, and that its response was lost.
    return !expectedUser || session.user.id === expectedUser.id ? session : null;
  }

  async function renewSession() {
    const account = accountStore.getAccount();
    const { user, refreshToken } = account;
    let session = refreshToken ? await refreshSession(refreshToken) : null;
    if (!session && (!user || user.isGuest)) session = await requestGuestSession(user);
    if (session) await accountStore.saveSession(account.storageId, session);
    else await accountStore.saveAccount({ status: 'expired', storageId: account.storageId, user });
  }

  function requireActiveAccount() {
    const account = accountStore.getAccount();
    if (account.status === 'active') return account;
    throw new AppError('UNAUTHENTICATED', `account status is "${account.status}"`);
  }

  async function getAccessToken(rejectedToken) {
    const account = requireActiveAccount();
    const { accessToken } = account;
    if (accessToken && accessToken !== rejectedToken && !isNearExpiry(account)) return accessToken;
    pendingRenewal ??= renewSession().finally(() => {
      pendingRenewal = null;
    });
    await pendingRenewal;
    return requireActiveAccount().accessToken;
  }

  async function sendAuthenticatedRequest(request) {
    const accessToken = await getAccessToken();
    try {
      return await sendRequest({ ...request, accessToken });
    } catch (error) {
      if (error.code !== 'UNAUTHENTICATED') throw error;
      return sendRequest({ ...request, accessToken: await getAccessToken(accessToken) });
    }
  }

  return { sendAuthenticatedRequest };
}
