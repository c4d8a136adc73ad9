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
  const records = createRecordsTask(context, { isForeground, onPulled: startDependentTasks });
  const files = createFileTransfers(context, { canUpload, onPdfUploaded: records.trigger });
  const credit = createTask({ execute: () => fetchCredit(context), isEnabled, signal });
  const polling = createTask({ execute: pollStatus, isEnabled, signal });
  const recordings = createTask({
    execute: createRecordingUploader(context, {
      canUpload,
      pushWaitingEdits,
      onSubmitted: records.trigger,
    }),
    isEnabled,
    signal,
  });

  async function pushWaitingEdits() {
    if (!(await hasSendableEntry(database))) return;
    try {
      await records.run();
    } catch (error) {
      // An entry that crashes the server must not keep a meeting from being processed.
      if (error.code !== 'INTERNAL_ERROR') throw error;
    }
  }

  async function schedulePoll() {
    const delayMs = await getNextPollDelayMs(context);
    if (delayMs !== null && isForeground()) polling.schedule(delayMs);
  }

  async function pollStatus() {
    if (await hasStatusChanged(context)) await records.trigger();
    else await schedulePoll();
  }

  async function startDependentTasks({ isServerBack, hasNewStatus }) {
    // A change of status comes with a charge or a refund.
    if (hasNewStatus) credit.trigger();
    if (isServerBack) await files.retryTransfers();
    await schedulePoll();
  }

  return { records, recordings, files, credit, polling };
}
