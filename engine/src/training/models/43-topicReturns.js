import { findBest } from '../../minutes/text/collections.js';
import { listGroupChoices } from '../../minutes/topics/groupPassages.js';
import { scoreStarts, splitPassages } from '../../minutes/topics/splitPassages.js';
import { fitRanker } from '../fitWeights.js';
import { listLabelledTopics } from '../listLabelledTopics.js';

/** A passage belongs to the expected topic that holds most of its sentences. */
function getExpectedHeading(passage, expectedPassages) {
  const countShared = ({ sentences }) =>
    sentences.filter((sentence) => passage.includes(sentence)).length;
  return findBest(expectedPassages, countShared).heading;
}

/** The examples come from the passages as drafting cuts them, and as they are expected. */
function createExamples({ context, lines, passages }) {
  const startScores = scoreStarts(lines, context);
  const segmentations = [
    splitPassages(startScores, lines, context),
    passages.map(({ sentences }) => sentences),
  ];
  return segmentations.flatMap((segmentation) => {
    const groupsByHeading = new Map();
    return segmentation.map((passage) => {
      const heading = getExpectedHeading(passage, passages);
      const expectedGroup = groupsByHeading.get(heading);
      const choices = listGroupChoices(
        passage,
        [...groupsByHeading.values()],
        startScores,
        context,
      );
      groupsByHeading.set(heading, [...(expectedGroup ?? []), ...passage]);
      return choices.map(({ group, features }) => ({
        features,
        isExpected: group === expectedGroup,
      }));
    });
  });
}

export function trainWeights(documents) {
  const examples = listLabelledTopics(documents).flatMap(createExamples);
  return fitRanker(examples, { l2Penalty: 3, minExampleCount: 20 });
}
