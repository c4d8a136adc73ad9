import { listFirstStarts } from '../../minutes/topics/smallTalk.js';
import { scoreStarts } from '../../minutes/topics/splitPassages.js';
import { fitRanker } from '../fitWeights.js';
import { listLabelledTopics } from '../listLabelledTopics.js';

/** Each meeting counts a second time without its small talk, as many recordings start after that. */
function createExamples({ context, lines, passages }) {
  const startScores = scoreStarts(lines, context);
  const expectedIndex = passages[0].sentences[0].index;
  return [0, expectedIndex].map((offset) =>
    listFirstStarts(context.sentences.slice(offset), startScores, lines, context).map(
      ({ index, features }) => ({ features, isExpected: index === expectedIndex }),
    ),
  );
}

export function trainWeights(documents) {
  const examples = listLabelledTopics(documents).flatMap(createExamples);
  return fitRanker(examples, { l2Penalty: 3, minExampleCount: 20 });
}
