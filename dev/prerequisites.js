import { createDatabaseIfMissing } from '@chalkline/backend/core/database';
import getPort from 'get-port';
import which from 'which';
import { findChromium } from './chromium.js';

// Each check returns a description of the problem with its remedy, or null.

async function checkDatabase({ DATABASE_URL }) {
  try {
    await createDatabaseIfMissing(DATABASE_URL);
    return null;
  } catch (error) {
    return (
      `PostgreSQL at ${new URL(DATABASE_URL).host} cannot be used (${error.message || error.code}). ` +
      'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT with a user who may create databases.'
    );
  }
}

function checkFfmpeg({ FFMPEG_PATH = 'ffmpeg' }) {
  if (which.sync(FFMPEG_PATH, { nothrow: true })) return null;
  return `ffmpeg (${FFMPEG_PATH}) was not found. Install it, or set FFMPEG_PATH.`;
}

function checkChromium() {
  return findChromium() ? null : 'Chromium was not found. Install it, or set CHROMIUM_PATH.';
}

async function checkPort(environment, variableName) {
  const port = Number(environment[variableName]);
  if ((await getPort({ port })) === port) return null;
  return `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`;
}

export async function listMissingPrerequisites(environment) {
  const problems = await Promise.all([
    checkDatabase(environment),
    checkFfmpeg(environment),
    checkChromium(),
    ...['PORT', 'APP_PORT', 'INBOX_PORT'].map((name) => checkPort(environment, name)),
  ]);
  return problems.filter(Boolean);
}
