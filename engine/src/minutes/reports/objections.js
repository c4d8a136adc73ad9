import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { SPONTANEITY_THRESHOLD } from '../describeMeeting.js';
import { toConfidence } from '../lines/confidence.js';
import { findMatches, hasCue, hasMatch } from '../text/patterns.js';
import { describeObjection, listObjectionMarkers } from './describeObjection.js';

const MIN_CONFIDENCE = 0.65;
// With words of refusal or of a claim, a lost objection costs more than a needless sentence.
const MIN_MARKED_CONFIDENCE = 0.15;
const MIN_ACT_PROBABILITY = 0.1;
const REPLY_LENGTH = 2;

/** Whether any of `matches` stands outside a denial such as "keine Bedenken". */
function isAffirmed(matches, tokens, { patterns }) {
  const isDenied = (match) =>
    findMatches(tokens, patterns.deniedObjection).some(
      ({ start, end }) => start < match.end && match.start < end,
    );
  return !matches.every(isDenied);
}

export function canBeObjection(sentence) {
  const probability = getProbability(sentence, 'object', 'report', 'reject', 'hypothetical');
  return !sentence.isQuestion && probability > MIN_ACT_PROBABILITY;
}

export function scoreObjection(sentence, context) {
  if (!canBeObjection(sentence)) return 0;
  return toConfidence(describeObjection(sentence, context), context.weights.objections);
}

function isLikelyObjection(sentence, context) {
  const isMarked =
    hasCue(sentence, 'objection', 'notice') ||
    listObjectionMarkers(sentence.tokens, context.language.lexicon).length > 0;
  const minConfidence = isMarked ? MIN_MARKED_CONFIDENCE : MIN_CONFIDENCE;
  return scoreObjection(sentence, context) > minConfidence + context.spontaneity / 2;
}

function setsCondition(sentence, { spontaneity, language }) {
  return (
    spontaneity < SPONTANEITY_THRESHOLD &&
    sentence.nounTerms.length > 0 &&
    hasCue(sentence, 'condition') &&
    (hasCue(sentence, 'assent') || hasLikelyLabel(sentence, 'agree')) &&
    hasLikelyLabel(sentence, 'agree', 'object', 'accept', 'report') &&
    !hasMatch(sentence.tokens, language.lexicon.patterns.concessiveCondition)
  );
}

/**
 * Returns `objection`, `notice`, `condition` or `concern` for a sentence that disagrees. Only the
 * speaker's own words make it one of the first three, and never a model alone.
 */
export function classifyObjection(sentence, context) {
  if (sentence.isQuestion) return undefined;
  const { lexicon } = context.language;
  const { cues, tokens } = sentence;
  const objections = cues.filter(({ name }) => name === 'formalObjection');
  const notices = findMatches(tokens, lexicon.patterns.formalNotice).filter(
    ({ end }) => !hasMatch(tokens.slice(0, end), lexicon.patterns.hearsay),
  );
  if (isAffirmed(notices, tokens, lexicon)) return 'notice';
  if (isAffirmed(objections, tokens, lexicon)) return 'objection';
  if (setsCondition(sentence, context)) return 'condition';
  const isDenial = hasMatch(tokens, lexicon.patterns.deniedObjection);
  const isRelayed = hasMatch(tokens, lexicon.patterns.relayedObjection);
  return !isDenial && (isRelayed || isLikelyObjection(sentence, context)) ? 'concern' : undefined;
}

/** Whether another speaker objects right after a sentence, which makes it one side's claim. */
export function isContested({ index, speaker }, context) {
  return context.sentences
    .slice(index + 1, index + 1 + REPLY_LENGTH)
    .filter((reply) => reply.speaker !== speaker && hasCue(reply, 'objection', 'formalObjection'))
    .some((reply) => classifyObjection(reply, context));
}
