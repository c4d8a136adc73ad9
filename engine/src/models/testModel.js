import { fileURLToPath } from 'node:url';
import sherpa from 'sherpa-onnx-node';
import { computeNeuralEmbedding } from '../diarization/neuralEmbedding.js';
import { computeDotProduct } from '../diarization/vectors.js';
import { detectSpeech } from '../speech/detectSpeech.js';
import { decodeSpeech } from '../speech/recognizer.js';

const SPOKEN_SAMPLES = {
  en: { name: 'english-male', words: ['meeting', 'start', 'monday', 'morning', 'office'] },
  de: { name: 'german', words: ['wir', 'treffen', 'uns', 'montag', 'baustelle'] },
};
const MIN_RECOGNIZED_WORDS = 3;

function readSample(name) {
  return sherpa.readWave(fileURLToPath(new URL(`./samples/${name}.wav`, import.meta.url))).samples;
}

function testVoiceActivity(model) {
  const samples = readSample('english-male');
  const speechCount = detectSpeech(samples, model).length;
  const silenceCount = detectSpeech(new Float32Array(samples.length), model).length;
  if (speechCount === 0 || silenceCount > 0) {
    throw new Error(`found ${speechCount} regions in speech and ${silenceCount} in silence`);
  }
}

async function testSpeech(model) {
  const { name, words } = SPOKEN_SAMPLES[model.language];
  const text = await decodeSpeech(readSample(name), model);
  if (words.filter((word) => text.toLowerCase().includes(word)).length < MIN_RECOGNIZED_WORDS) {
    throw new Error(`recognized "${text}", expected the words ${words.join(', ')}`);
  }
}

function testSpeakerEmbedding(model) {
  const samples = readSample('english-male');
  const middleIndex = Math.floor(samples.length / 2);
  const [firstHalf, secondHalf, otherVoice] = [
    samples.slice(0, middleIndex),
    samples.slice(middleIndex),
    readSample('english-female'),
  ].map((clip) => computeNeuralEmbedding(clip, model));
  const sameSimilarity = computeDotProduct(firstHalf, secondHalf);
  const otherSimilarity = computeDotProduct(firstHalf, otherVoice);
  if (!(sameSimilarity > otherSimilarity)) {
    throw new Error(`similarity is ${sameSimilarity} for one voice and ${otherSimilarity} for two`);
  }
}

const TEST_BY_JOB = {
  voiceActivity: testVoiceActivity,
  speech: testSpeech,
  speakerEmbedding: testSpeakerEmbedding,
};

/** Runs `model` on a short spoken sample, and rejects if the result is wrong. */
export async function testModel(model) {
  await TEST_BY_JOB[model.job](model);
}
