import {
  describeSentence,
  isCandidate,
  ITEM_LABELS,
} from '../../minutes/threads/describeSentence.js';
import { HANDOUT_WEIGHT } from '../../minutes/threads/describeSpontaneity.js';
import { fitLogisticRegression } from '../fitWeights.js';
import { listLabels } from '../listFoundThreads.js';

/** Excerpts have no expected minutes, so there the dialogue act decides. */
function isAboutOpenItem(sentence, expected) {
  return expected
    ? listLabels(sentence, expected).some(({ change }) => change !== 'done')
    : ITEM_LABELS.includes(sentence.line.label);
}

export function trainWeights(documents) {
  const examples = documents.flatMap(({ context, expected }) =>
    context.sentences.filter(isCandidate).map((sentence) => ({
      features: describeSentence(sentence, context),
      isExpected: isAboutOpenItem(sentence, expected),
    })),
  );
  const weights = fitLogisticRegression(examples, { l2Penalty: 4, iterationCount: 100 });
  return { ...weights, handout: HANDOUT_WEIGHT };
}
