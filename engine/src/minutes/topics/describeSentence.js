import { LABELS } from '../classifier/labels.js';
import { isAnaphor } from '../compose/cleanTokens.js';
import { isVerb } from '../text/tokens.js';
import { listVocabularyCues } from './vocabulary.js';

const MIN_LABEL_PROBABILITY = 0.05;

/** The mean probability of each dialogue act in `sentences`. */
export function describeMeanLabels(sentences) {
  const features = {};
  for (const { probabilities } of sentences) {
    for (const label of LABELS.filter((name) => probabilities[name] >= MIN_LABEL_PROBABILITY))
      features[label] = (features[label] ?? 0) + probabilities[label] / sentences.length;
  }
  return features;
}

export function describeTopicCues(sentences, context) {
  const cues = sentences.flatMap(({ cues, tokens }) => [
    ...cues,
    ...listVocabularyCues(tokens, context),
  ]);
  return Object.fromEntries(cues.map(({ name }) => [`cue ${name}`, true]));
}

/** The features of a sentence's dialogue act and form. */
export function describeSentence(sentence, context) {
  const { tokens, index, speaker } = sentence;
  const previous = context.sentences[index - 1];
  const startsTurn = previous?.speaker !== speaker;
  return {
    ...describeMeanLabels([sentence]),
    ...describeTopicCues([sentence], context),
    opensTopic: sentence.opensTopic,
    opensSubtopic: sentence.opensSubtopic,
    startsTurn,
    isQuestion: sentence.isQuestion,
    isAnswer: startsTurn && previous?.isQuestion,
    isFragment: !tokens.some(isVerb),
    hasNoun: sentence.nounTerms.length > 0,
    hasSiteNoun: sentence.siteNounCount > 0,
    hasDate: Boolean(sentence.dueDate),
    hasParty: tokens.some(({ party }) => party),
    hasAnaphor: tokens.some((_, position) => isAnaphor(tokens, position, context.language.lexicon)),
    length: Math.log(tokens.length) / 2,
  };
}
