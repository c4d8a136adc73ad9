import { randomBytes } from 'node:crypto';
import os from 'node:os';
import { createDatabaseIfMissing, runMaintenanceStatement } from '@chalkline/backend/core/database';

// Debian's and Docker's superuser is postgres. Homebrew's is the user who installed it.
const LOCAL_SERVER_URLS = ['postgres:postgres', os.userInfo().username].map(
  (credentials) => `postgres://${credentials}@127.0.0.1:5432`,
);

/** Creates a database with a random name, on the server at DATABASE_URL or the local one. */
export async function createTestDatabase() {
  const databaseName = `chalkline_test_${randomBytes(8).toString('hex')}`;
  const serverUrls = process.env.DATABASE_URL ? [process.env.DATABASE_URL] : LOCAL_SERVER_URLS;
  const errors = [];
  for (const serverUrl of serverUrls) {
    const { href: url } = Object.assign(new URL(serverUrl), { pathname: databaseName });
    try {
      await createDatabaseIfMissing(url);
      const dropDatabase = () =>
        runMaintenanceStatement(url, (name) => `drop database ${name} (force)`);
      return { url, dropDatabase };
    } catch (error) {
      errors.push(error);
    }
  }
  throw new Error(
    `Cannot create a test database (${errors[0].message}). Start PostgreSQL, or set DATABASE_URL.`,
  );
}
