const POLL_INTERVAL_MS = 200;

/**
 * Calls `poll({ isAppActive })` repeatedly, and at once when the app enters or leaves the
 * foreground. Holds the screen's wake lock meanwhile. Returns a function that stops both.
 */
export function startPolling({ lifecycle, microphone }, poll) {
  let isAppActive = true;
  let pendingPoll = null;

  function requestPoll() {
    pendingPoll ??= poll({ isAppActive }).finally(() => {
      pendingPoll = null;
    });
  }

  const intervalId = setInterval(requestPoll, POLL_INTERVAL_MS);
  const unsubscribe = lifecycle.subscribe((isActive) => {
    isAppActive = isActive;
    requestPoll();
  });
  // Android rejects both calls while the app has no activity.
  microphone.acquireWakeLock().catch(console.warn);

  return function stopPolling() {
    clearInterval(intervalId);
    unsubscribe();
    microphone.releaseWakeLock().catch(console.warn);
  };
}
