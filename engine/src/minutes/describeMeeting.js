import { hasCue } from './text/patterns.js';

/** A meeting whose `spontaneity` exceeds this counts as spontaneous speech. */
export const SPONTANEITY_THRESHOLD = 0.5;

const MAX_NOTE_SENTENCE_COUNT = 15;
const MIN_SITE_SHARE = 0.33;
const MIN_SPONTANEITY_SHARE = 0.06;
const MAX_SPONTANEITY_SHARE = 0.2;
// Smooths the share of fillers, which one "I think" would dominate in a short recording.
const SPONTANEITY_PRIOR_COUNT = 30;
// Site meetings assign tasks even when their speech is informal.
const SITE_SPONTANEITY_FACTOR = 0.35;

/** Whether the meeting is about building work, so that a passage without a site noun is off topic. */
function isAboutSite(sentences) {
  const nounSentences = sentences.filter(({ nounTerms }) => nounTerms.length > 0);
  return (
    nounSentences.filter(({ siteNounCount }) => siteNounCount > 0).length >=
    MIN_SITE_SHARE * nounSentences.length
  );
}

/**
 * How spontaneous the speech is, from 0 (terse business) to 1 (open discussion). In the second
 * kind, most of what sounds like a task or a decision is an idea, and "yeah" only means "go on".
 */
function measureSpontaneity(sentences) {
  const share =
    sentences.filter((sentence) => hasCue(sentence, 'discourseFiller')).length /
    (sentences.filter(({ terms }) => terms.length > 0).length + SPONTANEITY_PRIOR_COUNT);
  return Math.min(
    1,
    Math.max(0, (share - MIN_SPONTANEITY_SHARE) / (MAX_SPONTANEITY_SHARE - MIN_SPONTANEITY_SHARE)),
  );
}

function countSentencesByTerm(sentences) {
  const counts = new Map();
  for (const term of sentences.flatMap(({ terms }) => terms))
    counts.set(term, (counts.get(term) ?? 0) + 1);
  return counts;
}

/** Describes the meeting as a whole, which sets how much evidence a single line needs. */
export function describeMeeting(sentences) {
  const isSiteMeeting = isAboutSite(sentences);
  return {
    isAboutSite: isSiteMeeting,
    spontaneity: measureSpontaneity(sentences) * (isSiteMeeting ? SITE_SPONTANEITY_FACTOR : 1),
    sentenceCountsByTerm: countSentencesByTerm(sentences),
    isShortNote: sentences.length <= MAX_NOTE_SENTENCE_COUNT,
    isMonologue: sentences.every(({ turnIndex }) => turnIndex === 0),
  };
}
