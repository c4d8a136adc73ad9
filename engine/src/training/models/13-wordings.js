import { hasKeywords } from '../../evaluation/matchLines.js';
import { measureSimilarity } from '../../evaluation/measureSimilarity.js';
import { completeWording } from '../../minutes/compose/completeWording.js';
import { listThreadWordings } from '../../minutes/compose/listThreadWordings.js';
import { joinTokens } from '../../minutes/text/tokens.js';
import { createTermMatcher } from '../createReferentExamples.js';
import { listLabelledThreads } from '../createTitleExamples.js';
import { fitRanker } from '../fitWeights.js';

const KEYWORD_BONUS = 0.35;
const VERB_BONUS = 0.15;
// Where every wording is far off, the closest one is so by chance.
const MIN_SCORE = 0.35;
const SCORE_TOLERANCE = 0.03;

/** How close a wording comes to the line that the corpus gives. Its subject counts for the keywords. */
function scoreWording(wording, label, context) {
  const { language } = context;
  const { text, action } = wording;
  const line = action?.uncertainObject ? `${joinTokens(action.antecedent.tokens)} ${text}` : text;
  const hasVerb = action && createTermMatcher(label.text, language)(language.stemWord(action.verb));
  return (
    measureSimilarity(line, label.text) +
    (hasKeywords(completeWording(wording, context).text, label) ? KEYWORD_BONUS : 0) +
    (hasVerb ? VERB_BONUS : 0)
  );
}

function createExample({ label, thread, context }) {
  const wordings = listThreadWordings(thread, context);
  const scores = wordings.map((wording) => scoreWording(wording, label, context));
  const minScore = Math.max(MIN_SCORE, Math.max(...scores) - SCORE_TOLERANCE);
  return wordings.map(({ features }, index) => ({
    features,
    isExpected: scores[index] >= minScore,
  }));
}

export function trainWeights(documents) {
  const examples = documents.flatMap(listLabelledThreads).map(createExample);
  return fitRanker(examples, { l2Penalty: 8, minExampleCount: 8 });
}
