import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { isAnaphor } from '../compose/cleanTokens.js';
import { isSameParty } from '../sentences/attendees.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getNounTerms } from '../text/terms.js';

const MIN_LIKELY_PROBABILITY = 0.45;

export const isLikely = ({ probability }) => probability >= MIN_LIKELY_PROBABILITY;

const getSpokenTerms = ({ spokenAction, sentence }) =>
  getNounTerms(spokenAction?.complement ?? sentence.tokens);
const isAsking = ({ sentence }) =>
  getProbability(sentence, 'request', 'assign') > getProbability(sentence, 'commit', 'accept');

function getThreadTerms({ statements }) {
  return statements.flatMap(({ action, sentence }) =>
    getNounTerms([
      ...(action?.complement ?? sentence.tokens),
      ...(action?.antecedent?.tokens ?? []),
    ]),
  );
}

/** The sentences after a thread, up to and including `sentence`, that speak only of other things. */
export function listForeignSentences(thread, sentence, sentences) {
  const terms = [
    ...getThreadTerms(thread),
    ...thread.sentences.flatMap(({ nounTerms }) => nounTerms),
  ];
  return sentences
    .slice(thread.sentences.at(-1).index + 1, sentence.index + 1)
    .filter(({ nounTerms }) => nounTerms.length > 0 && countSharedTerms(nounTerms, terms) === 0);
}

/** Whether the statement is the first answer to the thread's request. */
function answersRequest(thread, statement) {
  const request = thread.statements.findLast(isAsking);
  if (
    !request ||
    (isAsking(statement) && (isLikely(statement) || !statement.sentence.dueDate)) ||
    request.sentence.speaker === statement.sentence.speaker
  )
    return false;
  const lastAsked = thread.sentences.findLast(
    ({ speaker }) => speaker !== statement.sentence.speaker,
  );
  return (
    statement.sentence.turnIndex === lastAsked.turnIndex + 1 &&
    !thread.replies.some(({ dueDate }) => dueDate)
  );
}

/** Whether a statement says more about the thread's task, as opposed to starting another. */
export function continuesThread(thread, statement, { sentences, language }) {
  const { sentence, action, owner } = statement;
  const hasOwnVerb = (candidate) =>
    candidate.spokenAction && !language.lexicon.words.lightVerb.has(candidate.spokenAction.verb);
  const likelyStatements = thread.statements.filter(isLikely);
  const isAnswer = answersRequest(thread, statement);
  const hasOtherOwner =
    owner && likelyStatements.some((other) => other.owner && !isSameParty(other.owner, owner));
  const hasNewVerb =
    hasOwnVerb(statement) && !likelyStatements.some((other) => other.action?.verb === action.verb);
  const hasOtherVerb = hasNewVerb && likelyStatements.some(hasOwnVerb);
  const hasOtherDate =
    sentence.dueDate &&
    thread.sentences.some(({ dueDate }) => dueDate && dueDate.date !== sentence.dueDate.date);
  if (hasOtherOwner && (hasOtherVerb || (hasNewVerb && hasOtherDate)) && !isAnswer) return false;

  const previous = thread.sentences.at(-1);
  const isPromise = hasLikelyLabel(sentence, 'accept', 'commit');
  const spokenTerms = getSpokenTerms(statement);
  const foreignSentences = listForeignSentences(thread, sentence, sentences);
  // "And that gutter, Friday's no good" takes back the date of another task.
  const withdrawsDate =
    hasCue(sentence, 'supersededDate') ||
    (hasOtherDate && !isPromise) ||
    (!sentence.dueDate && !isAnswer && sentence.tokens.some(({ date }) => date));
  if (foreignSentences.includes(sentence) && withdrawsDate) return false;
  if (spokenTerms.length === 0) {
    const hasNewAntecedent = foreignSentences.includes(action?.source);
    if (isAnswer)
      return (
        !hasNewAntecedent || action.source.speaker === sentence.speaker || !hasOwnVerb(statement)
      );
    if (!isLikely(statement) && hasOtherDate && foreignSentences.length > 0) return false;
    const isInterrupted =
      foreignSentences.some((other) => other !== sentence) && (hasOtherOwner || hasOtherDate);
    return !isInterrupted && !hasNewAntecedent;
  }
  if (
    hasOtherDate &&
    foreignSentences.some((other) => other !== sentence && other.siteNounCount > 0)
  )
    return false;
  if (hasCue(sentence, 'addition') || (hasOtherDate && hasOtherVerb && !isAnswer)) return false;
  if (
    isAnswer &&
    (isLikely(statement) || sentence.dueDate) &&
    (likelyStatements.length > 0 ||
      thread.sentences.some((other) => hasCue(other, 'requestForm'))) &&
    !hasCue(sentence, 'correction')
  )
    return foreignSentences.length <= 2;
  const isAdjacentInTurn =
    sentence.index === previous.index + 1 &&
    sentence.segmentIndexes[0] === previous.segmentIndexes.at(-1);
  // "We'll swap the panels. They have a lead time, so week 32" only dates the task.
  if (
    isAdjacentInTurn &&
    !action &&
    sentence.dueDate &&
    !hasOtherDate &&
    isAnaphor(sentence.tokens, 0, language.lexicon)
  )
    return true;
  // "With dimensions." adds to a request, and "I'll call them" spells out a "leave it with me".
  if (
    isAdjacentInTurn &&
    !action &&
    !sentence.dueDate &&
    !owner &&
    sentence.tokens[0].pos === 'ADP'
  )
    return true;
  if (
    isAdjacentInTurn &&
    thread.statements.every((other) => getSpokenTerms(other).length === 0 && !hasOwnVerb(other))
  )
    return true;
  const threadTerms = getThreadTerms(thread);
  return (
    countSharedTerms(spokenTerms, threadTerms) >=
    Math.min(spokenTerms.length, threadTerms.length || 1) / 2
  );
}
