import { getProbability, TASK_LABELS } from '../minutes/classifier/labels.js';
import { readStatement } from '../minutes/tasks/readStatement.js';

const MAX_THREAD_LENGTH = 6;
const MIN_STATEMENT_PROBABILITY = 0.15;

/** Each expected open item of a meeting as `label`, with the `thread` of sentences that first state it. */
export function listLabelledThreads({ context, expected }) {
  return (expected?.openItems ?? []).flatMap((label) => {
    const cited = context.sentences.filter(({ segmentIndexes }) =>
      label.turns.includes(segmentIndexes[0]),
    );
    const statements = cited
      .filter(({ index }) => index < cited[0].index + MAX_THREAD_LENGTH)
      .filter(
        (sentence) =>
          sentence.line.referents ||
          getProbability(sentence, ...TASK_LABELS) >= MIN_STATEMENT_PROBABILITY,
      )
      .map((sentence) => readStatement(sentence, context));
    return statements.length > 0 ? { label, thread: { statements }, context } : [];
  });
}

export function hasKeywords(text, { keywords }) {
  return keywords.every((stems) => stems.some((stem) => text.toLowerCase().includes(stem)));
}
