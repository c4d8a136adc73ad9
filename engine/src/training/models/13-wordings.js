import { measureSimilarity } from '../../evaluation/measureSimilarity.js';
import { listThreadWordings } from '../../minutes/compose/listThreadWordings.js';
import { hasKeywords, listLabelledThreads } from '../createTitleExamples.js';
import { fitRanker } from '../fitWeights.js';

const KEYWORD_BONUS = 0.2;
// Where every wording is far off, the closest one is so by chance.
const MIN_SCORE = 0.35;
const SCORE_TOLERANCE = 0.03;

/** The expected wordings are those closest to the line that the corpus gives. */
function createExample({ label, thread, context }) {
  const wordings = listThreadWordings(thread, context);
  const scores = wordings.map(
    ({ text }) =>
      measureSimilarity(text, label.text) + (hasKeywords(text, label) ? KEYWORD_BONUS : 0),
  );
  const minScore = Math.max(MIN_SCORE, ...scores.map((score) => score - SCORE_TOLERANCE));
  return wordings.map(({ features }, index) => ({
    features,
    isExpected: scores[index] >= minScore,
  }));
}

export function trainWeights(documents) {
  const examples = documents.flatMap(listLabelledThreads).map(createExample);
  return fitRanker(examples, { l2Penalty: 3, minExampleCount: 8 });
}
