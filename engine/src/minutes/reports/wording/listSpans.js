import { countWords } from '../../text/tokens.js';
import { countFiniteVerbs } from './contextDependence.js';
import { canEndAt, canStartAt } from './cuts.js';
import { repairFronting } from './repairFronting.js';
import { isSubordinate, splitParts } from './splitParts.js';

const MIN_WORD_COUNT = 2;
const MAX_WORD_COUNT = 40;
const MAX_CUT_SPAN_PART_COUNT = 4;

/** English needs no comma before the main clause: "if it rains the pour moves". */
export function hasMainClause(parts, lexicon) {
  return parts.some((part) => !isSubordinate(part, lexicon) || countFiniteVerbs(part) > 1);
}

function isWholeStatement({ tokens, kept }, lexicon) {
  const wordCount = countWords(tokens);
  return wordCount >= MIN_WORD_COUNT && wordCount <= MAX_WORD_COUNT && hasMainClause(kept, lexicon);
}

/**
 * Lists each run of a sentence's parts that stays true without the rest, as `{ tokens, kept, before,
 * after }`. No cut separates a statement from its condition, its restriction or its source.
 */
export function listSpans(sentenceTokens, lexicon) {
  const parts = splitParts(sentenceTokens, lexicon);
  const starts = [...parts.keys()].filter((index) => canStartAt(parts, index, lexicon));
  const ends = parts.map((_, index) => index + 1).filter((end) => canEndAt(parts, end, lexicon));
  const isAllowedCount = (partCount) =>
    partCount === parts.length || (partCount > 0 && partCount <= MAX_CUT_SPAN_PART_COUNT);
  return starts
    .flatMap((start) =>
      ends
        .filter((end) => isAllowedCount(end - start))
        .map((end) => ({
          tokens: repairFronting(parts.slice(start, end), lexicon),
          kept: parts.slice(start, end),
          before: parts.slice(0, start),
          after: parts.slice(end),
        })),
    )
    .filter((span) => isWholeStatement(span, lexicon));
}
