import { run as runQueue } from 'graphile-worker';
import { createQueueLogger } from '../core/logger.js';

// A queue worker exits when the database is unreachable as its job ends. By default the whole
// runner then stops, and the process would live on without taking jobs.
const replaceExitedWorkersPlugin = {
  name: 'ReplaceExitedWorkers',
  worker: {
    middleware: { poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker() },
  },
};

/** Runs the jobs of `taskList`. Stopping the runner aborts their `abortSignal` at once. */
export function startQueueRunner({ pool, logger }, { concurrency, taskList }) {
  return runQueue({
    pgPool: pool,
    logger: createQueueLogger(logger),
    concurrency,
    taskList,
    parsedCronItems: [],
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 1,
    preset: { plugins: [replaceExitedWorkersPlugin] },
  });
}
