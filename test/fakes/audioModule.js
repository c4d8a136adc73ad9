import { AudioPlayer } from './AudioPlayer.js';
import { AudioRecorder } from './AudioRecorder.js';
import { getNativeState } from './nativeState.js';
import { getPermission, requestPermission } from './permissions.js';

export default {
  AudioPlayer,
  AudioRecorder,
  getRecordingPermissionsAsync: async () => getPermission('microphone'),
  requestRecordingPermissionsAsync: async () => requestPermission('microphone'),
  requestNotificationPermissionsAsync: async () => requestPermission('notifications'),

  async setAudioModeAsync(audioMode) {
    const state = getNativeState();
    state.audioMode = audioMode;
    // Only iOS receives this field, and stops every recorder when it is false.
    if (audioMode.allowsRecording === false) state.events.emit('recorderEnd', { hasError: false });
  },
};
