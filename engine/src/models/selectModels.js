import { AppError } from '@chalkline/domain/errors';

/** The speaker embedding that needs no pretrained model. */
export const MFCC_STATISTICS = { id: 'mfcc', job: 'speakerEmbedding' };

const JOBS = ['voiceActivity', 'speech', 'speakerEmbedding'];

function mapJobs(getValue) {
  return Object.fromEntries(JOBS.map((job) => [job, getValue(job)]));
}

export function getModelIds(models) {
  return mapJobs((job) => models[job].id);
}

/**
 * Chooses a model for each job. A recording keeps the models that it started with (`previousIds`)
 * while they are active and fit its language, because embeddings of two models are incomparable.
 */
export function selectModels(activeModels, language, previousIds = {}) {
  const candidates = [...activeModels, MFCC_STATISTICS].filter(
    (model) => !model.language || model.language === language,
  );
  const previous = mapJobs((job) => candidates.find(({ id }) => id === previousIds[job]));
  const best = mapJobs((job) => candidates.find((model) => model.job === job));
  const models = [previous, best].find((selection) => Object.values(selection).every(Boolean));
  if (!models) {
    throw new AppError('LANGUAGE_UNAVAILABLE', `No active model for language (${language})`, {
      language,
    });
  }
  return models;
}
