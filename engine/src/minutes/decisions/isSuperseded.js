import { hasLikelyLabel } from '../classifier/labels.js';
import { isConfident } from '../lines/confidence.js';
import { listPreceding } from '../lines/sentenceFeatures.js';
import { listUnique } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';

const LEAD_IN_LENGTH = 8;
const MAX_REVERSAL_DISTANCE = 3;

const isFirmDecision = (line) => line.kind === 'decision' && isConfident(line);

/** The terms of a decision, and of the sentence that opened its topic shortly before. */
function listOwnTerms(line, sentences) {
  const opening = listPreceding(line.sentences[0], LEAD_IN_LENGTH, sentences).findLast(
    ({ opensTopic }) => opensTopic,
  );
  return listUnique(
    [line.terms, line.subjectTerms, line.spokenTerms, opening?.nounTerms ?? []].flat(),
  );
}

/** Whether the meeting came back to a decision's subject, found fault with it, and decided anew. */
export function isSuperseded(line, lines, sentences) {
  if (line.kind !== 'decision' || line.isCommand) return false;
  const ownTerms = listOwnTerms(line, sentences);
  const sharesTerm = (terms) => countSharedTerms(ownTerms, terms) > 0;
  const isRejection = (sentence) =>
    hasLikelyLabel(sentence, 'reject') ||
    (hasCue(sentence, 'refusal') && sharesTerm(sentence.terms));
  const end = line.sentences.at(-1).index + 1;
  return lines.filter(isFirmDecision).some((later) => {
    const laterStart = later.sentences[0].index;
    if (laterStart < end || !sharesTerm([...later.terms, ...later.subjectTerms])) return false;
    const start = Math.max(end, laterStart - LEAD_IN_LENGTH);
    const leadIn = sentences.slice(start, later.sentences.at(-1).index + 1);
    const reversal = leadIn.findLast((sentence) => hasCue(sentence, 'reversal'));
    if (reversal?.index >= laterStart - MAX_REVERSAL_DISTANCE) return true;
    // Directly after a decision, a rejection concerns the next proposal.
    const isReopened = reversal || (start > end && leadIn.some(isRejection));
    return isReopened && leadIn.filter(({ terms }) => sharesTerm(terms)).length > 1;
  });
}

/** "Scrap the glass" is no line of its own when the next sentence says what takes its place. */
export function isMereCancellation({ kind, statement }, lines, withdrawals) {
  if (kind !== 'decision' || !statement) return false;
  if (!hasCue(statement, 'reversal') && !withdrawals.some(({ sentence }) => sentence === statement))
    return false;
  const isReplacement = (line) =>
    isFirmDecision(line) && line.statement?.index === statement.index + 1;
  return statement.phrases.length <= 1 && lines.some(isReplacement);
}
