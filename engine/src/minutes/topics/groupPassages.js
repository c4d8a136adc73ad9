import { prefixFeatures } from '../classifier/features.js';
import { findBest, weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getCoverage } from '../text/terms.js';
import { isAnnouncedReturn, isExplicitStart, isPlainAnnouncement } from './announcements.js';
import { describeMeanLabels } from './describeSentence.js';
import { countContentSentences } from './markTopicOpenings.js';
import { getTypicalLength } from './splitPassages.js';
import { START_SCORE_SCALE } from './smallTalk.js';
import { createProfile, measureSimilarity } from './subjects.js';
import { isReview, selectLines } from './topicLines.js';
import { hasVocabularyCue } from './vocabulary.js';

const OPENING_LENGTH = 3;
const MIN_CONTENT_COUNT = 5;
const MIN_CONTENT_SHARE = 0.2;
// Cosines are small, and L2 regularisation would otherwise shrink their effect.
const SIMILARITY_SCALE = 3;

const profilesByGroup = new WeakMap();

/** Each passage is compared with every group, so a group's profile is cached until the group grows. */
function getGroupProfile(group, context) {
  if (profilesByGroup.get(group)?.sentenceCount !== group.length)
    profilesByGroup.set(group, {
      sentenceCount: group.length,
      profile: createProfile(group, context),
    });
  return profilesByGroup.get(group).profile;
}

function hasReturnCue(sentence, context) {
  return (
    hasCue(sentence, 'interruption', 'reversal', 'correction') ||
    hasVocabularyCue(sentence.tokens, 'returning', context)
  );
}

/**
 * Lists `{ group, features }` for each of the earlier `groups` of sentences that `passage` may
 * continue or return to, and one choice without a group, for a new topic.
 */
export function listGroupChoices(passage, groups, startScores, context) {
  const [{ index }] = passage;
  const opening = passage.slice(0, OPENING_LENGTH);
  const [profile, openingProfile] = [passage, opening].map((part) => createProfile(part, context));
  const openingTerms = opening.flatMap(({ nounTerms }) => nounTerms);
  const measureLength = (count) => Math.log((1 + count) / getTypicalLength(context));
  const passageFeatures = {
    bias: 1,
    startScore: START_SCORE_SCALE * startScores[index],
    contentLength: measureLength(countContentSentences(passage)),
    isLast: passage.at(-1) === context.sentences.at(-1),
    spontaneity: context.spontaneity,
    ...describeMeanLabels(opening),
    hasReturnCue: opening.some((sentence) => hasReturnCue(sentence, context)),
  };
  const choices = groups.flatMap((group) => {
    const groupProfile = getGroupProfile(group, context);
    const similarity = SIMILARITY_SCALE * measureSimilarity(profile, groupProfile);
    const relation = group.at(-1).index === index - 1 ? 'continues' : 'returns';
    if (relation === 'returns' && similarity === 0) return [];
    const overlap = {
      similarity,
      openingSimilarity: SIMILARITY_SCALE * measureSimilarity(openingProfile, groupProfile),
      announcementSimilarity:
        SIMILARITY_SCALE *
        measureSimilarity(openingProfile, createProfile(group.slice(0, OPENING_LENGTH), context)),
      openingCoverage: getCoverage(openingTerms, [...groupProfile.keys()]),
    };
    const features = { ...passageFeatures, ...overlap, groupLength: measureLength(group.length) };
    return { group, features: { ...overlap, ...prefixFeatures(relation, features) } };
  });
  return [{ features: {} }, ...choices];
}

/** A brief passage that is not clearly announced is no agenda item of its own. */
function isDigression(passage, startScores, context) {
  const [{ opensTopic, index }] = passage;
  const isClearlyAnnounced = opensTopic && startScores[index] >= 0;
  const minCount = Math.min(MIN_CONTENT_COUNT, MIN_CONTENT_SHARE * getTypicalLength(context));
  return !isClearlyAnnounced && countContentSentences(passage) < minCount;
}

/** The group that "Back to the roof" names. */
function findNamedGroup(sentence, groups, context) {
  if (!isAnnouncedReturn(sentence, context)) return undefined;
  return groups.find(([opening]) => getCoverage(sentence.nounTerms, opening.nounTerms) === 1);
}

function findEarlierGroup(passage, groups, startScores, context) {
  const [opening] = passage;
  if (isExplicitStart(opening, context)) return undefined;
  const namedGroup = findNamedGroup(opening, groups, context);
  if (namedGroup) return namedGroup;
  if (isPlainAnnouncement(opening) && !hasReturnCue(opening, context)) return undefined;
  const [newTopic, ...joins] = listGroupChoices(passage, groups, startScores, context);
  const followsGroup = groups.some((group) => group.at(-1).index === opening.index - 1);
  const mustJoin = followsGroup && isDigression(passage, startScores, context);
  return findBest(mustJoin ? joins : [newTopic, ...joins], ({ features }) =>
    weighFeatures(features, context.weights.topicReturns),
  ).group;
}

/** Joins each passage to the earlier one that it continues or returns to, if any. */
export function groupPassages(passages, startScores, lines, context) {
  const groups = [];
  const reviews = new Set();
  for (const passage of passages) {
    // The review of earlier items touches many subjects, and is the first mention of none.
    const candidates = groups.filter((group) => !reviews.has(group));
    const earlierGroup = findEarlierGroup(passage, candidates, startScores, context);
    const group = earlierGroup ?? [];
    group.push(...passage);
    if (!earlierGroup) groups.push(group);
    if (isReview(group, selectLines(lines, group))) reviews.add(group);
  }
  return groups;
}
