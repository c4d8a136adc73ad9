import { getProbability } from '../classifier/labels.js';
import { findBest, weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getTerms } from '../text/terms.js';
import { composeDecision, readDecisionTokens } from './composeDecision.js';
import { isConditionalAssent, linkExchanges } from './linkExchanges.js';
import { scoreDecision } from './scoreDecision.js';

const MAX_TERM_COUNT = 3;

const STATEMENT_WEIGHTS = {
  decisionProbability: 1,
  proposalProbability: 0.4,
  termCount: 0.25,
  hasNoun: 0.3,
  hasSiteNoun: 0.2,
  isQuestion: -0.2,
  isConditionalAssent: -1,
  isComment: -0.7,
  tokenCount: -0.015,
};

function scoreStatement(sentence, contentTerms) {
  const features = {
    decisionProbability: getProbability(sentence, 'decide'),
    proposalProbability: getProbability(sentence, 'propose'),
    termCount: Math.min(contentTerms.length, MAX_TERM_COUNT),
    hasNoun: sentence.nounTerms.length > 0,
    hasSiteNoun: sentence.siteNounCount > 0,
    isQuestion: sentence.isQuestion,
    isConditionalAssent: isConditionalAssent(sentence),
    isComment: hasCue(sentence, 'drawback', 'personalRemark'),
    tokenCount: sentence.tokens.length,
  };
  return weighFeatures(features, STATEMENT_WEIGHTS);
}

/** The sentence of an exchange that says best what was decided. */
function selectStatement(members, getContent) {
  return findBest(
    members.filter((sentence) => getContent(sentence).length > 0),
    (sentence) => scoreStatement(sentence, getContent(sentence)),
  );
}

/** Finds every candidate for a decision, each with its line and confidence. */
export function findDecisions(usedSentences, context) {
  const contents = [];
  const getContent = (sentence) =>
    (contents[sentence.index] ??= getTerms(readDecisionTokens(sentence, context.language.lexicon)));
  return linkExchanges(usedSentences, { ...context, getContent }).flatMap((members) => {
    const statement = selectStatement(members, getContent);
    if (!statement) return [];
    return {
      ...composeDecision(statement, context),
      kind: 'decision',
      spokenTerms: members.flatMap(getContent),
      confidence: scoreDecision({ members, statement }, context),
      sentences: members,
      statement,
    };
  });
}
