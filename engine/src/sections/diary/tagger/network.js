import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import { multiplyMatrices, runRecurrence, sumEmbeddings } from './operations.js';
import { TAGS } from './tags.js';

// A bidirectional quasi-recurrent network (Bradbury et al., 2017) with residual connections.

const WIDTH = 64;
const LAYER_INDEXES = [0, 1, 2];
const WINDOW_OFFSETS = [0, 1, 2];
const PROJECTION_COUNT = 3;

// This adds listeners for uncaught errors to the process, which only rethrow them.
await tf.setBackend('wasm');

/** Returns the shape of each parameter, by its name. */
export function getParameterShapes(featureCount) {
  const layerShapes = LAYER_INDEXES.flatMap((layer) => [
    [`weights${layer}`, [WINDOW_OFFSETS.length * WIDTH, PROJECTION_COUNT * WIDTH]],
    [`bias${layer}`, [PROJECTION_COUNT * WIDTH]],
  ]);
  return {
    embeddings: [featureCount, WIDTH],
    ...Object.fromEntries(layerShapes),
    outputWeights: [WIDTH, TAGS.length],
    outputBias: [TAGS.length],
  };
}

/** Concatenates each row with the row before it and the row after it. */
function createWindows(states) {
  const padded = tf.pad(states, [
    [1, 1],
    [0, 0],
  ]);
  return tf.concat(
    WINDOW_OFFSETS.map((offset) => tf.slice(padded, [offset, 0], states.shape)),
    1,
  );
}

function runLayer(states, weights, bias) {
  const projections = tf.add(multiplyMatrices(createWindows(states), weights), bias);
  const [inputs, forgetGates, outputGates] = tf.split(projections, PROJECTION_COUNT, 1);
  return tf.mul(tf.sigmoid(outputGates), runRecurrence(inputs, tf.sigmoid(forgetGates)));
}

/** Returns each word's logits of `TAGS`. `rowsByWord` holds each word's rows of the embeddings. */
export function computeLogits(parameters, rowsByWord, applyDropout = (states) => states) {
  let states = sumEmbeddings(parameters.embeddings, rowsByWord);
  for (const layer of LAYER_INDEXES) {
    const [weights, bias] = [parameters[`weights${layer}`], parameters[`bias${layer}`]];
    states = tf.add(states, runLayer(applyDropout(states), weights, bias));
  }
  const logits = multiplyMatrices(applyDropout(states), parameters.outputWeights);
  return tf.add(logits, parameters.outputBias);
}
