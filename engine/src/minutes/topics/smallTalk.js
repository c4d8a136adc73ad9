import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { prefixFeatures } from '../classifier/features.js';
import { findBest, sumBy, weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { describeMeanLabels, describeSentence } from './describeSentence.js';
import { countContentSentences } from './markTopicOpenings.js';
import { selectLines } from './topicLines.js';

const MAX_CHAT_SHARE = 0.6;
const MAX_OFF_SITE_CHAT_SHARE = 0.4;
const MAX_SMALL_TALK_CONTENT_COUNT = 4;
const MAX_PREAMBLE_LENGTH = 40;
// Of the meeting's content, so that a short recording does not lose its only facts.
const MAX_PREAMBLE_SHARE = 0.15;
const MIN_PREAMBLE_CONTENT_LIMIT = 0.5;
const LOOKAHEAD = 4;

/** Scales the log-odds of a topic start to the range of the other features. */
export const START_SCORE_SCALE = 0.5;

const isAboutWorks = ({ siteNounCount }) => siteNounCount > 0;

/** Lists `{ index, features }` for each of `sentences` with which the first topic may start. */
export function listFirstStarts(sentences, startScores, lines, context) {
  const maxContentCount = Math.max(
    MIN_PREAMBLE_CONTENT_LIMIT,
    MAX_PREAMBLE_SHARE * countContentSentences(sentences),
  );
  const opening = sentences.slice(0, MAX_PREAMBLE_LENGTH);
  return opening.flatMap((sentence, position) => {
    const skipped = opening.slice(0, position);
    const skippedLines = selectLines(lines, skipped);
    const skipsAgendaContent =
      countContentSentences(skipped) > maxContentCount ||
      skippedLines.some(({ kind }) => kind === 'update') ||
      skipped.some((other) => hasCue(other, 'topicCommand', 'standardHeading'));
    if (skipsAgendaContent) return [];
    const following = sentences.slice(position + 1, position + 1 + LOOKAHEAD);
    const features = {
      startScore: START_SCORE_SCALE * startScores[sentence.index],
      skipsNothing: position === 0,
      skippedContentCount: countContentSentences(skipped),
      skippedWorksCount: countContentSentences(skipped.filter(isAboutWorks)),
      skippedAnnouncementCount: sumBy(skipped, (other) => getProbability(other, 'topic')),
      skippedLineCount: skippedLines.length,
      ...prefixFeatures('own', describeSentence(sentence, context)),
      ...prefixFeatures('later', describeMeanLabels(following)),
    };
    return { index: sentence.index, features };
  });
}

/** The index of the sentence that ends the greetings and small talk at the start of a meeting. */
export function findPreambleEnd(startScores, lines, context) {
  const starts = listFirstStarts(context.sentences, startScores, lines, context);
  return findBest(starts, ({ features }) => weighFeatures(features, context.weights.firstTopic))
    ?.index;
}

/** Removes the small talk, and the fixing of the next meeting, from the end of a passage. */
export function trimSmallTalk(passage) {
  const lastIndex = passage.findLastIndex(
    (sentence) => !hasLikelyLabel(sentence, 'chat', 'next') || hasCue(sentence, 'formalObjection'),
  );
  return passage.slice(0, Math.max(0, lastIndex) + 1);
}

export function isSmallTalk(passage, { isAboutSite }) {
  if (countContentSentences(passage) > MAX_SMALL_TALK_CONTENT_COUNT) return false;
  const spoken = passage.filter(({ terms }) => terms.length > 0);
  const isOffSite = isAboutSite && countContentSentences(spoken.filter(isAboutWorks)) < 1;
  const chatCount = sumBy(spoken, (sentence) => getProbability(sentence, 'chat', 'next'));
  return chatCount > spoken.length * (isOffSite ? MAX_OFF_SITE_CHAT_SHARE : MAX_CHAT_SHARE);
}
