import { hasKeywords } from '../../evaluation/matchLines.js';
import { measureSimilarity } from '../../evaluation/measureSimilarity.js';
import { formatStatement } from '../../minutes/decisions/formatStatement.js';
import { listStatements } from '../../minutes/decisions/composeDecision.js';
import { listFoundDecisions } from '../decisionLabels.js';
import { fitRanker } from '../fitWeights.js';
import { selectMeetings } from '../parseDocument.js';

// Holding the expected line's keywords counts as much as this much similarity to its text.
const KEYWORD_BONUS = 0.3;
const SCORE_TOLERANCE = 0.05;

/** The statements that come closest to the expected line are the expected choices. */
function createChoices({ exchanges, expectedLine, context }) {
  const statements = exchanges.flatMap((exchange) => listStatements(exchange, context));
  const scores = statements.map((statement) => {
    const text = formatStatement(statement, context);
    return (
      measureSimilarity(text, expectedLine.text) + KEYWORD_BONUS * hasKeywords(text, expectedLine)
    );
  });
  const minScore = Math.max(...scores) - SCORE_TOLERANCE;
  return statements.map(({ features }, index) => ({
    features,
    isExpected: scores[index] >= minScore,
  }));
}

export function trainWeights(documents) {
  return fitRanker(selectMeetings(documents).flatMap(listFoundDecisions).map(createChoices), {
    l2Penalty: 3,
    learningRate: 0.3,
  });
}
