import { hasCue, hasMatch } from '../text/patterns.js';
import { isVerb, isWord } from '../text/tokens.js';

/** Whether a line only tells what happened: "The council voted on Sunday". */
function isPastEvent({ kept, form }, { isPastTense, lexicon }) {
  const tokens = kept.flat().filter(isWord);
  const verb = tokens.find(isVerb);
  // In "Headboards oiled", the participle looks like a past tense.
  const isFinite = verb?.pos === 'AUX' || tokens[0].pos === 'DET' || tokens[0].pos === 'PRON';
  const isPast = (isFinite && isPastTense(tokens)) || hasMatch(tokens, lexicon.patterns.inability);
  return form === 'clause' && isPast && !hasMatch(tokens, lexicon.patterns.reportedOutcome);
}

function isRefused(statement, reply, { patterns, words }) {
  // After a negative statement, "no" agrees.
  if (!reply || reply.speaker === statement.speaker || hasCue(statement, 'negation')) return false;
  const isBareNo = reply.tokens.filter(isWord).every(({ norm }) => words.negativeReply.has(norm));
  return (
    (isBareNo && !hasCue(statement, 'consentQuestion')) ||
    hasMatch(reply.tokens, patterns.flatRefusal)
  );
}

/** Whether a wording can state a decision at all, as opposed to a report or a rejected proposal. */
export function canBeDecision(wording, { sentences, language }) {
  const { disclaimer, selfRetraction } = language.lexicon.patterns;
  const { statement } = wording;
  const isRetracted =
    hasMatch(wording.after.flat(), selfRetraction) ||
    (wording.before.length === 0 && hasMatch(statement.tokens, disclaimer));
  return (
    !isRefused(statement, sentences[statement.index + 1], language.lexicon) &&
    !isRetracted &&
    !isPastEvent(wording, language)
  );
}
