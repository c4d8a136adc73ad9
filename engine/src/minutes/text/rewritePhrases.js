import { compilePatterns, findMatches, replaceMatches } from './patterns.js';

const patternsByMap = new WeakMap();

function getPatterns(textsByPattern) {
  if (!patternsByMap.has(textsByPattern)) {
    const entries = [...textsByPattern.keys()].map((source) => [source, [source]]);
    patternsByMap.set(textsByPattern, compilePatterns(Object.fromEntries(entries)));
  }
  return patternsByMap.get(textsByPattern);
}

/** Applies a lexicon map of `pattern = text`. The text takes over the tags of the match's first token. */
export function rewritePhrases(tokens, textsByPattern) {
  const matches = findMatches(tokens, getPatterns(textsByPattern));
  return replaceMatches(tokens, matches, ([first], { name }) => {
    const text = textsByPattern.get(name);
    return [{ ...first, text, norm: text, isDiscourseMarker: false }];
  });
}
