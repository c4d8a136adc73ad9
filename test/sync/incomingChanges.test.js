import { expect } from 'vitest';
import { applyIncomingChanges } from '../../mobile/src/db/incomingChanges.js';
import { test } from './support/fixtures.js';

async function updateDecisionAndSync(client, decisionId, fields) {
  await client.updateRecord('decision', decisionId, fields);
  await client.syncNow();
}

test('edits to different fields merge', async ({ phone, tablet, meeting: { decisionId } }) => {
  await updateDecisionAndSync(tablet, decisionId, { order: 2 });
  await updateDecisionAndSync(phone, decisionId, { text: 'White' });
  expect(await phone.getRecord('decision', decisionId)).toMatchObject({ order: 2, text: 'White' });
});

test('text that a later edit overwrites is returned as a conflict', async ({
  phone,
  tablet,
  meeting: { decisionId },
}) => {
  await updateDecisionAndSync(tablet, decisionId, { text: 'Red' });
  await updateDecisionAndSync(phone, decisionId, { text: 'White' });
  expect(await phone.listRecords('conflict')).toMatchObject([
    { recordId: decisionId, text: 'Red' },
  ]);
});

test('text that arrived under an open input is returned as a conflict', async ({
  phone,
  tablet,
  meeting: { decisionId },
}) => {
  await updateDecisionAndSync(tablet, decisionId, { text: 'Red' });
  await phone.syncNow();
  await phone.updateRecord(
    'decision',
    decisionId,
    { text: 'Grey render!' },
    { text: 'Grey render' },
  );
  await phone.syncNow();
  expect(await phone.listRecords('conflict')).toMatchObject([{ text: 'Red' }]);
});

test('an incoming change does not change a field with a waiting edit', async ({
  network,
  phone,
  tablet,
  meeting: { decisionId },
}) => {
  await updateDecisionAndSync(tablet, decisionId, { order: 2, text: 'Red' });
  network.injectFault(/GET \/changes/, 'lateResponse');
  const sync = phone.syncNow();
  await network.waitForHeldResponse();
  await phone.updateRecord('decision', decisionId, { text: 'White' });
  await network.deliverLateMessages();
  await sync;
  expect(await phone.getRecord('decision', decisionId)).toMatchObject({ order: 2, text: 'White' });
});

test('a late page does not undo an edit that is pushed meanwhile', async ({
  network,
  phone,
  tablet,
  meeting: { decisionId },
}) => {
  await updateDecisionAndSync(tablet, decisionId, { order: 2 });
  network.injectFault(/GET \/changes/, 'lateResponse');
  const firstSync = phone.syncNow();
  await network.waitForHeldResponse();
  await phone.updateRecord('decision', decisionId, { text: 'White' });
  await Promise.all([firstSync, phone.syncNow(), network.deliverLateMessages()]);
  expect((await phone.getRecord('decision', decisionId)).text).toBe('White');
});

test('a repeated entry does not overwrite what another device wrote since', async ({
  network,
  phone,
  tablet,
  meeting: { decisionId },
}) => {
  network.injectFault(/PATCH/, 'lostResponse');
  await expect(updateDecisionAndSync(phone, decisionId, { text: 'White' })).rejects.toThrow();
  await updateDecisionAndSync(tablet, decisionId, { text: 'Red' });
  await phone.syncNow();
  expect((await phone.getRecord('decision', decisionId)).text).toBe('Red');
});

test('text typed without having seen a deletion restores the project', async ({
  phone,
  tablet,
  meeting,
}) => {
  await tablet.deleteRecord('project', meeting.projectId);
  await tablet.syncNow();
  await updateDecisionAndSync(phone, meeting.decisionId, { text: 'White' });
  await tablet.syncNow();
  expect((await tablet.getRecord('project', meeting.projectId)).deletedAt).toBeNull();
});

test('entities and fields of a newer server are ignored', async ({ phone, meeting }) => {
  const expected = { ...(await phone.getRecord('project', meeting.projectId)), name: 'School' };
  await phone.runMutation(applyIncomingChanges, [
    { entityName: 'invoice', record: { id: 'invoice-1' } },
    { entityName: 'project', record: { ...expected, budget: 5 } },
  ]);
  expect(await phone.getRecord('project', meeting.projectId)).toEqual(expected);
});

test('an edit is sent before a long pull has ended', async ({
  backend,
  network,
  phone,
  tablet,
  meeting: { minutesId, decisionId },
}) => {
  for (let index = 0; index < 9; index += 1) await tablet.createRecord('decision', { minutesId });
  await tablet.syncNow();
  network.injectFault(/^GET \/changes/, 'lateResponse');
  const heldResponse = network.waitForHeldResponse();
  const pull = phone.syncNow();
  await heldResponse;

  await phone.updateRecord('decision', decisionId, { text: 'White' });
  await network.deliverLateMessages();
  await pull;
  expect(backend.getRecord(decisionId).text).toBe('White');
});
