import { cleanTokens, isPersonalPronoun } from '../compose/cleanTokens.js';
import { isWord, splitClauses, trimTokens } from '../text/tokens.js';

export const isFigure = (token, { words }) =>
  (token.pos === 'NUM' && !words.proForm.has(token.norm)) || token.pos === 'DATE';

/** A sentence without the personal remarks at its ends. A condition or a figure always stays. */
export function readFactTokens(sentence, lexicon) {
  const isFactual = (clause) => {
    const clauseWords = clause.filter(isWord);
    if (
      clauseWords.some(
        (token) =>
          token.isSubjectNoun ||
          isFigure(token, lexicon) ||
          lexicon.words.conditionWord.has(token.norm),
      )
    )
      return true;
    const isDenial =
      clauseWords.length > 1 &&
      sentence.cues.some(
        ({ name, start }) => name === 'negation' && clause.includes(sentence.tokens[start]),
      );
    return (
      isDenial ||
      (!clauseWords.some((token) => isPersonalPronoun(token, lexicon)) &&
        clauseWords.some(({ terms }) => terms.length > 0))
    );
  };
  const heading = sentence.cues.find(
    ({ name, start }) => name === 'standardHeading' && start === 0,
  );
  const clauses = splitClauses(cleanTokens(sentence.tokens.slice(heading?.end), lexicon));
  const kept = clauses
    .slice(clauses.findIndex(isFactual), clauses.findLastIndex(isFactual) + 1)
    .flat();
  return trimTokens(
    kept,
    (token) => lexicon.words.connective.has(token.norm),
    () => false,
  );
}
