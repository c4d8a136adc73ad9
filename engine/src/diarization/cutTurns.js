import { normalizeLoudness } from '../audio/normalizeLoudness.js';
import { FRAME_LENGTH } from '../audio/samples.js';
import { detectSpeech } from '../speech/detectSpeech.js';
import { cutWindows } from './cutWindows.js';
import { getEmbedder } from './embedders.js';
import { partitionSpans } from './partitionSpans.js';

// Longer clips give the recognizer more context, and cost more time for each token.
const MAX_TURN_FRAMES = 1500;
const MAX_PAUSE_FRAMES = 90;
const LEADING_FRAMES = 30;
const TRAILING_FRAMES = 40;

// Speakers seldom change without a pause, so a cut there costs twice as much.
const CUT_COST_DECAY_FRAMES = 20;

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

  const { cutCost, embedWindow, describeVoice } = getEmbedder(models.speakerEmbedding);
  const windows = cutWindows(normalized, regions).map((window) =>
    embedWindow(window, normalized, models.speakerEmbedding),
  );
  const groups = partitionSpans(windows, {
    maxFrames: MAX_TURN_FRAMES,
    maxPauseFrames: MAX_PAUSE_FRAMES,
    getCutCost: (pauseFrames) => cutCost * (1 + Math.exp(-pauseFrames / CUT_COST_DECAY_FRAMES)),
  });

  const frameCount = Math.floor(samples.length / FRAME_LENGTH);
  return groups.map((group, index) => ({
    ...padTurn(groups, index, frameCount),
    voice: describeVoice(group),
  }));
}
