import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createSerialQueue } from '../core/serialQueue.js';

// A guest account that no server has registered is independent of `serverUrl`.
const LOCAL_GUEST_KEY = 'account.local';

/** A guest's work belongs to whoever signs in next on this device. */
export const GUEST_OWNER_ID = 'guest';

function buildGuestAccount(device) {
  return { status: 'active', storageId: device.random.createUuid(), user: null };
}

/**
 * Holds the account on one server: its status, user, tokens and `storageId`. They form one secret,
 * so they change atomically. Each key names the server, so no other server sees a secret.
 */
export async function loadAccountStore({ device, serverUrl, onExpired }) {
  const serverKey = bytesToHex(sha256(utf8ToBytes(serverUrl ?? '')));
  const accountKey = `account.${serverKey}`;
  const getInactiveKey = (ownerId) => `inactiveStorage.${serverKey}.${ownerId}`;
  const readSecret = async (key) => JSON.parse(await device.secrets.getItem(key));
  const enqueueTask = createSerialQueue();
  let account = (await readSecret(accountKey)) ?? (await readSecret(LOCAL_GUEST_KEY));

  async function writeAccount(nextAccount) {
    const isLocalGuest = nextAccount.status === 'active' && !nextAccount.user;
    await device.secrets.setItem(
      isLocalGuest ? LOCAL_GUEST_KEY : accountKey,
      JSON.stringify(nextAccount),
    );
    if (isLocalGuest) {
      await device.secrets.removeItem(accountKey);
    } else if (account.status === 'active' && !account.user) {
      await device.secrets.removeItem(LOCAL_GUEST_KEY);
    }
    account = nextAccount;
    if (account.status === 'expired') onExpired();
  }

  async function readOrCreateDeviceId() {
    const key = `deviceId.${serverKey}`;
    if (!(await device.secrets.getItem(key))) {
      await device.secrets.setItem(key, device.random.createUuid());
    }
    return device.secrets.getItem(key);
  }

  const saveAccount = (nextAccount) => enqueueTask(() => writeAccount(nextAccount));
  const listInactiveStorageIds = async (ownerId) =>
    JSON.parse(await device.preferences.getItem(getInactiveKey(ownerId))) ?? [];

  if (!account) await saveAccount(buildGuestAccount(device));

  return {
    serverUrl,
    getAccount: () => account,
    getDeviceId: () => enqueueTask(readOrCreateDeviceId),
    saveAccount,
    saveSession: (storageId, { user, accessToken, refreshToken }) =>
      saveAccount({
        status: 'active',
        storageId,
        user,
        accessToken,
        refreshToken,
        receivedAtMs: Date.now(),
      }),
    saveGuestAccount: async () =>
      saveAccount((await readSecret(LOCAL_GUEST_KEY)) ?? buildGuestAccount(device)),

    /** Marks the storage of an expired session inactive until its owner signs in again. */
    async deactivateStorage() {
      const ownerId = account.user.isGuest ? GUEST_OWNER_ID : account.user.id;
      const storageIds = new Set([...(await listInactiveStorageIds(ownerId)), account.storageId]);
      await device.preferences.setItem(getInactiveKey(ownerId), JSON.stringify([...storageIds]));
    },
    listInactiveStorageIds,
    clearInactiveStorageIds: (ownerId) => device.preferences.removeItem(getInactiveKey(ownerId)),
  };
}
