import { installModels } from '@chalkline/engine/models/installModels';
import { listUsedLanguages } from '../services/languages.js';
import { startPeriodicTask } from './periodicTask.js';

const CHECK_INTERVAL_MS = 30_000;
const RETRY_DELAY_MS = 6 * 60 * 60 * 1000;

/** Installs the recommended models in the background, for the languages that projects use. */
export function startModelInstaller(context) {
  const { settings, logger } = context;
  const attemptTimesMs = new Map();
  const isDue = (language) => Date.now() - (attemptTimesMs.get(language) ?? 0) > RETRY_DELAY_MS;

  return startPeriodicTask(context, {
    name: 'model installation',
    intervalMs: CHECK_INTERVAL_MS,
    async runTask() {
      const languages = (await listUsedLanguages(context)).filter(isDue);
      if (languages.length === 0) return;
      for (const language of languages) attemptTimesMs.set(language, Date.now());
      const { modelDirectory } = settings;
      const { failures } = await installModels({ modelDirectory, tier: 'recommended', languages });
      for (const { message } of failures) logger.warn(message);
    },
  });
}
