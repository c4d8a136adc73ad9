import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { readAdtsRange } from './adtsSource.js';
import { addNativeListener, getNativeState } from './nativeState.js';
import { getPermission } from './permissions.js';

const SPEECH_LEVEL_DB = -20;
const SILENCE_LEVEL_DB = -160;

function assertCanPrepare(options) {
  const { audioMode, isCallActive } = getNativeState();
  const isAndroid = Platform.OS === 'android';
  const isAdts = isAndroid ? options.outputFormat === 'aac_adts' : options.extension === '.aac';
  const needsNotification = isAndroid && audioMode.allowsBackgroundRecording;
  if (!isAdts) throw new Error(`options (${JSON.stringify(options)}) do not select ADTS`);
  if (!getPermission('microphone').granted) throw new Error('Microphone permission is missing');
  if (needsNotification && !getPermission('notifications').granted) {
    throw new Error('POST_NOTIFICATIONS permission is missing');
  }
  if (isCallActive) throw new Error('Failed to configure audio session');
}

/** Follows expo-audio's AudioRecorder.swift and AudioRecorder.kt. A call behaves as on iOS. */
export class AudioRecorder extends globalThis.expo.SharedObject {
  isRecording = false;
  isPaused = false;
  durationSec = 0;
  state = getNativeState();
  subscriptions = [
    addNativeListener('audioClock', (range) => this.writeAudio(range)),
    addNativeListener('call', (options) => this.handleCall(options)),
    addNativeListener('appState', (appState) => this.handleAppState(appState)),
    addNativeListener('recorderEnd', (event) => this.endRecording(event)),
  ];

  async prepareToRecordAsync(options) {
    assertCanPrepare(options);
    const { documentDirectory, cacheDirectory } = this.state;
    const directory = path.join(
      options.directory === 'document' ? documentDirectory : cacheDirectory,
      Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio',
    );
    this.options = options;
    this.filePath = path.join(directory, `recording-${randomUUID()}${options.extension}`);
    this.uri = pathToFileURL(this.filePath).href;
    fs.mkdirSync(directory, { recursive: true });
    fs.writeFileSync(this.filePath, '');
  }

  record({ forDuration = Infinity } = {}) {
    this.maxDurationSec = forDuration;
    this.isRecording = true;
  }

  async stop() {
    this.endRecording({ hasError: false });
  }

  getStatus() {
    return {
      isRecording: this.isRecording,
      durationMillis: Math.round(this.durationSec * 1000),
      metering: this.state.isMicrophoneMuted ? SILENCE_LEVEL_DB : SPEECH_LEVEL_DB,
    };
  }

  release() {
    this.subscriptions.forEach((subscription) => subscription.remove());
  }

  writeAudio({ audioPath, startSec, durationSec }) {
    if (!this.isRecording) return;
    const remainingSec = this.maxDurationSec - this.durationSec;
    const endSec = startSec + Math.min(durationSec, remainingSec);
    this.durationSec += endSec - startSec;
    if (!this.state.isRecorderStalled) {
      const audiblePath = this.state.isMicrophoneMuted ? null : audioPath;
      const bytes = readAdtsRange({ audioPath: audiblePath, startSec, endSec }, this.options);
      fs.appendFileSync(this.filePath, bytes);
      this.state.recordedAudio.push(bytes);
    }
    if (durationSec >= remainingSec) this.endRecording({ hasError: false });
  }

  endRecording({ hasError }) {
    Object.assign(this, { isRecording: false, isPaused: false, durationSec: 0 });
    this.emit('recordingStatusUpdate', { isFinished: true, hasError, url: this.uri });
  }

  setPaused(isPaused) {
    const hasStarted = this.isRecording || this.isPaused;
    if (hasStarted) Object.assign(this, { isPaused, isRecording: !isPaused });
  }

  handleCall({ shouldResume, shouldOverwriteFile }) {
    if (this.isPaused && shouldOverwriteFile) fs.truncateSync(this.filePath);
    this.setPaused(!shouldResume);
  }

  handleAppState(appState) {
    if (!this.state.audioMode.allowsBackgroundRecording) this.setPaused(appState !== 'active');
  }
}
