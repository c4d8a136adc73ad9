import { AppError } from '@chalkline/domain/errors';
import { assertNotAborted } from '../core/assertions.js';
import { createSerialQueue } from '../core/serialQueue.js';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * A recurring job whose runs never overlap. A failed run is repeated with exponential backoff.
 * Scheduled runs are skipped while `isEnabled()` is false, and none starts once `signal` aborts.
 */
export function createTask({ executeTask, isEnabled, signal }) {
  const enqueueRun = createSerialQueue();
  const timers = new Set();
  let nextRun = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function clearTimers() {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
  }

  async function executeWithRetry() {
    nextRun = null;
    clearTimers();
    assertNotAborted(signal);
    try {
      const result = await executeTask();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      return result;
    } catch (error) {
      scheduleRun(Math.max(retryDelayMs, (error.details?.retryAfterSec ?? 0) * 1000));
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      throw error;
    }
  }

  /** Settles with a run that starts after this call. */
  function runTask() {
    nextRun ??= enqueueRun(executeWithRetry);
    return nextRun;
  }

  /** Starts a run with no timer, since Android stops timers while the screen is locked. */
  async function triggerRun() {
    if (signal.aborted || !isEnabled()) return;
    try {
      await runTask();
    } catch (error) {
      if (!(error instanceof AppError) && !signal.aborted) console.warn('sync task failed', error);
    }
  }

  /** Starts a run after `delayMs`, unless another one starts first. */
  function scheduleRun(delayMs) {
    if (!signal.aborted && isEnabled()) timers.add(setTimeout(triggerRun, delayMs));
  }

  /** Cancels the scheduled runs, and waits for the current one. */
  function stopTask() {
    clearTimers();
    return enqueueRun(() => {});
  }

  return { runTask, triggerRun, scheduleRun, stopTask };
}
