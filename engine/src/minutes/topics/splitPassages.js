import { SPONTANEITY_THRESHOLD } from '../describeMeeting.js';
import { weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { splitBefore } from '../text/tokens.js';
import { isAnnouncedReturn, isExplicitStart, isPlainAnnouncement } from './announcements.js';
import { describeBoundaries } from './describeBoundaries.js';
import { findPreambleEnd } from './smallTalk.js';

// Both were chosen by cross-validation. The bonus is needed as a start's probability is spread
// over neighbouring sentences.
const START_BONUS = 2.1;
const LENGTH_WEIGHT = 1.3;
// A meeting of 100 sentences has topics of about 16, and a discussion of 900 of about 75.
const LENGTH_FACTOR = 0.65;
const LENGTH_EXPONENT = 0.7;
// A longer businesslike meeting has more topics, and only an open discussion has longer ones.
const MAX_BUSINESS_LENGTH = 25;
const MAX_DISCUSSION_LENGTH = 80;
const MAX_PASSAGE_LENGTH = 400;

export function getTypicalLength({ sentences, spontaneity }) {
  const discussionShare = Math.min(1, spontaneity / SPONTANEITY_THRESHOLD);
  const maxLength =
    MAX_BUSINESS_LENGTH + discussionShare * (MAX_DISCUSSION_LENGTH - MAX_BUSINESS_LENGTH);
  return Math.min(maxLength, LENGTH_FACTOR * sentences.length ** LENGTH_EXPONENT);
}

/** For each sentence, the log-odds that a topic starts with it. */
export function scoreStarts(lines, context) {
  return describeBoundaries(lines, context).map((features, index) => {
    const score = weighFeatures(features, context.weights.topicStarts);
    // The corpus has few topics as brief as a dictated one, so the model underrates their starts.
    const isAnnounced = isPlainAnnouncement(context.sentences[index]) && !features['starts update'];
    return isAnnounced ? Math.max(score, 0) : score;
  });
}

/** Finds, by dynamic programming, the cuts with the best sum of start scores and length scores. */
function splitSection(sentences, startScores, typicalLength) {
  // After a "next item" command, an unannounced start has to be likely without the bonus.
  const isCommanded = hasCue(sentences[0], 'topicCommand');
  const scores = sentences.map(
    ({ index, opensTopic }) => startScores[index] + (isCommanded && !opensTopic ? 0 : START_BONUS),
  );
  const paths = [{ score: 0 }];
  for (let end = 1; end <= sentences.length; end++) {
    paths[end] = { score: -Infinity, start: 0 };
    for (let start = Math.max(0, end - MAX_PASSAGE_LENGTH); start < end; start++) {
      const lengthPenalty = LENGTH_WEIGHT * Math.log((end - start) / typicalLength) ** 2;
      const score = paths[start].score + scores[start] - lengthPenalty;
      if (score > paths[end].score) paths[end] = { score, start };
    }
  }
  const passages = [];
  for (let end = sentences.length; end > 0; end = paths[end].start)
    passages.unshift(sentences.slice(paths[end].start, end));
  return passages;
}

/** Splits the sentences after the opening small talk into passages, each a list of sentences. */
export function splitPassages(startScores, lines, context) {
  const sentences = context.sentences.slice(findPreambleEnd(startScores, lines, context));
  const isCertainStart = (sentence) =>
    isExplicitStart(sentence, context) || isAnnouncedReturn(sentence, context);
  return splitBefore(sentences, isCertainStart).flatMap((section) =>
    splitSection(section, startScores, getTypicalLength(context)),
  );
}
