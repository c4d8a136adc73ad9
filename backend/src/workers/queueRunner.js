import { once } from 'node:events';
import { run as runQueue } from 'graphile-worker';
import { createQueueLogger } from '../core/logger.js';
import { getLeaseRenewalIntervalMs } from '../services/leases.js';
import { startPeriodicTask } from './periodicTask.js';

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

/**
 * A runner that fails to release a job finishes its other jobs and shuts down. Each of those then
 * decrements graphile-worker's count of pending releases twice, and `runner.promise` waits forever
 * for that count to be 0. So the events decide when such a runner has ended.
 */
function waitUntilEnded({ events, promise }) {
  const eventNames = ['pool:fatalError', 'pool:gracefulShutdown:complete'];
  const failedShutdown = Promise.all(eventNames.map((eventName) => once(events, eventName)));
  return Promise.race([promise, failedShutdown]);
}

async function runUntilEnded(context, options, stopRequest) {
  const runner = await createRunner(context, options);
  const runnerEnd = waitUntilEnded(runner);
  const startError = await getStartError(runner);
  if (!startError) await Promise.race([runnerEnd, stopRequest]);
  // `stop` rejects if the runner has stopped itself, and can hang as `runner.promise` does.
  runner.stop().catch((error) => context.logger.debug({ error }, 'runner.stop failed'));
  await runnerEnd;
  if (startError) throw startError;
}

/**
 * Runs the jobs of `options.taskList`, and replaces a runner that a database outage has ended.
 * `stopRunner` aborts the jobs' `abortSignal` at once.
 */
export function startQueueRunner(context, options) {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');
  const periodicTask = startPeriodicTask(context, {
    name: 'queue runner',
    intervalMs: getLeaseRenewalIntervalMs(context.settings),
    runTask: () => runUntilEnded(context, options, stopRequest),
  });
  return {
    stopRunner() {
      stopController.abort();
      return periodicTask.stopTask();
    },
  };
}
