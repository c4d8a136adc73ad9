import { prefixFeatures } from '../../classifier/features.js';
import { sumBy } from '../../text/collections.js';
import { describeTopicCues, describeMeanLabels } from '../describeSentence.js';
import { getSubjects, weighSubjects } from '../subjects.js';
import { getVocabulary } from '../vocabulary.js';
import { listPhraseHeadings } from './listPhraseHeadings.js';

const MAX_SENTENCE_COUNT = 100;
const OPENING_LENGTH = 2;
const MAX_TRADE_POSITION = 2;
const EDGE_SHARE = 0.12;

function listSubjectHeadings({ sentences, lines, subjectShares }, context) {
  return [...subjectShares].map(([text, share]) => {
    const mentions = sentences.filter((sentence) => getSubjects(sentence, context).includes(text));
    const position = sentences.indexOf(mentions[0]);
    const features = {
      bias: 1,
      [text]: true,
      share,
      mentionCount: Math.log(mentions.length),
      density: mentions.length / sentences.length,
      position: Math.log1p(position),
      span: (sentences.indexOf(mentions.at(-1)) - position) / sentences.length,
      isAnnounced: sentences[0].opensTopic,
      isMonologue: context.isMonologue,
    };
    return {
      kind: 'subject',
      text,
      // One keyword may be ambiguous, and a trade that comes up late is only part of the remedy.
      isCredible: mentions.length > 1 && position <= MAX_TRADE_POSITION,
      isJoinable: true,
      share,
      subjects: [text],
      coveredLines: lines.filter((line) =>
        line.sentences.some((other) => mentions.includes(other)),
      ),
      features: prefixFeatures('subject', features),
    };
  });
}

function listStandardHeadings({ sentences, lines }, context) {
  const [{ index }] = sentences;
  const countLines = (lineKind) => lines.filter(({ kind }) => kind === lineKind).length;
  const features = {
    bias: 1,
    isFirst: index <= EDGE_SHARE * context.sentences.length,
    isLast: sentences.at(-1).index >= (1 - EDGE_SHARE) * context.sentences.length,
    isAboutSite: context.isAboutSite,
    isMonologue: context.isMonologue,
    updateCount: Math.log1p(countLines('update')),
    updateShare: countLines('update') / (1 + lines.length),
    taskCount: Math.log1p(countLines('openItem')),
    subtopicCount: Math.log1p(sentences.filter(({ opensSubtopic }) => opensSubtopic).length),
    ...describeMeanLabels(sentences),
    ...describeTopicCues(
      context.sentences.slice(Math.max(0, index - 1), index + OPENING_LENGTH),
      context,
    ),
  };
  const isOpening = features.isFirst && !features.isLast;
  const isClosing = features.isLast && !features.isFirst;
  return Object.entries({
    previousItems: features.updateCount > 0 || features['cue review'],
    progress: isOpening && context.isAboutSite && context.meeting.type !== 'acceptance',
    nextSteps: isClosing && !context.isMonologue && features.taskCount > 0,
    otherBusiness: isClosing,
  }).map(([kind, isCredible]) => ({
    kind,
    text: getVocabulary(context).maps.wording.get(kind),
    isCredible,
    features: prefixFeatures(kind, features),
  }));
}

/**
 * Lists `{ kind, text, features, isCredible }` for each heading that a topic could have. A phrase or
 * subject also has its `subjects`, and the `coveredLines` that speak of it.
 */
export function listHeadings(allSentences, lines, context) {
  const sentences = allSentences.slice(0, MAX_SENTENCE_COUNT);
  const subjectWeights = [...weighSubjects(sentences, context)];
  const weightSum = 1 + sumBy(subjectWeights, ([, weight]) => weight);
  const topic = {
    sentences,
    lines,
    subjectShares: new Map(
      subjectWeights.map(([subject, weight]) => [subject, weight / weightSum]),
    ),
  };
  const headingsByText = new Map();
  for (const listKind of [listPhraseHeadings, listSubjectHeadings, listStandardHeadings]) {
    for (const heading of listKind(topic, context)) {
      // A trade that was also spoken by its name has the evidence of both.
      const spoken = headingsByText.get(heading.text);
      headingsByText.set(heading.text, {
        ...heading,
        isCredible: heading.isCredible || spoken?.isCredible,
        features: { ...heading.features, ...spoken?.features },
      });
    }
  }
  return [...headingsByText.values()];
}
