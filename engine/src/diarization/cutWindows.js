import { computeLevels, FRAME_LENGTH, FRAMES_PER_SEC } from '../audio/samples.js';
import { computeWithinCovariance, createWhitener } from './covariance.js';
import { computeMfcc } from './mfcc.js';
import { partitionSpans } from './partitionSpans.js';
import { computeMean } from './vectors.js';

// A change of speaker within unbroken speech is located to one block.
const BLOCK_FRAMES = 15;
const MAX_WINDOW_FRAMES = 250;
const MAX_PAUSE_FRAMES = 20;
const CUT_COST = 0.2;
const CUT_COST_AT_PAUSE = 0.12;

// Frames 22 dB below the nearby peak are mostly noise and reverberation.
const MIN_RELATIVE_LEVEL = 0.08;
const PEAK_RADIUS_FRAMES = 50;

function cutBlocks(samples, levels, region) {
  const frameCount = region.end - region.start;
  const blockCount = Math.max(1, Math.round(frameCount / BLOCK_FRAMES));
  const getBoundaryFrame = (index) => region.start + Math.round((frameCount * index) / blockCount);
  const blocks = Array.from({ length: blockCount }, (_, index) => {
    const [start, end] = [getBoundaryFrame(index), getBoundaryFrame(index + 1)];
    const nearbyLevels = levels.slice(
      Math.max(region.start, start - PEAK_RADIUS_FRAMES),
      Math.min(region.end, end + PEAK_RADIUS_FRAMES),
    );
    const minLevel = MIN_RELATIVE_LEVEL * Math.max(...nearbyLevels);
    const features = [];
    for (let frame = start; frame < end; frame++) {
      if (levels[frame] >= minLevel) features.push(computeMfcc(samples, frame));
    }
    return { start, end, features };
  });
  return blocks.filter(({ features }) => features.length > 0);
}

function getCutCost(pauseFrames) {
  return pauseFrames > 0 ? CUT_COST_AT_PAUSE : CUT_COST;
}

function joinBlocks(blocks) {
  const features = blocks.flatMap((block) => block.features);
  return { start: blocks[0].start, end: blocks.at(-1).end, features };
}

/**
 * Cuts speech regions into windows of at most 2.5 s, at pauses and where the voice changes most.
 * Returns `{ start, end, features, weight, mean, vector }`: frame indexes, each frame's MFCCs, the
 * seconds of speech, and the MFCCs' mean before and after whitening.
 */
export function cutWindows(samples, regions) {
  const levels = computeLevels(samples, FRAME_LENGTH);
  const blocksByRegion = regions.map((region) => cutBlocks(samples, levels, region));
  const whitenVector = createWhitener(
    computeWithinCovariance(blocksByRegion.map((blocks) => joinBlocks(blocks).features)),
  );
  const addStatistics = (span) => {
    const mean = computeMean(span.features);
    const weight = span.features.length / FRAMES_PER_SEC;
    return { ...span, weight, mean, vector: whitenVector(mean) };
  };
  const groups = partitionSpans(blocksByRegion.flat().map(addStatistics), {
    maxFrames: MAX_WINDOW_FRAMES,
    maxPauseFrames: MAX_PAUSE_FRAMES,
    getCutCost,
  });
  return groups.map(joinBlocks).map(addStatistics);
}
