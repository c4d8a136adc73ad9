const LOAD_TIMEOUT_MS = 30_000;

/**
 * Resolves to a player whose audio is loaded, since an earlier seek would be ignored. Aborting
 * `signal` releases the player, also while it loads. Failures of the audio go to `onError`.
 */
export async function loadPlayer({ createPlayer, url, signal, onStatus, onError }) {
  if (signal.aborted) return null;
  let markAsLoaded;
  const loading = new Promise((resolve) => {
    markAsLoaded = resolve;
  });
  const player = await createPlayer(url, (status) => {
    if (status.error) return onError(new Error(status.error));
    if (status.isLoaded) markAsLoaded();
    onStatus(status);
  });
  if (signal.aborted) {
    player.release();
    return null;
  }

  const timeoutError = new Error(`audio did not load within ${LOAD_TIMEOUT_MS} ms`);
  const timer = setTimeout(() => onError(timeoutError), LOAD_TIMEOUT_MS);
  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    player.release();
  });
  await loading;
  clearTimeout(timer);
  return player;
}
