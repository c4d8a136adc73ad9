import sherpa from 'sherpa-onnx-node';
import { SAMPLE_RATE } from '../audio/samples.js';
import { cacheByModel } from '../inference/cacheByModel.js';
import { packSearchInput } from '../models/moonshine/searchInput.js';
import { createRecognizerConfig, getStreamOptions } from './recognizerConfig.js';

export const loadRecognizer = cacheByModel((model) =>
  sherpa.OfflineRecognizer.createAsync(createRecognizerConfig(model)),
);

/** Returns the model's raw text for one clip. sherpa-onnx returns '' after a runtime exception. */
export async function decodeSpeech(clip, model, meetingKeys = []) {
  const samples = model.hasSearch ? packSearchInput(clip, meetingKeys) : clip;
  const recognizer = await loadRecognizer(model);
  const stream = recognizer.createStream();
  for (const [key, value] of Object.entries(getStreamOptions(model))) stream.setOption(key, value);
  stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE });
  const { text } = await recognizer.decodeAsync(stream);
  return text.trim();
}
