import { getErrorCode } from '@chalkline/domain/errors';
import { assertNotAborted } from '../core/assertions.js';
import { incrementRetryCount, listPendingTransfers, markTransferFailed } from '../db/files.js';
import { createTask } from './task.js';

const RETRY_DELAYS_SEC = [2, 4, 8, 16, 32];
const CONCURRENT_TRANSFER_COUNT = 2;

/** Runs the file transfers of one `direction`. Each has its own backoff, and then counts as failed. */
export function createTransferQueue(
  context,
  { direction, transferFile, canTransfer, isRetryable },
) {
  const { database, isEnabled, signal } = context;
  const retryTimers = new Map();
  const task = createTask({ executeTask: runTransfers, isEnabled, signal });

  function cancelRetryTimer(key) {
    clearTimeout(retryTimers.get(key));
    retryTimers.delete(key);
  }

  function cancelRetryTimers() {
    [...retryTimers.keys()].forEach(cancelRetryTimer);
  }

  async function handleFailure({ key, retryCount }, error) {
    // Without a network or a session the file waits, and consumes no retry.
    if (signal.aborted || !isEnabled()) return;
    if (retryCount >= RETRY_DELAYS_SEC.length || !isRetryable(error)) {
      const errorCode = getErrorCode(error);
      await database.runTransaction((transaction) =>
        markTransferFailed(transaction, key, errorCode),
      );
      return;
    }
    const retryTransfer = () => {
      retryTimers.delete(key);
      task.triggerRun();
    };
    retryTimers.set(key, setTimeout(retryTransfer, RETRY_DELAYS_SEC[retryCount] * 1000));
    await database.runTransaction((transaction) => incrementRetryCount(transaction, key));
  }

  async function runTransfers() {
    while (isEnabled()) {
      assertNotAborted(signal);
      const batch = (await listPendingTransfers(database, direction))
        .filter((transfer) => !retryTimers.has(transfer.key) && canTransfer(transfer))
        .slice(0, CONCURRENT_TRANSFER_COUNT);
      if (batch.length === 0) return;
      await Promise.all(
        batch.map((transfer) =>
          transferFile(transfer).catch((error) => handleFailure(transfer, error)),
        ),
      );
    }
  }

  function stopTask() {
    cancelRetryTimers();
    return task.stopTask();
  }

  return { triggerRun: task.triggerRun, stopTask, cancelRetryTimer, cancelRetryTimers };
}
