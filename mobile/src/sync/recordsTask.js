import { listUnfinishedMinutes, listUploads } from '../db/recordingUploads.js';
import { pullChanges } from './pullChanges.js';
import { pushOutbox } from './pushOutbox.js';
import { removeAudio } from './recordingAudio.js';
import { createTask } from './task.js';

// The interval resets after a change, since others tend to follow it, and doubles while idle.
const MIN_PULL_INTERVAL_MS = 2000;
const MAX_PULL_INTERVAL_MS = 30_000;

async function getStatusSummary(database) {
  return (await listUnfinishedMinutes(database)).map(({ id, status }) => `${id} ${status}`).join();
}

// "ready" proves that the draft is on the device only in a pull that began after the submission.
async function pullAndRemoveAudio(context) {
  const submittedIds = (await listUploads(context.database))
    .filter(({ isSubmitted }) => isSubmitted)
    .map(({ recordingId }) => recordingId);
  const changeCount = await pullChanges(context);
  for (const { recordingId, status, isDiscarded } of await listUploads(context.database)) {
    const isProcessed = status === 'ready' && submittedIds.includes(recordingId);
    if (isProcessed || isDiscarded) await removeAudio(context, recordingId);
  }
  return changeCount;
}

/** The task that pushes the outbox and then pulls. Being one task, the two never overlap. */
export function createRecordsTask(context, { isForeground, onPulled }) {
  const { database, isEnabled, signal, onSyncStatus } = context;
  const task = createTask({ executeTask: syncRecordsWithStatus, isEnabled, signal });
  let pullIntervalMs = MIN_PULL_INTERVAL_MS;
  let isInterrupted = false;

  async function syncRecords() {
    const hasServerRecovered = isInterrupted;
    isInterrupted = true;
    const { pushedCount, serverError } = await pushOutbox(context);
    const previousSummary = await getStatusSummary(database);
    const changeCount = await pullAndRemoveAudio(context);
    isInterrupted = false;
    await onPulled({
      hasServerRecovered,
      hasNewStatus: previousSummary !== (await getStatusSummary(database)),
    });
    if (serverError) throw serverError;
    const isIdle = pushedCount + changeCount === 0;
    pullIntervalMs = isIdle
      ? Math.min(pullIntervalMs * 2, MAX_PULL_INTERVAL_MS)
      : MIN_PULL_INTERVAL_MS;
    if (isForeground()) task.scheduleRun(pullIntervalMs);
  }

  async function syncRecordsWithStatus() {
    onSyncStatus({ isSyncing: true });
    try {
      await syncRecords();
    } finally {
      onSyncStatus({ isSyncing: false });
    }
  }

  return task;
}
