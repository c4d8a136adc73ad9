import sherpa from 'sherpa-onnx-node';
import { FRAME_LENGTH, SAMPLE_RATE } from '../audio/samples.js';
import { cacheByModel } from '../inference/cacheByModel.js';

const WINDOW_LENGTH = 512;
const BUFFER_SEC = 60;

const loadDetector = cacheByModel((model) => {
  const sileroVad = {
    model: model.paths.model,
    threshold: 0.35,
    minSilenceDuration: 0.1,
    minSpeechDuration: 0.1,
    maxSpeechDuration: BUFFER_SEC,
    windowSize: WINDOW_LENGTH,
  };
  return new sherpa.Vad({ sileroVad, sampleRate: SAMPLE_RATE, numThreads: 1 }, BUFFER_SEC);
});

/** Returns the regions that hold speech, as `{ start, end }` in frames. */
export function detectSpeech(samples, model) {
  const detector = loadDetector(model);
  detector.reset();
  // The detector takes one decision for each call, so it gets one window at a time.
  for (let index = 0; index < samples.length; index += WINDOW_LENGTH) {
    detector.acceptWaveform(samples.subarray(index, index + WINDOW_LENGTH));
  }
  detector.flush();

  const regions = [];
  while (!detector.isEmpty()) {
    const region = detector.front(false);
    regions.push({
      start: Math.floor(region.start / FRAME_LENGTH),
      end: Math.floor((region.start + region.samples.length) / FRAME_LENGTH),
    });
    detector.pop();
  }
  return regions;
}
