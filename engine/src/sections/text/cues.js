// domain/src/minutesTypes/defineType.js describes the syntax of cues.

const GAP = String.raw`(?:[ ,:]+[^ ,:]+){0,7}?[ ,:]+`;
const WORD_START = String.raw`(?<![\p{L}\p{N}])`;
const WORD_END = String.raw`(?![\p{L}\p{N}])`;

const patternCache = new Map();

/** `cues` is one cue or a list of alternatives. */
function compileCues(cues, prefix = '', suffix = '') {
  const source = `${prefix}${WORD_START}(?:${[cues].flat().join('|')})${WORD_END}${suffix}`;
  if (!patternCache.has(source)) {
    const expanded = source.replaceAll(' … ', GAP).replaceAll('~', String.raw`\p{L}*`);
    patternCache.set(source, new RegExp(expanded, 'giu'));
  }
  return patternCache.get(source);
}

const isFound = (text, pattern) => text.search(pattern) >= 0;

export const containsCue = (text, cues) => isFound(text, compileCues(cues));
export const startsWithCue = (text, cues) => isFound(text, compileCues(cues, '^[ ,:]*'));
export const endsWithCue = (text, cues) => isFound(text, compileCues(cues, '', '[ ,:]*$'));
export const equalsCue = (text, cues) => isFound(text ?? '', compileCues(cues, '^', '$'));
export const listCueMatches = (text, cues) => [...text.matchAll(compileCues(cues))];
export const replaceCues = (text, cues, replacement) =>
  text.replace(compileCues(cues), replacement);

/** Applies each `[cue, replacement]` of `rules` in turn. */
export function applyRules(text, rules) {
  return rules.reduce((result, [cue, replacement]) => replaceCues(result, cue, replacement), text);
}

export function getTextAround({ input, index, 0: matchedText }) {
  return { before: input.slice(0, index), after: input.slice(index + matchedText.length) };
}
