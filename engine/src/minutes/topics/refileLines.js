import { isInRecap } from '../lines/sentenceFeatures.js';
import { findBest } from '../text/collections.js';
import { createProfile, measureSimilarity } from './subjects.js';

const SIMILARITY_MARGIN = 0.15;
const CLOSING_LENGTH = 8;
// These headings say when something was spoken, and not what it is about.
const MIXED_KINDS = ['previousItems', 'nextSteps', 'otherBusiness'];

const isInSummary = (sentence, { sentences }) =>
  sentences.length - sentence.index <= CLOSING_LENGTH || isInRecap(sentence, sentences);

/** The topic in which a line was spoken, unless it is clearly about another. */
function selectTopic(line, topics, profiles, context) {
  const [first] = line.sentences;
  const spokenTopic = topics.find(({ sentences }) => sentences.includes(first));
  const isMixed =
    !spokenTopic || MIXED_KINDS.includes(spokenTopic.kind) || isInSummary(first, context);
  if (spokenTopic && (!isMixed || line.kind === 'update' || spokenTopic.kind === 'spoken'))
    return spokenTopic;
  const profile = createProfile(line.sentences, context);
  const remainder = spokenTopic?.sentences.filter((sentence) => !line.sentences.includes(sentence));
  const similarTopic = findBest(
    topics,
    (topic, index) =>
      topic === spokenTopic || MIXED_KINDS.includes(topic.kind)
        ? 0
        : measureSimilarity(profile, profiles[index]),
    measureSimilarity(profile, createProfile(remainder ?? [], context)) + SIMILARITY_MARGIN,
  );
  const precedingTopic = topics.findLast(({ sentences }) => sentences[0].index < first.index);
  return similarTopic ?? spokenTopic ?? precedingTopic ?? topics[0];
}

/** Moves each line that was spoken in a review, a recap or small talk to the topic that it is about. */
export function refileLines(topics, lines, context) {
  const profiles = topics.map(({ sentences }) => createProfile(sentences, context));
  const topicsBySentence = new Map([
    ...topics.flatMap((topic) => topic.sentences.map((sentence) => [sentence, topic])),
    ...lines.map((line) => [line.sentences[0], selectTopic(line, topics, profiles, context)]),
  ]);
  return topics.map((topic) => ({
    ...topic,
    sentences: context.sentences.filter((sentence) => topicsBySentence.get(sentence) === topic),
  }));
}
