// domain/src/minutesTypes/defineType.js describes the syntax of cues.

const GAP = String.raw`(?:[ ,:]+[^ ,:]+){0,7}?[ ,:]+`;
const WORD_START = String.raw`(?<![\p{L}\p{N}])`;
const WORD_END = String.raw`(?![\p{L}\p{N}])`;

/** Returns a function that compiles one cue, or a list of alternatives, and caches the pattern. */
function createCompiler(prefix, suffix) {
  const patternsByCue = new Map();
  return (cues) => {
    const cue = Array.isArray(cues) ? cues.join('|') : cues;
    if (!patternsByCue.has(cue)) {
      const expanded = cue.replaceAll(' … ', GAP).replaceAll('~', String.raw`\p{L}*`);
      const source = `${prefix}${WORD_START}(?:${expanded})${WORD_END}${suffix}`;
      patternsByCue.set(cue, new RegExp(source, 'giu'));
    }
    return patternsByCue.get(cue);
  };
}

const compileCues = createCompiler('', '');
const compileLeadingCues = createCompiler('^[ ,:]*', '');
const compileTrailingCues = createCompiler('', '[ ,:]*$');
const compileWholeCues = createCompiler('^', '$');

const isFound = (text, pattern) => text.search(pattern) >= 0;

export const containsCue = (text, cues) => isFound(text, compileCues(cues));
export const startsWithCue = (text, cues) => isFound(text, compileLeadingCues(cues));
export const endsWithCue = (text, cues) => isFound(text, compileTrailingCues(cues));
export const equalsCue = (text, cues) => isFound(text ?? '', compileWholeCues(cues));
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
