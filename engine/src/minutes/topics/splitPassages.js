import { hasCue } from '../text/patterns.js';
import { splitBefore } from '../text/tokens.js';

/** Splits a meeting at each subtopic, but never within the exchange that led to a line. */
export function splitPassages(lines, { sentences, meeting }) {
  const reviewStarts = new Set(
    lines.filter(({ kind }) => kind === 'update').map((line) => line.sentences[0]),
  );
  const withinLines = new Set(
    lines.flatMap((line) =>
      sentences.slice(line.sentences[0].index + 1, line.sentences.at(-1).index + 1),
    ),
  );
  let [opening] = sentences;
  return splitBefore(sentences, (sentence) => {
    // Whoever says "next item", or names the next room of an inspection, has decided where items start.
    const hasExplicitBoundaries =
      hasCue(opening, 'topicCommand') ||
      (meeting.type === 'acceptance' &&
        hasCue(opening, 'placeHeading') &&
        sentence.tokens[0].pos !== 'ADP');
    const isStart =
      sentence.opensTopic ||
      (!hasExplicitBoundaries &&
        !withinLines.has(sentence) &&
        (sentence.opensSubtopic || reviewStarts.has(sentence)));
    if (isStart) opening = sentence;
    return isStart;
  });
}
