import { FRAME_LENGTH } from '../audio/samples.js';
import { MFCC_STATISTICS } from '../models/selectModels.js';
import { computeWithinCovariance } from './covariance.js';
import { computeNeuralEmbedding } from './neuralEmbedding.js';
import { encodeVector } from './vectors.js';

// `embedWindow` gives a window the `vector` and `weight` that turns are cut by, at `cutCost` each.
// `describeVoice` gives what a checkpoint keeps of a turn's windows.

const MFCC_EMBEDDER = {
  cutCost: 0.11,
  embedWindow: (window) => window,
  // Keeps the raw means, because this batch's whitening doesn't hold for the whole recording.
  describeVoice: (windows) => ({
    windows: windows.map(({ weight, mean }) => ({ weight, vector: encodeVector(mean) })),
    covariance: encodeVector(computeWithinCovariance(windows.map(({ features }) => features))),
  }),
};

const NEURAL_EMBEDDER = {
  cutCost: 0.3,
  embedWindow: ({ start, end, weight }, samples, model) => ({
    start,
    end,
    speechSec: weight,
    // Short windows weigh more than with MFCCs, so that one word ("Sure") can be a turn.
    weight: Math.sqrt(weight),
    vector: computeNeuralEmbedding(samples.slice(start * FRAME_LENGTH, end * FRAME_LENGTH), model),
  }),
  describeVoice: (windows) => ({
    windows: windows.map(({ speechSec, vector }) => ({
      weight: speechSec,
      vector: encodeVector(vector),
    })),
  }),
};

export function getEmbedder(model) {
  return model.id === MFCC_STATISTICS.id ? MFCC_EMBEDDER : NEURAL_EMBEDDER;
}
