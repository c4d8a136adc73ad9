const WORD = String.raw`[\p{L}\p{N}]+(?:(?:[-'&/]|(?<=\d)[.,:](?=\d))[\p{L}\p{N}]+)*`;
const TOKEN = new RegExp(
  String.raw`\b(?:[ap][. ]m|e\.g|i\.e|z\. ?B|d\. ?h)\.|(?:(?<!\S(?<!\d[-–]))[-+±£$€](?=\d))?${WORD}(?:%|°C?|-(?= ))?|\.{3}|\S`,
  'gu',
);
const PUNCTUATION = /^(?:[,.;:!?()–—…-]|\.{3})$/;
const QUOTATION_MARKS = /["“”„«»]|(?<![\p{L}\p{N}])'|'(?![\p{L}\p{N}])/gu;

/** Creates a token with every field that later steps fill in, since one object shape keeps them fast. */
export function createToken(text, properties = {}) {
  const norm = text.toLowerCase();
  return Object.assign(
    {
      text,
      norm,
      lemma: norm,
      pos: PUNCTUATION.test(text) ? 'PUNCT' : undefined,
      form: undefined,
      kind: undefined,
      value: undefined,
      party: undefined,
      terms: undefined,
      segmentIndex: undefined,
      clauseIndex: undefined,
      opensClause: false,
      isUnknownWord: false,
      isSentenceStart: false,
      isDiscourseMarker: false,
      isSubjectNoun: false,
      isGenericNoun: false,
      isSiteNoun: false,
      isPlaceNoun: false,
    },
    properties,
  );
}

export function tokenizeText(text) {
  const normalized = text
    .normalize('NFC')
    .replace(/[’‘`´]/g, "'")
    .replaceAll('−', '-')
    .replace(/(?<!\p{L})'cause/giu, 'because')
    .replace(QUOTATION_MARKS, '');
  return (normalized.match(TOKEN) ?? []).map((word) => createToken(word));
}

export function joinTokens(tokens) {
  return tokens
    .map(({ text }) => text)
    .join(' ')
    .replace(/ (?=[,.;:!?)])|(?<=\() /g, '')
    .replace(/,+(?=[,.;:])/g, '')
    .replace(/\bcan not\b/g, 'cannot');
}

/** Merges a name, date or number of several words into one token. */
export function mergeTokens(tokens, properties) {
  return createToken(joinTokens(tokens), { segmentIndex: tokens[0].segmentIndex, ...properties });
}

export const isWord = (token) => token.pos !== 'PUNCT';
export const isVerb = (token) => token?.pos === 'VERB' || token?.pos === 'AUX';
export const isNoun = (token) => token?.pos === 'NOUN' || token?.pos === 'PROPN';
export const isDate = (token) => token?.pos === 'DATE';
export const isCapitalized = (token) => /^\p{Lu}/u.test(token?.text ?? '');
export const countWords = (tokens) => tokens.filter(isWord).length;
export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Removes tokens from both ends for as long as they satisfy the predicates. */
export function trimTokens(tokens, isLeading, isTrailing = isLeading) {
  const start = tokens.findIndex((token) => isWord(token) && !isLeading(token));
  const end = tokens.findLastIndex((token) => isWord(token) && !isTrailing(token));
  return start < 0 ? [] : tokens.slice(start, end + 1);
}

/** Splits a list before each element for which `isBoundary(element, index)` holds. */
export function splitBefore(elements, isBoundary) {
  const groups = [];
  elements.forEach((element, index) => {
    if (index === 0 || isBoundary(element, index)) groups.push([]);
    groups.at(-1).push(element);
  });
  return groups;
}

export function splitClauses(tokens) {
  return splitBefore(tokens, ({ opensClause }) => opensClause);
}
