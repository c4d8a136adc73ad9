import { getProbability, TASK_LABELS } from '../minutes/classifier/labels.js';
import { readStatement } from '../minutes/tasks/readStatement.js';

const MAX_THREAD_LENGTH = 6;
const LEAD_IN_LENGTH = 3;
const MIN_STATEMENT_PROBABILITY = 0.1;

/** The sentences that first state a task, and those around them that drafting could mistake for it. */
function listThreadSentences({ turns }, sentences) {
  const isCited = ({ segmentIndexes }) => turns.includes(segmentIndexes[0]);
  const start = sentences.findIndex(isCited);
  const end = sentences.slice(0, start + MAX_THREAD_LENGTH).findLastIndex(isCited) + 1;
  return sentences.slice(Math.max(0, start - LEAD_IN_LENGTH), end).filter((sentence) => {
    const isLikely = getProbability(sentence, ...TASK_LABELS) >= MIN_STATEMENT_PROBABILITY;
    const { referents, outcomeIds } = sentence.line;
    return isCited(sentence) ? isLikely || referents : isLikely && outcomeIds.length === 0;
  });
}

/** Each expected open item of a meeting as `label`, with its `thread`. */
export function listLabelledThreads({ context, expected }) {
  return (expected?.openItems ?? []).flatMap((label) => {
    const statements = listThreadSentences(label, context.sentences).map((sentence) =>
      readStatement(sentence, context),
    );
    return statements.length > 0 ? { label, thread: { statements }, context } : [];
  });
}
