import { getProbability } from '../classifier/labels.js';
import { findBest, getMaximum, listUnique } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getTerms } from '../text/terms.js';
import { composeDecision, readDecisionTokens } from './composeDecision.js';
import { describeDecision, scoreDecision } from './scoreDecision.js';

const MIN_PROBABILITY = 0.15;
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
        (isSettling ? 0.3 * (1 - getProbability(sentence, 'chat')) : 0)) *
      0.75 ** (candidates.length - 1 - index),
    MIN_PROBABILITY,
  );
}

/** Groups proposal, assent and restatement into one exchange for each decision. */
function linkExchanges(sentences, usedSentences, getContent) {
  const exchanges = [];
  for (const sentence of sentences) {
    const isDecision = getProbability(sentence, 'decide') >= MIN_PROBABILITY;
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
    const members = isLinked ? [proposal, sentence] : [sentence];
    const previous = exchanges.at(-1);
    const isRestatement =
      previous &&
      sentence.index - previous.at(-1).index <= MAX_LOOKBACK / 2 &&
      countSharedTerms(content, previous.flatMap(getContent)) >= Math.max(1, content.length / 2);
    if (previous?.includes(members[0]) || isRestatement)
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
export function findDecisions(sentences, usedSentences, context) {
  const contents = new Map();
  const getContent = (sentence) => {
    if (!contents.has(sentence))
      contents.set(sentence, getTerms(readDecisionTokens(sentence, context.language.lexicon)));
    return contents.get(sentence);
  };
  const exchanges = linkExchanges(sentences, usedSentences, getContent);
  const exchangeEnds = new Set(
    exchanges
      .filter(
        (members) => getMaximum(members, (sentence) => getProbability(sentence, 'decide')) > 0.6,
      )
      .map((members) => members.at(-1)),
  );
  return exchanges.map((members) => {
    const statement = findBest(
      members.filter((sentence) => getContent(sentence).length > 0),
      (sentence) =>
        getProbability(sentence, 'decide') +
        0.4 * getProbability(sentence, 'propose') +
        0.2 * Math.min(getContent(sentence).length, 4),
    );
    const isBoundary = (sentence) =>
      exchangeEnds.has(sentence) && sentence.index < members[0].index;
    const line = composeDecision(statement, { ...context, sentences, isBoundary });
    const evidence = describeDecision({ members, statement, line }, sentences);
    return {
      ...line,
      kind: 'decision',
      evidence,
      confidence: scoreDecision(evidence),
      sentences: members,
      statement,
    };
  });
}
