import { createEngine } from '@chalkline/engine';
import { installModels } from '@chalkline/engine/models/installModels';
import { openContext } from './core/context.js';
import { removeFile } from './services/files.js';
import { preparePlayback } from './services/playback.js';
import { purgeExpiredData } from './services/purge.js';
import { removeAudio } from './services/recordings.js';
import { createAudioCache } from './workers/audioCache.js';
import { createDeliverySender } from './workers/deliveries.js';
import { startModelInstaller } from './workers/models.js';
import { startQueueRunner } from './workers/queueRunner.js';
import { startScheduler } from './workers/scheduler.js';
import { transcribeRecording } from './workers/transcriptions.js';

const BACKGROUND_CONCURRENCY = 3;

/** Migrates the database and runs jobs. After `stop`, other workers resume from the checkpoints. */
export async function startWorker({ settings }) {
  const { modelDirectory, ffmpegPath, engineConcurrency } = settings;
  const { failures } = await installModels({ modelDirectory, tier: 'builtIn' });
  const context = await openContext(settings);
  for (const { message } of failures) context.logger.warn(message);
  const engine = await createEngine({ modelDirectory, ffmpegPath, concurrency: engineConcurrency });
  const audioCache = createAudioCache(context.storage);
  const sendDelivery = createDeliverySender(context);

  // One recording uses all cores. Other jobs have their own runner, so mail never waits for audio.
  const transcriptionRunner = await startQueueRunner(context, {
    concurrency: 1,
    taskList: {
      transcribeRecording: ({ recordingId }, { abortSignal }) =>
        transcribeRecording({ ...context, engine, audioCache }, recordingId, abortSignal),
    },
  });
  const backgroundRunner = await startQueueRunner(context, {
    concurrency: BACKGROUND_CONCURRENCY,
    taskList: {
      sendDelivery: ({ deliveryId }) => sendDelivery(deliveryId),
      preparePlayback: ({ recordingId }, { abortSignal }) =>
        preparePlayback(context, recordingId, abortSignal),
      removeAudio: ({ recordingId }) => removeAudio(context, recordingId),
      removeFile: ({ key }) => removeFile(context, key),
      purgeExpiredData: () => purgeExpiredData(context),
    },
  });
  const scheduler = startScheduler(context, audioCache);
  const modelInstaller = settings.installRecommendedModels ? startModelInstaller(context) : null;

  async function stop() {
    // A download can take minutes and is safe to interrupt, so it is not awaited.
    modelInstaller?.stopTask();
    await Promise.all([
      scheduler.stopTask(),
      transcriptionRunner.stopRunner(),
      backgroundRunner.stopRunner(),
    ]);
    await Promise.all([engine.close(), audioCache.evictAllEntries(), context.close()]);
  }
  return { context, stop };
}
