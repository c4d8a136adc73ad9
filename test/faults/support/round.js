import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { TRIAL_MINUTES } from '@chalkline/domain/limits';
import { createEmail } from '../../support/createEmail.js';
import { buildProject } from '../../sync/support/records.js';
import { startHttpProxy } from './httpProxy.js';
import { startPhone } from './phone.js';
import { createRandom } from './random.js';
import { createScenario } from './scenario.js';

const NETWORK_FAULT_PERCENTAGE = 20;
const MAX_STEPS_PER_STAGE = 5;
const MAX_STEP_DELAY_MS = 150;
const MAX_KILL_DELAY_MS = 30;
const MAX_WRITES_BEFORE_FULL = 3;
const MAX_FAILED_WRITES = 5;
const MAX_CLOCK_OFFSET_MS = 400 * 24 * 60 * 60 * 1000;
const SETTLE_TIMEOUT_MS = 300_000;
const SETTLE_POLL_INTERVAL_MS = 1000;

/** Creates a project on the phone and the server, and returns its id. */
export async function createSyncedProject(phone) {
  const record = { id: randomUUID(), ...buildProject() };
  await phone.runCommand('saveRecord', { entityName: 'project', record });
  await phone.runCommand('flushSync');
  return record.id;
}

/** Starts one phone with a project and a sign-in code. `seed` decides its steps and its faults. */
export async function startRound(server, seed) {
  const random = createRandom(seed);
  const proxy = await startHttpProxy(server.url, createRandom(`${seed}:network`));
  const phone = await startPhone(proxy.url);
  const projectId = await createSyncedProject(phone);

  const hasCredit = random.drawBoolean(85);
  if (!hasCredit) {
    const [project] = await server.runQuery('select * from projects where id = $1', [projectId]);
    await server.setCredit(project.ownerId, 0);
  }
  const email = createEmail();
  await phone.runCommand('requestCode', email);
  const { code } = await server.waitForMail({ to: email });
  const scenario = await createScenario({ projectId, credentials: { email, code } }, random);

  proxy.setFaultPercentage(NETWORK_FAULT_PERCENTAGE);
  const initialBalance = hasCredit ? TRIAL_MINUTES : 0;
  return { seed, random, server, proxy, phone, scenario, email, hasCredit, initialBalance };
}

/** Runs a command, and sometimes kills the app during it or just after it. */
async function runStep({ phone, random }, { commandName, argument }) {
  if (random.drawBoolean(8)) {
    await phone.setClock(random.drawInteger(2 * MAX_CLOCK_OFFSET_MS) - MAX_CLOCK_OFFSET_MS);
  }
  if (random.drawBoolean(8)) {
    await phone.runCommand('fillDisk', {
      allowedWriteCount: random.drawInteger(MAX_WRITES_BEFORE_FULL),
      failedWriteCount: 1 + random.drawInteger(MAX_FAILED_WRITES),
    });
  }
  const killDelayMs = random.drawBoolean(6) ? random.drawInteger(MAX_KILL_DELAY_MS) : null;
  await Promise.all([
    phone.runCommand(commandName, argument),
    killDelayMs !== null && sleep(killDelayMs).then(() => phone.killAndRelaunchApp()),
  ]);
  await sleep(random.drawInteger(MAX_STEP_DELAY_MS));
}

/** Runs the next few steps of the round, or with `isLastStage` all that are left. */
export async function runStage(round, { isLastStage }) {
  const stepCount = isLastStage ? Infinity : 1 + round.random.drawInteger(MAX_STEPS_PER_STAGE);
  const steps = [...round.scenario.steps.splice(0, stepCount), { commandName: 'flushSync' }];
  for (const step of steps) await runStep(round, step);
}

function isSettled({ unsentCounts, entries, uploads, minutes, versions, deliveries }) {
  return (
    Object.values(unsentCounts).every((count) => count === 0) &&
    entries.length === 0 &&
    uploads.every(({ status }) => status !== 'ready') &&
    minutes.every(({ status, statusReason }) => status === 'ready' || statusReason) &&
    deliveries.length >= versions.length &&
    deliveries.every(({ state }) => state !== 'waiting')
  );
}

/** Syncs, as opening the app does, until nothing is left to send or to wait for. */
export async function waitUntilSettled(phone) {
  const signal = AbortSignal.timeout(SETTLE_TIMEOUT_MS);
  let isProcessing = false;
  for (;;) {
    // While minutes are processed, the app polls by itself.
    if (!isProcessing) await phone.runCommand('flushSync');
    const status = await phone.runCommand('getStatus');
    isProcessing = status.minutes.some((minutes) => minutes.status === 'processing');
    if (isSettled(status)) return;
    const hasRefusal = [...status.entries, ...status.uploads].some(({ errorCode }) => errorCode);
    if (hasRefusal || signal.aborted)
      throw new Error(`sync was rejected or timed out, with status ${JSON.stringify(status)}`);
    await sleep(SETTLE_POLL_INTERVAL_MS);
  }
}
