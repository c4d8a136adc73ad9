import sherpa from 'sherpa-onnx-node';
import { SAMPLE_RATE } from '../audio/samples.js';
import { cacheByModel } from '../inference/cacheByModel.js';
import { normalizeVector } from './vectors.js';

const loadExtractor = cacheByModel(
  (model) => new sherpa.SpeakerEmbeddingExtractor({ model: model.paths.model, numThreads: 1 }),
);

/** Returns the clip's speaker embedding, with unit length. */
export function computeNeuralEmbedding(samples, model) {
  const extractor = loadExtractor(model);
  const stream = extractor.createStream();
  stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE });
  stream.inputFinished();
  return normalizeVector(extractor.compute(stream, false));
}
