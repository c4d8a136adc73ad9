import { clearUnconfirmedText, compareDecodings } from './compareDecodings.js';
import { sampleSegments } from './reliability.js';
import { transcribeTurn } from './transcribeTurn.js';

async function recognizeTurn(samples, { voice, isFaint, ...span }, decodeClip) {
  const segments = await transcribeTurn(samples, span, decodeClip);
  if (!isFaint) return { voice, segments };
  const checkedSegments = await Promise.all(
    segments.map((segment) => clearUnconfirmedText(samples, segment, decodeClip)),
  );
  // The second pass also fires on machines, which must not become speakers.
  const mayBeNoise = checkedSegments.every(({ text }) => !text);
  return { voice: { ...voice, mayBeNoise }, segments: checkedSegments };
}

/** Recognizes the `turns` of cutTurns, and returns a checkpoint's `{ turns, comparisons }`. */
export async function recognizeBatch({ samples, turns, batchIndex }, decodeClip) {
  const recognizedTurns = await Promise.all(
    turns.map((turn) => recognizeTurn(samples, turn, decodeClip)),
  );
  const segments = recognizedTurns.flatMap((turn) => turn.segments);
  const comparisons = await Promise.all(
    sampleSegments(segments, batchIndex).map((segment) =>
      compareDecodings(samples, segment, decodeClip),
    ),
  );
  return { turns: recognizedTurns, comparisons };
}
