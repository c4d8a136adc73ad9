import os from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { installModels } from '@chalkline/engine/models/installModels';
import { createModelProgressBar } from '@chalkline/engine/models/progressBar';
import getPort from 'get-port';
import { MailDev } from 'maildev';
import qrcode from 'qrcode-terminal';
import { createDevEnvironment } from './environment.js';
import { listMissingPrerequisites } from './prerequisites.js';
import { createProcessGroup } from './processGroup.js';
import { SAMPLE_EMAIL } from './sample/project.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
const POLL_INTERVAL_MS = 250;

async function startInbox(inboxPort) {
  const smtpPort = await getPort();
  const inbox = new MailDev({
    smtp: smtpPort,
    ip: LOOPBACK_ADDRESS,
    web: Number(inboxPort),
    webIp: LOOPBACK_ADDRESS,
    silent: true,
  });
  await inbox.start();
  return `smtp://${LOOPBACK_ADDRESS}:${smtpPort}`;
}

async function waitUntilListening(url) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
}

function findLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? LOOPBACK_ADDRESS;
}

function printAddresses({ PORT, APP_PORT, INBOX_PORT }) {
  const phoneUrl = `exp://${findLanAddress()}:${APP_PORT}`;
  qrcode.generate(phoneUrl, { small: true });
  console.log(`Chalkline is running. Ctrl-C stops it.

  On a phone       Join this network, and scan the code with Expo Go: ${phoneUrl}
  Browser preview  http://localhost:${APP_PORT}
  Mail inbox       http://localhost:${INBOX_PORT}  (sign-in codes and sent minutes)
  API reference    http://localhost:${PORT}/docs
  Sample project   Sign in as ${SAMPLE_EMAIL}, with the code from the inbox
`);
}

const environment = createDevEnvironment(process.env);
const problems = await listMissingPrerequisites(environment);
if (problems.length > 0) {
  console.error(['Chalkline cannot start:', ...problems].join('\n- '));
  process.exit(1);
}

await installModels({ onProgress: createModelProgressBar() });
const { startProcess } = createProcessGroup({
  ...environment,
  SMTP_URL: await startInbox(environment.INBOX_PORT),
  EXPO_PUBLIC_API_PORT: environment.PORT,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
});
const expoCliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
startProcess('API', ['server.js']);
startProcess('worker', ['worker.js']);
startProcess('bundler', [expoCliPath, 'start', '--port', environment.APP_PORT]);

await waitUntilListening(`http://${LOOPBACK_ADDRESS}:${environment.PORT}/health`);
await waitUntilListening(`http://${LOOPBACK_ADDRESS}:${environment.APP_PORT}/status`);
printAddresses(environment);
startProcess('sample project script', ['sample/run.js'], { isTask: true });
