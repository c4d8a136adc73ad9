import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const DATABASE_NAME_PREFIX = 'chalkline_';

export function getDataDirectory(instanceName) {
  return path.join(import.meta.dirname, '..', '.data', instanceName);
}

function loadTokenSecret(dataDirectory) {
  const secretPath = path.join(dataDirectory, 'token-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(dataDirectory, { recursive: true });
    // Production refuses a secret with this prefix.
    writeFileSync(secretPath, `dev-${randomBytes(32).toString('hex')}`, { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

/** Only the server of DATABASE_URL is used, so that development never writes to a real database. */
function getDatabaseUrl(variables, databaseName) {
  const url = new URL(variables.DATABASE_URL || 'postgres://127.0.0.1:5432');
  url.username ||= variables.PGUSER || os.userInfo().username;
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns `variables` with the development defaults. Each DEV_INSTANCE has its own data. */
export function createDevEnvironment(variables) {
  const instanceName = variables.DEV_INSTANCE || 'dev';
  const dataDirectory = getDataDirectory(instanceName);
  return {
    // A phone reaches the API over the local network.
    HOST: '0.0.0.0',
    PORT: '3000',
    APP_PORT: '8081',
    INBOX_PORT: '1080',
    LOG_LEVEL: 'warn',
    ...variables,
    DATABASE_URL: getDatabaseUrl(variables, DATABASE_NAME_PREFIX + instanceName),
    STORAGE_DIRECTORY: path.join(dataDirectory, 'storage'),
    TOKEN_SECRET: loadTokenSecret(dataDirectory),
    MAIL_FROM: 'Chalkline <minutes@chalkline.test>',
  };
}
