import { getProbability, hasLikelyLabel, LIKELY_PROBABILITY } from '../classifier/labels.js';
import { restatesDate } from '../dates/restatesDate.js';
import { hasCue, hasMatch, isCoveredBy } from '../text/patterns.js';
import { countSharedTerms, getNounTerms } from '../text/terms.js';
import { isNoun, isVerb } from '../text/tokens.js';

/** Whether the next speaker declines the date: "Could you do Wednesday?" "No, sorry." */
function isDeclined(sentence, { sentences, language }) {
  const reply = sentences[sentence.index + 1];
  return (
    reply?.turnIndex === sentence.turnIndex + 1 &&
    reply.nounTerms.length <= 1 &&
    getProbability(sentence, 'accept', 'commit') < (sentence.isQuestion ? 1 : LIKELY_PROBABILITY) &&
    hasMatch(reply.tokens, language.lexicon.patterns.refusal) &&
    !hasMatch(reply.tokens, language.lexicon.patterns.concession)
  );
}

/** Whether the date is that of another event: "The inspector comes on Friday." */
function isIncidental(sentence, thread, { language }) {
  const { tokens, dueDate } = sentence;
  if (dueDate.kind === 'deadline' || hasCue(sentence, 'correction')) return false;
  if (isCoveredBy(dueDate, tokens, language.lexicon.patterns.eventDate)) return true;
  const clause = tokens.filter(({ clauseIndex }) => clauseIndex === dueDate.clauseIndex);
  const subjectTerms = clause
    .slice(0, Math.max(0, clause.findIndex(isVerb)))
    .filter(isNoun)
    .flatMap(({ terms }) => terms);
  const earlierTerms = thread.sentences
    .filter(({ index }) => index < sentence.index)
    .flatMap(({ terms }) => terms);
  return (
    subjectTerms.length > 0 &&
    countSharedTerms(sentence.terms, earlierTerms) === 0 &&
    thread.sentences.some(
      (other) =>
        other.dueDate && other.index < sentence.index && other.turnIndex === sentence.turnIndex,
    )
  );
}

/** Whether a sentence only reports the date of something that the task does not mention. */
function isUnrelatedReport(sentence, thread) {
  const otherTerms = thread.sentences
    .filter((other) => other !== sentence)
    .flatMap(({ terms }) => terms);
  const isAlreadyDated = thread.sentences.some(
    ({ index, dueDate }) => dueDate && index < sentence.index,
  );
  const isReport = isAlreadyDated
    ? !hasLikelyLabel(sentence, 'accept', 'commit', 'correct', 'moved')
    : hasLikelyLabel(sentence, 'report') && sentence.speaker !== thread.sentences[0].speaker;
  return (
    isReport &&
    sentence.dueDate.kind !== 'deadline' &&
    sentence.tokens.some((token) => isNoun(token) || token.kind === 'trade') &&
    countSharedTerms(sentence.terms, otherTerms) === 0
  );
}

/** Whether the date belongs to another entry of a list: "Straps today, and I'll call the surveyor." */
function isForOtherEntry({ tokens, dueDate, action }) {
  if (!(action?.clauseIndex > dueDate.clauseIndex)) return false;
  const datedTerms = getNounTerms(
    tokens.filter(({ clauseIndex }) => clauseIndex === dueDate.clauseIndex),
  );
  const actionTerms = getNounTerms(action.complement);
  return (
    datedTerms.length > 0 &&
    actionTerms.length > 0 &&
    countSharedTerms(datedTerms, actionTerms) === 0
  );
}

/** "Cold today, isn't it?" sets no deadline. */
function isSmallTalk(sentence) {
  const { rule, kind } = sentence.dueDate;
  return (
    rule === 'today' &&
    kind !== 'deadline' &&
    sentence.terms.length > 0 &&
    !sentence.action &&
    hasLikelyLabel(sentence, 'chat', 'question')
  );
}

/** Of several negotiated dates, the last firm one counts. One that was declined never does. */
export function findDueDate(thread, context) {
  const dated = thread.sentences
    .filter(
      (sentence) =>
        sentence.dueDate &&
        !isDeclined(sentence, context) &&
        !isForOtherEntry(sentence) &&
        !isUnrelatedReport(sentence, thread) &&
        !isSmallTalk(sentence),
    )
    .filter(
      ({ dueDate }, index, all) =>
        !all.slice(0, index).some((earlier) => restatesDate(dueDate, earlier.dueDate)),
    );
  const firm = dated.filter(
    (sentence) =>
      !hasMatch(sentence.tokens, context.language.lexicon.patterns.tentativeDate) &&
      !isIncidental(sentence, thread, context),
  );
  const isLikely = (sentence) =>
    getProbability(sentence, 'report', 'reject', 'hypothetical', 'object') < LIKELY_PROBABILITY;
  return (firm.findLast(isLikely) ?? dated.findLast(isLikely) ?? dated.at(-1))?.dueDate;
}
