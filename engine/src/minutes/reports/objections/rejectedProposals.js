import { getProbability, LIKELY_PROBABILITY } from '../../classifier/labels.js';
import { hasCue } from '../../text/patterns.js';
import { getNounTerms } from '../../text/terms.js';
import { hasDanglingPronoun, isColloquial } from '../wording/contextDependence.js';
import { formatWording } from '../wording/formatWording.js';

const REPLY_COUNT = 2;
const MIN_REJECTION_PROBABILITY = 0.6;

function hasWholeAction({ action }, lexicon) {
  const complement = action?.complement ?? [];
  return (
    getNounTerms(complement).length > 0 &&
    !hasDanglingPronoun(complement, lexicon) &&
    !isColloquial(complement, lexicon)
  );
}

export function isRejectedProposal(sentence, lines, { sentences, spontaneity, language }) {
  const replies = sentences.slice(sentence.index + 1, sentence.index + 1 + REPLY_COUNT);
  return (
    getProbability(sentence, 'propose') > LIKELY_PROBABILITY + spontaneity / 2 &&
    replies.some((reply) => getProbability(reply, 'reject') > MIN_REJECTION_PROBABILITY) &&
    !hasCue(sentence, 'negation') &&
    hasWholeAction(sentence, language.lexicon) &&
    !lines.some((line) => line.sentences.includes(sentence))
  );
}

export function writeRejectedProposal({ action }, context) {
  const end =
    action.complement.findLastIndex(({ terms, pos }) => terms?.length > 0 || pos === 'NUM') + 1;
  const complement = action.complement.slice(0, end);
  const text = context.language.formatAction({ ...action, complement });
  return formatWording('proposal', { action: text }, context);
}
