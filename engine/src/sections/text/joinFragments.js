import { listUnique } from '../../minutes/text/collections.js';
import { splitBefore } from '../../minutes/text/tokens.js';
import { endsWithCue, startsWithCue } from './cues.js';
import { FIGURE } from './words.js';

/** Whether the transcript has only a space between two sentences, so their boundary was inferred. */
export function isInferredBoundary(previous, sentence, transcript) {
  const [lastToken, firstToken] = [previous.tokens.at(-1), sentence.tokens[0]];
  return transcript[firstToken?.segmentIndex]?.text.includes(
    `${lastToken?.text} ${firstToken.text}`,
  );
}

/** "Between 1. And 6 degrees" and "6. Degrees". */
function separatesTemperature(previous, sentence, { degreeRangeEnd, degreeUnit }) {
  return (
    endsWithCue(previous.text, FIGURE) && startsWithCue(sentence.text, [degreeRangeEnd, degreeUnit])
  );
}

function separatesFigure(previous, sentence, vocabulary) {
  const { unfinishedEnding, workStart, workEnd, timePrefix } = vocabulary;
  return (
    separatesTemperature(previous, sentence, vocabulary) ||
    (endsWithCue(previous.text, unfinishedEnding) && startsWithCue(sentence.text, FIGURE)) ||
    (endsWithCue(previous.text, `(?<!\\d )(?:${workStart}|${workEnd})`) &&
      startsWithCue(sentence.text, `(?:${timePrefix}) ${FIGURE}(?: \\p{L}+)?$`))
  );
}

/** Undoes an inferred sentence boundary that separates a figure from its phrase: "finished at. 4". */
export function joinFragments(sentences, transcript, vocabulary) {
  const opensSentence = (sentence, index) =>
    !separatesFigure(sentences[index - 1], sentence, vocabulary) ||
    !isInferredBoundary(sentences[index - 1], sentence, transcript);
  return splitBefore(sentences, opensSentence).map((fragments) => ({
    ...fragments[0],
    text: fragments.map(({ text }) => text).join(' '),
    tokens: fragments.flatMap(({ tokens }) => tokens),
    segmentIndexes: listUnique(fragments.flatMap(({ segmentIndexes }) => segmentIndexes)),
  }));
}
