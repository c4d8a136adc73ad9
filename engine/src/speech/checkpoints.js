import { SAMPLE_RATE } from '../audio/samples.js';

// A checkpoint is one transcribed batch:
// { models, partIndex, startSample, endSample, levels, turns, comparisons }.
// A turn is { voice, segments: [{ startSec, endSec, text }] }, with times within the batch.
// `comparisons` holds the results of compareDecodings for a sample of the segments.

/**
 * Returns the checkpoints made with `modelIds` that follow on from the start of their part, in
 * playing order. A batch that two workers both saved counts once.
 */
export function selectCheckpoints(checkpoints, modelIds) {
  const endSampleByPart = new Map();
  const selected = [];
  for (const checkpoint of checkpoints) {
    const { models, partIndex, startSample, endSample } = checkpoint;
    const hasSameModels = Object.entries(modelIds).every(([job, id]) => models[job] === id);
    if (hasSameModels && startSample === (endSampleByPart.get(partIndex) ?? 0)) {
      endSampleByPart.set(partIndex, endSample);
      selected.push(checkpoint);
    }
  }
  return selected.sort((first, second) => first.partIndex - second.partIndex);
}

export function sumDurationSec(checkpoints) {
  const lengths = checkpoints.map(({ startSample, endSample }) => endSample - startSample);
  return lengths.reduce((sum, length) => sum + length, 0) / SAMPLE_RATE;
}

/** Returns all turns, with times counted from the start of the recording. */
export function collectTurns(checkpoints) {
  let offsetSec = 0;
  const shiftTime = (timeSec) => Math.round((offsetSec + timeSec) * 100) / 100;
  const shiftSegment = ({ startSec, endSec, text }) => ({
    startSec: shiftTime(startSec),
    endSec: shiftTime(endSec),
    text,
  });
  const turns = [];
  for (const checkpoint of checkpoints) {
    for (const { voice, segments } of checkpoint.turns) {
      turns.push({ voice, segments: segments.map(shiftSegment) });
    }
    offsetSec += sumDurationSec([checkpoint]);
  }
  return turns;
}
