import { hasCue, removeMatches } from '../../text/patterns.js';
import { isFigure } from './wordClasses.js';

/** Applies a bare "Sorry, 250". Returns undefined unless `tokens` hold just one figure that it can mean. */
export function replaceFigure(tokens, correction, lexicon) {
  const figure = correction.tokens.find((token) => isFigure(token, lexicon));
  const candidates = tokens.filter(({ pos }) => pos === figure?.pos);
  if (candidates.length !== 1) return undefined;
  const index = tokens.indexOf(candidates[0]);
  const unit = correction.tokens.slice(correction.tokens.indexOf(figure) + 1);
  const namesOtherSubject = removeMatches(correction.tokens, lexicon.patterns.figureAmendment).some(
    (token) => token.isSubjectNoun && !unit.includes(token),
  );
  const isCertain =
    unit.every(({ norm }, offset) => norm === tokens[index + 1 + offset]?.norm) &&
    !namesOtherSubject &&
    !hasCue(correction, 'negation');
  const { clauseIndex, opensClause } = tokens[index];
  return isCertain ? tokens.with(index, { ...figure, clauseIndex, opensClause }) : undefined;
}
