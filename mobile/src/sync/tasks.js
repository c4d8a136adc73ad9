import { hasSendableEntry } from '../db/outbox.js';
import { fetchCredit } from './credit.js';
import { createFileTransfers } from './fileTransfers.js';
import { getNextPollDelayMs, hasStatusChanged } from './processing.js';
import { createRecordingUploader } from './recordingUploader.js';
import { createRecordsTask } from './recordsTask.js';
import { createTask } from './task.js';

/** Creates the tasks of one account, and connects those that start each other. */
export function createTasks(context, { canUpload, isForeground }) {
  const { database, isEnabled, signal } = context;
  const recordsTask = createRecordsTask(context, { isForeground, onPulled: startDependentTasks });
  const files = createFileTransfers(context, { canUpload, onPdfUploaded: recordsTask.triggerRun });
  const creditTask = createTask({ executeTask: () => fetchCredit(context), isEnabled, signal });
  const pollingTask = createTask({ executeTask: pollStatus, isEnabled, signal });
  const recordingsTask = createTask({
    executeTask: createRecordingUploader(context, {
      canUpload,
      pushWaitingEdits,
      onSubmitted: recordsTask.triggerRun,
    }),
    isEnabled,
    signal,
  });

  async function pushWaitingEdits() {
    if (!(await hasSendableEntry(database))) return;
    try {
      await recordsTask.runTask();
    } catch (error) {
      // An entry that crashes the server must not keep a meeting from being processed.
      if (error.code !== 'INTERNAL_ERROR') throw error;
    }
  }

  async function schedulePoll() {
    const delayMs = await getNextPollDelayMs(context);
    if (delayMs !== null && isForeground()) pollingTask.scheduleRun(delayMs);
  }

  async function pollStatus() {
    if (await hasStatusChanged(context)) await recordsTask.triggerRun();
    else await schedulePoll();
  }

  async function startDependentTasks({ hasServerRecovered, hasNewStatus }) {
    // A change of status comes with a charge or a refund.
    if (hasNewStatus) creditTask.triggerRun();
    if (hasServerRecovered) await files.retryTransfers();
    await schedulePoll();
  }

  return { recordsTask, recordingsTask, files, creditTask, pollingTask };
}
