import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { isListenerPronoun } from '../compose/cleanTokens.js';
import { isTaskVerb } from '../compose/selectAction.js';
import { toLogOdds } from '../lines/confidence.js';
import { getMaximum, scaleFlags, sumBy } from '../text/collections.js';
import { hasCue, hasMatch } from '../text/patterns.js';

const REPLY_WINDOW = 4;
const CONTEXT_WINDOW = 3;
const DEFERRAL_WINDOW = 8;
const PREAMBLE_LENGTH = 12;
const CLOSING_SHARE = 0.15;
const MAX_ANSWER_SENTENCE_COUNT = 2;
const SETTLED_REJECTION_FACTOR = 0.3;
const MISSING_ACTION_FACTOR = 0.85;
const AMBIGUOUS_DATE_RULES = ['today', 'timeOfDay', 'thisMorning', 'bareOrdinal'];

/** How firmly the task is turned down right after it was last stated. */
function measureRejection({ statements, replies }, sentences) {
  const { sentence } = statements.at(-1);
  const following = sentences.slice(sentence.index + 1, sentence.index + 1 + REPLY_WINDOW);
  const answer = following
    .filter(({ turnIndex }) => turnIndex === sentence.turnIndex + 1)
    .slice(0, MAX_ANSWER_SENTENCE_COUNT);
  const isSettled = replies.some(({ dueDate }) => dueDate);
  return (
    getMaximum([following[0], ...answer], (other) => getProbability(other, 'reject')) *
    (isSettled ? SETTLED_REJECTION_FACTOR : 1)
  );
}

/** In spontaneous speech, a task without a date has to be spelled out, and meant for later. */
function describeSpontaneity({ statements }, spontaneity, sentences) {
  const { index } = statements[0].sentence;
  const leadIn = sentences.slice(
    Math.max(0, index - DEFERRAL_WINDOW),
    statements.at(-1).sentence.index + 2,
  );
  return {
    spontaneity,
    ...scaleFlags(
      {
        spontaneousExplicit: statements.some(({ sentence }) => hasCue(sentence, 'explicitFuture')),
        spontaneousRoleAssignment: statements.some(({ sentence }) =>
          hasCue(sentence, 'roleAssignment'),
        ),
        spontaneousDeferred: leadIn.some((sentence) => hasCue(sentence, 'deferral')),
        spontaneousClosing: index > (1 - CLOSING_SHARE) * sentences.length,
      },
      spontaneity,
    ),
  };
}

function isDatedAnswer({ dueDate, turnIndex }, source) {
  return dueDate && source?.isQuestion && source.turnIndex === turnIndex - 1;
}

/** Whether an `unassigned` or `minuting` cue follows before another site noun is spoken. */
function isListed({ index }, sentences) {
  const following = sentences.slice(index + 1, index + 1 + REPLY_WINDOW);
  return following.some(
    (sentence, offset) =>
      hasCue(sentence, 'unassigned', 'minuting') &&
      following.slice(0, offset).every(({ siteNounCount }) => siteNounCount === 0),
  );
}

/** "Nobody needs to touch it" asks for nothing. */
function isActionNegated({ action, cues, tokens }) {
  return cues.some(
    ({ name, start }) => name === 'negation' && tokens[start].clauseIndex === action?.clauseIndex,
  );
}

function isInPreamble({ index }, sentences) {
  return (
    index < PREAMBLE_LENGTH &&
    index < sentences.findIndex(({ opensTopic }) => opensTopic) &&
    hasLikelyLabel(sentences[index + 1], 'chat')
  );
}

/** The features of a thread that `scoreThread` weighs. */
export function describeThread(
  thread,
  { title, owner, dueDate },
  { sentences, isAboutSite, isMonologue, spontaneity, language },
) {
  const { statements, replies } = thread;
  const [first] = thread.sentences;
  const surroundings = sentences.slice(
    Math.max(0, first.index - CONTEXT_WINDOW),
    thread.sentences.at(-1).index + CONTEXT_WINDOW + 1,
  );
  const hasExplicitDate =
    dueDate?.date && (dueDate.kind === 'deadline' || !AMBIGUOUS_DATE_RULES.includes(dueDate.rule));
  const agent = title.action?.agent;
  const hasTaskVerb =
    Boolean(title.action) &&
    !title.action.isMissing &&
    isTaskVerb(title.action.verb, language.lexicon);
  const cited = [...thread.sentences, ...title.sources];
  return {
    bias: 1,
    statementLogOdds: toLogOdds(
      getMaximum(
        statements,
        ({ probability, action }) => (action?.isMissing ? MISSING_ACTION_FACTOR : 1) * probability,
      ),
    ),
    acceptance:
      (1 - spontaneity) * getMaximum(replies, (reply) => getProbability(reply, 'accept', 'commit')),
    hasDueDate: Boolean(dueDate),
    answersWhen:
      Boolean(dueDate) &&
      sentences
        .slice(Math.max(0, first.index - 1), thread.sentences.at(-1).index)
        .some((sentence) => hasCue(sentence, 'whenQuestion')),
    answersWithDate: isDatedAnswer(first, title.action?.source)
      ? getProbability(first, 'accept')
      : 0,
    isRelayed: hasCue(title.statement, 'relayedPromise'),
    hasOwner: Boolean(owner),
    isListed: isListed(first, sentences),
    isMinuting: hasCue(title.statement, 'minuting') && !dueDate,
    hasVagueAgent:
      (!owner || owner.isTrade || owner.speaker === title.statement.speaker) &&
      language.lexicon.words.thirdPersonPronoun.has(agent?.norm) &&
      !isListenerPronoun(agent, language.lexicon),
    isDictated: isMonologue,
    hasLedAction: statements.some(({ action }) => action?.isLed),
    hasTaskVerb,
    hasOtherVerb: Boolean(title.action) && !hasTaskVerb && title.verbTerms.length > 0,
    followsDefect: cited.some((sentence) => hasCue(sentence, 'defect')),
    hasNoNoun: title.terms.length + title.subjectTerms.length === 0,
    rejection: measureRejection(thread, sentences),
    isNegated: !dueDate && isActionNegated(title.statement),
    isObjection: hasCue(title.statement, 'objection') && !dueDate,
    hasRemoteObject: Boolean(title.action?.antecedent?.features?.crossesSubtopic),
    isPast: title.statement.isPast && !title.action,
    isObligation: hasCue(title.statement, 'obligation', 'requestForm'),
    isPromise:
      hasTaskVerb &&
      !spontaneity &&
      hasCue(title.statement, 'explicitFuture') &&
      cited.some(({ siteNounCount }) => siteNounCount > 0),
    isHedged: statements.every(({ sentence }) => hasCue(sentence, 'hedge')),
    isOffTopic: isAboutSite && cited.every(({ siteNounCount }) => siteNounCount === 0),
    isImmediateOrAnecdotal:
      hasCue(title.statement, 'anecdote') ||
      (hasCue(title.statement, 'pastDecision') && !dueDate) ||
      (hasCue(title.statement, 'immediate') && !title.statement.dueDate),
    isNarrated: hasMatch(title.statement.tokens, language.lexicon.patterns.narration),
    isInPreamble: !agent?.party && isInPreamble(first, sentences),
    smallTalk:
      sumBy(surroundings, (sentence) => getProbability(sentence, 'chat')) / surroundings.length,
    ...describeSpontaneity(thread, hasExplicitDate ? 0 : spontaneity, sentences),
  };
}
