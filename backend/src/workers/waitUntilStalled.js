import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves once a queue runner has neither polled nor run a job for at least `timeoutMs`. */
export async function waitUntilStalled({ events }, timeoutMs) {
  let runningJobCount = 0;
  let wasActive = true;
  let isStopping = false;
  events.on('worker:getJob:start', () => {
    wasActive = true;
  });
  events.on('job:start', () => {
    runningJobCount += 1;
  });
  events.on('job:complete', () => {
    runningJobCount -= 1;
    wasActive = true;
  });
  // A runner that is stopping takes no new job, so a job that hangs must not keep it alive.
  events.on('pool:gracefulShutdown', () => {
    isStopping = true;
  });

  while (wasActive || (runningJobCount > 0 && !isStopping)) {
    wasActive = false;
    await sleep(timeoutMs, undefined, { ref: false });
  }
}
