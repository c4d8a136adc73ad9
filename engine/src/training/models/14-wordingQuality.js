import { hasKeywords } from '../../evaluation/matchLines.js';
import { measureSimilarity } from '../../evaluation/measureSimilarity.js';
import { composeTitle } from '../../minutes/tasks/composeTitle.js';
import { listLabelledThreads } from '../createTitleExamples.js';
import { fitLogisticRegression } from '../fitWeights.js';

const MIN_SIMILARITY = 0.4;

function createExample({ label, thread, context }) {
  const { text, qualityFeatures } = composeTitle(thread, context);
  const isExpected =
    hasKeywords(text, label) && measureSimilarity(text, label.text) >= MIN_SIMILARITY;
  return { features: qualityFeatures, isExpected };
}

export function trainWeights(documents) {
  const examples = documents.flatMap(listLabelledThreads).map(createExample);
  return fitLogisticRegression(examples, { l2Penalty: 5, minExampleCount: 10 });
}
