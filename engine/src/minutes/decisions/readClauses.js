import { cleanTokens } from '../compose/cleanTokens.js';
import { removeMatches } from '../text/patterns.js';
import { isDate, splitClauses } from '../text/tokens.js';

/** The clauses of a sentence that say what was decided, without "agreed" and "that's final". */
export function readClauses({ tokens }, lexicon) {
  const { decisionWord, qualifier, provisoWord } = lexicon.words;
  const isContent = (token) =>
    (token.terms.length > 0 || token.pos === 'NUM' || isDate(token)) &&
    !decisionWord.has(token.lemma) &&
    !decisionWord.has(token.norm);
  const isQualifier = ({ lemma, norm }) => qualifier.has(lemma) || provisoWord.has(norm);
  const clauses = splitClauses(removeMatches(tokens, lexicon.patterns.decisionPreamble)).filter(
    (clause, index) => clause.some(isContent) || (index > 0 && clause.some(isQualifier)),
  );
  return splitClauses(cleanTokens(clauses.flat(), lexicon));
}
