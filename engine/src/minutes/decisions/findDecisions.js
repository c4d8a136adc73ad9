import { getProbability } from '../classifier/labels.js';
import { findBest } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getTerms } from '../text/terms.js';
import { composeDecision, readDecisionTokens } from './composeDecision.js';
import { isConditionalAssent, linkExchanges } from './linkExchanges.js';
import { scoreDecision } from './scoreDecision.js';

/** The sentence of an exchange that says best what was decided. */
function selectStatement(members, getContent) {
  return findBest(
    members.filter((sentence) => getContent(sentence).length > 0),
    (sentence) =>
      getProbability(sentence, 'decide') +
      0.4 * getProbability(sentence, 'propose') +
      0.25 * Math.min(getContent(sentence).length, 3) +
      0.3 * Math.min(sentence.nounTerms.length, 1) +
      0.2 * Math.min(sentence.siteNounCount, 1) -
      0.2 * sentence.isQuestion -
      isConditionalAssent(sentence) -
      0.7 * hasCue(sentence, 'drawback', 'personalRemark') -
      0.015 * sentence.tokens.length,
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
