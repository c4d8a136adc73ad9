/**
 * Calls `runTask` now, and again `intervalMs` after each run. A failure is only logged.
 * `stopTask` resolves once the current run has finished.
 */
export function startPeriodicTask({ logger }, { name, intervalMs, runTask }) {
  let isStopped = false;
  let timer;
  let currentRun;

  async function runIteration() {
    try {
      await runTask();
    } catch (error) {
      logger.warn({ error }, `${name} failed`);
    }
    if (!isStopped) timer = setTimeout(startRun, intervalMs);
  }

  function startRun() {
    currentRun = runIteration();
  }

  startRun();
  return {
    stopTask() {
      isStopped = true;
      clearTimeout(timer);
      return currentRun;
    },
  };
}
