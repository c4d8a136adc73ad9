import { getProbability } from '../classifier/labels.js';
import { prefixFeatures } from '../classifier/features.js';
import { toLogOdds } from '../lines/confidence.js';
import { isNoun, isWord } from '../text/tokens.js';
import { describeCohesion } from './describeCohesion.js';
import { describeMeanLabels, describeSentence } from './describeSentence.js';
import { measureSimilarity, weighKeys } from './subjects.js';

const NEAR_LENGTH = 4;
const WINDOW_LENGTH = 8;
const LEAD_WORD_COUNT = 6;
const LOG_ODDS_SCALE = 0.25;

function describeWords({ tokens }, { language }) {
  const words = tokens.filter(isWord).slice(0, LEAD_WORD_COUNT);
  // A content word belongs to one meeting, so only its part of speech counts.
  const keys = words.map((word) => (word.terms?.length > 0 || word.party ? word.pos : word.norm));
  const noun = words.find(isNoun);
  return {
    [`first ${keys[0]}`]: true,
    [`first ${keys[0]} ${keys[1] ?? 'END'}`]: true,
    ...Object.fromEntries(keys.map((key) => [`word ${key}`, true])),
    startsWithRoom: Boolean(noun) && (noun.isPlaceNoun || language.getNounClass(noun) === 'room'),
  };
}

function describeSpeakers(before, after) {
  const [earlier, later] = [before, after].map((part) =>
    weighKeys(part, ({ speaker }) => [speaker]),
  );
  const reply = after.find(({ speaker }) => speaker !== after[0].speaker);
  return {
    speakerSimilarity: measureSimilarity(earlier, later),
    hasNewSpeaker: !earlier.has(after[0].speaker),
    hasNewRespondent: Boolean(reply) && !earlier.has(reply.speaker),
  };
}

/** For each sentence, where it stands in relation to the tasks, decisions and updates. */
function describeLines(lines, { sentences }) {
  const descriptions = sentences.map(() => ({}));
  const markRange = (name, start, end) => {
    for (const features of descriptions.slice(Math.max(0, start), end)) features[name] = true;
  };
  for (const line of lines) {
    const start = line.sentences[0].index;
    const end = line.sentences.findLast(({ index }) => index - start <= WINDOW_LENGTH).index + 1;
    markRange(`before ${line.kind}`, start - NEAR_LENGTH, start);
    markRange(`starts ${line.kind}`, start, start + 1);
    markRange(`within ${line.kind}`, start + 1, end);
    markRange(`ends ${line.kind}`, end, end + 1);
    markRange(`after ${line.kind}`, end, end + NEAR_LENGTH);
  }
  return descriptions.map((features) => ({
    ...features,
    isBetweenUpdates: Boolean(
      features['after update'] && (features['starts update'] || features['before update']),
    ),
  }));
}

/** For each sentence, the features that tell whether a topic starts with it. */
export function describeBoundaries(lines, context) {
  const { sentences, isMonologue } = context;
  const descriptions = sentences.map((sentence) => describeSentence(sentence, context));
  const cohesion = describeCohesion(context);
  const linePositions = describeLines(lines, context);
  return sentences.map((sentence, index) => {
    const before = sentences.slice(Math.max(0, index - WINDOW_LENGTH), index);
    const after = sentences.slice(index, index + WINDOW_LENGTH);
    const topicProbability = getProbability(sentence, 'topic');
    return Object.assign(
      {
        bias: 1,
        topicLogOdds: LOG_ODDS_SCALE * toLogOdds(topicProbability),
        isMonologue,
        monologueTopicProbability: isMonologue && topicProbability,
        isNearEnd: after.length < WINDOW_LENGTH,
      },
      prefixFeatures('own', descriptions[index]),
      prefixFeatures('previous', descriptions[index - 1]),
      prefixFeatures('next', descriptions[index + 1]),
      prefixFeatures('earlier', describeMeanLabels(before.slice(-NEAR_LENGTH))),
      prefixFeatures('later', describeMeanLabels(after.slice(1, 1 + NEAR_LENGTH))),
      describeWords(sentence, context),
      describeSpeakers(before, after),
      cohesion[index],
      linePositions[index],
    );
  });
}
