import { describeStyle } from '../../minutes/reports/facts/describeStyle.js';
import { listFactSpans } from '../../minutes/reports/facts/readFact.js';
import { parseSentences } from '../../minutes/sentences/parseSentences.js';
import { fitLogisticRegression } from '../fitWeights.js';
import { measureFactSimilarity, MIN_FACT_SIMILARITY } from '../measureFactSimilarity.js';
import { selectMeetings } from '../parseDocument.js';

// Later models train on this one's scores for the same meetings, so it must not memorise them.
const OPTIONS = { minExampleCount: 15, l2Penalty: 25, iterationCount: 60 };

function createExamples(document) {
  const { context, expected } = document;
  const transcript = expected.facts.map(({ text }, index) => ({ text, speaker: String(index) }));
  const spokenSpans = context.sentences
    .flatMap((sentence) => listFactSpans(sentence, context))
    .filter((span) => measureFactSimilarity(span, document) < MIN_FACT_SIMILARITY);
  const createExample = ({ tokens }, isExpected) => ({
    features: describeStyle(tokens, context),
    isExpected,
  });
  return [
    ...parseSentences(transcript, context).map((sentence) => createExample(sentence, true)),
    ...spokenSpans.map((span) => createExample(span, false)),
  ];
}

/** Learns to tell the sentences of expected minutes from the speech that they leave out. */
export function trainWeights(documents) {
  const meetings = selectMeetings(documents);
  return fitLogisticRegression(meetings.flatMap(createExamples), OPTIONS);
}
