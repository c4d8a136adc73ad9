const MAX_GAP_LENGTH = 5;

/** The pattern elements that a token satisfies: its word, lemma, part of speech, form and kind. */
function getKeys(token) {
  return [token.norm, `${token.lemma}~`, `{${token.pos}}`, `{${token.form}}`, `{${token.kind}}`];
}

function parseElement(source) {
  const isOptional = source.length > 1 && source.endsWith('?');
  return {
    source,
    isOptional,
    keys: new Set((isOptional ? source.slice(0, -1) : source).split('|')),
  };
}

/** Indexes named patterns by their first token. readLexicon.js describes the syntax. */
export function compilePatterns(sourcesByName) {
  const patternsByKey = new Map();
  for (const [name, sources] of Object.entries(sourcesByName)) {
    for (const source of sources) {
      const isAnchored = source.startsWith('^ ');
      const parts = source.replace('^ ', '').split(' ');
      const contextLength = Math.max(0, parts.indexOf('<'));
      const elements = parts.filter((part) => part !== '<').map(parseElement);
      const leading = elements.slice(0, elements.findIndex(({ isOptional }) => !isOptional) + 1);
      for (const key of new Set(leading.flatMap(({ keys }) => [...keys]))) {
        if (!patternsByKey.has(key)) patternsByKey.set(key, []);
        patternsByKey.get(key).push({ name, isAnchored, contextLength, elements });
      }
    }
  }
  return patternsByKey;
}

export function isClauseStart(tokens, index) {
  const previous = tokens[index - 1];
  if (!previous || previous.pos === 'PUNCT') return true;
  return Boolean(previous.isDiscourseMarker) && isClauseStart(tokens, index - 1);
}

/** Returns the index after the match of `elements` from `elementIndex` at `index`, or -1. */
function matchElements(input, elements, elementIndex, index) {
  const element = elements[elementIndex];
  if (!element) return index;
  const matchRest = (nextIndex) => matchElements(input, elements, elementIndex + 1, nextIndex);
  const isClauseEnd = (position) => (input.tokens[position]?.pos ?? 'PUNCT') === 'PUNCT';
  if (element.source === '$') return isClauseEnd(index) ? matchRest(index) : -1;
  if (element.source === '*') {
    for (let position = index; position <= index + MAX_GAP_LENGTH; position++) {
      const end = matchRest(position);
      if (end >= 0 || isClauseEnd(position)) return end;
    }
    return -1;
  }
  const end = input.keys[index]?.some((key) => element.keys.has(key)) ? matchRest(index + 1) : -1;
  return end < 0 && element.isOptional ? matchRest(index) : end;
}

/** Finds all matches as `{ name, start, end }`, ordered by start and then longest first. */
export function findMatches(tokens, patternsByKey) {
  const input = { tokens, keys: tokens.map(getKeys) };
  const matches = [];
  input.keys.forEach((keys, start) => {
    for (const key of keys) {
      for (const { name, isAnchored, contextLength, elements } of patternsByKey.get(key) ?? []) {
        if (isAnchored && !isClauseStart(tokens, start)) continue;
        const end = matchElements(input, elements, 0, start);
        if (end > start) matches.push({ name, start: start + contextLength, end });
      }
    }
  });
  return matches.sort((first, second) => first.start - second.start || second.end - first.end);
}

/** Replaces each match with the tokens that `replace` returns. Of overlapping matches the first wins. */
export function replaceMatches(tokens, matches, replace) {
  const result = [];
  let index = 0;
  for (const match of matches) {
    if (match.start < index) continue;
    result.push(...tokens.slice(index, match.start));
    result.push(...replace(tokens.slice(match.start, match.end), match));
    index = match.end;
  }
  return [...result, ...tokens.slice(index)];
}

export function removeMatches(tokens, patternsByKey) {
  return replaceMatches(tokens, findMatches(tokens, patternsByKey), () => []);
}

export function findCue(sentence, name) {
  return sentence.cues.find((cue) => cue.name === name);
}

export function hasCue(sentence, ...names) {
  return sentence.cues.some((cue) => names.includes(cue.name));
}
