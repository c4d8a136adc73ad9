import { findLines } from '../minutes/draftMinutes.js';
import { isConfident } from '../minutes/lines/confidence.js';

/**
 * Lists the meetings that have expected topics, as `{ context, lines, passages }`. Each passage has
 * its `heading` and `sentences`; a topic that comes back has several with one heading.
 */
export function listLabelledTopics(documents) {
  return documents
    .filter(({ expected }) => expected?.topics.length > 0)
    .map(({ context, expected: { topics } }) => {
      const getTopic = ({ segmentIndexes }) =>
        topics.findLast(({ firstTurn }) => firstTurn <= segmentIndexes[0]);
      const passages = topics.map((topic) => ({
        heading: topic.heading,
        sentences: context.sentences.filter((sentence) => getTopic(sentence) === topic),
      }));
      return {
        context,
        lines: findLines(context).lines.filter(isConfident),
        passages: passages.filter(({ sentences }) => sentences.length > 0),
      };
    });
}
