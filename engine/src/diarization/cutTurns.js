import { normalizeLoudness } from '../audio/normalizeLoudness.js';
import { FRAME_LENGTH } from '../audio/samples.js';
import { detectFaintSpeech, detectSpeech } from '../speech/detectSpeech.js';
import { cutWindows } from './cutWindows.js';
import { getEmbedder } from './embedders.js';
import { partitionSpans } from './partitionSpans.js';

// Longer clips give the recognizer more context, and cost more time for each token.
const MAX_TURN_FRAMES = 1500;
const MAX_PAUSE_FRAMES = 90;
const LEADING_FRAMES = 30;
const TRAILING_FRAMES = 40;
const MIN_GAP_FRAMES = 100;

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

function cutDetectedTurns(samples, models, detectRegions) {
  const normalized = normalizeLoudness(samples);
  const regions = detectRegions(normalized, models.voiceActivity);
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

/** The gap is normalized on its own, so that loud neighbours don't hold its gain down. */
function cutFaintTurns(samples, models, gap) {
  if (gap.end - gap.start < MIN_GAP_FRAMES * FRAME_LENGTH) return [];
  const turns = cutDetectedTurns(samples.subarray(gap.start, gap.end), models, detectFaintSpeech);
  return turns.map(({ start, end, clipStart, clipEnd, voice }) => ({
    start: gap.start + start,
    end: gap.start + end,
    clipStart: gap.start + clipStart,
    clipEnd: gap.start + clipEnd,
    voice,
    isFaint: true,
  }));
}

/**
 * Cuts a batch of audio into turns of one speaker each, before recognition, which gives no word
 * times. Returns `{ start, end, clipStart, clipEnd, voice, isFaint }`: the turn and the clip to
 * decode as sample indexes, the statistics that assignSpeakers clusters, and whether only the
 * second pass, over the gaps between the other turns, found it.
 */
export function cutTurns({ samples, models }) {
  const turns = cutDetectedTurns(samples, models, detectSpeech);
  const gaps = Array.from({ length: turns.length + 1 }, (_, index) => ({
    start: turns[index - 1]?.end ?? 0,
    end: turns[index]?.start ?? samples.length,
  }));
  const faintTurns = gaps.flatMap((gap) => cutFaintTurns(samples, models, gap));
  return [...turns, ...faintTurns].sort((first, second) => first.start - second.start);
}
