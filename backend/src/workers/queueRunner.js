import { once } from 'node:events';
import { run as runQueue } from 'graphile-worker';
import { createQueueLogger } from '../core/logger.js';
import { startPeriodicTask } from './periodicTask.js';

const RESTART_DELAY_MS = 1000;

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
 * Runs the jobs of `options.taskList`. `stop` aborts their `abortSignal` at once.
 * A runner ends when the database is unreachable as a job finishes, so it is then restarted.
 */
export function startQueueRunner(context, options) {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');
  const periodicTask = startPeriodicTask(context, {
    name: 'queue runner',
    intervalMs: RESTART_DELAY_MS,
    async task() {
      const runner = await createRunner(context, options);
      await Promise.race([runner.promise, stopRequest]);
      if (stopController.signal.aborted) await runner.stop();
    },
  });
  return {
    stop() {
      stopController.abort();
      return periodicTask.stop();
    },
  };
}
