import { getProbability } from '../classifier/labels.js';
import { isContested } from '../decisions/isContested.js';
import { listFollowing } from '../lines/sentenceFeatures.js';
import { findBest, getMaximum, listUnique, sortByDescending } from '../text/collections.js';
import { listSettlements } from './listSettlements.js';
import { createSentenceScorer } from './scoreSentences.js';

const MAX_CITED_MENTION_COUNT = 3;
const MIN_CITED_LOG_ODDS = -3.5;
const MIN_MENTION_COVERAGE = 0.5;
const REPLY_WINDOW = 3;
const MIN_CITED_ASSENT = 0.5;

/** The other sentences that speak of a line's `keyTerms`. */
function listMentions(statement, keyTerms, subjects) {
  const measureCoverage = ({ nounTerms }) =>
    keyTerms.filter((term) => nounTerms.includes(term)).length / keyTerms.length;
  return listUnique(keyTerms.flatMap((term) => subjects.get(term))).filter(
    (sentence) => sentence !== statement && measureCoverage(sentence) >= MIN_MENTION_COVERAGE,
  );
}

function findAssent(statement, sentences) {
  const replies = listFollowing(statement, REPLY_WINDOW, sentences).filter(
    ({ speaker }) => speaker !== statement.speaker,
  );
  return findBest(replies, (reply) => getProbability(reply, 'agree'), MIN_CITED_ASSENT);
}

/**
 * Lists the lines that could be decisions, each with its `features`. A matter is settled over several
 * passages, so the evidence of each passage on a line's subject counts, and the strongest are cited.
 */
export function listDecisionCandidates(usedSentences, discussion, context) {
  const { subjects } = discussion;
  const scoreSentence = createSentenceScorer(
    discussion,
    context.weights.discussionDecisionSentences,
  );
  return [...discussion.featuresBySentence.keys()]
    .filter((sentence) => !usedSentences.has(sentence))
    .flatMap((sentence) => listSettlements(sentence, context))
    .flatMap((line) => {
      const { statement, hasFigure } = line;
      const keyTerms = line.nounTerms.filter((term) => subjects.has(term));
      if ((keyTerms.length === 0 && !hasFigure) || isContested(statement, context)) return [];
      const mentions = sortByDescending(listMentions(statement, keyTerms, subjects), scoreSentence);
      const assent = findAssent(statement, context.sentences);
      const features = {
        bias: 1,
        statement: scoreSentence(statement) - MIN_CITED_LOG_ODDS,
        bestMention: getMaximum(mentions, (mention) => scoreSentence(mention) - MIN_CITED_LOG_ODDS),
        hasAssent: Boolean(assent),
        hasOwnSubject: line.hasOwnSubject,
        hasFigure,
      };
      return {
        ...line,
        keyTerms,
        features,
        sentences: assent ? [statement, assent] : [statement],
        sources: mentions
          .slice(0, MAX_CITED_MENTION_COUNT)
          .filter((mention) => scoreSentence(mention) > MIN_CITED_LOG_ODDS),
      };
    });
}
