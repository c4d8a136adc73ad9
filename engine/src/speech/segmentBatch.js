import { FRAME_LENGTH, FRAMES_PER_SEC } from '../audio/samples.js';
import { computeMfcc } from '../diarization/mfcc.js';
import { computeMean } from '../diarization/vectors.js';
import { detectSpeech } from './detectSpeech.js';

const PADDING_FRAMES = 20;

/** Cuts a batch of audio into segments of one speaker each. */
export function segmentBatch({ samples, models }) {
  return detectSpeech(samples, models.voiceActivity).map(({ start, end }) => {
    const frames = Array.from({ length: end - start }, (_, index) =>
      computeMfcc(samples, start + index),
    );
    return {
      startSec: start / FRAMES_PER_SEC,
      endSec: end / FRAMES_PER_SEC,
      clipStart: Math.max(0, start - PADDING_FRAMES) * FRAME_LENGTH,
      clipEnd: (end + PADDING_FRAMES) * FRAME_LENGTH,
      embedding: [...computeMean(frames)],
    };
  });
}
