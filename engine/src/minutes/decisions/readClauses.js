import { cleanTokens } from '../compose/cleanTokens.js';
import { listNegations } from '../compose/negations.js';
import { hasMatch, removeMatches } from '../text/patterns.js';
import { isDate, splitClauses } from '../text/tokens.js';

/** Removes the "not" of "Can't we omit the skirting?" */
function removeRhetoricalNegation(sentence, lexicon) {
  const { tokens, cues, isQuestion } = sentence;
  if (!isQuestion) return tokens;
  const negations = listNegations(sentence, lexicon);
  const isNegationCue = (index) =>
    cues.some(({ name, start }) => name === 'negation' && start === index);
  return tokens.filter((token, index) => !isNegationCue(index) || negations.includes(token));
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
