import { describeSpan } from '../../minutes/reports/facts/describeSpan.js';
import { listFactSpans } from '../../minutes/reports/facts/readFact.js';
import { fitRanker } from '../fitWeights.js';
import { measureFactSimilarity, MIN_FACT_SIMILARITY } from '../measureFactSimilarity.js';
import { selectMeetings } from '../parseDocument.js';

// A missing clause harms minutes less than an aside does, so shorter spans are preferred.
const TOKEN_PENALTY = 0.008;
const SCORE_TOLERANCE = 0.02;
const OPTIONS = { minExampleCount: 10, l2Penalty: 15, iterationCount: 60 };

function createChoices(sentence, document) {
  const spans = listFactSpans(sentence, document.context);
  const similarities = spans.map((span) => measureFactSimilarity(span, document));
  if (Math.max(...similarities) < MIN_FACT_SIMILARITY) return [];
  const scores = spans.map(
    ({ tokens }, index) => similarities[index] - TOKEN_PENALTY * tokens.length,
  );
  return spans.map((span, index) => ({
    features: describeSpan(span, document.context),
    isExpected: scores[index] >= Math.max(...scores) - SCORE_TOLERANCE,
  }));
}

/** Learns which span of a sentence comes closest to its expected fact. */
export function trainWeights(documents) {
  const examples = selectMeetings(documents).flatMap((document) =>
    document.context.sentences.map((sentence) => createChoices(sentence, document)),
  );
  return fitRanker(examples, OPTIONS);
}
