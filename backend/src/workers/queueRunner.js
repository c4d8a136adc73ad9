import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run as runQueue } from 'graphile-worker';
import { createQueueLogger } from '../core/logger.js';
import { startPeriodicTask } from './periodicTask.js';
import { waitUntilStalled } from './waitUntilStalled.js';

const RESTART_DELAY_MS = 1000;
// An idle runner polls every 2 s.
const STALL_TIMEOUT_MS = 20_000;

function createRunner({ pool, logger }, { concurrency, taskList }) {
  return runQueue({
    pgPool: pool,
    logger: createQueueLogger(logger),
    concurrency,
    taskList,
    parsedCronItems: [],
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 1,
    // Without batching, a failure to release a job is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/**
 * Returns the error of the runner's first request for a job, or null. graphile-worker caches a
 * failure of that request, and would take no job for as long as the runner lives.
 */
async function getStartError({ events }) {
  const eventNames = ['worker:getJob:error', 'worker:getJob:empty', 'job:start'];
  const [{ error }] = await Promise.race(eventNames.map((eventName) => once(events, eventName)));
  return error ?? null;
}

async function waitForDatabase({ pool }, signal) {
  let result = null;
  while (!result && !signal.aborted) {
    await sleep(RESTART_DELAY_MS);
    result = await pool.query('select 1').catch(() => null);
  }
}

/**
 * Runs the jobs of `options.taskList`. `stopRunner` aborts their `abortSignal` at once.
 * A database outage can end a runner or leave it stalled, so it is then replaced.
 */
export function startQueueRunner(context, { stallTimeoutMs = STALL_TIMEOUT_MS, ...options }) {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function waitUntilEnded(runner) {
    const startError = await getStartError(runner);
    if (startError) {
      // A runner that stops while its listener fails releases that connection twice, and crashes.
      await waitForDatabase(context, stopController.signal);
      await runner.stop();
      throw startError;
    }
    await Promise.race([runner.promise, stopRequest]);
    if (stopController.signal.aborted) await runner.stop();
  }

  const periodicTask = startPeriodicTask(context, {
    name: 'queue runner',
    intervalMs: RESTART_DELAY_MS,
    async runTask() {
      const runner = await createRunner(context, options);
      const isStalled = await Promise.race([
        waitUntilEnded(runner).then(() => false),
        waitUntilStalled(runner, stallTimeoutMs).then(() => true),
      ]);
      if (!isStalled) return;
      await waitForDatabase(context, stopController.signal);
      // Not awaited, since the shutdown of a stalled runner may never finish.
      runner.kill().catch((error) => context.logger.warn({ error }, 'runner.kill failed'));
      throw new Error(`the runner did not poll within stallTimeoutMs (${stallTimeoutMs})`);
    },
  });
  return {
    stopRunner() {
      stopController.abort();
      return periodicTask.stopTask();
    },
  };
}
