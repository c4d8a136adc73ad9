import { getProbability } from '../classifier/labels.js';
import { toConfidence } from '../lines/confidence.js';
import { isInRecap, listPreceding } from '../lines/sentenceFeatures.js';
import { readStatement } from '../tasks/readStatement.js';
import { getMaximum } from '../text/collections.js';
import { hasCue, hasMatch } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';
import { describeSentence, isCandidate } from './describeSentence.js';

const MIN_REMARK_PROBABILITY = 0.06;
const MIN_RESOLVED_PROBABILITY = 0.3;
const LEAD_IN_LENGTH = 3;
const CLOSING_LENGTH = 12;
const CHANGE_CUES = ['correction', 'supersededDate', 'interruption', 'absence'];
const CHANGE_CUE_EVIDENCE = 0.6;

/** A sentence with the properties that linking needs. `probability` is that it is about an open item. */
export function readRemark(sentence, probability, context) {
  const { sentences, language } = context;
  // Resolving an object is slow, and decides nothing about an unlikely remark.
  const statement =
    probability >= MIN_RESOLVED_PROBABILITY ? readStatement(sentence, context) : undefined;
  const { action } = statement ?? sentence;
  const verb = sentence.action?.verb;
  // "That drawing. I said Monday." leads up to "Make it Friday."
  const leadIn = listPreceding(sentence, LEAD_IN_LENGTH, sentences).filter(
    ({ turnIndex }) => turnIndex >= sentence.turnIndex - 1,
  );
  return {
    sentence,
    statement,
    action,
    leadIn,
    probability,
    verb: language.lexicon.words.lightVerb.has(verb) ? undefined : verb,
    objectTerms: sentence.action
      ? getNounTerms([
          ...action.complement,
          ...(action.uncertainObject ? action.antecedent.tokens : []),
        ])
      : [],
    parties: sentence.tokens.flatMap(({ party, firm }) => party ?? firm ?? []),
    changeEvidence: getMaximum(
      [...leadIn.filter(({ speaker }) => speaker === sentence.speaker), sentence],
      (other) =>
        Math.max(
          getProbability(other, 'correct'),
          hasCue(other, ...CHANGE_CUES) ? CHANGE_CUE_EVIDENCE : 0,
        ),
    ),
    isTakeover:
      hasMatch(sentence.tokens, language.lexicon.patterns.takeover) ||
      hasCue(sentence, 'selfAssignment'),
    isInRecap: isInRecap(sentence, sentences),
    isInClosing: sentence.index >= Math.max(CLOSING_LENGTH, sentences.length - CLOSING_LENGTH),
  };
}

/** The remark of a sentence, or undefined if that is clearly about no open item. */
export function findRemark(sentence, context) {
  if (!isCandidate(sentence)) return undefined;
  const features = describeSentence(sentence, context);
  const probability = toConfidence(features, context.weights.itemSentences);
  const hasEarlierItems = context.meeting.previousOpenItems?.length > 0;
  const isRelevant =
    probability + (hasEarlierItems ? getProbability(sentence, 'done') : 0) >=
      MIN_REMARK_PROBABILITY || sentence.tokens.some(({ date }) => date);
  return isRelevant ? readRemark(sentence, probability, context) : undefined;
}
