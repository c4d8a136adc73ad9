/**
 * Runs `task` now, and again `intervalMs` after each run. A failure is logged and ends nothing.
 * `stop` resolves once the current run has finished.
 */
export function startPeriodicTask({ logger }, { name, intervalMs, task }) {
  let isStopped = false;
  let timer;
  let currentRun;

  async function runTask() {
    try {
      await task();
    } catch (error) {
      logger.warn({ error }, `${name} failed`);
    }
    if (!isStopped) timer = setTimeout(startRun, intervalMs);
  }

  function startRun() {
    currentRun = runTask();
  }

  startRun();
  return {
    stop() {
      isStopped = true;
      clearTimeout(timer);
      return currentRun;
    },
  };
}
