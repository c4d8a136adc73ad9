import { describePair } from '../../minutes/decisions/groupExchanges.js';
import { scoreExchanges } from '../../minutes/decisions/scoreExchanges.js';
import { isSameDecision, statesDecision } from '../decisionLabels.js';
import { fitLogisticRegression } from '../fitWeights.js';
import { selectMeetings } from '../parseDocument.js';

/** Pairs each exchange that states a decision with the less likely ones, as grouping does. */
function createExamples({ context }) {
  return scoreExchanges(context).flatMap((head, index, exchanges) =>
    (statesDecision(head.statement) ? exchanges.slice(index + 1) : [])
      .map((exchange) => ({
        features: describePair(head, exchange, context),
        isExpected: isSameDecision(head.statement, exchange.statement),
      }))
      .filter(({ features }) => features),
  );
}

export function trainWeights(documents) {
  return fitLogisticRegression(selectMeetings(documents).flatMap(createExamples));
}
