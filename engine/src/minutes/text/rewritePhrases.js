import { memoizeByObject } from './memoize.js';
import { compilePatterns, findMatches, replaceMatches } from './patterns.js';

const getPatterns = memoizeByObject((textsByPattern) =>
  compilePatterns(
    Object.fromEntries([...textsByPattern.keys()].map((source) => [source, [source]])),
  ),
);

/** Applies a lexicon map of `pattern = text`. The text takes over the tags of the match's first token. */
export function rewritePhrases(tokens, textsByPattern) {
  const matches = findMatches(tokens, getPatterns(textsByPattern));
  return replaceMatches(tokens, matches, ([first], { name }) => {
    const text = textsByPattern.get(name);
    return [{ ...first, text, norm: text, isDiscourseMarker: false }];
  });
}
