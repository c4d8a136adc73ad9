import { BIAS_VALUE, toMagnitude } from '../classifier/features.js';
import { getProbability } from '../classifier/labels.js';
import { describeSignals } from './describeSignals.js';

// `scale` brings a window's mean to the range of the other features.
const WINDOWS = [
  { name: 'own', radius: 0, scale: 1 },
  { name: 'near', radius: 3, scale: 2 },
  { name: 'wide', radius: 15, scale: 3 },
];
const MAGNITUDE_LABELS = ['decide', 'propose', 'chat', 'report', 'commit', 'request', 'assign'];
const CHAIR_SIGNALS = ['plan', 'adoption', 'exclusion', 'mandate', 'budget', 'motivation'];
const POSITION_BUCKET_COUNT = 10;
const CLOSING_SENTENCE_COUNT = 40;
const TYPICAL_SENTENCE_COUNT = 450;

/** For each signal, its feature name in each window and the prefix sums over the sentences. */
function listColumns(signals) {
  return Object.keys(signals[0] ?? {}).map((signalName) => {
    const sums = new Float64Array(signals.length + 1);
    signals.forEach((row, index) => {
      sums[index + 1] = sums[index] + Number(row[signalName] ?? 0);
    });
    return { sums, featureNames: WINDOWS.map(({ name }) => `${name} ${signalName}`) };
  });
}

function describePosition(index, sentenceCount) {
  return {
    bias: BIAS_VALUE,
    // A meeting that is twice as long does not decide twice as much.
    meetingLength: Math.max(0, Math.min(1, Math.log(sentenceCount / TYPICAL_SENTENCE_COUNT))),
    [`position ${Math.floor((POSITION_BUCKET_COUNT * index) / sentenceCount)}`]: true,
    closing: Math.exp((index - sentenceCount) / CLOSING_SENTENCE_COUNT),
  };
}

/** Returns a function that gives a sentence's features: its signals, and their means around it. */
export function createSentenceDescriber(context) {
  const signals = describeSignals(context);
  const columns = listColumns(signals);
  return (sentence) => {
    const { index } = sentence;
    const features = describePosition(index, signals.length);
    WINDOWS.forEach(({ radius, scale }, windowIndex) => {
      const start = Math.max(0, index - radius);
      const end = Math.min(signals.length, index + radius + 1);
      for (const { sums, featureNames } of columns)
        features[featureNames[windowIndex]] = (scale * (sums[end] - sums[start])) / (end - start);
    });
    for (const label of MAGNITUDE_LABELS)
      features[`magnitude ${label}`] = toMagnitude(getProbability(sentence, label));
    for (const name of signals[index].isChair ? CHAIR_SIGNALS : [])
      features[`chair ${name}`] = signals[index][name];
    return features;
  };
}
