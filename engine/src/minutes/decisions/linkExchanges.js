import {
  getProbability,
  hasLikelyLabel,
  LIKELY_PROBABILITY,
  TASK_LABELS,
} from '../classifier/labels.js';
import { findBest, listUnique } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';
import { isVerb } from '../text/tokens.js';
import { drawsConclusion } from './scoreDecision.js';

const MIN_PROBABILITY = 0.15;
const MIN_CUED_PROBABILITY = 0.05;
const MIN_ASSENT_PROBABILITY = 0.3;
const MAX_LOOKBACK = 6;
const MAX_RESTATEMENT_DISTANCE = 3;
const MAX_ADDITION_TERM_COUNT = 2;
const MIN_SETTLING_PROBABILITY = 0.4;
const PREFERENCE_BONUS = 0.4;
const ON_TOPIC_WEIGHT = 0.3;
const DISTANCE_DECAY = 0.8;

function mayDecide(sentence, { sentences, spontaneity }) {
  const probability = getProbability(sentence, 'decide');
  const isCued =
    hasCue(sentence, 'jointPlan', 'settled') && probability + spontaneity >= MIN_CUED_PROBABILITY;
  return (
    probability >= MIN_PROBABILITY ||
    isCued ||
    hasCue(sentence, 'resolution') ||
    drawsConclusion(sentence, sentences)
  );
}

/** "Fine by me, as long as it drains" qualifies a proposal, and is none itself. */
export function isConditionalAssent(sentence) {
  return (
    hasCue(sentence, 'condition') &&
    (hasCue(sentence, 'assent') || hasLikelyLabel(sentence, 'agree', 'object')) &&
    getProbability(sentence, 'decide', 'hypothetical', ...TASK_LABELS) < LIKELY_PROBABILITY
  );
}

/** The sentence that "agreed" or "let's do that" refers to. */
function findProposal(assent, { sentences, getContent }) {
  const window = sentences.slice(Math.max(0, assent.index - MAX_LOOKBACK), assent.index);
  const candidates = window
    .slice(
      Math.max(
        0,
        window.findLastIndex(({ opensTopic }) => opensTopic),
      ),
    )
    .filter((sentence) => getContent(sentence).length > 0 && !isConditionalAssent(sentence));
  const isSettling =
    getProbability(assent, 'decide') > MIN_SETTLING_PROBABILITY || hasCue(assent, 'settled');
  const scoreProposal = (sentence) =>
    getProbability(sentence, 'propose', 'decide') +
    (hasCue(sentence, 'preference') ? PREFERENCE_BONUS : 0) +
    (isSettling ? ON_TOPIC_WEIGHT * (1 - getProbability(sentence, 'chat')) : 0);
  return findBest(
    candidates,
    (sentence, index) =>
      scoreProposal(sentence) * DISTANCE_DECAY ** (candidates.length - 1 - index),
    MIN_PROBABILITY,
  );
}

/** A deciding sentence with the proposal before it, or with the choice that it announces. */
function listMembers(sentence, isDecision, usedSentences, context) {
  const content = context.getContent(sentence);
  const proposal = findProposal(sentence, context);
  const isStatement = isDecision && content.length > 0;
  if (
    proposal &&
    !usedSentences.has(proposal) &&
    (!isStatement || countSharedTerms(content, proposal.terms) > 0)
  )
    return [proposal, sentence];
  // "On the canopy, we've decided. Glass."
  const next = context.sentences[sentence.index + 1];
  const announcesNext =
    hasCue(sentence, 'settled') &&
    content.length <= 1 &&
    next?.speaker === sentence.speaker &&
    next.nounTerms.length > 0 &&
    !next.tokens.some(isVerb);
  if (isDecision && announcesNext) return [sentence, next];
  return isStatement ? [sentence] : [];
}

function restatesExchange(exchange, sentence, { getContent }) {
  const [content, earlierContent] = [getContent(sentence), exchange.flatMap(getContent)];
  const minSharedCount = Math.max(1, Math.min(content.length, earlierContent.length) / 2);
  return (
    sentence.index - exchange.at(-1).index <= MAX_RESTATEMENT_DISTANCE &&
    countSharedTerms(content, earlierContent) >= minSharedCount
  );
}

/** "Oak. Top to bottom." is one decision. */
function isBriefAddition(exchange, sentence, { getContent }) {
  const maxSiteNounCount = sentence.tokens.some(isVerb) ? 0 : 1;
  const isBrief =
    getContent(sentence).length <= MAX_ADDITION_TERM_COUNT &&
    sentence.siteNounCount <= maxSiteNounCount;
  return isBrief && exchange.at(-1).index === sentence.index - 1 && !sentence.opensSubtopic;
}

/** Groups proposal, assent and restatement into one exchange, a list of sentences, for each decision. */
export function linkExchanges(usedSentences, context) {
  const exchanges = [];
  for (const sentence of context.sentences.filter((candidate) => !usedSentences.has(candidate))) {
    const previous = exchanges.at(-1);
    const isDecision = mayDecide(sentence, context);
    if (!isDecision && getProbability(sentence, 'agree') < MIN_ASSENT_PROBABILITY) {
      const isRestatement =
        previous?.at(-1).turnIndex === sentence.turnIndex - 1 &&
        !sentence.isQuestion &&
        hasLikelyLabel(sentence, 'report', 'topic', 'agree') &&
        !hasCue(sentence, 'negation');
      if (isRestatement && restatesExchange(previous, sentence, context)) previous.push(sentence);
      continue;
    }
    const members = listMembers(sentence, isDecision, usedSentences, context);
    if (members.length === 0) continue;
    const isContinuation =
      previous &&
      (previous.includes(members[0]) ||
        restatesExchange(previous, sentence, context) ||
        isBriefAddition(previous, sentence, context));
    exchanges.push(
      listUnique([...(isContinuation ? exchanges.pop() : []), ...members]).sort(
        (first, second) => first.index - second.index,
      ),
    );
  }
  return exchanges;
}
