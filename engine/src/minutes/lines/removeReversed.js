import { getProbability } from '../classifier/labels.js';
import { findBest } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';

const LEAD_IN_LENGTH = 8;
const FOLLOW_UP_LENGTH = 2;
const MIN_TARGET_SCORE = 1.4;
const MIN_TARGET_CONFIDENCE = 0.3;

function isReversal(sentence) {
  if (!hasCue(sentence, 'reversal') || sentence.isQuestion) return false;
  return getProbability(sentence, 'report', 'hypothetical', 'chat', 'done', 'commit') < 0.6;
}

function scoreTarget(line, reversal, sentences) {
  const lastIndex = line.sentences.at(-1).index;
  const surroundings = sentences.slice(
    Math.max(lastIndex + 1, reversal.index - LEAD_IN_LENGTH),
    reversal.index + FOLLOW_UP_LENGTH + 1,
  );
  const terms = [...line.terms, ...line.subjectTerms];
  const isDirect =
    surroundings.filter(({ index, nounTerms }) => index <= reversal.index && nounTerms.length > 0)
      .length === 0 && reversal.index - lastIndex <= 3;
  const isReplaced =
    line.kind === 'decision' &&
    surroundings.some(
      (other) => other.index >= reversal.index && getProbability(other, 'decide') > 0.4,
    );
  const close = surroundings.filter(
    ({ index }) => index <= reversal.index && index >= reversal.index - 2,
  );
  const countShared = (others) =>
    Math.min(
      countSharedTerms(
        terms,
        others.flatMap((other) => other.terms),
      ),
      2,
    );
  if (!isDirect && countShared(surroundings) === 0) return 0;
  return (
    0.6 * countShared([reversal]) +
    0.4 * countShared(close) +
    0.4 * countShared(surroundings) +
    Number(isDirect) * 1.5 +
    Number(isReplaced) * 1.1
  );
}

/** Drops each decision or task that a later "scrap that" takes back. */
export function removeReversed(lines, sentences) {
  const reversed = new Set();
  for (const reversal of sentences.filter(isReversal)) {
    const candidates = lines.filter(
      (line) =>
        line.kind !== 'update' &&
        line.confidence > MIN_TARGET_CONFIDENCE &&
        line.sentences.at(-1).index < reversal.index,
    );
    reversed.add(
      findBest(
        candidates.reverse(),
        (line) => scoreTarget(line, reversal, sentences),
        MIN_TARGET_SCORE,
      ),
    );
  }
  return lines.filter((line) => !reversed.has(line));
}
