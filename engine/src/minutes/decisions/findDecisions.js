import { getProbability } from '../classifier/labels.js';
import { findBest, listUnique } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getTerms } from '../text/terms.js';
import { isVerb } from '../text/tokens.js';
import { composeDecision, readDecisionTokens } from './composeDecision.js';
import { drawsConclusion, scoreDecision } from './scoreDecision.js';

const MIN_PROBABILITY = 0.15;
const MIN_CUED_PROBABILITY = 0.05;
const MAX_LOOKBACK = 6;

/** The sentence that "agreed" or "let's do that" refers to. */
function findProposal(assent, sentences, getContent) {
  const window = sentences.slice(Math.max(0, assent.index - MAX_LOOKBACK), assent.index);
  const candidates = window
    .slice(
      Math.max(
        0,
        window.findLastIndex(({ opensTopic }) => opensTopic),
      ),
    )
    .filter((sentence) => getContent(sentence).length > 0);
  const isSettling = getProbability(assent, 'decide') > 0.4 || hasCue(assent, 'settled');
  return findBest(
    candidates,
    (sentence, index) =>
      (getProbability(sentence, 'propose', 'decide') +
        (hasCue(sentence, 'preference') ? 0.3 : 0) +
        (isSettling ? 0.3 * (1 - getProbability(sentence, 'chat')) : 0)) *
      0.75 ** (candidates.length - 1 - index),
    MIN_PROBABILITY,
  );
}

/** Groups proposal, assent and restatement into one exchange for each decision. */
function linkExchanges(usedSentences, getContent, { sentences, musing }) {
  const exchanges = [];
  for (const sentence of sentences) {
    const isDecision =
      getProbability(sentence, 'decide') >= MIN_PROBABILITY ||
      hasCue(sentence, 'resolution') ||
      drawsConclusion(sentence, sentences) ||
      (hasCue(sentence, 'jointPlan', 'settled') &&
        getProbability(sentence, 'decide') + musing >= MIN_CUED_PROBABILITY);
    if (
      usedSentences.has(sentence) ||
      !(isDecision || getProbability(sentence, 'agree') >= 2 * MIN_PROBABILITY)
    )
      continue;
    const content = getContent(sentence);
    const proposal = findProposal(sentence, sentences, getContent);
    const isStatement = isDecision && content.length > 0;
    const isLinked =
      proposal &&
      !usedSentences.has(proposal) &&
      (!isStatement || countSharedTerms(content, proposal.terms) > 0);
    if (!isStatement && !isLinked) continue;
    const next = sentences[sentence.index + 1];
    // "On the canopy, we've decided. Glass." announces a decision before it states it.
    const isAnnouncement =
      hasCue(sentence, 'settled') &&
      content.length <= 1 &&
      next?.speaker === sentence.speaker &&
      !next.tokens.some(isVerb) &&
      next.nounTerms.length > 0 &&
      !isLinked;
    const members = [isLinked && proposal, sentence, isAnnouncement && next].filter(Boolean);
    const previous = exchanges.at(-1);
    const isRestatement =
      previous &&
      sentence.index - previous.at(-1).index <= MAX_LOOKBACK / 2 &&
      countSharedTerms(content, previous.flatMap(getContent)) >= Math.max(1, content.length / 2);
    const isAfterthought =
      previous?.at(-1).index === sentence.index - 1 &&
      !sentence.opensMatter &&
      content.length <= 2 &&
      sentence.siteNounCount <= Number(!sentence.tokens.some(isVerb));
    if (previous?.includes(members[0]) || isRestatement || isAfterthought)
      exchanges.splice(
        -1,
        1,
        listUnique([...previous, ...members]).sort((first, second) => first.index - second.index),
      );
    else exchanges.push(members);
  }
  return exchanges;
}

/** Finds every candidate for a decision, each with its line and confidence. */
export function findDecisions(usedSentences, context) {
  const contents = new Map();
  const getContent = (sentence) => {
    if (!contents.has(sentence))
      contents.set(sentence, getTerms(readDecisionTokens(sentence, context.language.lexicon)));
    return contents.get(sentence);
  };
  const exchanges = linkExchanges(usedSentences, getContent, context);
  return exchanges.map((members) => {
    const statement = findBest(
      members.filter((sentence) => getContent(sentence).length > 0),
      (sentence) =>
        getProbability(sentence, 'decide') +
        0.4 * getProbability(sentence, 'propose') +
        0.25 * Math.min(getContent(sentence).length, 3) -
        0.2 * sentence.isQuestion -
        0.01 * sentence.tokens.length,
    );
    const line = composeDecision(statement, context);
    return {
      ...line,
      kind: 'decision',
      spokenTerms: members.flatMap(getContent),
      confidence: scoreDecision({ members, statement }, context),
      sentences: members,
      statement,
    };
  });
}
