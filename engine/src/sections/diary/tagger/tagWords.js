import * as tf from '@tensorflow/tfjs-core';
import { describeWords } from './describeWords.js';
import { computeLogits } from './network.js';
import { splitDiaryWords } from './splitDiaryWords.js';
import { readTaggers } from './taggerFiles.js';
import { TAGS } from './tags.js';

function computeProbabilities({ rowsByFeature, parameters }, featuresByWord) {
  const rowsByWord = featuresByWord.map((features) =>
    features.flatMap((feature) => rowsByFeature.get(feature) ?? []),
  );
  // As in training, a word without features is the border of the diary.
  return tf.softmax(computeLogits(parameters, [[], ...rowsByWord, []]));
}

/** Lists the words of a diary, each with the mean `probabilities` of its tags over all networks. */
export async function tagWords(context) {
  const taggers = await readTaggers(context.meeting.language);
  const words = splitDiaryWords(context);
  const featuresByWord = describeWords(words, context);
  const rows = tf.tidy(() => {
    const probabilities = taggers.map((tagger) => computeProbabilities(tagger, featuresByWord));
    return tf.mean(tf.stack(probabilities), 0).arraySync();
  });
  return words.map((word, index) => ({
    ...word,
    index,
    probabilities: Object.fromEntries(TAGS.map((tag, column) => [tag, rows[index + 1][column]])),
  }));
}
