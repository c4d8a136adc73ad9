import { findMatches, isCoveredBy, replaceMatches } from '../../text/patterns.js';
import { lexicon } from './lexicon.js';

const { patterns } = lexicon;

/** Removes what an instruction does without, except where it is meant literally: "parallel zur Wand". */
export function removeTaskPadding(tokens) {
  const matches = findMatches(tokens, patterns.taskPadding).filter(
    ({ start }) => !isCoveredBy(tokens[start], tokens, patterns.literalAdverb),
  );
  return replaceMatches(tokens, matches, () => []);
}
