import { hasLikelyLabel } from '../classifier/labels.js';
import { getAgentClass } from '../lines/sentenceFeatures.js';
import { isPartyMention } from '../sentences/attendees.js';
import { hasCue, hasMatch } from '../text/patterns.js';
import { isNoun } from '../text/tokens.js';
import { splitExchanges } from '../threads/thread.js';

/** Whether a speaker takes the work on in the first person, and names nobody else for it. */
function isOwnPromise(sentence, { language }) {
  if (sentence.isQuestion || hasCue(sentence, 'unassigned', 'minuting')) return false;
  if (sentence.tokens.some(isPartyMention)) return false;
  return (
    hasCue(sentence, 'selfAssignment') ||
    (hasLikelyLabel(sentence, 'commit', 'accept') &&
      getAgentClass(sentence, language.lexicon) === 'speaker')
  );
}

/** Overrules the model's `owner`, which may be undefined, where the thread plainly says who acts. */
export function reviseOwner(owner, choices, thread, context) {
  const [exchange] = splitExchanges(thread);
  const promise = exchange.findLast(
    (sentence) =>
      isOwnPromise(sentence, context) && (sentence.dueDate || !sentence.tokens.some(isNoun)),
  );
  const isLeftUnassigned = exchange.some((sentence) => hasCue(sentence, 'unassigned'));
  if (isLeftUnassigned) return owner;
  const findSpeaker = (sentence) => choices.find((choice) => choice.sentence === sentence)?.owner;
  if (promise && !owner) return findSpeaker(promise);
  if (owner?.isTrade && hasMatch(owner.sentence.tokens, context.language.lexicon.patterns.ownStaff))
    return findSpeaker(owner.sentence) ?? owner;
  return owner;
}
