const MAX_GAP_LENGTH = 5;

const TOKEN_FIELDS = ['norm', 'lemma', 'pos', 'form', 'kind'];

/** Lists `[field, value]` for each token field that one alternative of an element may match. */
function parseAlternative(source) {
  if (source.startsWith('{'))
    return ['pos', 'form', 'kind'].map((field) => [field, source.slice(1, -1)]);
  return [source.endsWith('~') ? ['lemma', source.slice(0, -1)] : ['norm', source]];
}

function parseElement(source) {
  const isOptional = source.endsWith('?');
  const keys = source.replace(/\?$/, '').split('|').flatMap(parseAlternative);
  const [norms, lemmas, tags] = ['norm', 'lemma', 'pos'].map(
    (name) => new Set(keys.filter(([field]) => field === name).map(([, value]) => value)),
  );
  return { source, isOptional, keys, norms, lemmas, tags };
}

function matchesElement({ norm, lemma, pos, form, kind }, { norms, lemmas, tags }) {
  return (
    norms.has(norm) ||
    lemmas.has(lemma) ||
    (tags.size > 0 && (tags.has(pos) || tags.has(form) || tags.has(kind)))
  );
}

/** Indexes named patterns by their first token. readLexicon.js describes the syntax. */
export function compilePatterns(sourcesByName) {
  const index = Object.fromEntries(TOKEN_FIELDS.map((field) => [field, new Map()]));
  for (const [name, sources] of Object.entries(sourcesByName)) {
    for (const source of sources) {
      const isAnchored = source.startsWith('^ ');
      const parts = source.replace('^ ', '').split(' ');
      const contextLength = Math.max(0, parts.indexOf('<'));
      const lookaheadLength = parts.includes('>') ? parts.length - 1 - parts.indexOf('>') : 0;
      const elements = parts.filter((part) => part !== '<' && part !== '>').map(parseElement);
      const leading = elements.slice(0, elements.findIndex(({ isOptional }) => !isOptional) + 1);
      for (const [field, value] of leading.flatMap(({ keys }) => keys)) {
        const patternsByValue = index[field];
        patternsByValue.set(value, [
          ...(patternsByValue.get(value) ?? []),
          { name, isAnchored, contextLength, lookaheadLength, elements },
        ]);
      }
    }
  }
  return index;
}

const isClauseEnd = (token) => !token || token.pos === 'PUNCT';

export function isClauseStart(tokens, index) {
  const previous = tokens[index - 1];
  if (!previous || previous.pos === 'PUNCT') return true;
  return Boolean(previous.isDiscourseMarker) && isClauseStart(tokens, index - 1);
}

/** Returns the index after the match of `elements` from `elementIndex` at `index`, or -1. */
function matchElements(tokens, elements, elementIndex, index) {
  const element = elements[elementIndex];
  if (!element) return index;
  if (element.source === '$')
    return isClauseEnd(tokens[index])
      ? matchElements(tokens, elements, elementIndex + 1, index)
      : -1;
  if (element.source === '*') {
    for (let position = index; position <= index + MAX_GAP_LENGTH; position++) {
      const end = matchElements(tokens, elements, elementIndex + 1, position);
      if (end >= 0 || isClauseEnd(tokens[position])) return end;
    }
    return -1;
  }
  const isMatch = index < tokens.length && matchesElement(tokens[index], element);
  const end = isMatch ? matchElements(tokens, elements, elementIndex + 1, index + 1) : -1;
  return end < 0 && element.isOptional
    ? matchElements(tokens, elements, elementIndex + 1, index)
    : end;
}

/** Appends to `matches` each of the patterns in `candidates` that matches at `start`. */
function addMatches(matches, tokens, start, candidates) {
  if (!candidates) return;
  for (const { name, isAnchored, contextLength, lookaheadLength, elements } of candidates) {
    if (isAnchored && !isClauseStart(tokens, start)) continue;
    const end = matchElements(tokens, elements, 0, start);
    if (end > start)
      matches.push({ name, start: start + contextLength, end: end - lookaheadLength });
  }
}

/** Finds all matches as `{ name, start, end }`, ordered by start and then longest first. */
export function findMatches(tokens, patterns) {
  const matches = [];
  for (let start = 0; start < tokens.length; start++) {
    const { norm, lemma, pos, form, kind } = tokens[start];
    addMatches(matches, tokens, start, patterns.norm.get(norm));
    addMatches(matches, tokens, start, patterns.lemma.get(lemma));
    addMatches(matches, tokens, start, patterns.pos.get(pos));
    addMatches(matches, tokens, start, patterns.form.get(form));
    addMatches(matches, tokens, start, patterns.kind.get(kind));
  }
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

export function removeMatches(tokens, patterns) {
  return replaceMatches(tokens, findMatches(tokens, patterns), () => []);
}

export function hasMatch(tokens, patterns) {
  return findMatches(tokens, patterns).length > 0;
}

/** Whether `token` is part of a match in `tokens`. */
export function isCoveredBy(token, tokens, patterns) {
  return findMatches(tokens, patterns).some(({ start, end }) =>
    tokens.slice(start, end).includes(token),
  );
}

export function findCue(sentence, name) {
  return sentence.cues.find((cue) => cue.name === name);
}

export function hasCue(sentence, ...names) {
  return sentence.cues.some((cue) => names.includes(cue.name));
}
