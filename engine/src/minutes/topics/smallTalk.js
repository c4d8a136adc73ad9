import { getProbability, LIKELY_PROBABILITY } from '../classifier/labels.js';
import { sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countContentSentences } from './markTopicOpenings.js';
import { hasVocabularyCue } from './vocabulary.js';

const MAX_CHAT_SHARE = 0.6;
const MAX_OFF_SITE_CHAT_SHARE = 0.25;
const MAX_PREAMBLE_LENGTH = 20;
const LOOKAHEAD = 3;
const MAX_FOLLOWING_CHAT_COUNT = 1.5;
const MAX_PREAMBLE_SHARE = 0.15;
const MIN_PREAMBLE_CHAT_SHARE = 0.3;
const MAX_ON_TOPIC_CHAT_PROBABILITY = 0.4;

function isOnTopic(sentence, context) {
  const next = context.sentences[sentence.index + 1];
  if (hasCue(sentence, 'topicCommand', 'standardHeading', 'review')) return true;
  if (
    sentence.nounTerms.length === 0 ||
    getProbability(sentence, 'chat') > MAX_ON_TOPIC_CHAT_PROBABILITY
  )
    return false;
  const following = context.sentences.slice(sentence.index + 1, sentence.index + 1 + LOOKAHEAD);
  const isFollowedByChat =
    sumBy(following, (other) => getProbability(other, 'chat')) > MAX_FOLLOWING_CHAT_COUNT;
  if (sentence.opensTopic)
    return !isFollowedByChat || getProbability(next, 'chat') < LIKELY_PROBABILITY;
  return !isFollowedByChat && (sentence.siteNounCount > 0 || !context.isAboutSite);
}

/** Whether a sentence calls the meeting to order, so that what came before only sounded like business. */
function isCallToOrder(sentence, context) {
  const before = context.sentences.slice(0, sentence.index);
  const chatShare = measureChatShare(before);
  const isCall =
    sentence.opensTopic ||
    hasCue(sentence, 'review') ||
    hasVocabularyCue(sentence.tokens, 'meetingTitle', context);
  return (
    isCall &&
    getProbability(sentence, 'next') < LIKELY_PROBABILITY &&
    chatShare > MIN_PREAMBLE_CHAT_SHARE
  );
}

/** The index of the sentence that ends the greetings and small talk at the start of a meeting. */
export function findPreambleEnd(lines, context) {
  const firstLineIndex = Math.min(...lines.map((line) => line.sentences[0].index));
  const preamble = context.sentences.slice(0, Math.min(MAX_PREAMBLE_LENGTH, firstLineIndex + 1));
  const firstIndex = preamble.find((sentence) => isOnTopic(sentence, context))?.index ?? 0;
  const call = preamble
    .slice(firstIndex, Math.floor(MAX_PREAMBLE_SHARE * context.sentences.length))
    .find((sentence) => isCallToOrder(sentence, context));
  return call?.index ?? firstIndex;
}

function measureChatShare(sentences) {
  return sumBy(sentences, (sentence) => getProbability(sentence, 'chat')) / sentences.length;
}

/** Whether a passage is the talk before the meeting is called to order. */
export function isPreamble({ sentences }, context) {
  const next = context.sentences[sentences.at(-1).index + 1];
  return (
    next?.index <= Math.min(MAX_PREAMBLE_LENGTH, MAX_PREAMBLE_SHARE * context.sentences.length) &&
    isCallToOrder(next, context)
  );
}

export function isSmallTalk({ sentences, isRequired }, { isAboutSite, spontaneity }) {
  if (isRequired || hasCue(sentences[0], 'standardHeading')) return false;
  const spoken = sentences.filter(({ terms }) => terms.length > 0);
  const isOffSite =
    isAboutSite &&
    countContentSentences(spoken.filter(({ siteNounCount }) => siteNounCount > 0)) < 1;
  const chatShare = measureChatShare(spoken);
  return chatShare > (isOffSite && spontaneity === 0 ? MAX_OFF_SITE_CHAT_SHARE : MAX_CHAT_SHARE);
}
