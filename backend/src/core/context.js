import { createAppStore } from './appStore.js';
import { connectDatabase } from './database.js';
import { createDirectoryStorage } from './directoryStorage.js';
import { createLogger } from './logger.js';
import { createMailer } from './mailer.js';
import { migrateDatabase } from './migrations.js';
import { createPlayStore } from './playStore.js';
import { createSingleFlight } from './singleFlight.js';
import { createTokenSigner } from './tokens.js';

async function createStorage(settings) {
  if (!settings.s3Bucket) return createDirectoryStorage(settings.storageDirectory);
  // The S3 client is slow to load, and most servers never use it.
  const { createS3Storage } = await import('./s3Storage.js');
  return createS3Storage(settings);
}

async function createStores(settings) {
  const stores = {};
  if (settings.appStoreKeyFile) stores.ios = await createAppStore(settings);
  if (settings.playStoreKeyFile) stores.android = await createPlayStore(settings);
  return stores;
}

/** Uses a pool without a query timeout, since a migration and its lock can take any time. */
async function runMigrations(settings, logger) {
  const { pool, database } = connectDatabase({ ...settings, databaseTimeoutSec: null }, logger);
  try {
    await migrateDatabase({ pool, database, logger });
  } finally {
    await pool.end();
  }
}

/** Opens the dependencies that are passed to services, and migrates the database. */
export async function openContext(settings) {
  const logger = createLogger(settings);
  await runMigrations(settings, logger);
  const { pool, database } = connectDatabase(settings, logger);
  return {
    settings,
    logger,
    pool,
    database,
    storage: await createStorage(settings),
    stores: await createStores(settings),
    tokens: await createTokenSigner(settings.tokenSecret),
    mailer: createMailer(settings),
    runSingleFlight: createSingleFlight(),
    close: () => pool.end(),
  };
}
