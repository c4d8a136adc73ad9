import { isNoun, isVerb } from '../text/tokens.js';

const isAttribute = ({ form }, next) => form === 'past' && isNoun(next);

/** A German action keeps its earlier steps, each with its verb, in its complement. */
export function getFirstVerb({ verb, complement }) {
  return complement.find(({ endsStep }) => endsStep)?.text ?? verb;
}

/** The words of a complement up to the next verb, comma or dependent clause. */
export function readFirstStep(complement) {
  const end = complement.findIndex(
    (token, index) =>
      (isVerb(token) && !isAttribute(token, complement[index + 1])) ||
      token.pos === 'PUNCT' ||
      (token.pos === 'SCONJ' && index > 0) ||
      (['CCONJ', 'PART'].includes(token.pos) && isVerb(complement[index + 1])),
  );
  return end < 0 ? complement : complement.slice(0, end);
}

/** The words before the first preposition. The "up" of "put up the sign" is none. */
export function readDirectObject(tokens, { words }) {
  const end = tokens.findIndex(
    ({ pos, norm }, index) => pos === 'ADP' && !(index === 0 && words.directionParticle?.has(norm)),
  );
  return end < 0 ? tokens : tokens.slice(0, end);
}

/** The last noun of the direct object's first noun phrase, if there is one. */
export function findObjectHead(tokens, lexicon) {
  const object = readDirectObject(tokens, lexicon);
  const start = object.findIndex(({ isSubjectNoun }) => isSubjectNoun);
  return start < 0
    ? undefined
    : object.find((_, index) => index >= start && !isNoun(object[index + 1]));
}

/** Whether `tokens` are an article and the words that name a thing, and nothing else. */
export function isNounPhrase(tokens, { words }) {
  return (
    words.article.has(tokens[0]?.norm) &&
    tokens.every((token) => isNoun(token) || ['DET', 'ADJ'].includes(token.pos)) &&
    tokens.some(({ isSubjectNoun }) => isSubjectNoun)
  );
}
