import { hasKeywords } from '../../evaluation/matchLines.js';
import { formatStatement } from '../../minutes/decisions/formatStatement.js';
import { selectStatement } from '../../minutes/decisions/composeDecision.js';
import { describeQuality } from '../../minutes/decisions/describeQuality.js';
import { listFoundDecisions } from '../decisionLabels.js';
import { fitLogisticRegression } from '../fitWeights.js';
import { selectMeetings } from '../parseDocument.js';

function createExample({ exchanges, expectedLine, context }) {
  const statement = selectStatement(exchanges, context);
  // An antecedent brings its own probability, which drafting multiplies in.
  if (!statement || statement.antecedent) return [];
  return {
    features: describeQuality(statement, context.language),
    isExpected: hasKeywords(formatStatement(statement, context), expectedLine),
  };
}

export function trainWeights(documents) {
  return fitLogisticRegression(
    selectMeetings(documents).flatMap(listFoundDecisions).flatMap(createExample),
    { l2Penalty: 0.5 },
  );
}
