import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { createTestDatabase } from '../../test/support/testServer/database.js';
import { DATABASE_NAME_PREFIX, getDataDirectory } from '../environment.js';

const START_SCRIPT_PATH = path.join(import.meta.dirname, '..', 'start.js');
// The first start installs the built-in models.
const OUTPUT_TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 100;

/** Runs `npm run dev` on free ports, with its own database and storage. */
export async function spawnDevInstance(variables = {}) {
  const database = await createTestDatabase();
  const instanceName = new URL(database.url).pathname.replace(`/${DATABASE_NAME_PREFIX}`, '');
  const ports = { PORT: await getPort(), APP_PORT: await getPort(), INBOX_PORT: await getPort() };
  const child = spawn(process.execPath, [START_SCRIPT_PATH], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      ...ports,
      NODE_ENV: 'development',
      HOST: '127.0.0.1',
      DATABASE_URL: database.url,
      DEV_INSTANCE: instanceName,
      INSTALL_RECOMMENDED_MODELS: 'false',
      // Otherwise Expo downloads its debugger.
      EXPO_UNSTABLE_HEADLESS: 'true',
      ...variables,
    },
  });
  const closeEvent = once(child, 'close');

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
    });
  }

  async function waitForOutput(text) {
    const deadlineMs = Date.now() + OUTPUT_TIMEOUT_MS;
    while (!output.includes(text)) {
      if (child.stderr.closed || Date.now() > deadlineMs) {
        throw new Error(`dev/start.js did not print text (${text}). Its output:\n${output}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async function waitForExitCode() {
    const [exitCode] = await closeEvent;
    return exitCode;
  }

  function interruptProcess() {
    child.kill('SIGINT');
    return waitForExitCode();
  }

  return {
    pid: child.pid,
    ports: Object.values(ports),
    previewUrl: `http://localhost:${ports.APP_PORT}`,
    inboxUrl: `http://127.0.0.1:${ports.INBOX_PORT}`,
    dataDirectory: getDataDirectory(instanceName),
    readOutput: () => output,
    waitForExitCode,
    interruptProcess,
    waitUntilStarted: () => waitForOutput('Chalkline is running'),
    waitForSample: () => waitForOutput('The sample project is ready'),
    async removeInstance() {
      await interruptProcess();
      await database.dropDatabase();
      await rm(getDataDirectory(instanceName), { recursive: true, force: true });
    },
  };
}
