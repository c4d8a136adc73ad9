import { restatesDate } from '../dates/restatesDate.js';
import { isSameParty } from '../sentences/attendees.js';
import { findBest } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage } from '../text/terms.js';
import { compareByPosition, isConfident } from './confidence.js';

const MIN_SIMILARITY = 0.95;
const MIN_CITED_CONFIDENCE = 0.3;
const RECAP_LENGTH = 14;
const REVERSE_COVERAGE_FACTOR = 0.8;
const MAX_SHARED_COUNT = 3;
const RECAP_BONUS = 0.45;
const DECISION_PENALTY = 0.1;
const OTHER_OWNER_PENALTY = 0.5;

const WEIGHTS = { sharedTerm: 0.15, owner: 0.15, date: 0.15, verb: 0.25, confidence: 0.01 };

const getAllTerms = (line) => [...line.terms, ...line.subjectTerms];

/** Returns 1 if the values agree, -1 if they differ, and 0 if one is missing. */
function scoreAgreement(first, second, isSame) {
  if (!first || !second) return 0;
  return isSame(first, second) ? 1 : -1;
}

function measureSimilarity(earlier, later, isRecap) {
  const coverage = Math.max(
    getCoverage(later.terms, getAllTerms(earlier)),
    REVERSE_COVERAGE_FACTOR * getCoverage(earlier.terms, later.terms),
  );
  if (coverage === 0) return 0;
  const recapBonus = isRecap ? RECAP_BONUS : 0;
  if (later.kind === 'decision') {
    const sharedCount = Math.min(countSharedTerms(later.terms, earlier.terms), MAX_SHARED_COUNT);
    return coverage + recapBonus + WEIGHTS.sharedTerm * sharedCount - DECISION_PENALTY;
  }
  const ownerAgreement = scoreAgreement(earlier.owner, later.owner, isSameParty);
  const dateAgreement = scoreAgreement(
    earlier.dueDate,
    later.dueDate,
    (first, second) => first.date === second.date,
  );
  const verbAgreement = scoreAgreement(
    earlier.verbTerms?.[0],
    later.verbTerms?.[0],
    (first, second) => first === second,
  );
  // Two tasks can concern one thing. They are one task only if something else agrees as well.
  if (!isRecap && isConfident(later) && Math.max(ownerAgreement, dateAgreement, verbAgreement) <= 0)
    return 0;
  const ownerScore = ownerAgreement < 0 ? -OTHER_OWNER_PENALTY : WEIGHTS.owner * ownerAgreement;
  return (
    coverage + recapBonus + ownerScore + WEIGHTS.date * dateAgreement + WEIGHTS.verb * verbAgreement
  );
}

function mergeLines(earlier, later) {
  if (!isConfident(earlier) && later.confidence > earlier.confidence)
    return {
      ...later,
      dueDate:
        later.dueDate ?? (earlier.confidence > MIN_CITED_CONFIDENCE ? earlier.dueDate : undefined),
      sources: [
        ...later.sources,
        ...(earlier.confidence > MIN_CITED_CONFIDENCE ? earlier.sentences : []),
      ],
    };
  if (later.confidence < MIN_CITED_CONFIDENCE) return earlier;
  return {
    ...earlier,
    owner: earlier.owner ?? later.owner,
    dueDate:
      (isConfident(later) &&
        (later.hasOwnObject || !earlier.dueDate) &&
        !restatesDate(later.dueDate, earlier.dueDate) &&
        later.dueDate) ||
      earlier.dueDate,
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

/** Merges a recap or a repetition into the line that it repeats. A task can repeat an earlier item. */
export function mergeDuplicates(lines, { sentences }) {
  const recapIndexes = sentences
    .filter((sentence) => hasCue(sentence, 'recap'))
    .map(({ index }) => index);
  const merged = [];
  for (const line of lines
    .filter((candidate) => !isOutranked(candidate, lines))
    .sort(compareByPosition)) {
    const { index } = line.sentences[0];
    const isRecap = recapIndexes.some(
      (recapIndex) => index >= recapIndex && index < recapIndex + RECAP_LENGTH,
    );
    const isComparable = (other) =>
      other.kind === 'update'
        ? line.kind === 'openItem' && other.change === 'moved'
        : other.kind === line.kind;
    const original =
      !line.isCommand &&
      findBest(
        merged.filter(isComparable),
        (other) => measureSimilarity(other, line, isRecap) + WEIGHTS.confidence * other.confidence,
        MIN_SIMILARITY,
      );
    if (original) merged[merged.indexOf(original)] = mergeLines(original, line);
    else merged.push(line);
  }
  return merged;
}
