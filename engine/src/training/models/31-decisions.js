import { describeExchange } from '../../minutes/decisions/describeExchange.js';
import { listExchanges } from '../../minutes/decisions/listExchanges.js';
import { statesDecision } from '../decisionLabels.js';
import { fitLogisticRegression } from '../fitWeights.js';

const REPLY_WINDOW = 5;
const ACCEPTING_LABELS = ['agree', 'decide'];
const CLOSING_LABELS = [...ACCEPTING_LABELS, 'reject', 'propose', 'topic'];
const OPTIONS = { l2Penalty: 18, learningRate: 0.25, iterationCount: 120, minExampleCount: 12 };

/** Excerpts mark no decisions, so there a proposal counts if the next verdict on it is assent. */
function isDecidedInExcerpt({ line, index }, sentences) {
  const verdict = sentences
    .slice(index + 1, index + 1 + REPLY_WINDOW)
    .find((sentence) => CLOSING_LABELS.includes(sentence.line.label));
  return (
    line.label === 'decide' ||
    (line.label === 'propose' && ACCEPTING_LABELS.includes(verdict?.line.label))
  );
}

function createExamples({ context, expected }) {
  return listExchanges(context).map((exchange) => ({
    // Excerpts are denser in decisions. Drafting never has this feature, which absorbs that.
    features: Object.assign(describeExchange(exchange, context), { isExcerpt: !expected }),
    isExpected: expected
      ? statesDecision(exchange.statement)
      : isDecidedInExcerpt(exchange.statement, context.sentences),
  }));
}

export function trainWeights(documents) {
  return fitLogisticRegression(documents.flatMap(createExamples), OPTIONS);
}
