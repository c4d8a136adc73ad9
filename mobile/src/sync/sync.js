import { clearUploadErrors } from '../db/recordingUploads.js';
import { discardEntry, retryEntry } from '../db/refusedEntries.js';
import { removeFiles } from './accountStorage.js';
import { retryProcessing } from './processing.js';
import { createTask } from './task.js';
import { createTasks } from './tasks.js';

// Keystrokes within this time are sent as one request.
const PUSH_DELAY_MS = 800;
// An upload goes on when a chunk is saved, its recording is confirmed, or a parent is restored.
const UPLOAD_TAGS = ['recordingChunk', 'recording', 'minutes', 'project'];

/** Keeps one account's database and media in step with the server, until `signal` aborts. */
export function createSync(options) {
  const { database, device, mediaDirectory, accountStore, signal, isWifiOnly, onSyncStatus } =
    options;
  const subscriptions = [];
  let network = { isConnected: false, isWifi: false };
  let isForeground = true;

  const isEnabled = () =>
    network.isConnected &&
    Boolean(accountStore.serverUrl) &&
    accountStore.getAccount().status === 'active';
  const context = { ...options, isEnabled };
  const tasks = createTasks(context, {
    canUpload: () => network.isWifi || !isWifiOnly(),
    isForeground: () => isForeground,
  });
  const { records, recordings, files, credit, polling } = tasks;
  const restart = createTask({ execute: restartTasks, isEnabled, signal });

  async function restartTasks() {
    records.trigger();
    credit.trigger();
    await database.write(clearUploadErrors);
    recordings.trigger();
    await files.retryTransfers();
  }

  function handleNetworkState(state) {
    const hasChanged = state.isConnected !== network.isConnected || state.isWifi !== network.isWifi;
    network = state;
    onSyncStatus({ isOnline: state.isConnected });
    if (hasChanged) restart.trigger();
  }

  async function resumeAfterSuspension() {
    // A suspended app may have missed network events.
    handleNetworkState(await device.network.getState());
    await restart.trigger();
  }

  function handleLifecycleState(isActive) {
    isForeground = isActive;
    if (isActive) resumeAfterSuspension();
    // The system may suspend the app before a scheduled push.
    else records.trigger();
  }

  function handleDatabaseChange(tags) {
    if (tags.includes('mutation')) records.schedule(PUSH_DELAY_MS);
    if (tags.some((tag) => UPLOAD_TAGS.includes(tag))) recordings.trigger();
    if (tags.includes('file')) files.uploads.trigger();
  }

  return {
    async start() {
      const initialState = await device.network.getState();
      if (signal.aborted) return;
      subscriptions.push(
        database.subscribe(handleDatabaseChange),
        device.network.subscribe(handleNetworkState),
        device.lifecycle.subscribe(handleLifecycleState),
      );
      handleNetworkState(initialState);
    },
    /** Call this after aborting `signal`. It resolves when nothing uses the database any more. */
    async stop() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      const allTasks = [
        restart,
        recordings,
        polling,
        records,
        credit,
        files.uploads,
        files.downloads,
      ];
      await Promise.all(allTasks.map((task) => task.stop()));
    },

    /** Pushes and pulls the records, and rejects if that fails. Uploads resume meanwhile. */
    async syncNow() {
      await Promise.all([restart.trigger(), records.run()]);
    },
    /** Tries once to send everything that waits, media included. Failures are left for later. */
    async flush() {
      await resumeAfterSuspension();
      await records.trigger();
      await Promise.all([recordings.trigger(), files.uploads.trigger()]);
      await records.trigger();
    },
    resumeUploads() {
      recordings.trigger();
      files.uploads.trigger();
    },
    async refreshCredit() {
      const balance = await credit.run();
      // New credit makes the server start the recordings that waited for it.
      records.trigger();
      return balance;
    },
    retryProcessing: (minutesId) => retryProcessing(context, tasks, minutesId),

    async retryEntry(entryId) {
      await database.write((transaction) => retryEntry(transaction, entryId));
      await records.trigger();
    },
    async discardEntry(entryId) {
      const paths = await database.write((transaction) =>
        discardEntry(transaction, entryId, mediaDirectory),
      );
      await removeFiles(device, paths);
      records.trigger();
    },

    requestFile: files.requestFile,
    ensureLocalFile: files.ensureLocalFile,
    retryFile: files.retryTransfers,
  };
}
