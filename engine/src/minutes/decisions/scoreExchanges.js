import { toConfidence } from '../lines/confidence.js';
import { sortByDescending } from '../text/collections.js';
import { describeExchange } from './describeExchange.js';
import { listExchanges } from './listExchanges.js';

const MIN_CONFIDENCE = 0.02;

/** The exchanges that may have settled something, each with its `confidence`, the likeliest first. */
export function scoreExchanges(context) {
  const exchanges = listExchanges(context).map((exchange) => ({
    ...exchange,
    confidence: toConfidence(describeExchange(exchange, context), context.weights.decisions),
  }));
  return sortByDescending(
    exchanges.filter(({ confidence }) => confidence >= MIN_CONFIDENCE),
    ({ confidence }) => confidence,
  );
}
