import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createTemporaryDirectory, removeDirectory } from '@chalkline/backend/core/localFiles';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runEntry } from '../../backend/test/support/commands.js';
import { waitUntil } from '../../backend/test/support/waitUntil.js';
import { createTestDatabase } from '../support/testServer/database.js';

const SCRIPT_NAMES = ['start', 'start', 'worker', 'worker'];
let database;
let environment;

beforeAll(async () => {
  database = await createTestDatabase();
  environment = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: 4,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    // No mail is sent, so this is never contacted.
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'minutes@chalkline.test',
    HOST: '127.0.0.1',
    PORT: 0,
    LOG_LEVEL: 'info',
    STORAGE_DIRECTORY: await createTemporaryDirectory(),
    INSTALL_RECOMMENDED_MODELS: false,
  };
});

afterAll(() =>
  Promise.all([database.dropDatabase(), removeDirectory(environment.STORAGE_DIRECTORY)]),
);

/** Runs an npm script until it has started or exited. `pid` is that of the started Node process. */
async function startScript(scriptName) {
  const child = spawn('npm', ['run', '--silent', '--no-update-notifier', scriptName], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const service = { child, log: '', exited: once(child, 'exit') };
  child.stdout.on('data', (text) => (service.log += text));
  const findPid = () => service.log.match(/"pid":(\d+).*"msg":"started"/)?.[1];
  await waitUntil(() => findPid() || child.exitCode !== null);
  return Object.assign(service, { pid: findPid() });
}

describe('two APIs and two workers that start at once on an empty database', () => {
  let services;

  beforeAll(async () => {
    services = await Promise.all(SCRIPT_NAMES.map(startScript));
  });

  afterAll(() => {
    for (const { pid, log } of services) {
      if (pid && !log.includes('"msg":"stopped"')) process.kill(pid, 'SIGKILL');
    }
  });

  test('all start', () => {
    expect(services.filter(({ pid }) => pid)).toHaveLength(SCRIPT_NAMES.length);
  });

  test.each([
    ['start', 'SIGTERM', 0],
    ['start', 'SIGINT', 1],
    ['worker', 'SIGTERM', 2],
    ['worker', 'SIGINT', 3],
  ])('npm run %s stops cleanly on %s', async (_scriptName, signal, serviceIndex) => {
    const service = services[serviceIndex];
    // A terminal sends Ctrl-C to npm and to its child. A process manager signals only npm.
    if (signal === 'SIGINT') process.kill(service.pid, signal);
    service.child.kill(signal);
    expect(await service.exited).toEqual([0, null]);
    await expect.poll(() => service.log, { timeout: 30_000 }).toContain('"msg":"stopped"');
  });
});

test.each(['server', 'worker'])('the %s refuses a secret made by `npm run dev`', async (name) => {
  const TOKEN_SECRET = `dev-${environment.TOKEN_SECRET}`;
  expect(await runEntry(name, [], { ...environment, TOKEN_SECRET })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('TOKEN_SECRET: is a development value'),
  });
});
