import { measureSimilarity } from '../../evaluation/measureSimilarity.js';
import { listThreadWordings } from '../../minutes/tasks/composeTitle.js';
import { hasKeywords, listLabelledThreads } from '../createTitleExamples.js';
import { fitRanker } from '../fitWeights.js';

const KEYWORD_BONUS = 0.2;
const SCORE_TOLERANCE = 0.03;

/** The expected wordings are those closest to the line that the corpus gives. */
function createExample({ label, thread, context }) {
  const wordings = listThreadWordings(thread, context);
  const scores = wordings.map(
    ({ text }) =>
      measureSimilarity(text, label.text) + (hasKeywords(text, label) ? KEYWORD_BONUS : 0),
  );
  const minScore = Math.max(...scores) - SCORE_TOLERANCE;
  return wordings.map(({ features }, index) => ({
    features,
    isExpected: scores[index] >= minScore,
  }));
}

export function trainWeights(documents) {
  const examples = documents.flatMap(listLabelledThreads).map(createExample);
  return fitRanker(examples, { l2Penalty: 3, minExampleCount: 8 });
}
