import { getProbability } from '../../classifier/labels.js';
import { toConfidence } from '../../lines/confidence.js';
import { hasCue, hasMatch } from '../../text/patterns.js';
import { describeObjection, listObjectionMarkers } from './describeObjection.js';

const MIN_CONFIDENCE = 0.45;
// With words of refusal or of a claim, a lost objection costs more than a needless sentence.
const MIN_MARKED_CONFIDENCE = 0.15;
const MIN_ACT_PROBABILITY = 0.1;

export function canBeObjection(sentence) {
  const probability = getProbability(sentence, 'object', 'report', 'reject', 'hypothetical');
  return !sentence.isQuestion && probability > MIN_ACT_PROBABILITY;
}

function scoreObjection(sentence, context) {
  if (!canBeObjection(sentence)) return 0;
  return toConfidence(describeObjection(sentence, context), context.weights.objections);
}

export function isLikelyObjection(sentence, context) {
  const { lexicon } = context.language;
  const hasMarker = listObjectionMarkers(sentence.tokens, lexicon).length > 0;
  if (!hasMarker && hasMatch(sentence.tokens, lexicon.patterns.deniedObjection)) return false;
  const isMarked = hasMarker || hasCue(sentence, 'objection', 'notice');
  if (!isMarked && getProbability(sentence, 'object') < MIN_ACT_PROBABILITY) return false;
  const minConfidence = isMarked ? MIN_MARKED_CONFIDENCE : MIN_CONFIDENCE;
  return scoreObjection(sentence, context) > minConfidence + context.spontaneity / 2;
}
