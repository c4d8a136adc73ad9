import '@tensorflow/tfjs-layers';
import * as tf from '@tensorflow/tfjs-core';
import { expect, test } from 'vitest';
import '../../../src/sections/diary/tagger/network.js';
import {
  multiplyMatrices,
  runRecurrence,
  sumEmbeddings,
} from '../../../src/sections/diary/tagger/operations.js';

const STEP = 0.01;
const createMatrix = (shape, seed) => tf.randomUniform(shape, 0.1, 0.9, 'float32', seed);

/** Estimates the gradient of `computeLoss` at `tensor` by central differences. */
function estimateGradient(computeLoss, tensor) {
  const values = [...tensor.dataSync()];
  const computeShiftedLoss = (index, shift) =>
    computeLoss(tf.tensor(values.with(index, values[index] + shift), tensor.shape)).arraySync();
  return values.map(
    (_, index) => (computeShiftedLoss(index, STEP) - computeShiftedLoss(index, -STEP)) / (2 * STEP),
  );
}

test('the recurrence runs down the first column and up the second', () => {
  const inputs = tf.tensor([
    [4, 0],
    [0, 0],
    [0, 4],
  ]);

  expect(runRecurrence(inputs, tf.fill([3, 2], 0.5)).arraySync()).toEqual([
    [2, 0.5],
    [1, 1],
    [0.5, 2],
  ]);
});

test('a word gets the sum of its rows, and zeros if it has none', () => {
  const embeddings = tf.tensor([
    [1, 2],
    [10, 20],
  ]);

  expect(sumEmbeddings(embeddings, [[0, 1], []]).arraySync()).toEqual([
    [11, 22],
    [0, 0],
  ]);
});

test.each([
  ['the inputs of the recurrence', (tensor) => runRecurrence(tensor, createMatrix([4, 2], 2))],
  ['the gates of the recurrence', (tensor) => runRecurrence(createMatrix([4, 2], 2), tensor)],
  ['the left factor', (tensor) => multiplyMatrices(tensor, createMatrix([2, 3], 2))],
  ['the right factor', (tensor) => multiplyMatrices(createMatrix([3, 4], 2), tensor)],
  ['the embeddings', (tensor) => sumEmbeddings(tensor, [[0, 3], [3], [1, 2]])],
])('the gradient for %s matches its numerical estimate', (description, operation) => {
  const tensor = createMatrix([4, 2], 1);
  const computeLoss = (input) => tf.sum(tf.square(operation(input)));

  const actual = [...tf.grad(computeLoss)(tensor).dataSync()];

  expect(actual).toEqual(
    estimateGradient(computeLoss, tensor).map((value) => expect.closeTo(value, 2)),
  );
});
