import { deriveId } from '@chalkline/domain/ids';
import { expect } from 'vitest';
import { listEntries, listRefusedEntries } from '../../mobile/src/db/outbox.js';
import { test, waitUntil } from './support/fixtures.js';
import { buildProject, createMeeting } from './support/records.js';

test('keystrokes coalesce into one entry with the first previous value', async ({
  phone,
  meeting,
}) => {
  for (const text of ['W', 'Wh', 'White']) {
    await phone.updateRecord('decision', meeting.decisionId, { text });
  }
  expect(await phone.runQuery(listEntries)).toMatchObject([
    { fields: { text: 'White' }, previous: { text: 'Grey render' } },
  ]);
});

test('a keystroke after a lost response is not merged into the sent entry', async ({
  backend,
  network,
  phone,
  meeting: { decisionId },
}) => {
  await phone.updateRecord('decision', decisionId, { text: 'White' });
  network.injectFault(/PATCH/, 'lostResponse');
  await expect(phone.syncNow()).rejects.toMatchObject({ code: 'NETWORK_UNAVAILABLE' });
  await phone.updateRecord('decision', decisionId, { text: 'White render' });
  await phone.syncNow();
  expect(backend.getRecord(decisionId).text).toBe('White render');
});

test('an edit is sent without a call while the phone is online', async ({ backend, phone }) => {
  phone.setOnline(true);
  await phone.flushSync();
  const projectId = await phone.createRecord('project', buildProject());
  expect(await waitUntil(() => backend.getRecord(projectId))).toMatchObject(buildProject());
});

test('a reference to a later record is sent after that record', async ({ backend, phone }) => {
  const { minutesId, decisionId } = await createMeeting(phone);
  const agendaItemId = await phone.createRecord('agendaItem', { minutesId });
  await phone.updateRecord('decision', decisionId, { agendaItemId });
  await phone.syncNow();
  expect(backend.getRecord(decisionId).agendaItemId).toBe(agendaItemId);
});

test('an invalid value is rejected with the name of its field', async ({ phone, meeting }) => {
  await expect(
    phone.updateRecord('project', meeting.projectId, { name: '' }),
  ).rejects.toMatchObject({
    code: 'VALIDATION_FAILED',
    details: { fieldName: 'name' },
  });
});

test('a refused entry blocks only its own record', async ({ backend, phone, meeting }) => {
  backend.failRequests({ pattern: /PATCH \/decisions/, code: 'LIMIT_EXCEEDED' });
  await phone.updateRecord('decision', meeting.decisionId, { text: 'White' });
  await phone.deleteRecord('decision', meeting.decisionId);
  await phone.updateRecord('minutes', meeting.minutesId, { title: 'Week 11' });
  await phone.syncNow();
  expect(await phone.runQuery(listEntries)).toMatchObject([
    { entityName: 'decision', operation: 'update', errorCode: 'LIMIT_EXCEEDED' },
    { entityName: 'decision', operation: 'delete', errorCode: null },
  ]);
});

test('children wait for their refused parent, and follow its retry', async ({ backend, phone }) => {
  backend.failRequests({ pattern: /PUT \/projects/, code: 'LIMIT_EXCEEDED', count: 1 });
  const { decisionId } = await createMeeting(phone);
  await phone.syncNow();
  const [entry] = await phone.runQuery(listRefusedEntries);
  await (await phone.getContext()).sync.retryEntry(entry.id);
  await phone.syncNow();
  expect(backend.getRecord(decisionId).text).toBe('Grey render');
});

test('discarding a refused edit restores the earlier value', async ({
  backend,
  phone,
  meeting,
}) => {
  backend.failRequests({ pattern: /PATCH/, code: 'LIMIT_EXCEEDED' });
  await phone.updateRecord('decision', meeting.decisionId, { text: 'White' });
  await phone.syncNow();
  const [entry] = await phone.runQuery(listRefusedEntries);
  await (await phone.getContext()).sync.discardEntry(entry.id);
  expect((await phone.getRecord('decision', meeting.decisionId)).text).toBe('Grey render');
});

test.for(['UNAUTHENTICATED', 'RATE_LIMITED', 'INTERNAL_ERROR', 'SERVER_STORAGE_FULL'])(
  '%s leaves the entry queued for a retry',
  async (code, { backend, phone, meeting }) => {
    backend.failRequests({ pattern: /PATCH/, code });
    await phone.updateRecord('decision', meeting.decisionId, { text: 'White' });
    await expect(phone.syncNow()).rejects.toMatchObject({ code });
    expect(await phone.runQuery(listEntries)).toMatchObject([{ errorCode: null }]);
  },
);

test('an entry that crashes the server does not block other records', async ({
  backend,
  phone,
  meeting,
}) => {
  backend.failRequests({ pattern: /PATCH \/decisions/, code: 'INTERNAL_ERROR' });
  await phone.updateRecord('decision', meeting.decisionId, { text: 'White' });
  await phone.updateRecord('minutes', meeting.minutesId, { title: 'Week 11' });
  await expect(phone.syncNow()).rejects.toThrow();
  expect(backend.getRecord(meeting.minutesId).title).toBe('Week 11');
});

test('two devices that create one derived id get one record', async ({
  phone,
  tablet,
  meeting: { minutesId },
}) => {
  const id = deriveId(minutesId, 'agendaItem', 0);
  await phone.createRecord('agendaItem', { id, minutesId, heading: 'Roof' });
  await tablet.createRecord('agendaItem', { id, minutesId, body: 'Tiles are late.' });
  await phone.syncNow();
  await tablet.syncNow();
  expect(await tablet.listRecords('agendaItem')).toMatchObject([
    { heading: 'Roof', body: 'Tiles are late.' },
  ]);
});
