import { Readable } from 'node:stream';
import { readBatches } from '../audio/readBatches.js';
import { SAMPLE_RATE } from '../audio/samples.js';
import { computeWaveformLevels } from '../audio/waveform.js';
import { listMeetingKeys } from '../models/moonshine/searchInput.js';
import { getModelIds } from '../models/selectModels.js';
import { selectCheckpoints, sumDurationSec } from './checkpoints.js';

/**
 * Transcribes the audio that the request's checkpoints don't cover, several batches at a time.
 * Returns all checkpoints in playing order, and whether `maxDurationSec` left audio over.
 */
export async function transcribeParts(request, { models, inference, ffmpegPath, concurrency }) {
  const { parts, isComplete, maxDurationSec, onCheckpoint, onProgress, signal } = request;
  const modelIds = getModelIds(models);
  const checkpoints = selectCheckpoints(request.checkpoints, modelIds);
  const meetingKeys = listMeetingKeys(request.meeting);
  let hasRemainingAudio = false;

  async function* readPendingBatches() {
    let positionSec = sumDurationSec(checkpoints);
    let batchIndex = checkpoints.length;
    for (const [partIndex, { path }] of parts.entries()) {
      const startSample = checkpoints.findLast((saved) => saved.partIndex === partIndex)?.endSample;
      for await (const batch of readBatches(path, { startSample, isComplete, ffmpegPath })) {
        positionSec += batch.samples.length / SAMPLE_RATE;
        hasRemainingAudio = positionSec > maxDurationSec;
        if (hasRemainingAudio) return;
        yield { partIndex, batchIndex: batchIndex++, ...batch };
      }
    }
  }

  async function createCheckpoint({ partIndex, batchIndex, startSample, samples }) {
    return {
      models: modelIds,
      partIndex,
      startSample,
      endSample: startSample + samples.length,
      levels: computeWaveformLevels(samples),
      ...(await inference.callFunction('transcribeBatch', samples, {
        models,
        batchIndex,
        meetingKeys,
      })),
    };
  }

  const batches = Readable.from(readPendingBatches());
  try {
    for await (const checkpoint of batches.map(createCheckpoint, {
      concurrency: concurrency + 1,
    })) {
      signal?.throwIfAborted();
      await onCheckpoint(checkpoint);
      checkpoints.push(checkpoint);
      onProgress({ step: 'transcribing', processedSec: sumDurationSec(checkpoints) });
    }
  } finally {
    batches.destroy();
  }
  return { checkpoints: selectCheckpoints(checkpoints, modelIds), hasRemainingAudio };
}
