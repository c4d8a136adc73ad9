import os from 'node:os';
import { createInferenceClient } from './inference/client.js';
import { demoteToSuggestions } from './speech/reliability.js';
import { transcribeAudio } from './speech/transcribeAudio.js';

async function loadDrafting(language) {
  const { draftMinutes, preloadDrafting } = await import('./minutes/draftMinutes.js');
  await preloadDrafting(language);
  return draftMinutes;
}

async function processAudio(request, runtime) {
  const { meeting, onProgress } = request;
  const [transcription, draftMinutes] = await Promise.all([
    transcribeAudio(request, runtime),
    loadDrafting(meeting.language),
  ]);
  if (!transcription) return null;

  onProgress?.({ step: 'drafting', processedSec: transcription.durationSec });
  const draft = await draftMinutes({ transcript: transcription.transcript, meeting });
  return { ...(transcription.isReliable ? draft : demoteToSuggestions(draft)), ...transcription };
}

/** Starts the engine, whose models stay loaded until `close()`. docs/speech.md has the request. */
export async function createEngine(options = {}) {
  const { modelDirectory, ffmpegPath, concurrency = os.availableParallelism() } = options;
  const inference = createInferenceClient({ concurrency });
  const runtime = { modelDirectory, ffmpegPath, concurrency, inference };
  return {
    processAudio: (request) => processAudio(request, runtime),
    transcribeAudio: (request) => transcribeAudio(request, runtime),
    close: () => inference.close(),
  };
}
