import { getNativeState } from './nativeState.js';

/** Requests its source as the system's player does, and moves only when a test sets its position. */
export class AudioPlayer extends globalThis.expo.SharedObject {
  playing = false;
  currentTime = 0;
  playbackRate = 1;
  isLoaded = false;
  isRemoved = false;
  error = null;

  constructor({ uri }) {
    super();
    this.uri = uri;
    getNativeState().players.push(this);
    this.loadSource().catch((error) => this.updateStatus({ playing: false, error: error.message }));
  }

  async loadSource() {
    if (this.uri.startsWith('http')) {
      const response = await fetch(this.uri, { headers: { Range: 'bytes=0-1' } });
      if (!response.ok) throw new Error(`uri (${this.uri}) returned status ${response.status}`);
    }
    setImmediate(() => this.updateStatus({ isLoaded: true }));
  }

  updateStatus({ didJustFinish = false, ...changes }) {
    const { playing, currentTime, playbackRate, isLoaded, error } = Object.assign(this, changes);
    const status = { playing, currentTime, playbackRate, isLoaded, error, didJustFinish };
    this.emit('playbackStatusUpdate', status);
  }

  play() {
    this.updateStatus({ playing: true });
  }

  pause() {
    this.updateStatus({ playing: false });
  }

  async seekTo(currentTime) {
    this.updateStatus({ currentTime });
  }

  setPlaybackRate(playbackRate) {
    this.updateStatus({ playbackRate });
  }

  // Only release() frees the native player.
  remove() {}

  release() {
    this.isRemoved = true;
  }
}
