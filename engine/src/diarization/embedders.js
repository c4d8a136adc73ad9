import { FRAME_LENGTH } from '../audio/samples.js';
import { MFCC_STATISTICS } from '../models/selectModels.js';
import { computeWithinCovariance } from './covariance.js';
import { computeNeuralEmbedding } from './neuralEmbedding.js';
import { encodeVector } from './vectors.js';

/** Speakers seldom change without a pause, so there a cut costs `surcharge` times `cost` more. */
function createCutCost({ cost, surcharge, decayFrames }) {
  return (pauseFrames) => cost * (1 + surcharge * Math.exp(-pauseFrames / decayFrames));
}

// `embedWindow` gives a window the `vector` and `weight` that turns are cut by, at `getCutCost`.
// `describeVoice` gives what a checkpoint keeps of a turn's windows.

const MFCC_EMBEDDER = {
  // MFCCs also change between one speaker's sounds, and a cut within a word garbles the text.
  getCutCost: createCutCost({ cost: 0.11, surcharge: 2, decayFrames: 10 }),
  embedWindow: (window) => window,
  // Keeps the raw means, because this batch's whitening doesn't hold for the whole recording.
  describeVoice: (windows) => ({
    windows: windows.map(({ weight, mean }) => ({ weight, vector: encodeVector(mean) })),
    covariance: encodeVector(computeWithinCovariance(windows.map(({ features }) => features))),
  }),
};

const NEURAL_EMBEDDER = {
  getCutCost: createCutCost({ cost: 0.3, surcharge: 1, decayFrames: 20 }),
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
