import { listLinks } from '../../minutes/decisions/listExchanges.js';
import { isSameDecision, statesDecision } from '../decisionLabels.js';
import { fitRanker } from '../fitWeights.js';

function createExamples({ context }) {
  return context.sentences.filter(statesDecision).map((statement) =>
    listLinks(statement, context).map(({ reply, features }) => ({
      features,
      isExpected: isSameDecision(statement, reply),
    })),
  );
}

export function trainWeights(documents) {
  return fitRanker(documents.flatMap(createExamples));
}
