import sherpa from 'sherpa-onnx-node';
import { FRAME_LENGTH, SAMPLE_RATE } from '../audio/samples.js';
import { cacheByModel } from '../inference/cacheByModel.js';

const WINDOW_LENGTH = 512;
const BUFFER_SEC = 60;
const RESET_INTERVAL_FRAMES = 300;
// Shorter regions of faint speech are mostly knocks and clicks.
const MIN_FAINT_FRAMES = 20;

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

/**
 * As detectSpeech, for audio in which it found nothing. The detector's recurrent state adapts to a
 * near speaker or a long pause, and then takes faint speech for background, so it is reset often.
 */
export function detectFaintSpeech(samples, model) {
  const regions = [];
  for (let offset = 0; offset * FRAME_LENGTH < samples.length; offset += RESET_INTERVAL_FRAMES) {
    const interval = samples.subarray(
      offset * FRAME_LENGTH,
      (offset + RESET_INTERVAL_FRAMES) * FRAME_LENGTH,
    );
    for (const { start, end } of detectSpeech(interval, model)) {
      regions.push({ start: offset + start, end: offset + end });
    }
  }
  return regions.filter(({ start, end }) => end - start >= MIN_FAINT_FRAMES);
}
