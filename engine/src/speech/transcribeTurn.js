import { findMinEnergyIndex, SAMPLE_RATE } from '../audio/samples.js';
import { isPlausibleText } from './isPlausibleText.js';
import { prepareClip } from './prepareClip.js';

const MIN_SPLIT_LENGTH = 4 * SAMPLE_RATE;
// The beam search ignores case. One letter before the full stop is an abbreviation, as in "a.m.".
const LOWER_CASE_SENTENCE_START = /(?<=\p{L}{2}[.?!] )\p{Ll}/gu;

/** Returns the clip's text, or '' if that is implausible. */
export async function recognizeClip(clip, decodeClip) {
  const text = await decodeClip(prepareClip(clip));
  if (!isPlausibleText(text, clip.length / SAMPLE_RATE)) return '';
  return text.replace(LOWER_CASE_SENTENCE_START, (letter) => letter.toUpperCase());
}

function splitSpan(samples, span) {
  const margin = Math.floor((span.end - span.start) / 4);
  const splitIndex = findMinEnergyIndex(samples, span.start + margin, span.end - margin);
  return [
    { ...span, end: splitIndex, clipEnd: splitIndex },
    { ...span, start: splitIndex, clipStart: splitIndex },
  ];
}

/**
 * Returns the segments `{ startSec, endSec, text }` that cover one span of cutTurns. After an empty
 * or looping result, a long span is decoded again in halves, and a short one without its padding.
 * What still fails keeps its time and has the text ''.
 */
export async function transcribeTurn(samples, span, decodeClip) {
  const { start, end, clipStart, clipEnd } = span;
  let text = await recognizeClip(samples.subarray(clipStart, clipEnd), decodeClip);
  if (!text && end - start >= MIN_SPLIT_LENGTH) {
    const halves = splitSpan(samples, span).map((half) =>
      transcribeTurn(samples, half, decodeClip),
    );
    return (await Promise.all(halves)).flat();
  }
  text ||= await recognizeClip(samples.subarray(start, end), decodeClip);
  return [{ startSec: start / SAMPLE_RATE, endSec: end / SAMPLE_RATE, text }];
}
