import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { openContext } from '@chalkline/backend/core/context';
import { createTemporaryDirectory, removeDirectory } from '@chalkline/backend/core/localFiles';
import { loadSettings, SERVICE_VARIABLE_GROUPS } from '@chalkline/backend/core/settings';
import { installModels } from '@chalkline/engine/models/installModels';
import { createTestDatabase } from './database.js';
import { createProcessGroup } from './processes.js';
import { seedDraft, setCredit } from './seeds.js';
import { startSmtpServer } from './smtpServer.js';

// Runs the commands of ../testServer.js, and cleans up even when the test's process is killed.

const cleanupSteps = [];
let processes;
let context;
let environment;
let smtpServer;

async function startServices({ hasWorker, printsErrors, settings }) {
  processes = createProcessGroup({ printsErrors });
  const directory = await createTemporaryDirectory();
  cleanupSteps.push(() => removeDirectory(directory));
  const database = await createTestDatabase();
  cleanupSteps.push(database.dropDatabase);
  smtpServer = await startSmtpServer((mail) => process.send({ mail }));
  environment = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: 5,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Chalkline <minutes@chalkline.test>',
    HOST: '127.0.0.1',
    PORT: 0,
    LOG_LEVEL: 'info',
    STORAGE_DIRECTORY: path.join(directory, 'storage'),
    TMPDIR: directory,
    // A developer's .env must not lead tests to real services.
    ...Object.fromEntries(SERVICE_VARIABLE_GROUPS.flat().map((name) => [name, ''])),
    ALLOWED_EMAILS: '',
    // Other test files compete for the cores.
    WORKER_NICENESS: 0,
    // All of a test's phones share one address.
    GUEST_REQUESTS_PER_HOUR: 100_000,
    CODE_REQUESTS_PER_HOUR: 100_000,
    ...settings,
    INSTALL_RECOMMENDED_MODELS: false,
  };
  await installModels();
  const [url] = await Promise.all([
    processes.startProcess('api', environment),
    hasWorker && processes.startProcess('worker', environment),
  ]);
  context = await openContext(
    loadSettings({ ...process.env, ...environment, LOG_LEVEL: 'silent' }),
  );
  return { url, environment };
}

const commands = {
  startServices,
  waitForMail: (filter) => smtpServer.waitForMailIndex(filter),
  setSmtpReply: (address, responseCode) => smtpServer.setReply(address, responseCode),
  setCredit: (userId, minutes) => setCredit(context, userId, minutes),
  seedDraft: (seed) => seedDraft(context, seed),
  runQuery: async (text, values) => (await context.pool.query(text, values)).rows,
  startProcess: (name, settings) => processes.startProcess(name, { ...environment, ...settings }),
  stopProcess: (name, signal) => processes.stopProcess(name, signal),
  readLog: () => processes.readLog(),
};

process.on('message', async ({ callId, commandName, commandArguments }) => {
  const response = { callId };
  try {
    response.result = await commands[commandName](...commandArguments);
  } catch (error) {
    response.errorMessage = error.stack;
  }
  if (process.connected) process.send(response);
});

await new Promise((resolve) => {
  for (const eventName of ['disconnect', 'SIGTERM', 'SIGINT']) process.on(eventName, resolve);
});
await processes?.killAllProcesses();
for (const runCleanupStep of cleanupSteps) await runCleanupStep();
process.exit(0);
