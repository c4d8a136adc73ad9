import sherpa from 'sherpa-onnx-node';
import { SAMPLE_RATE } from '../audio/samples.js';
import { recognizeClip } from './transcribeTurn.js';
import { countWordErrors } from './wordErrors.js';

// Both are within the range of speed and pitch by which people differ. The beam search's output
// for another language often stays the same at the smaller one.
const RELIABILITY_STRETCH = 1.2;
const CONFIRMATION_STRETCH = 1.1;

// On noise the recognizer can give the same "Thank you." twice, so short text proves nothing.
const MIN_CONFIRMED_WORD_COUNT = 4;
const MAX_CONFIRMED_ERROR_RATE = 0.25;

/**
 * The models give no confidence. But words that they guess change with a small change of the
 * clip, and words that they recognize don't. Decodes `segment` again, `stretch` times as long, and
 * returns `{ errorCount, wordCount }`: how many of its words changed.
 */
export async function compareDecodings(
  samples,
  { startSec, endSec, text },
  decodeClip,
  stretch = RELIABILITY_STRETCH,
) {
  const clip = samples.slice(startSec * SAMPLE_RATE, endSec * SAMPLE_RATE);
  const resampler = new sherpa.LinearResampler(SAMPLE_RATE, Math.round(stretch * SAMPLE_RATE));
  const stretchedClip = resampler.flush(clip);
  const secondText = await recognizeClip(stretchedClip, decodeClip);
  const { errorCount, wordCount } = countWordErrors(text, secondText);
  return { errorCount: Math.min(errorCount, wordCount), wordCount };
}

/** Returns `segment` with the text '', unless a second decoding gives nearly the same words. */
export async function clearUnconfirmedText(samples, segment, decodeClip) {
  if (!segment.text) return segment;
  const { errorCount, wordCount } = await compareDecodings(
    samples,
    segment,
    decodeClip,
    CONFIRMATION_STRETCH,
  );
  const isConfirmed =
    wordCount >= MIN_CONFIRMED_WORD_COUNT && errorCount <= MAX_CONFIRMED_ERROR_RATE * wordCount;
  return isConfirmed ? segment : { ...segment, text: '' };
}
