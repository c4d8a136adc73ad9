import { getProbability } from '../classifier/labels.js';
import { isMereCancellation, isSuperseded } from '../decisions/isSuperseded.js';
import { isReplacedBy } from '../decisions/isReplacedBy.js';
import { isWithdrawn, listWithdrawals } from '../decisions/isWithdrawn.js';
import { scoreReversalTarget } from '../decisions/scoreReversalTarget.js';
import { findBest } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { isConfident } from './confidence.js';

const MIN_TARGET_SCORE = 1.4;
const MIN_TARGET_CONFIDENCE = 0.3;
const MAX_UNRELATED_PROBABILITY = 0.6;

function isReversal(sentence) {
  if (!hasCue(sentence, 'reversal') || sentence.isQuestion) return false;
  return (
    getProbability(sentence, 'report', 'hypothetical', 'chat', 'done', 'commit') <
    MAX_UNRELATED_PROBABILITY
  );
}

/** Whether the assent to `line` runs on into `other`, which makes them two wordings of one decision. */
function isSettledWith(line, other) {
  if (line.kind !== 'decision' || other?.kind !== 'decision' || line.isCommand) return false;
  const [assent, next] = [line.sentences.at(-1), other.sentences.at(-1)];
  return (
    assent !== line.statement &&
    assent.turnIndex === next.turnIndex &&
    Math.abs(next.index - assent.index) === 1 &&
    hasCue(next, 'closure')
  );
}

/** The lines that a later "scrap that" takes back. */
function findCancelledLines(lines, context) {
  const reversed = new Set();
  for (const reversal of context.sentences.filter(isReversal)) {
    const candidates = lines.filter(
      (line) =>
        line.kind !== 'update' &&
        line.confidence > MIN_TARGET_CONFIDENCE &&
        line.sentences.at(-1).index < reversal.index,
    );
    // An uncertain line must not draw the reversal away from one that would be printed.
    for (const targets of [candidates, candidates.filter(isConfident)]) {
      reversed.add(
        findBest(
          targets.toReversed(),
          (line) => scoreReversalTarget(line, reversal, context),
          MIN_TARGET_SCORE,
        ),
      );
    }
  }
  return [...reversed].filter(Boolean);
}

/** Drops each decision or task that is later cancelled, withdrawn or replaced. */
export function removeReversed(lines, context) {
  const { sentences, language } = context;
  const withdrawals = listWithdrawals(context);
  const decisions = lines.filter(({ kind }) => kind === 'decision');
  const replacements = decisions.filter(
    (line) => line.confidence > MIN_TARGET_CONFIDENCE && !line.isContested,
  );
  const isWithdrawnOrReplaced = (line) =>
    isWithdrawn(line, withdrawals, language.lexicon) ||
    replacements.some((later) => isReplacedBy(line, later, context));
  const reversed = [
    ...findCancelledLines(lines, context),
    ...decisions.filter(isWithdrawnOrReplaced),
  ];
  return lines.filter(
    (line) =>
      !reversed.some((other) => other === line || isSettledWith(line, other)) &&
      !isSuperseded(line, lines, sentences) &&
      !isMereCancellation(line, lines, withdrawals),
  );
}
