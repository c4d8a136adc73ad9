import { renewLease } from '../services/leases.js';
import { listPreemptingRecordingIds, saveProgress } from '../services/transcriptions.js';
import { startPeriodicTask } from './periodicTask.js';

const MONITOR_INTERVAL_MS = 1000;

/**
 * Renews `lease` and saves the progress while the engine runs. `signal` aborts when the lease is
 * lost, or when a much shorter recording waits that no other worker has taken.
 */
export function startRunMonitor(context, lease) {
  const abortController = new AbortController();
  const startTimeMs = performance.now();
  let { processedSec } = lease;
  let unsavedProgress = lease.isPaid ? { step: 'transcribing', processedSec } : null;
  let waitingIds = [];

  async function flushProgress() {
    const progress = unsavedProgress;
    unsavedProgress = null;
    if (progress) await saveProgress(context, lease, progress);
  }

  async function isPreempted() {
    const previousIds = waitingIds;
    const recordingIds = await listPreemptingRecordingIds(context, lease, processedSec);
    waitingIds = recordingIds;
    return recordingIds.some((recordingId) => previousIds.includes(recordingId));
  }

  const periodicTask = startPeriodicTask(context, {
    name: 'run monitor',
    intervalMs: MONITOR_INTERVAL_MS,
    async runTask() {
      if (!(await renewLease(context, lease)) || (await isPreempted())) abortController.abort();
      await flushProgress();
    },
  });

  return {
    signal: abortController.signal,

    reportProgress(progress) {
      processedSec = progress.processedSec;
      const elapsedSec = (performance.now() - startTimeMs) / 1000;
      unsavedProgress = {
        ...progress,
        audioSecPerSec: (processedSec - lease.processedSec) / elapsedSec,
      };
    },

    async stopMonitor() {
      await periodicTask.stopTask();
      await flushProgress();
    },
  };
}
