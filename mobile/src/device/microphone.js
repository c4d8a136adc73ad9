import { isRunningInExpoGo } from 'expo';
import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { isPermissionBlocked } from './permissions.js';

const KEEP_AWAKE_TAG = 'recording';
const ANDROID_13_API_LEVEL = 33;

// An ADTS stream decodes wherever it is cut off. The presets' .m4a does not survive a kill.
const RECORDING_OPTIONS = {
  extension: '.aac',
  directory: 'document',
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
};

// expo-audio writes one level below the document directory, whose URI has several spellings.
const getRelativePath = (uri) => uri.split('/').slice(-2).join('/');

async function requestBackgroundPermission() {
  // Expo Go ignores the config plugin that declares the recording service and the background mode.
  if (isRunningInExpoGo()) return false;
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) return true;
  const { granted } = await requestNotificationPermissionsAsync();
  return granted;
}

function createCapture(recorder, onEnd) {
  let endStatus = null;
  const subscription = recorder.addListener('recordingStatusUpdate', (event) => {
    endStatus = event.hasError || event.mediaServicesDidReset ? 'interrupted' : 'stopped';
    onEnd();
  });

  return {
    path: getRelativePath(recorder.uri),

    start: (maxDurationSec) => recorder.record({ forDuration: maxDurationSec }),

    getState() {
      const { durationMillis, metering } = recorder.getStatus();
      // During a call on iOS only this property turns false, and not the one of getStatus().
      const status = endStatus ?? (recorder.isRecording ? 'recording' : 'interrupted');
      return { status, durationSec: durationMillis / 1000, levelDb: metering ?? -Infinity };
    },

    async close() {
      subscription.remove();
      try {
        await recorder.stop();
      } finally {
        recorder.release();
      }
    },
  };
}

export const microphone = {
  bytesPerSecond: RECORDING_OPTIONS.bitRate / 8,

  isPermissionDenied: async () => isPermissionBlocked(await getRecordingPermissionsAsync()),

  /** From Android 13, recording in the background also requires the notification permission. */
  async requestPermission() {
    const { granted } = await requestRecordingPermissionsAsync();
    return {
      isGranted: granted,
      canRecordInBackground: granted && (await requestBackgroundPermission()),
    };
  },

  /**
   * Returns a capture: one native recorder that writes one file at `path`, once started.
   * `onEnd` is called when the system ends it, even while JavaScript timers are suspended.
   */
  async prepareCapture({ canRecordInBackground, onEnd }) {
    await setAudioModeAsync({
      allowsRecording: true,
      allowsBackgroundRecording: canRecordInBackground,
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: false,
      shouldRouteThroughEarpiece: false,
    });
    // useAudioRecorder() would release the recorder when its component unmounts.
    const recorder = new AudioModule.AudioRecorder({
      ...RECORDING_OPTIONS,
      ...RECORDING_OPTIONS[Platform.OS],
    });
    try {
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    } catch (error) {
      recorder.release();
      throw error;
    }
    return createCapture(recorder, onEnd);
  },

  acquireWakeLock: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  releaseWakeLock: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
};
