import { measureSimilarity } from '../evaluation/measureSimilarity.js';
import { writeStatement } from '../minutes/compose/writeStatement.js';
import { getMaximum } from '../minutes/text/collections.js';

/** From this similarity, a span says what the expected fact says. */
export const MIN_FACT_SIMILARITY = 0.4;

/** How close a span comes to an expected fact of its own corpus line, or of a line beside it. */
export function measureFactSimilarity({ sentence, tokens }, { context, expected }) {
  const text = writeStatement(tokens, sentence.speaker, context);
  const nearFacts = expected.facts.filter(
    ({ turns: [lineIndex] }) => Math.abs(lineIndex - sentence.segmentIndexes[0]) <= 1,
  );
  return getMaximum(nearFacts, (fact) => measureSimilarity(text, fact.text));
}
