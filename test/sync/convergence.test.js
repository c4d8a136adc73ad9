import { randomUUID } from 'node:crypto';
import { ENTITIES } from '@chalkline/domain/entities';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listEntries, listRefusedEntries } from '../../mobile/src/db/outbox.js';
import { describeEachBackend } from '../contract/backends.js';
import { cloneDevice, startClient } from './support/client.js';
import { createEmail } from '../support/createEmail.js';
import { FAULT_NAMES, interceptFetch } from './support/network.js';
import { createEditor, EDIT_KINDS, listAllRecords } from './support/randomEdits.js';
import { PDF_BYTES } from './support/records.js';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUNS ?? 60);
const REAL_SERVER_RUN_FRACTION = 1 / 3;
const TIMEOUT_PER_RUN_MS = 10_000;
// Each follows from what the other device did first: record, send, or erase the transcript.
const EXPECTED_REFUSALS = [
  'create recording: LIMIT_EXCEEDED',
  'delete minutes: MINUTES_HAVE_VERSIONS',
  'update transcriptSegment: NOT_FOUND',
];

function buildStepsArbitrary(editKinds) {
  const deviceIndex = fc.nat(1);
  const edit = fc.record({
    deviceIndex,
    kind: fc.constantFrom(...editKinds),
    recordChoice: fc.nat(3),
    fieldChoice: fc.nat(31),
    valueChoice: fc.nat(20),
  });
  const faultNames = fc.array(fc.constantFrom(null, null, ...FAULT_NAMES), { maxLength: 4 });
  const step = fc.oneof(
    { weight: 12, arbitrary: edit },
    { weight: 5, arbitrary: fc.record({ deviceIndex, faultNames }) },
    { weight: 2, arbitrary: fc.record({ deviceIndex, isRestart: fc.boolean() }) },
  );
  return fc.array(step, { maxLength: 120, size: 'max' });
}

// Each run edits only some entities, so that the two devices meet on the same records.
const stepsArbitrary = fc
  .subarray([...new Set(EDIT_KINDS.map(({ entityName }) => entityName))], { minLength: 1 })
  .chain((names) =>
    buildStepsArbitrary(EDIT_KINDS.filter(({ entityName }) => names.includes(entityName))),
  );

/** Gives the phone's account one record of each entity that a device or the engine creates. */
async function seedAccount(backend, phone, appliedKinds) {
  await phone.signIn(backend, createEmail());
  const pdfKey = randomUUID();
  await (await phone.getContext()).server.uploadPdf(pdfKey, PDF_BYTES);
  const editor = createEditor({ pdfKey, appliedKinds });
  for (const kind of EDIT_KINDS.filter(({ operation }) => ['create', 'send'].includes(operation))) {
    await editor.applyEdit(phone, { ...kind, recordChoice: 0, valueChoice: 0 });
  }
  await editor.applyEdit(phone, { entityName: 'minutes', operation: 'create', valueChoice: 0 });
  await phone.syncNow();
  await backend.finishProcessing((await phone.listRecords('minutes'))[0].id);
  await phone.syncNow();
  return editor;
}

async function runSteps(steps, { clients, editor, network }) {
  // A sync whose response is held stays here, while later steps edit and sync around it.
  const runningSyncs = new Map();

  async function deliverLateMessages() {
    network.injectFaults([]);
    await network.deliverLateMessages();
    await Promise.all(runningSyncs.values());
  }

  async function startSync(client, faultNames) {
    if (runningSyncs.has(client)) await deliverLateMessages();
    network.injectFaults(faultNames);
    const sync = client
      .syncNow()
      .catch((error) => expect(error).toMatchObject({ code: 'NETWORK_UNAVAILABLE' }))
      .finally(() => runningSyncs.delete(client));
    runningSyncs.set(client, sync);
    await Promise.race([sync, network.waitForHeldResponse()]);
  }

  for (const { deviceIndex, kind, faultNames, isRestart, ...choices } of steps) {
    const client = clients[deviceIndex];
    if (kind) await editor.applyEdit(client, { ...kind, ...choices });
    else if (faultNames) await startSync(client, faultNames);
    else if (isRestart) await client.restartSession();
    else await deliverLateMessages();
  }
  await deliverLateMessages();
}

async function drainOutbox(client) {
  await client.syncNow();
  for (const { id, operation, entityName, errorCode } of await client.runQuery(
    listRefusedEntries,
  )) {
    expect(EXPECTED_REFUSALS).toContain(`${operation} ${entityName}: ${errorCode}`);
    await (await client.getContext()).sync.discardEntry(id);
  }
  if ((await client.runQuery(listEntries)).length > 0) await drainOutbox(client);
}

async function pullAllRecords(client) {
  await client.syncNow();
  const recordsByKey = {};
  for (const entityName of Object.keys(ENTITIES)) {
    for (const record of await listAllRecords(client, entityName)) {
      recordsByKey[`${entityName} ${record.id}`] = record;
    }
  }
  return recordsByKey;
}

async function listLostTexts(client, { expectedTexts }) {
  const storedValues = new Set(Object.values(await pullAllRecords(client)).flatMap(Object.values));
  // Deleting the audio erases the transcript permanently, with its corrections.
  const isTranscriptErased = (await listAllRecords(client, 'transcriptSegment')).length === 0;
  return [...expectedTexts]
    .filter(([, entityName]) => !(isTranscriptErased && entityName === 'transcriptSegment'))
    .filter(([text]) => !storedValues.has(text));
}

async function checkConvergence(backend, steps, appliedKinds) {
  const network = interceptFetch(backend.url);
  const phone = await startClient(backend.url);
  const editor = await seedAccount(backend, phone, appliedKinds);
  const tablet = await startClient(backend.url, { device: cloneDevice(phone.device) });
  const newDevice = await startClient(backend.url, { device: cloneDevice(phone.device) });
  try {
    await tablet.syncNow();
    await runSteps(steps, { clients: [phone, tablet], editor, network });
    await drainOutbox(phone);
    await drainOutbox(tablet);
    const expected = await pullAllRecords(newDevice);
    expect(await pullAllRecords(phone)).toEqual(expected);
    expect(await pullAllRecords(tablet)).toEqual(expected);
    expect(await listLostTexts(phone, editor)).toEqual([]);
  } finally {
    await Promise.all([phone, tablet, newDevice].map((client) => client.dispose()));
    network.restoreFetch();
  }
}

describeEachBackend((backend) => {
  test(
    'two devices with random edits and a faulty network end the same and lose no typed text',
    { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
    async () => {
      const appliedKinds = new Set();
      const numRuns = Math.ceil(RUN_COUNT * (backend.isReal ? REAL_SERVER_RUN_FRACTION : 1));
      const property = fc.asyncProperty(stepsArbitrary, (steps) =>
        checkConvergence(backend, steps, appliedKinds),
      );
      await fc.assert(property, { seed: SEED, numRuns, unbiased: true, endOnFailure: true });
      const allKinds = EDIT_KINDS.map(({ operation, entityName }) => `${operation} ${entityName}`);
      expect(appliedKinds).toEqual(new Set(allKinds));
    },
  );
});
