import { hasLikelyLabel } from '../../classifier/labels.js';
import { SPONTANEITY_THRESHOLD } from '../../describeMeeting.js';
import { findMatches, hasCue, hasMatch } from '../../text/patterns.js';
import { isLikelyObjection } from './scoreObjection.js';

const REPLY_LENGTH = 2;

/** Whether any of `matches` stands outside a denial such as "keine Bedenken". */
function isAffirmed(matches, tokens, { patterns }) {
  const isDenied = (match) =>
    findMatches(tokens, patterns.deniedObjection).some(
      ({ start, end }) => start < match.end && match.start < end,
    );
  return !matches.every(isDenied);
}

function setsCondition(sentence, { spontaneity, language }) {
  const { assentWithProviso, concessiveCondition } = language.lexicon.patterns;
  const isConditionalAssent =
    hasCue(sentence, 'condition') &&
    hasLikelyLabel(sentence, 'agree') &&
    !hasMatch(sentence.tokens, concessiveCondition);
  return (
    spontaneity < SPONTANEITY_THRESHOLD &&
    sentence.nounTerms.length > 0 &&
    (isConditionalAssent || hasMatch(sentence.tokens, assentWithProviso))
  );
}

/** Whether a sentence relays another's objection, is for the record, or says "we can't start unless…". */
function statesConcern(sentence, { spontaneity, language: { lexicon } }) {
  const { tokens } = sentence;
  const isConditionalRefusal =
    spontaneity < SPONTANEITY_THRESHOLD &&
    hasCue(sentence, 'condition') &&
    hasMatch(tokens, lexicon.patterns.withheldConsent) &&
    !hasLikelyLabel(sentence, 'chat');
  return (
    isConditionalRefusal ||
    hasMatch(tokens, lexicon.patterns.recordedStatement) ||
    isAffirmed(findMatches(tokens, lexicon.patterns.relayedObjection), tokens, lexicon)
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
  const objections = [
    ...cues.filter(({ name }) => name === 'formalObjection'),
    ...findMatches(tokens, lexicon.patterns.dissent),
  ];
  const notices = findMatches(tokens, lexicon.patterns.formalNotice).filter(
    ({ end }) => !hasMatch(tokens.slice(0, end), lexicon.patterns.hearsay),
  );
  if (isAffirmed(notices, tokens, lexicon)) return 'notice';
  if (isAffirmed(objections, tokens, lexicon)) return 'objection';
  if (setsCondition(sentence, context)) return 'condition';
  const isConcern = statesConcern(sentence, context) || isLikelyObjection(sentence, context);
  return isConcern ? 'concern' : undefined;
}

/** Whether another speaker objects right after a sentence, which makes it one side's claim. */
export function isContested({ index, speaker }, context) {
  return context.sentences
    .slice(index + 1, index + 1 + REPLY_LENGTH)
    .filter((reply) => reply.speaker !== speaker && hasCue(reply, 'objection', 'formalObjection'))
    .some((reply) => classifyObjection(reply, context));
}
