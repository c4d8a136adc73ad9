import { findMatches } from '../text/patterns.js';
import { isNoun } from '../text/tokens.js';

const isNounOrAdjective = (token) => isNoun(token) || token?.pos === 'ADJ';

/** Rewrites "twelve lintels, sorry, fourteen" as "fourteen lintels". */
export function applyFigureCorrection(tokens, { patterns }) {
  const [marker] = findMatches(tokens, patterns.correctionMarker);
  if (!marker) return tokens;
  const earlierTokens = tokens.slice(0, marker.start);
  const figureIndex = earlierTokens.findLastIndex((token) => !isNounOrAdjective(token));
  if (tokens[figureIndex]?.pos !== 'NUM') return tokens;
  const countedWords = earlierTokens.slice(figureIndex + 1);
  const [correctedFigure, ...laterTokens] = tokens.slice(marker.end);
  const repeatsCountedWords = countedWords.every(
    ({ norm }, index) => norm === laterTokens[index]?.norm,
  );
  const countsAnotherNoun = !repeatsCountedWords && isNounOrAdjective(laterTokens[0]);
  if (countsAnotherNoun) return tokens;
  return [
    ...tokens.slice(0, figureIndex),
    { ...correctedFigure, clauseIndex: tokens[figureIndex].clauseIndex },
    ...(repeatsCountedWords ? [] : countedWords),
    ...laterTokens,
  ];
}
