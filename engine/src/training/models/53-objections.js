import { describeObjection } from '../../minutes/reports/objections/describeObjection.js';
import { canBeObjection } from '../../minutes/reports/objections/scoreObjection.js';
import { fitLogisticRegression } from '../fitWeights.js';

const OPTIONS = { minExampleCount: 5, iterationCount: 60, minWeight: 0.05 };

function createExamples({ context }) {
  return context.sentences.filter(canBeObjection).map((sentence) => ({
    features: describeObjection(sentence, context),
    isExpected: sentence.line.label === 'object',
  }));
}

/** Learns to find objections, conditions and notices, most of which the classifier takes for reports. */
export function trainWeights(documents) {
  return fitLogisticRegression(documents.flatMap(createExamples), OPTIONS);
}
