import { listAvailableLanguages } from './languages.js';

export async function getCapabilities({ settings, database, stores }) {
  return {
    languages: await listAvailableLanguages(settings, database),
    billing: { platforms: Object.keys(stores), products: settings.creditProducts },
  };
}
