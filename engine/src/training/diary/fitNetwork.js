// Registers the gradients of tfjs-core's operations.
import '@tensorflow/tfjs-layers';
import { mapValues } from '@chalkline/domain/collections';
import * as tf from '@tensorflow/tfjs-core';
import { computeLogits, getParameterShapes } from '../../sections/diary/tagger/network.js';
import { TAGS } from '../../sections/diary/tagger/tags.js';

const EPOCH_COUNT = 16;
// The result is the mean of the parameters after each of the last epochs.
const AVERAGED_EPOCH_COUNT = 6;
const BATCH_WORD_COUNT = 700;
const LEARNING_RATE = 0.004;
const DROPOUT_RATE = 0.2;
const MAX_INITIAL_EMBEDDING = 0.1;

function createTensor(shape, createValue) {
  return tf.tensor(new Float32Array(tf.util.sizeFromShape(shape)).map(createValue), shape);
}

/** Biases start at 0, and weights uniformly within the limit that keeps a layer's variance. */
function createParameters(featureCount, getRandomNumber) {
  return mapValues(getParameterShapes(featureCount), (shape, name) => {
    if (shape.length === 1) return tf.variable(tf.zeros(shape));
    const limit = name === 'embeddings' ? MAX_INITIAL_EMBEDDING : Math.sqrt(3 / shape[0]);
    return tf.variable(createTensor(shape, () => (2 * getRandomNumber() - 1) * limit));
  });
}

/** Concatenates whole diaries into batches. */
function listBatches(diaries) {
  const batches = [[]];
  for (const words of diaries) {
    if (batches.at(-1).length >= BATCH_WORD_COUNT) batches.push([]);
    batches.at(-1).push(...words);
  }
  return batches;
}

function computeLoss(parameters, words, getRandomNumber) {
  const createMaskValue = () => (getRandomNumber() < DROPOUT_RATE ? 0 : 1 / (1 - DROPOUT_RATE));
  const applyDropout = (states) => tf.mul(states, createTensor(states.shape, createMaskValue));
  const rowsByWord = words.map(({ rows }) => rows);
  const tagIndexes = words.map(({ tag }) => TAGS.indexOf(tag));
  return tf.losses.softmaxCrossEntropy(
    tf.oneHot(tagIndexes, TAGS.length),
    computeLogits(parameters, rowsByWord, applyDropout),
  );
}

/**
 * Trains one network, and returns its parameters. `sampleEpoch` returns the diaries of an epoch,
 * each a list of `{ rows, tag }`.
 */
export function fitNetwork({ featureCount, sampleEpoch, getRandomNumber }) {
  const parameters = createParameters(featureCount, getRandomNumber);
  const variables = Object.values(parameters);
  const optimizer = tf.train.adam(LEARNING_RATE);
  const snapshots = [];
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const words of listBatches(sampleEpoch())) {
      optimizer.minimize(() => computeLoss(parameters, words, getRandomNumber), false, variables);
    }
    if (epoch >= EPOCH_COUNT - AVERAGED_EPOCH_COUNT) {
      snapshots.push(mapValues(parameters, (variable) => tf.clone(variable)));
    }
  }
  return mapValues(parameters, (_, name) =>
    tf.mean(tf.stack(snapshots.map((snapshot) => snapshot[name])), 0),
  );
}
