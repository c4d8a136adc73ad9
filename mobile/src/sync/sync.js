import { clearUploadErrors } from '../db/recordingUploads.js';
import { discardEntry, retryEntry } from '../db/refusedEntries.js';
import { removeFiles } from './accountStorage.js';
import { retryProcessing } from './processing.js';
import { createTask } from './task.js';
import { createTasks } from './tasks.js';

// Keystrokes within this time are sent as one request.
const PUSH_DELAY_MS = 800;
// An upload continues when a chunk is saved, its recording is confirmed, or a parent is restored.
const UPLOAD_TAGS = ['recordingChunk', 'recording', 'minutes', 'project'];

/** Synchronizes one account's database and media with the server, until `signal` aborts. */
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
  const { recordsTask, recordingsTask, files, creditTask, pollingTask } = tasks;
  const restartTask = createTask({ executeTask: restartTasks, isEnabled, signal });

  async function restartTasks() {
    recordsTask.triggerRun();
    creditTask.triggerRun();
    await database.runTransaction(clearUploadErrors);
    recordingsTask.triggerRun();
    await files.retryTransfers();
  }

  function handleNetworkState(state) {
    const hasChanged = state.isConnected !== network.isConnected || state.isWifi !== network.isWifi;
    network = state;
    onSyncStatus({ isOnline: state.isConnected });
    if (hasChanged) restartTask.triggerRun();
  }

  async function resumeAfterSuspension() {
    // A suspended app may have missed network events.
    handleNetworkState(await device.network.getState());
    await restartTask.triggerRun();
  }

  function handleLifecycleState(isActive) {
    isForeground = isActive;
    if (isActive) resumeAfterSuspension();
    // The system may suspend the app before a scheduled push.
    else recordsTask.triggerRun();
  }

  function handleDatabaseChange(tags) {
    if (tags.includes('mutation')) recordsTask.scheduleRun(PUSH_DELAY_MS);
    if (tags.some((tag) => UPLOAD_TAGS.includes(tag))) recordingsTask.triggerRun();
    if (tags.includes('file')) files.uploads.triggerRun();
  }

  return {
    async startSync() {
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
    async stopSync() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      const allTasks = [
        restartTask,
        recordingsTask,
        pollingTask,
        recordsTask,
        creditTask,
        files.uploads,
        files.downloads,
      ];
      await Promise.all(allTasks.map((task) => task.stopTask()));
    },

    /** Pushes and pulls the records, and rejects if that fails. Uploads resume meanwhile. */
    async syncNow() {
      await Promise.all([restartTask.triggerRun(), recordsTask.runTask()]);
    },
    /** Tries once to send everything that waits, media included. Failures are left for later. */
    async flush() {
      await resumeAfterSuspension();
      await recordsTask.triggerRun();
      await Promise.all([recordingsTask.triggerRun(), files.uploads.triggerRun()]);
      await recordsTask.triggerRun();
    },
    resumeUploads() {
      recordingsTask.triggerRun();
      files.uploads.triggerRun();
    },
    async refreshCredit() {
      const balance = await creditTask.runTask();
      // New credit makes the server start the recordings that waited for it.
      recordsTask.triggerRun();
      return balance;
    },
    retryProcessing: (minutesId) => retryProcessing(context, tasks, minutesId),

    async retryEntry(entryId) {
      await database.runTransaction((transaction) => retryEntry(transaction, entryId));
      await recordsTask.triggerRun();
    },
    async discardEntry(entryId) {
      const paths = await database.runTransaction((transaction) =>
        discardEntry(transaction, entryId, mediaDirectory),
      );
      await removeFiles(device, paths);
      recordsTask.triggerRun();
    },

    requestFile: files.requestFile,
    ensureLocalFile: files.ensureLocalFile,
    retryFile: files.retryTransfers,
  };
}
