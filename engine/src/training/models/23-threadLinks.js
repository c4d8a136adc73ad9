import { flattenGroups } from '../../minutes/classifier/featureGroups.js';
import { fitRanker } from '../fitWeights.js';
import { isLabelledBy, linkMeeting, listLabels } from '../listFoundThreads.js';
import { selectMeetings } from '../parseDocument.js';

/** Links a meeting as its labels say, and records the choices on the way. */
function createExamples({ context, expected }) {
  const examples = [];
  linkMeeting(context, (choices, sentence) => {
    const labels = listLabels(sentence, expected);
    const links = choices.filter(({ thread }) =>
      thread?.sentences.some((other) => labels.some((label) => isLabelledBy(label, other))),
    );
    const expectedChoices =
      links.length > 0 ? links : choices.filter(({ isOpening }) => isOpening === labels.length > 0);
    examples.push(
      choices.map((choice) => ({
        features: flattenGroups(choice.groups),
        isExpected: expectedChoices.includes(choice),
      })),
    );
    return expectedChoices[0];
  });
  return examples;
}

export function trainWeights(documents) {
  return fitRanker(selectMeetings(documents).flatMap(createExamples));
}
