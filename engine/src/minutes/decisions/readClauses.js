import { cleanTokens } from '../compose/cleanTokens.js';
import { findMatches, hasMatch, removeMatches } from '../text/patterns.js';
import { isDate, splitClauses } from '../text/tokens.js';

function removeRhetoricalNegation({ tokens, isQuestion }, { patterns }) {
  const [match] = isQuestion ? findMatches(tokens, patterns.negatedProposalQuestion) : [];
  return match ? tokens.toSpliced(match.end - 1, 1) : tokens;
}

/** The clauses of a sentence that say what was decided, without "agreed" and "that's final". */
export function readClauses(sentence, lexicon) {
  const { decisionWord, qualifier, provisoWord } = lexicon.words;
  const { decisionPreamble, governingClause } = lexicon.patterns;
  const isContent = (token) =>
    (token.terms.length > 0 || token.pos === 'NUM' || isDate(token)) &&
    !decisionWord.has(token.lemma) &&
    !decisionWord.has(token.norm);
  const isQualifier = ({ lemma, norm }) => qualifier.has(lemma) || provisoWord.has(norm);
  const isEssential = (clause, index) =>
    clause.some(isContent) ||
    hasMatch(clause, governingClause) ||
    (index > 0 && clause.some(isQualifier));
  const tokens = removeMatches(removeRhetoricalNegation(sentence, lexicon), decisionPreamble);
  return splitClauses(cleanTokens(splitClauses(tokens).filter(isEssential).flat(), lexicon));
}
