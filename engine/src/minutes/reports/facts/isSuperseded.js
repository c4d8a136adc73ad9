import { hasLikelyLabel } from '../../classifier/labels.js';
import { findMatches, hasCue, hasMatch } from '../../text/patterns.js';
import { countSharedTerms, getCoverage, getNounTerms } from '../../text/terms.js';
import { startsWithMatch } from '../wording/splitParts.js';
import { isFigure } from '../wording/wordClasses.js';

const MAX_CORRECTION_DISTANCE = 2;
// About ten minutes of speech. A bound keeps drafting linear in the meeting's length.
const MAX_LOOKAHEAD = 150;

/** Whether "scrap the ramp" names what a fact describes. What happened or is faulty stays true. */
function withdrawsFact(later, { sentence, tokens }) {
  return (
    hasCue(later, 'reversal') &&
    hasLikelyLabel(later, 'reject', 'decide') &&
    !sentence.isPast &&
    !hasCue(sentence, 'defect') &&
    getCoverage(later.phrases[0]?.terms ?? [], getNounTerms(tokens)) === 1
  );
}

/** Whether "sorry, it's 120" or "120, not 140" replaces a figure of a fact. */
function correctsFact(later, { sentence, tokens }, lexicon) {
  const listFigures = (candidates) => candidates.filter((token) => isFigure(token, lexicon));
  const [figures, laterFigures] = [tokens, later.tokens].map(listFigures);
  const isStated = ({ norm }) => figures.some((figure) => figure.norm === norm);
  const hasOtherFigure = laterFigures.some(
    (figure) => !isStated(figure) && figures.some(({ pos }) => pos === figure.pos),
  );
  if (!hasOtherFigure) return false;
  const sharesNoun = countSharedTerms(later.nounTerms, getNounTerms(tokens)) > 0;
  if (!sharesNoun && later.index - sentence.index > MAX_CORRECTION_DISTANCE) return false;
  const { figureCorrection, figureRevision, deniedFigure } = lexicon.patterns;
  const isRevision = sharesNoun && !sentence.isPast && hasMatch(later.tokens, figureRevision);
  const deniesFigure = findMatches(later.tokens, deniedFigure).some(({ end }) =>
    isStated(later.tokens[end - 1]),
  );
  return isRevision || deniesFigure || hasMatch(later.tokens, figureCorrection);
}

/** Whether the reply contradicts a fact, or a later sentence takes it back or corrects it. */
export function isSuperseded(fact, { sentences, language }) {
  const start = fact.sentence.index + 1;
  // After a negative statement, "no, it isn't" agrees.
  const isContradicted =
    !hasCue(fact.sentence, 'negation') &&
    startsWithMatch(sentences[start]?.tokens ?? [], language.lexicon.patterns.flatContradiction);
  return (
    isContradicted ||
    sentences
      .slice(start, start + MAX_LOOKAHEAD)
      .some((later) => withdrawsFact(later, fact) || correctsFact(later, fact, language.lexicon))
  );
}
