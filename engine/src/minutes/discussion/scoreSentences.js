import { weighFeatures } from '../text/collections.js';
import { createSentenceDescriber } from './createSentenceDescriber.js';
import { indexSubjects } from './indexSubjects.js';

// About the score of a sentence of small talk.
const MIN_LOG_ODDS = -6;

/** The `subjects` of a discussion, and `featuresBySentence` for each sentence with a noun. */
export function describeDiscussion(context) {
  const subjects = indexSubjects(context.sentences);
  const describeSentence = createSentenceDescriber({ ...context, subjects });
  const sentences = context.sentences.filter(({ nounTerms }) => nounTerms.length > 0);
  return {
    subjects,
    featuresBySentence: new Map(
      sentences.map((sentence) => [sentence, describeSentence(sentence)]),
    ),
  };
}

/** Returns a function that gives the log-odds that a sentence belongs to a line, under `weights`. */
export function createSentenceScorer({ featuresBySentence }, weights) {
  const scores = new Map(
    [...featuresBySentence].map(([sentence, features]) => [
      sentence,
      weighFeatures(features, weights),
    ]),
  );
  return (sentence) => Math.max(MIN_LOG_ODDS, scores.get(sentence) ?? MIN_LOG_ODDS);
}
