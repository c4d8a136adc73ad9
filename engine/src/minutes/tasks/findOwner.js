import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { isTaskVerb } from '../compose/selectAction.js';
import { findBest } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { isLikely } from './continuesThread.js';
import {
  findIsolatedActor,
  findMentionedParty,
  findStatementOwner,
  getSpeakerOwner,
  isBareActor,
  resolveActor,
} from './findStatementOwner.js';

const MAX_LOOKBACK = 4;
const MAX_ASSENT_LENGTH = 4;
const DATED_REPLY_BONUS = 0.7;
const AGENT_BONUS = 0.7;
const UNSOLICITED_PENALTY = 0.55;
const MIN_OWNER_SCORE = 0.1;

function isRequest({ sentence, action, owner }) {
  const isOffer = Boolean(action?.agent) && owner?.speaker === sentence.speaker;
  return (
    !isOffer && getProbability(sentence, 'request') > getProbability(sentence, 'commit', 'assign')
  );
}

/** Who was called by name earlier in the turn of a request. */
function findAddressee({ sentence }, { sentences, parties }) {
  const addressing = sentences
    .slice(Math.max(0, sentence.index - MAX_LOOKBACK), sentence.index)
    .findLast((other) => other.turnIndex === sentence.turnIndex && findIsolatedActor(other)?.party);
  return addressing && resolveActor(findIsolatedActor(addressing), addressing, parties);
}

/** Who answers "when?" with a date, or else who accepts what another asked. */
function listAcceptors({ sentences, statements, replies }, { parties, spontaneity }) {
  const requestSentence =
    sentences.findLast((sentence) => hasCue(sentence, 'whenQuestion')) ??
    statements.find(isRequest)?.sentence ??
    sentences[0];
  const isAsked =
    requestSentence.isQuestion ||
    statements.some(isRequest) ||
    sentences.some(({ dueDate }) => dueDate);
  const addressee = statements.find(isRequest)?.owner;
  const isAddressed = addressee?.speaker && addressee.speaker !== requestSentence.speaker;
  // Agreeing with a request to someone else, or with a remark that asks nobody, accepts no task.
  const isMereAssent = (reply) =>
    !reply.dueDate &&
    !(reply.action?.agent && hasLikelyLabel(reply, 'commit', 'accept')) &&
    (isAddressed
      ? reply.speaker !== addressee.speaker
      : !isAsked && reply.tokens.length <= MAX_ASSENT_LENGTH && !reply.action);
  const answers = replies.filter(
    (reply) =>
      reply.speaker !== requestSentence.speaker &&
      reply.index > requestSentence.index &&
      !hasCue(reply, 'minuting') &&
      !isMereAssent(reply),
  );
  const dateAnswer =
    hasCue(requestSentence, 'whenQuestion') &&
    sentences.find(({ index, dueDate }) => index > requestSentence.index && dueDate);
  return (dateAnswer ? [dateAnswer] : answers).map((reply) => ({
    owner: getSpeakerOwner(reply, parties),
    score:
      getProbability(reply, 'accept', 'agree', 'commit') +
      (reply === sentences.find(({ dueDate }) => dueDate) ? DATED_REPLY_BONUS : 0) -
      (isAsked ? 0 : UNSOLICITED_PENALTY) -
      (reply.tokens.length === 1 && !reply.dueDate ? spontaneity : 0),
  }));
}

/** The firm that is named right after its trade: "The tiler has to come back. That's Marino." */
function findFirmNearby({ sentence }, { sentences, parties }) {
  const isFirm = ({ party }) => party && !party.isPerson;
  const apposition = findIsolatedActor({
    tokens: sentence.tokens.filter(({ kind }) => kind !== 'trade'),
  });
  if (apposition && isFirm(apposition)) return resolveActor(apposition, sentence, parties);
  const next = sentences[sentence.index + 1];
  const name =
    next?.turnIndex === sentence.turnIndex &&
    next.nounTerms.length === 0 &&
    next.tokens.find(isFirm);
  return name ? resolveActor(name, next, parties) : undefined;
}

/** Who is meant where no sentence says so: "Still nothing from Hale. I want it by Friday." */
function findImpliedOwner({ statements, sentences }, context) {
  const [statement] = statements;
  const dated = sentences.findLast(({ dueDate }) => dueDate);
  if (
    sentences.some((sentence) => hasCue(sentence, 'unassigned')) ||
    !(dated || hasCue(statement.sentence, 'needLead'))
  )
    return undefined;
  const mentioned = findMentionedParty(dated ?? statement.sentence, context);
  if (mentioned?.sentence.index >= statement.sentence.index - 1) return mentioned;
  const answersComplaint =
    statement.action?.source &&
    statement.action.source.speaker !== dated?.speaker &&
    hasLikelyLabel(dated, 'accept');
  return (
    dated &&
    (findAddressee(statement, context) ??
      (answersComplaint ? getSpeakerOwner(dated, context.parties) : undefined))
  );
}

/** Whether the speaker who raised a task only comments on it: "It needs clearing. I'll say no more." */
function isAside({ sentence, spokenAction, owner }, { statements: [first] }, { language }) {
  const isAboutTask =
    spokenAction &&
    (isTaskVerb(spokenAction.verb, language.lexicon) ||
      language.lexicon.words.lightVerb.has(spokenAction.verb)) &&
    hasLikelyLabel(sentence, 'commit', 'accept');
  return (
    sentence !== first.sentence &&
    sentence.turnIndex === first.sentence.turnIndex &&
    hasLikelyLabel(first.sentence, 'assign') &&
    owner?.speaker === sentence.speaker &&
    !sentence.dueDate &&
    !isAboutTask
  );
}

/** The owner of a task, with the `sentence` that shows it, or undefined if nobody was named. */
export function findOwner(thread, context) {
  const { statements, sentences } = thread;
  const request = statements.find(isRequest);
  const isOwnerless = sentences.some((sentence) => hasCue(sentence, 'unassigned'));
  // "Hale are issuing it" overrides an earlier "it's with the lab".
  const namingIndex =
    statements.findLast(({ action }) => action?.agent?.party)?.sentence.index ?? 0;
  const candidates = [
    ...sentences
      .filter(({ index }) => index >= namingIndex)
      .filter(
        (sentence) =>
          hasCue(sentence, 'selfAssignment', 'partyAssignment') ||
          (isBareActor(sentence) && sentence.turnIndex === sentences[0].turnIndex),
      )
      .map((sentence, index) => ({
        owner: findStatementOwner({ sentence }, context),
        score: 2 + index,
      })),
    ...statements
      .filter(
        (statement) =>
          statement !== request &&
          !isAside(statement, thread, context) &&
          !hasCue(statement.sentence, 'minuting', 'unassigned'),
      )
      .filter(
        (statement) =>
          (isLikely(statement) && (!isOwnerless || statement.action?.agent)) ||
          statement.sentence.dueDate ||
          (!isOwnerless && (statement.action?.isLed || statements.length === 1)),
      )
      .map(({ owner, probability, sentence, action }) => ({
        owner,
        score: probability + getProbability(sentence, 'commit') + (action?.agent ? AGENT_BONUS : 0),
      })),
    ...listAcceptors(thread, context),
  ];
  const owner = findBest(
    candidates.filter((candidate) => candidate.owner),
    ({ score }) => score,
    MIN_OWNER_SCORE,
  )?.owner;
  if (owner?.isTrade) return findFirmNearby(owner, context) ?? owner;
  // In a recording the one who accepts is only "Speaker 2", unless the request called them by name.
  const isUnnamed =
    !owner || (owner.name === owner.speaker && owner.speaker !== request?.sentence.speaker);
  const addressee = isUnnamed && request && (request.owner ?? findAddressee(request, context));
  if (addressee || owner) return addressee || owner;
  return findImpliedOwner(thread, context);
}
