import { hasLikelyLabel } from '../classifier/labels.js';
import { findCue, hasCue } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';

const MAX_LOOKAHEAD = 5;
const MAX_REPLY_SENTENCE_COUNT = 2;

const getDateClause = ({ tokens, dueDate }) =>
  tokens.filter(({ clauseIndex }) => clauseIndex === dueDate.clauseIndex);

/** Whether a sentence asks for or promises further work, to which a date in reply may belong. */
function isNewTask(sentence) {
  return (
    sentence.nounTerms.length > 0 &&
    (sentence.isQuestion ||
      sentence.dueDate?.kind === 'deadline' ||
      hasLikelyLabel(sentence, 'commit') ||
      hasCue(sentence, 'requestForm', 'needLead') ||
      findCue(sentence, 'addition')?.start === 0)
  );
}

/** Whether a sentence gives a date and no new task: "Monday", "Then you'll have the quote Monday". */
function isDateOffer(sentence, { statements }, { words }) {
  const { dueDate, action } = sentence;
  if (!dueDate || hasLikelyLabel(sentence, 'next')) return false;
  const hasNewVerb =
    action &&
    action.clauseIndex === dueDate.clauseIndex &&
    !words.lightVerb.has(action.verb) &&
    !statements.some((statement) => statement.action?.verb === action.verb);
  const clause = getDateClause(sentence);
  return (
    !hasNewVerb &&
    (getNounTerms(clause).length === 0 || words.consequenceMarker.has(clause[0].norm))
  );
}

/** Whether `reply` avoids a day that `conflict` names, or says "then" where it names none. */
function resolvesConflict(reply, conflict, offer, { words }) {
  const eventDates = conflict.flatMap(({ tokens }) => tokens).flatMap(({ date }) => date ?? []);
  if (eventDates.length > 0) return !eventDates.includes(reply.dueDate.date);
  return (
    Boolean(offer.dueDate) &&
    !conflict.some((sentence) => hasCue(sentence, 'defect', 'obligation')) &&
    reply.nounTerms.length === 0 &&
    reply.tokens.some(({ norm }) => words.consequenceMarker.has(norm))
  );
}

/**
 * Finds the new date that the last speaker of `thread` gives after the next turn names a conflict:
 * "Friday." "The board meets on Thursday." "Wednesday, then." The conflict shares no word with the
 * task, so only the order of the turns links the three.
 */
export function findCounteroffer(thread, { sentences, language: { lexicon } }) {
  const offer = thread.sentences.at(-1);
  const isOffer =
    offer.dueDate || hasLikelyLabel(offer, 'commit', 'accept') || hasCue(offer, 'whenQuestion');
  if (!isOffer) return undefined;
  const following = sentences.slice(offer.index + 1, offer.index + 1 + MAX_LOOKAHEAD);
  const [restOfOffer, conflict, replies] = [0, 1, 2].map((turnOffset) =>
    following.filter(({ turnIndex }) => turnIndex === offer.turnIndex + turnOffset),
  );
  const reply = replies
    .slice(0, MAX_REPLY_SENTENCE_COUNT)
    .find((sentence) => isDateOffer(sentence, thread, lexicon));
  if (reply?.speaker !== offer.speaker) return undefined;
  const changesSubject =
    following.some(({ index, opensTopic }) => opensTopic && index < reply.index) ||
    restOfOffer.some(({ siteNounCount }) => siteNounCount > 0) ||
    conflict.some(isNewTask) ||
    replies.some(({ index, nounTerms }) => nounTerms.length > 0 && index < reply.index);
  return !changesSubject && resolvesConflict(reply, conflict, offer, lexicon) ? reply : undefined;
}
