import { getProbability } from '../classifier/labels.js';
import { isListenerPronoun } from '../compose/cleanTokens.js';
import { isTaskVerb } from '../compose/selectAction.js';
import { toConfidence, toLogOdds } from '../lines/confidence.js';
import { getMaximum, sumBy } from '../text/collections.js';
import { hasCue, hasMatch } from '../text/patterns.js';

const REPLY_WINDOW = 4;
const CONTEXT_WINDOW = 3;
const DEFERRAL_WINDOW = 8;
const PREAMBLE_LENGTH = 12;
const CLOSING_SHARE = 0.15;

const WEIGHTS = {
  bias: -1.6,
  statementLogOdds: 0.75,
  acceptance: 1.2,
  hasDueDate: 1.6,
  answersWhen: 0.6,
  answersWithDate: 2.5,
  isRelayed: 1.5,
  hasOwner: 0.3,
  isListed: 2,
  isMinuting: -2,
  hasVagueAgent: -1,
  isDictated: 0.7,
  hasLedAction: 0.6,
  hasTaskVerb: 0.9,
  hasOtherVerb: -0.9,
  followsDefect: 0.6,
  hasNoNoun: -2,
  rejection: -4,
  isObjection: -3,
  hasRemoteObject: -1.5,
  isPast: -2,
  isObligation: 0.5,
  isPromise: 0.8,
  isHedged: -0.8,
  isOffTopic: -0.7,
  isImmediateOrAnecdotal: -3,
  isNarrated: -6,
  isInPreamble: -1.5,
  smallTalk: -0.8,
  spontaneity: -5.1,
  spontaneousExplicit: 1.6,
  spontaneousRoleAssignment: 1.5,
  spontaneousDeferred: 2,
  spontaneousClosing: 3,
};

/** How firmly the task is turned down right after it was last stated. */
function measureRejection({ statements, replies }, sentences) {
  const { sentence } = statements.at(-1);
  const following = sentences.slice(sentence.index + 1, sentence.index + 1 + REPLY_WINDOW);
  const answer = following
    .filter(({ turnIndex }) => turnIndex === sentence.turnIndex + 1)
    .slice(0, 2);
  const isSettled = replies.some(({ dueDate }) => dueDate);
  return (
    getMaximum([following[0], ...answer], (other) => getProbability(other, 'reject')) *
    (isSettled ? 0.3 : 1)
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
    spontaneousExplicit:
      spontaneity * statements.some(({ sentence }) => hasCue(sentence, 'explicitFuture')),
    spontaneousRoleAssignment:
      spontaneity * statements.some(({ sentence }) => hasCue(sentence, 'roleAssignment')),
    spontaneousDeferred: spontaneity * leadIn.some((sentence) => hasCue(sentence, 'deferral')),
    spontaneousClosing: spontaneity * (index > (1 - CLOSING_SHARE) * sentences.length),
  };
}

function describeThread(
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
    dueDate?.date &&
    (dueDate.kind === 'deadline' ||
      !['today', 'timeOfDay', 'thisMorning', 'bareOrdinal'].includes(dueDate.rule));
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
        ({ probability, action }) => (action?.isMissing ? 0.85 : 1) * probability,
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
    answersWithDate:
      Boolean(
        title.action?.source?.isQuestion &&
        first.dueDate &&
        title.action.source.turnIndex === first.turnIndex - 1,
      ) * getProbability(first, 'accept'),
    isRelayed: hasCue(title.statement, 'relayedPromise'),
    hasOwner: Boolean(owner),
    isListed: sentences
      .slice(first.index + 1, first.index + 1 + REPLY_WINDOW)
      .some(
        (sentence, offset, following) =>
          hasCue(sentence, 'unassigned', 'minuting') &&
          following.slice(0, offset).every(({ siteNounCount }) => siteNounCount === 0),
      ),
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
    isInPreamble:
      first.index < PREAMBLE_LENGTH &&
      !title.action?.agent?.party &&
      first.index < sentences.findIndex(({ opensTopic }) => opensTopic) &&
      getProbability(sentences[first.index + 1], 'chat') > 0.5,
    smallTalk:
      sumBy(surroundings, (sentence) => getProbability(sentence, 'chat')) / surroundings.length,
    ...describeSpontaneity(thread, hasExplicitDate ? 0 : spontaneity, sentences),
  };
}

/** The confidence, from 0 to 1, that a thread is a real task. */
export function scoreThread(thread, task, context) {
  return toConfidence(describeThread(thread, task, context), WEIGHTS);
}
