import { microphone as phoneMicrophone } from '../../mobile/src/device/microphone.js';
import { appendBytes } from './files.js';

const TIME_SLICE_MS = 1000;
// Voice processing is tuned for one near speaker, and removes the others.
const CONSTRAINTS = {
  audio: {
    channelCount: 1,
    autoGainControl: false,
    echoCancellation: false,
    noiseSuppression: false,
  },
};

const stopTracks = (stream) => stream.getTracks().forEach((track) => track.stop());

function createLevelMeter(stream) {
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);

  return {
    getLevelDb() {
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
    },
    close: () => audioContext.close(),
  };
}

async function prepareCapture() {
  const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  const path = `Audio/recording-${crypto.randomUUID()}.webm`;
  const levelMeter = createLevelMeter(stream);
  const audioBitsPerSecond = phoneMicrophone.bytesPerSecond * 8;
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond });
  let startedAtMs = 0;
  let lastWrite = null;
  let stopEvent = null;
  recorder.ondataavailable = ({ data }) => {
    lastWrite = appendBytes(path, data);
  };

  return {
    path,
    start() {
      recorder.start(TIME_SLICE_MS);
      startedAtMs = performance.now();
      stopEvent = new Promise((resolve) => recorder.addEventListener('stop', resolve));
    },
    getState: () => ({
      status: recorder.state === 'recording' ? 'recording' : 'interrupted',
      durationSec: (performance.now() - startedAtMs) / 1000,
      levelDb: levelMeter.getLevelDb(),
    }),
    async close() {
      recorder.stop();
      await stopEvent;
      stopTracks(stream);
      await Promise.all([lastWrite, levelMeter.close()]);
    },
  };
}

export const microphone = {
  bytesPerSecond: phoneMicrophone.bytesPerSecond,

  async isPermissionDenied() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'denied';
  },

  async requestPermission() {
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
      return { isGranted: true, canRecordInBackground: true };
    } catch (error) {
      if (error.name !== 'NotAllowedError') throw error;
      return { isGranted: false, canRecordInBackground: false };
    }
  },

  prepareCapture,
  acquireWakeLock: async () => {},
  releaseWakeLock: async () => {},
};
