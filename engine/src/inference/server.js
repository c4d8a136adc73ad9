import { createBirpc } from 'birpc';
import { Piscina } from 'piscina';
import { testModel } from '../models/testModel.js';
import { recognizeBatch } from '../speech/recognizeBatch.js';
import { decodeSpeech, loadRecognizer } from '../speech/recognizer.js';

const concurrency = Number(process.argv[2]);

// Voice activity and speaker embeddings have only blocking calls, so they run on worker threads.
const segmentationPool = new Piscina({
  filename: new URL('../diarization/cutTurns.js', import.meta.url).href,
  name: 'cutTurns',
  minThreads: 1,
  maxThreads: concurrency,
  idleTimeout: Infinity,
  // Waiting on atomics would block the event loop that frees the native streams.
  atomics: 'disabled',
});

async function transcribeBatch(samples, { models, batchIndex, meetingKeys }) {
  const [turns] = await Promise.all([
    segmentationPool.run({ samples, models }),
    loadRecognizer(models.speech),
  ]);
  const decodeClip = (clip) => decodeSpeech(clip, models.speech, meetingKeys);
  return recognizeBatch({ samples, turns, batchIndex }, decodeClip);
}

createBirpc(
  { testModel, transcribeBatch },
  {
    post: (message) => process.send(message),
    on: (listener) => process.on('message', listener),
  },
);

// The parent decides when to stop, so that a signal to the process group fails no running job.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});
// process.exit() would wait for the native calls that are still running.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
