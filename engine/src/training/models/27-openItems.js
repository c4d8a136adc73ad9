import { describeTask } from '../../minutes/tasks/describeTask.js';
import { isPlausible, readTask } from '../../minutes/tasks/findTasks.js';
import { findBest } from '../../minutes/text/collections.js';
import { HANDOUT_WEIGHT } from '../../minutes/threads/describeSpontaneity.js';
import { fitLogisticRegression } from '../fitWeights.js';
import { listFoundThreads } from '../listFoundThreads.js';

// A missed task costs the user more than a line to delete, so one in five is likely enough.
const RECALL_BIAS = Math.log(4);
// A recording of a few sentences is made for what it says. The corpus has none to train this on.
const SHORT_NOTE_WEIGHT = 2;

export function trainWeights(documents) {
  const examples = listFoundThreads(documents).filter(
    ({ thread }) => !thread.item && !thread.command && isPlausible(thread),
  );
  // Where linking split one task, all but its likeliest thread are duplicates.
  const findMainThread = (label) =>
    findBest(
      examples.filter((example) => example.label === label),
      ({ thread }) => thread.probability,
    ).thread;
  const weights = fitLogisticRegression(
    examples.map(({ thread, threads, context, label }) => ({
      features: describeTask(readTask(thread, threads, context), thread, context),
      isExpected: Boolean(label) && findMainThread(label) === thread,
    })),
    { l2Penalty: 4 },
  );
  const bias = Number(((weights.bias ?? 0) + RECALL_BIAS).toFixed(2));
  return { ...weights, bias, handout: HANDOUT_WEIGHT, isShortNote: SHORT_NOTE_WEIGHT };
}
