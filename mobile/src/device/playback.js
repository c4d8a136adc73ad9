import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const STATUS_INTERVAL_MS = 200;

export const playback = {
  /** Must not be called during a recording: pausing a player ends the audio session on iOS. */
  async createPlayer(url, onStatus) {
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
    const player = createAudioPlayer({ uri: url }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({
        positionSec: status.currentTime,
        isPlaying: status.playing,
        isLoaded: status.isLoaded,
        isBuffering: status.isBuffering,
        hasFinished: status.didJustFinish,
        error: status.error ?? null,
      }),
    );
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate),
      release() {
        subscription.remove();
        player.pause();
        // remove() only unregisters the player. release() frees its decoder and its connection.
        player.remove();
        player.release();
      },
    };
  },
};
