import { isNoun } from '../text/tokens.js';
import { findObjectHead, readFirstStep } from './actionParts.js';

/** Joins a subject that overlaps the object: "the plinth sizes" and "the pump plinths" give "the pump plinth sizes". */
function mergeWithObject(complement, object, { tokens, sentence }) {
  const end = complement.indexOf(object) + 1;
  const start = complement.slice(0, end).findLastIndex((token) => !isNoun(token)) + 1;
  const nouns = tokens.slice(tokens.findIndex(isNoun));
  const overlapIndex = nouns.findIndex(({ lemma }) => lemma.endsWith(complement[start].lemma));
  if (
    overlapIndex < 0 ||
    !nouns.slice(0, overlapIndex).every((token) => isNoun(token) && token.norm === token.lemma)
  )
    return undefined;
  const isWholeObject = end === start + 1 && !isNoun(nouns[overlapIndex + 1]);
  const merged = isWholeObject ? nouns : [...nouns.slice(0, overlapIndex), complement[start]];
  return { complement: complement.toSpliced(start, 1, ...merged), source: sentence };
}

/** Gives a bare number the noun of the subject that it labels: "in seven" becomes "in plot seven". */
function mergeWithLabel(complement, { tokens, sentence }) {
  const labelIndex = tokens.findIndex(
    ({ kind }, index) => kind === 'number' && isNoun(tokens[index - 1]),
  );
  if (labelIndex < 0) return undefined;
  const end =
    complement.findIndex(
      ({ kind, value }) => kind === 'number' && value === tokens[labelIndex].value,
    ) + 1;
  const start = complement.slice(0, end - 1).findLastIndex(({ pos }) => pos !== 'DET') + 1;
  if (end === 0 || isNoun(complement[end]) || complement[start - 1]?.pos !== 'ADP')
    return undefined;
  const labelledNoun = tokens.slice(labelIndex - 1, labelIndex + 1);
  return {
    complement: complement.toSpliced(start, end - start, ...labelledNoun),
    source: sentence,
  };
}

/** Merges a subject that an action already names in part. Returns the `complement` and its `source`. */
export function mergeSubject({ complement }, subject, { lexicon }) {
  const object = findObjectHead(readFirstStep(complement), lexicon);
  return (
    mergeWithLabel(complement, subject) ?? (object && mergeWithObject(complement, object, subject))
  );
}
