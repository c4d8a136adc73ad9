import { normalizeLoudness } from '../audio/normalizeLoudness.js';
import { FRAME_LENGTH } from '../audio/samples.js';
import { MFCC_STATISTICS } from '../models/selectModels.js';
import { detectSpeech } from '../speech/detectSpeech.js';
import { computeWithinCovariance } from './covariance.js';
import { cutWindows } from './cutWindows.js';
import { computeNeuralEmbedding } from './neuralEmbedding.js';
import { partitionSpans } from './partitionSpans.js';
import { encodeVector } from './vectors.js';

// Longer clips give the recognizer more context, and cost more time for each token.
const MAX_TURN_FRAMES = 1500;
const MAX_PAUSE_FRAMES = 90;
const LEADING_FRAMES = 30;
const TRAILING_FRAMES = 40;

// The cost of a cut in a long pause. Speakers seldom change without one, where it is doubled.
const MFCC_CUT_COST = 0.11;
const NEURAL_CUT_COST = 0.36;
const CUT_COST_DECAY_FRAMES = 20;

function embedWindows(windows, samples, model) {
  return windows.map((window) => {
    const clip = samples.slice(window.start * FRAME_LENGTH, window.end * FRAME_LENGTH);
    return { ...window, vector: computeNeuralEmbedding(clip, model) };
  });
}

function describeNeuralVoice(windows) {
  return {
    windows: windows.map(({ weight, vector }) => ({ weight, vector: encodeVector(vector) })),
  };
}

/** Stores raw means, because this batch's whitening doesn't hold for the whole recording. */
function describeMfccVoice(windows) {
  return {
    windows: windows.map(({ weight, mean }) => ({ weight, vector: encodeVector(mean) })),
    covariance: encodeVector(computeWithinCovariance(windows.map(({ features }) => features))),
  };
}

/**
 * The detector misses soft onsets and endings, so a turn reaches into the pauses around it: its
 * times up to the middle of a pause, and its clip up to the neighbour's speech.
 */
function padTurn(groups, index, frameCount) {
  const [start, end] = [groups[index][0].start, groups[index].at(-1).end];
  const pauseBefore = start - (groups[index - 1]?.at(-1).end ?? -Infinity);
  const pauseAfter = (groups[index + 1]?.[0].start ?? Infinity) - end;
  const getSampleIndex = (frame) => Math.max(0, Math.min(frameCount, frame)) * FRAME_LENGTH;
  return {
    start: getSampleIndex(start - Math.min(LEADING_FRAMES, pauseBefore / 2)),
    end: getSampleIndex(end + Math.min(TRAILING_FRAMES, pauseAfter / 2)),
    clipStart: getSampleIndex(start - Math.min(LEADING_FRAMES, pauseBefore)),
    clipEnd: getSampleIndex(end + Math.min(TRAILING_FRAMES, pauseAfter)),
  };
}

/**
 * Cuts a batch of audio into turns of one speaker each, before recognition, which gives no word
 * times. Returns `{ start, end, clipStart, clipEnd, voice }`: the turn and the clip to decode as
 * sample indexes, and the statistics that assignSpeakers clusters.
 */
export function cutTurns({ samples, models }) {
  const normalized = normalizeLoudness(samples);
  const regions = detectSpeech(normalized, models.voiceActivity);
  if (regions.length === 0) return [];

  const isNeural = models.speakerEmbedding.id !== MFCC_STATISTICS.id;
  const windows = cutWindows(normalized, regions);
  const spans = isNeural ? embedWindows(windows, normalized, models.speakerEmbedding) : windows;
  const cutCost = isNeural ? NEURAL_CUT_COST : MFCC_CUT_COST;
  const groups = partitionSpans(spans, {
    maxFrames: MAX_TURN_FRAMES,
    maxPauseFrames: MAX_PAUSE_FRAMES,
    getCutCost: (pauseFrames) => cutCost * (1 + Math.exp(-pauseFrames / CUT_COST_DECAY_FRAMES)),
  });

  const frameCount = Math.floor(samples.length / FRAME_LENGTH);
  return groups.map((group, index) => ({
    ...padTurn(groups, index, frameCount),
    voice: isNeural ? describeNeuralVoice(group) : describeMfccVoice(group),
  }));
}
