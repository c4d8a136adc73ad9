import { describeBoundaries } from '../../minutes/topics/describeBoundaries.js';
import { fitLogisticRegression } from '../fitWeights.js';
import { listLabelledTopics } from '../listLabelledTopics.js';

function createExamples({ context, lines, passages }) {
  const startIndexes = passages.map(({ sentences }) => sentences[0].index);
  return describeBoundaries(lines, context).map((features, index) => ({
    features,
    isExpected: startIndexes.includes(index),
  }));
}

export function trainWeights(documents) {
  const examples = listLabelledTopics(documents).flatMap(createExamples);
  return fitLogisticRegression(examples, { l2Penalty: 5, minExampleCount: 20 });
}
