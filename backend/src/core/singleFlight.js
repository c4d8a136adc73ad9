/** Returns `runSingleFlight(key, task)`. Concurrent calls with one key share one run of `task`. */
export function createSingleFlight() {
  const pendingRuns = new Map();
  return function runSingleFlight(key, task) {
    if (!pendingRuns.has(key)) {
      const run = task().finally(() => pendingRuns.delete(key));
      pendingRuns.set(key, run);
    }
    return pendingRuns.get(key);
  };
}
