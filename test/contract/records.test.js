import { randomUUID } from 'node:crypto';
import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { expect, test } from 'vitest';
import { openAccount } from './account.js';
import { describeEachBackend } from './backends.js';

function updateText({ sendMutation, decisionId }, text, options) {
  return sendMutation('update', 'decision', decisionId, {
    fields: { text },
    previous: { text: 'Grey render' },
    ...options,
  });
}

describeEachBackend((backend) => {
  test('a first pull lists parents before children', async () => {
    const { server } = await openAccount(backend);
    const { changes } = await server.getChanges();
    expect(changes.map(({ entityName }) => entityName)).toEqual([
      'company',
      'project',
      'minutes',
      'decision',
    ]);
  });

  test('a change holds the whole record', async () => {
    const [minutes] = await (await openAccount(backend)).fetchRecords('minutes');
    expect(minutes).toEqual(RECORD_SCHEMAS.minutes.record.parse(minutes));
  });

  test('a cursor yields only later changes', async () => {
    const account = await openAccount(backend);
    const { cursor } = await account.server.getChanges();
    await updateText(account, 'White');
    expect(await account.server.getChanges(cursor)).toMatchObject({
      changes: [{ entityName: 'decision', record: { text: 'White' } }],
      removals: [],
      hasMore: false,
    });
  });

  test('a repeated idempotency key has no effect', async () => {
    const account = await openAccount(backend);
    const idempotencyKey = randomUUID();
    await updateText(account, 'White', { idempotencyKey });
    await updateText(account, 'Red');
    await updateText(account, 'White', { idempotencyKey });
    expect(await account.fetchRecords('decision')).toMatchObject([{ text: 'Red' }]);
  });

  test('text that is overwritten unseen becomes a conflict', async () => {
    const account = await openAccount(backend);
    await updateText(account, 'White');
    await updateText(account, 'Red');
    const { projectId, minutesId, decisionId } = account;
    expect(await account.fetchRecords('conflict')).toMatchObject([
      { projectId, minutesId, recordId: decisionId, fieldName: 'text', text: 'White' },
    ]);
  });

  test('a create on an existing id sets only the fields that differ from their defaults', async () => {
    const { sendMutation, fetchRecords, minutesId, decisionId } = await openAccount(backend);
    await sendMutation('create', 'decision', decisionId, {
      fields: { minutesId, order: 3, text: '' },
    });
    expect(await fetchRecords('decision')).toMatchObject([{ order: 3, text: 'Grey render' }]);
  });

  test('a deletion tombstones only its record', async () => {
    const { server, sendMutation, projectId } = await openAccount(backend);
    await sendMutation('delete', 'project', projectId);
    const { changes } = await server.getChanges();
    expect(changes.filter(({ record }) => record.deletedAt)).toMatchObject([
      { entityName: 'project' },
    ]);
  });

  test('typed text restores the deleted parents', async () => {
    const account = await openAccount(backend);
    await account.sendMutation('delete', 'project', account.projectId);
    await updateText(account, 'White');
    expect(await account.fetchRecords('project')).toMatchObject([{ deletedAt: null }]);
  });

  test('an invalid field gets a 400', async () => {
    await expect(updateText(await openAccount(backend), 7)).rejects.toMatchObject({
      status: 400,
      code: 'VALIDATION_FAILED',
    });
  });

  test("another account's record gets a 404", async () => {
    const { decisionId } = await openAccount(backend);
    const { sendMutation } = await openAccount(backend);
    await expect(updateText({ sendMutation, decisionId }, 'White')).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a purge yields a removal for the project and for each descendant', async () => {
    const { server, projectId, minutesId, decisionId } = await openAccount(backend);
    const { cursor } = await server.getChanges();
    await backend.purgeProject(projectId);
    const { removals } = await server.getChanges(cursor);
    expect(removals.map(({ id }) => id)).toEqual([projectId, minutesId, decisionId]);
  });

  test('purged ids can be created again', async () => {
    const { client, fetchRecords, projectId, decisionId } = await openAccount(backend);
    await client.updateRecord('decision', decisionId, { text: 'White' });
    await backend.purgeProject(projectId);
    await client.syncNow();
    await client.syncNow();
    expect(await fetchRecords('decision')).toMatchObject([{ id: decisionId, text: 'White' }]);
  });
});
