import { AppError } from '@chalkline/domain/errors';
import { createNoAudioError } from '../audio/ffmpeg.js';
import { createWaveform } from '../audio/waveform.js';
import { assignSpeakers } from '../diarization/assignSpeakers.js';
import { listActiveModels } from '../models/activeModels.js';
import { getModelIds, selectModels } from '../models/selectModels.js';
import { collectTurns, sumDurationSec } from './checkpoints.js';
import { correctTerms } from './correctTerms.js';
import { joinSentences } from './joinSentences.js';
import { isTranscriptReliable } from './reliability.js';
import { transcribeParts } from './transcribeParts.js';

function applyDefaults(request) {
  return {
    ...request,
    isComplete: request.isComplete ?? true,
    maxDurationSec: request.maxDurationSec ?? Infinity,
    checkpoints: request.checkpoints ?? [],
    onCheckpoint: request.onCheckpoint ?? (() => {}),
    onProgress: request.onProgress ?? (() => {}),
  };
}

/** Returns `{ transcript, isReliable, durationSec, models, waveform }`, or null if audio remains. */
export async function transcribeAudio(partialRequest, runtime) {
  const request = applyDefaults(partialRequest);
  request.signal?.throwIfAborted();
  const models = selectModels(
    await listActiveModels(runtime),
    request.meeting.language,
    request.checkpoints.at(-1)?.models,
  );

  const { checkpoints, hasRemainingAudio } = await transcribeParts(request, { ...runtime, models });
  if (hasRemainingAudio || !request.isComplete) return null;
  if (checkpoints.length === 0) throw await createNoAudioError(request.parts);

  const durationSec = sumDurationSec(checkpoints);
  const turns = collectTurns(checkpoints);
  if (!turns.some(({ segments }) => segments.some(({ text }) => text))) {
    throw new AppError('NO_SPEECH', `No speech was recognized in durationSec (${durationSec})`);
  }

  request.onProgress({ step: 'diarizing', processedSec: durationSec });
  const segments = joinSentences(assignSpeakers(turns));
  return {
    transcript: await correctTerms(segments, request.meeting),
    isReliable: isTranscriptReliable(checkpoints.flatMap(({ comparisons = [] }) => comparisons)),
    durationSec,
    models: getModelIds(models),
    waveform: createWaveform(checkpoints.flatMap(({ levels }) => levels)),
  };
}
