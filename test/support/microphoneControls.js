import path from 'node:path';

export const SITE_MEETING_PATH = path.join(__dirname, '../fixtures/audio/site-meeting.opus');

/** Controls what the fake recorder hears. Its clock moves only through `advanceClock`. */
export function createMicrophoneControls(nativeState) {
  const { events } = nativeState;
  let audioPath = SITE_MEETING_PATH;
  let positionSec = 0;

  return {
    /** `nextAudioPath` is any file that ffmpeg reads, or null for room tone. */
    setInput(nextAudioPath) {
      audioPath = nextAudioPath;
      positionSec = 0;
    },
    advanceClock(durationSec) {
      events.emit('audioClock', { audioPath, startSec: positionSec, durationSec });
      positionSec += durationSec;
    },
    beginCall() {
      nativeState.isCallActive = true;
      events.emit('call', { shouldResume: false });
    },
    endCall({ shouldResume = true, shouldOverwriteFile = false } = {}) {
      nativeState.isCallActive = false;
      events.emit('call', { shouldResume, shouldOverwriteFile });
    },
    stopFromNotification: () => events.emit('recorderEnd', { hasError: false }),
    crashMediaServer: () => events.emit('recorderEnd', { hasError: true }),
    getRecordedBytes: () => Buffer.concat(nativeState.recordedAudio),
  };
}
