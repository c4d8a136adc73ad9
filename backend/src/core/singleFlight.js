/** Returns `runSingleFlight(key, runTask)`. Concurrent calls with one key share one run of `runTask`. */
export function createSingleFlight() {
  const pendingRuns = new Map();
  return function runSingleFlight(key, runTask) {
    if (!pendingRuns.has(key)) {
      const run = runTask().finally(() => pendingRuns.delete(key));
      pendingRuns.set(key, run);
    }
    return pendingRuns.get(key);
  };
}
