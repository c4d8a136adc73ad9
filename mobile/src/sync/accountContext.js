import { createSerialQueue } from '../core/serialQueue.js';
import { openStorage } from './accountStorage.js';
import { importInactiveStorage } from './inactiveStorage.js';
import { createServerClient } from './serverClient.js';
import { createSync } from './sync.js';

/** Holds the open account's database, server client and sync. `options` are the session's. */
export function createAccountContext(options) {
  const { device, onOpen, onClose } = options;
  const enqueueTask = createSerialQueue();
  let controller = new AbortController();
  let storage = null;
  let server = null;
  let sync = null;

  /** Cancels all requests, so that no late response reaches the database or the tokens. */
  async function abortRequests() {
    controller.abort();
    await sync?.stopSync();
  }

  async function closeStorage() {
    if (!storage) return;
    await onClose();
    await storage.database.close();
    storage = null;
    sync = null;
  }

  // The storage stays open where it is the same, so a running recording survives a sign-in.
  async function openAccount(accountStore) {
    await abortRequests();
    const { storageId } = accountStore.getAccount();
    if (storage?.storageId !== storageId) await closeStorage();
    if (storageId && !storage) {
      storage = await openStorage(device, storageId);
      await onOpen(storage);
    }
    // On a full disk the account still has to open. The next launch repeats the import.
    await importInactiveStorage({ device, accountStore, storage }).catch((error) =>
      console.warn('importInactiveStorage failed', error),
    );
    controller = new AbortController();
    const { signal } = controller;
    server = createServerClient({ accountStore, signal });
    sync = storage && createSync({ ...options, ...storage, accountStore, server, signal });
  }

  async function closeAccount() {
    await abortRequests();
    await closeStorage();
  }

  return {
    abortRequests,
    /** Opens the account of `accountStore`. Its sync is not started. */
    openAccount: (accountStore) => enqueueTask(() => openAccount(accountStore)),
    closeAccount: () => enqueueTask(closeAccount),
    /** While signed out, only `server` is set. */
    getCurrent: () =>
      enqueueTask(() => ({ database: null, mediaDirectory: null, ...storage, server, sync })),
  };
}
