import { listActiveLanguages } from '@chalkline/engine/models/activeModels';
import {
  listProjectLanguages,
  listWorkerLanguages,
  reportWorkerLanguages,
} from '../repositories/languages.js';

// Long enough that recordings are still queued while all workers restart.
const REPORT_TTL_SEC = 60 * 60;

function listLocalLanguages({ modelDirectory }) {
  return listActiveLanguages({ modelDirectory });
}

/** Lists the languages that have an active model, on this machine or on that of a worker. */
export async function listAvailableLanguages(settings, database) {
  const workerLanguages = await listWorkerLanguages(database, REPORT_TTL_SEC);
  return [...new Set([...(await listLocalLanguages(settings)), ...workerLanguages])];
}

/** Stores and returns the languages of this worker's models, which API processes read. */
export async function reportLocalLanguages({ settings, database }) {
  const languages = await listLocalLanguages(settings);
  await reportWorkerLanguages(database, languages);
  return languages;
}

export function listUsedLanguages({ database }) {
  return listProjectLanguages(database);
}
