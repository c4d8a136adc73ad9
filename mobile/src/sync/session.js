import { assertNotAborted } from '../core/assertions.js';
import { createSerialQueue } from '../core/serialQueue.js';
import { clearEntryErrors } from '../db/outbox.js';
import { createAccountContext } from './accountContext.js';
import { removeStorage } from './accountStorage.js';
import { loadAccountStore } from './accountStore.js';
import { startRevocations } from './revocations.js';
import { loadServerUrl, normalizeServerUrl, saveServerUrl } from './serverUrl.js';

/**
 * Decides which account is open. `onOpen(storage)` and `onClose()` bracket each open database,
 * `onChange(state)` reports the session and `onSyncStatus(partial)` the connection.
 */
export function createSession(options) {
  const { device, defaultServerUrl, onChange, onSyncStatus } = options;
  const context = createAccountContext(options);
  const enqueueTransition = createSerialQueue();
  let controller = null;
  let accountStore = null;
  let revocations = null;

  function getState() {
    const { status, user, storageId = null } = accountStore.getAccount();
    return {
      status,
      isGuest: user?.isGuest ?? true,
      email: user?.email ?? null,
      storageId,
      serverUrl: accountStore.serverUrl,
      defaultServerUrl: normalizeServerUrl(defaultServerUrl),
    };
  }

  async function activateAccount() {
    if (controller.signal.aborted) return;
    await context.openAccount(accountStore);
    const { obsoleteStorageId, ...account } = accountStore.getAccount();
    if (obsoleteStorageId) {
      await removeStorage(device, obsoleteStorageId);
      await accountStore.saveAccount(account);
    }
    const { sync } = await context.getCurrent();
    await sync?.startSync();
    onSyncStatus({ isServerUrlMissing: !accountStore.serverUrl });
    onChange(getState());
  }

  async function loadAccount() {
    await context.abortRequests();
    const serverUrl = await loadServerUrl(device, defaultServerUrl);
    accountStore = await loadAccountStore({
      device,
      serverUrl,
      onExpired: () => onChange(getState()),
    });
    await activateAccount();
  }

  // A guest's storage becomes the member's. Another member never sees an expired session's.
  async function chooseStorageId(member) {
    const { storageId, user } = accountStore.getAccount();
    if (!storageId) return device.random.createUuid();
    if (!user || user.isGuest || user.id === member.id) return storageId;
    await accountStore.deactivateStorage();
    return device.random.createUuid();
  }

  async function signIn(credentials) {
    // Sync is stopped meanwhile, since the server refuses the guest's requests once it has merged.
    await context.openAccount(accountStore);
    try {
      const { server, database } = await context.getCurrent();
      const { status, user } = accountStore.getAccount();
      // The first authenticated request registers the guest, whose trial moves into the account.
      if (status === 'active' && !user) await server.getCredit();
      const session = await server.verifyCode(credentials);
      await context.abortRequests();
      await accountStore.saveSession(await chooseStorageId(session.user), session);
      await database?.runTransaction(clearEntryErrors);
    } finally {
      await activateAccount();
    }
  }

  async function signOut() {
    await context.abortRequests();
    try {
      const { storageId, refreshToken } = accountStore.getAccount();
      const { serverUrl } = accountStore;
      if (refreshToken) await revocations.addRevocation({ serverUrl, refreshToken });
      await accountStore.saveAccount({ status: 'signedOut', obsoleteStorageId: storageId });
    } finally {
      await activateAccount();
    }
  }

  async function deleteAccount() {
    const { server } = await context.getCurrent();
    await server.deleteAccount();
    await signOut();
  }

  async function continueAsGuest() {
    const { status } = accountStore.getAccount();
    if (status === 'active') return;
    if (status === 'expired') await accountStore.deactivateStorage();
    await context.abortRequests();
    await accountStore.saveGuestAccount();
    await activateAccount();
  }

  async function changeServer(serverUrl) {
    await saveServerUrl({ device, signal: controller.signal }, serverUrl);
    await loadAccount();
  }

  function serializeTransition(transition) {
    return (argument) =>
      enqueueTransition(() => {
        assertNotAborted(controller.signal);
        return transition(argument);
      });
  }

  return {
    getState,
    getAccountContext: context.getCurrent,
    signIn: serializeTransition(signIn),
    signOut: serializeTransition(signOut),
    deleteAccount: serializeTransition(deleteAccount),
    continueAsGuest: serializeTransition(continueAsGuest),
    changeServer: serializeTransition(changeServer),
    startSession() {
      controller = new AbortController();
      revocations = startRevocations({ device, signal: controller.signal });
      return enqueueTransition(loadAccount);
    },
    async stopSession() {
      controller?.abort();
      await context.abortRequests();
      await enqueueTransition(context.closeAccount);
    },
  };
}
