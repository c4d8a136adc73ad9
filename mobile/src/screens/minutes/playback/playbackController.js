import { loadPlayer } from './loadPlayer.js';

/**
 * Plays ranges of one recording, each `{ startSec, endSec }`. The player is created on first use.
 * `status` is "paused", "loading" or "playing".
 */
export function createPlaybackController({ createPlayer, getAudioUrl, onError }) {
  const listeners = new Set();
  let state = { status: 'paused', positionSec: 0, rate: 1 };
  let abortController = null;
  let playerPromise = null;
  let player = null;
  let ranges = [];
  let wasPlaying = false;
  // Each command supersedes the earlier ones that are still waiting.
  let commandId = 0;

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function handleStatus({ positionSec, isPlaying, isBuffering, hasFinished }) {
    if (state.status !== 'playing') return;
    if (hasFinished) {
      setState({ status: 'paused', positionSec: 0 });
    } else if (positionSec >= ranges[0].endSec) {
      if (ranges.length > 1) playRanges(ranges.slice(1));
      else pausePlayback();
    } else if (wasPlaying && !isPlaying && !isBuffering) {
      // The system pauses the player for a call, or when headphones are removed.
      pausePlayback();
    } else {
      wasPlaying = isPlaying;
      setState({ positionSec });
    }
  }

  function handleError(error) {
    releasePlayer();
    onError(error);
  }

  async function openPlayer() {
    abortController = new AbortController();
    const { signal } = abortController;
    const url = await getAudioUrl();
    return loadPlayer({ createPlayer, url, signal, onStatus: handleStatus, onError: handleError });
  }

  async function playRanges(nextRanges) {
    const ownCommandId = ++commandId;
    ranges = nextRanges;
    setState({ status: 'loading', positionSec: ranges[0].startSec });
    try {
      playerPromise ??= openPlayer();
      const loadedPlayer = await playerPromise;
      if (ownCommandId !== commandId) return;
      player = loadedPlayer;
      await player.seekTo(ranges[0].startSec);
      if (ownCommandId !== commandId) return;
      wasPlaying = false;
      player.setRate(state.rate);
      setState({ status: 'playing' });
      player.play();
    } catch (error) {
      if (ownCommandId === commandId) handleError(error);
    }
  }

  function pausePlayback() {
    if (!player) return releasePlayer();
    commandId += 1;
    setState({ status: 'paused' });
    player.pause();
  }

  function releasePlayer() {
    commandId += 1;
    playerPromise = null;
    player = null;
    setState({ status: 'paused' });
    abortController?.abort();
  }

  return {
    playRanges,
    pausePlayback,
    releasePlayer,
    getState: () => state,
    setPosition: (positionSec) => setState({ positionSec }),
    setRate(rate) {
      setState({ rate });
      if (state.status === 'playing') player.setRate(rate);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
