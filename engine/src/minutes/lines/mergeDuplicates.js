import { changesFigure } from '../decisions/changesFigure.js';
import { hasDifferentSpecifier, isNegative } from '../decisions/compareDecisions.js';
import { completesChoice } from '../decisions/completesChoice.js';
import { findBest } from '../text/collections.js';
import { countSharedTerms, getCoverage } from '../text/terms.js';
import { compareByPosition, isConfident } from './confidence.js';
import { isInRecap } from './sentenceFeatures.js';

const MIN_SIMILARITY = 1.05;
const MIN_CITED_CONFIDENCE = 0.3;
const REVERSE_COVERAGE_FACTOR = 0.8;
const MAX_SHARED_COUNT = 3;

const WEIGHTS = { sharedTerm: 0.15, recap: 0.45, confidence: 0.01 };

function measureSimilarity(earlier, later, isRecap) {
  const coverage = Math.max(
    getCoverage(later.terms, [...earlier.terms, ...earlier.subjectTerms]),
    REVERSE_COVERAGE_FACTOR * getCoverage(earlier.terms, later.terms),
  );
  if (coverage === 0) return 0;
  const sharedCount = Math.min(countSharedTerms(later.terms, earlier.terms), MAX_SHARED_COUNT);
  return (
    coverage +
    (isRecap ? WEIGHTS.recap : 0) +
    WEIGHTS.sharedTerm * sharedCount +
    WEIGHTS.confidence * earlier.confidence
  );
}

/** Whether two lines say the same, but for a negation. */
function isOpposite(earlier, later, lexicon) {
  return (
    Boolean(earlier.tokens) &&
    isNegative(earlier, lexicon) !== isNegative(later, lexicon) &&
    getCoverage(later.terms, earlier.terms) === 1
  );
}

/** Whether the assent to a proposal states the decision in full: "Sold. The slab goes in one pour." */
function isRestatedAsAssent(earlier, later) {
  return (
    isConfident(later) &&
    earlier.sentences.includes(later.statement) &&
    countSharedTerms(later.terms, earlier.terms) > 0 &&
    later.terms.length >= earlier.terms.length
  );
}

function mergeDecisions(earlier, later, lexicon) {
  if (isConfident(later) && earlier.statement && changesFigure(earlier.statement, later.statement))
    return later;
  if (isOpposite(earlier, later, lexicon))
    return later.confidence > MIN_CITED_CONFIDENCE && !later.isContested ? later : earlier;
  if (completesChoice(earlier, later, lexicon) || isRestatedAsAssent(earlier, later))
    return { ...later, sources: [...later.sources, ...earlier.sentences] };
  if (!isConfident(earlier) && later.confidence > earlier.confidence) {
    const earlierSentences = earlier.confidence > MIN_CITED_CONFIDENCE ? earlier.sentences : [];
    return { ...later, sources: [...later.sources, ...earlierSentences] };
  }
  if (later.confidence < MIN_CITED_CONFIDENCE) return earlier;
  return {
    ...earlier,
    confidence: Math.max(earlier.confidence, later.confidence),
    sources: [...earlier.sources, ...later.sources, ...later.sentences],
  };
}

/** One sentence yields a task or a decision, whichever is more likely, and not both. */
function isOutranked(line, lines) {
  return lines.some(
    (other) =>
      other.kind !== line.kind &&
      other.statement &&
      other.statement === line.statement &&
      other.confidence > line.confidence,
  );
}

function findRepeatedDecision(line, earlierLines, { sentences, language }) {
  if (line.kind !== 'decision' || line.isCommand) return undefined;
  const isRecap = isInRecap(line.sentences[0], sentences);
  const decisions = earlierLines.filter(
    (earlier) =>
      earlier.kind === 'decision' && !hasDifferentSpecifier(earlier, line, language.lexicon),
  );
  const completed = decisions.findLast(
    (earlier) =>
      completesChoice(earlier, line, language.lexicon) || isRestatedAsAssent(earlier, line),
  );
  if (completed) return completed;
  return findBest(
    decisions,
    (earlier) => measureSimilarity(earlier, line, isRecap),
    MIN_SIMILARITY,
  );
}

/** Merges a decision that is recapped or repeated into its first statement. Threads do so for tasks. */
export function mergeDuplicates(lines, context) {
  const merged = [];
  const distinctLines = lines.filter((line) => !isOutranked(line, lines)).sort(compareByPosition);
  for (const line of distinctLines) {
    const original = findRepeatedDecision(line, merged, context);
    if (original)
      merged[merged.indexOf(original)] = mergeDecisions(original, line, context.language.lexicon);
    else merged.push(line);
  }
  return merged;
}
