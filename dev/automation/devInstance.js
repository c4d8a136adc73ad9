import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import getPort from 'get-port';
import { createTestDatabase } from '../../test/support/testServer/database.js';
import { DATABASE_NAME_PREFIX, getDataDirectory } from '../environment.js';

const START_SCRIPT_PATH = path.join(import.meta.dirname, '..', 'start.js');
const STARTED_MESSAGE = 'Chalkline is running';

/** Runs `npm run dev` on free ports, with a database and storage that `remove` deletes again. */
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
      ...variables,
    },
  });
  const closeEvent = once(child, 'close');

  let output = '';
  const hasStarted = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        if (output.includes(STARTED_MESSAGE)) resolve(true);
      });
    }
    child.on('close', () => resolve(false));
  });

  async function waitForExitCode() {
    const [exitCode] = await closeEvent;
    return exitCode;
  }

  function interrupt() {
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
    interrupt,
    async waitUntilStarted() {
      if (!(await hasStarted)) throw new Error(`dev/start.js exited during startup:\n${output}`);
    },
    async remove() {
      await interrupt();
      await database.drop();
      await rm(getDataDirectory(instanceName), { recursive: true, force: true });
    },
  };
}
