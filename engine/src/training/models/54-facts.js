import { findLines } from '../../minutes/draftMinutes.js';
import { isConfident } from '../../minutes/lines/confidence.js';
import { describeFact } from '../../minutes/reports/facts/describeFact.js';
import { readFact } from '../../minutes/reports/facts/readFact.js';
import { fitLogisticRegression } from '../fitWeights.js';
import { measureFactSimilarity, MIN_FACT_SIMILARITY } from '../measureFactSimilarity.js';
import { selectMeetings } from '../parseDocument.js';

const OPTIONS = { minExampleCount: 10, l2Penalty: 8, iterationCount: 60 };

function createExamples(document) {
  const { context } = document;
  const lines = findLines(context).lines.filter(isConfident);
  return context.sentences
    .flatMap((sentence) => readFact(sentence, context) ?? [])
    .map((fact) => ({
      features: describeFact(fact, lines, context),
      isExpected: measureFactSimilarity(fact, document) >= MIN_FACT_SIMILARITY,
    }));
}

/** Learns whether a sentence deserves a fact, and its best span states that fact. */
export function trainWeights(documents) {
  const meetings = selectMeetings(documents);
  return fitLogisticRegression(meetings.flatMap(createExamples), OPTIONS);
}
