const LOAD_TIMEOUT_MS = 30_000;

/**
 * Plays ranges of one recording, each `{ startSec, endSec }`. The player is created on first use.
 * `status` is "paused", "loading" or "playing".
 */
export function createPlaybackController({ createPlayer, getAudioUrl, onError }) {
  const listeners = new Set();
  let state = { status: 'paused', positionSec: 0, rate: 1 };
  // `{ player, loading }` from the first play until release.
  let connection = null;
  let ranges = [];
  // Each command supersedes the earlier ones that are still waiting.
  let commandId = 0;

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function handleStatus({ positionSec, isPlaying, hasFinished }) {
    if (state.status !== 'playing') return;
    if (hasFinished) {
      setState({ status: 'paused', positionSec: 0 });
    } else if (positionSec >= ranges[0].endSec) {
      if (ranges.length > 1) playRanges(ranges.slice(1));
      else pause();
    } else {
      // The system pauses the player for a call, or when headphones are removed.
      const wasInterrupted = connection.hasStarted && !isPlaying;
      connection.hasStarted = isPlaying;
      setState({ positionSec });
      if (wasInterrupted) pause();
    }
  }

  async function loadPlayer(ownConnection) {
    const url = await getAudioUrl();
    if (connection !== ownConnection) return;
    await new Promise((resolve, reject) => {
      const timeoutError = new Error(`audio did not load within ${LOAD_TIMEOUT_MS} ms`);
      ownConnection.timer = setTimeout(() => reject(timeoutError), LOAD_TIMEOUT_MS);
      const creation = createPlayer(url, (status) => {
        if (connection !== ownConnection) return;
        if (status.error) return handleError(new Error(status.error));
        if (status.isLoaded) resolve(creation);
        if (!status.isBuffering) handleStatus(status);
      }).then((player) => {
        if (connection === ownConnection) ownConnection.player = player;
        else player.release();
      }, reject);
    });
    clearTimeout(ownConnection.timer);
  }

  async function playRanges(nextRanges) {
    const ownCommandId = ++commandId;
    ranges = nextRanges;
    setState({ status: 'loading', positionSec: ranges[0].startSec });
    try {
      connection ??= {};
      connection.loading ??= loadPlayer(connection);
      await connection.loading;
      if (ownCommandId !== commandId) return;
      await connection.player.seekTo(ranges[0].startSec);
      if (ownCommandId !== commandId) return;
      connection.hasStarted = false;
      connection.player.setRate(state.rate);
      setState({ status: 'playing' });
      connection.player.play();
    } catch (error) {
      if (ownCommandId === commandId) handleError(error);
    }
  }

  function pause() {
    commandId += 1;
    setState({ status: 'paused' });
    if (connection?.player) connection.player.pause();
    else release();
  }

  function release() {
    const releasedConnection = connection;
    commandId += 1;
    connection = null;
    setState({ status: 'paused' });
    clearTimeout(releasedConnection?.timer);
    releasedConnection?.player?.release();
  }

  function handleError(error) {
    release();
    onError(error);
  }

  return {
    playRanges,
    pause,
    release,
    getState: () => state,
    setPosition: (positionSec) => setState({ positionSec }),
    setRate(rate) {
      setState({ rate });
      if (state.status === 'playing') connection.player.setRate(rate);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
