import { readdir, readFile, writeFile } from 'node:fs/promises';
import * as tf from '@tensorflow/tfjs-core';

const TAGGER_DIRECTORY_URL = new URL('../../../../classifiers/diaries/', import.meta.url);
const MAX_INT8 = 127;

/** Stores a tensor as 8-bit integers with one scale. */
function encodeTensor(tensor) {
  const values = tensor.dataSync();
  const scale = values.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0) / MAX_INT8;
  const integers = Int8Array.from(values, (value) => Math.round(value / scale));
  return { shape: tensor.shape, scale, base64: Buffer.from(integers.buffer).toString('base64') };
}

function decodeTensor({ shape, scale, base64 }) {
  const integers = new Int8Array(Buffer.from(base64, 'base64'));
  return tf.tensor(
    new Float32Array(integers).map((value) => value * scale),
    shape,
  );
}

export function writeTagger({ features, parameters }, languageCode, seed) {
  const tensors = Object.entries(parameters).map(([name, tensor]) => ({
    name,
    ...encodeTensor(tensor),
  }));
  const url = new URL(`${languageCode}-${seed}.json`, TAGGER_DIRECTORY_URL);
  return writeFile(url, `${JSON.stringify({ features, tensors })}\n`);
}

async function readTagger(fileName) {
  const { features, tensors } = JSON.parse(
    await readFile(new URL(fileName, TAGGER_DIRECTORY_URL), 'utf8'),
  );
  return {
    rowsByFeature: new Map(features.map((feature, row) => [feature, row])),
    parameters: Object.fromEntries(tensors.map((tensor) => [tensor.name, decodeTensor(tensor)])),
  };
}

async function readLanguageTaggers(languageCode) {
  const fileNames = await readdir(TAGGER_DIRECTORY_URL);
  return Promise.all(
    fileNames.filter((name) => name.startsWith(`${languageCode}-`)).map(readTagger),
  );
}

const taggersByLanguage = {};

/** Reads, once, the networks of a language. They differ in the seed of their training. */
export function readTaggers(languageCode) {
  taggersByLanguage[languageCode] ??= readLanguageTaggers(languageCode);
  return taggersByLanguage[languageCode];
}
