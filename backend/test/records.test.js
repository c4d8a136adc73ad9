import { randomUUID } from 'node:crypto';
import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { beforeEach, describe, expect, test } from 'vitest';
import { createGuest, createMinutes } from './support/apiClient.js';
import { uploadPicture } from './support/files.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer({ hasWorker: false });
let guest;
let projectId;
let minutesId;
let decisionId;

beforeEach(async () => {
  guest = await createGuest(server);
  ({ projectId, minutesId } = await createMinutes(guest));
  decisionId = await guest.createRecord('decision', { minutesId, text: 'Original' });
});

describe('edits', () => {
  test('values survive a round trip unchanged', async () => {
    const fields = {
      projectId,
      number: 'A-17 Façade',
      title: "'; drop table minutes; -- 🏗",
      order: 1.5,
      dueDate: '2026-03-29',
      doneAt: '2026-03-29T01:30:00.123Z',
      segmentIds: [randomUUID()],
    };
    const id = await guest.createRecord('openItem', fields);
    expect(await guest.findRecord('openItem', id)).toMatchObject(fields);
  });

  test('edits to different fields merge', async () => {
    await guest.patchRecord('minutes', minutesId, { title: 'Week 1' }, { title: '' });
    await guest.patchRecord('minutes', minutesId, { place: 'Hut' }, { place: null });
    expect(await guest.getMinutes(minutesId)).toMatchObject({ title: 'Week 1', place: 'Hut' });
  });

  test('text that a concurrent edit overwrites becomes a conflict', async () => {
    await guest.patchRecord('decision', decisionId, { text: 'First' }, { text: 'Original' });
    await guest.patchRecord('decision', decisionId, { text: 'Second' }, { text: 'Original' });
    expect(await guest.listRecords('conflict')).toMatchObject([
      { projectId, minutesId, recordId: decisionId, fieldName: 'text', text: 'First' },
    ]);
  });

  test('a late repeat of an idempotency key has no effect', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    const sendFirstEdit = () =>
      guest.sendRequest(
        'PATCH',
        `/decisions/${decisionId}`,
        { fields: { text: 'First' } },
        headers,
      );
    await sendFirstEdit();
    await guest.patchRecord('decision', decisionId, { text: 'Second' }, { text: 'First' });
    await sendFirstEdit();
    expect((await guest.findRecord('decision', decisionId)).text).toBe('Second');
  });

  test('a refused request does not consume its idempotency key', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    const [id, lateMinutesId] = [randomUUID(), randomUUID()];
    const sendCreate = () =>
      guest.sendRequest(
        'PUT',
        `/decisions/${id}`,
        { fields: { minutesId: lateMinutesId } },
        headers,
      );
    await sendCreate();
    await guest.createRecord('minutes', { id: lateMinutesId, projectId });
    await sendCreate();
    expect(await guest.findRecord('decision', id)).toBeDefined();
  });

  test('a second create of one id keeps the fields that it leaves at their default', async () => {
    await guest.putRecord('decision', decisionId, { minutesId, order: 3 });
    expect(await guest.findRecord('decision', decisionId)).toMatchObject({
      text: 'Original',
      order: 3,
    });
  });

  test.each([
    ['a server field', { status: 'failed' }],
    ['text past its limit', { title: 'x'.repeat(2001) }],
    ['a year that PostgreSQL cannot store', { heldAt: '0000-01-01T00:00:00.000Z' }],
  ])('%s is refused', async (_description, fields) => {
    expect((await guest.patchRecord('minutes', minutesId, fields)).errorCode).toBe(
      'VALIDATION_FAILED',
    );
  });

  test('a body past its limit is refused', async () => {
    const response = await guest.patchRecord('minutes', minutesId, {
      title: 'x'.repeat(3_000_000),
    });
    expect(response.errorCode).toBe('PAYLOAD_TOO_LARGE');
  });
});

describe('tombstones', () => {
  test('a deleted record can be restored', async () => {
    await guest.deleteRecord('project', projectId);
    expect(await guest.listRecords('project')).toHaveLength(0);
    await guest.restoreRecord('project', projectId);
    expect(await guest.listRecords('project')).toHaveLength(1);
  });

  test('typed text restores the parents of its record', async () => {
    await guest.deleteRecord('project', projectId);
    await guest.patchRecord(
      'decision',
      decisionId,
      { text: 'Typed offline' },
      { text: 'Original' },
    );
    expect(await guest.listRecords('project')).toHaveLength(1);
  });

  test('an edit without text restores nothing', async () => {
    await guest.deleteRecord('decision', decisionId);
    await guest.patchRecord('decision', decisionId, { order: 2 });
    expect(await guest.listRecords('decision')).toEqual([]);
  });

  test('a new open item restores the minutes that it references', async () => {
    await guest.deleteRecord('minutes', minutesId);
    await guest.createRecord('openItem', { projectId, minutesId });
    expect(await guest.listRecords('minutes')).toHaveLength(1);
  });
});

describe('another user', () => {
  test.each([
    ['read', (otherGuest) => otherGuest.sendRequest('GET', `/minutes/${minutesId}`)],
    ['edit', (otherGuest) => otherGuest.patchRecord('decision', decisionId, { text: 'Changed' })],
    ['delete', (otherGuest) => otherGuest.deleteRecord('decision', decisionId)],
    ['overwrite', (otherGuest) => otherGuest.putRecord('project', projectId)],
    ['add to', (otherGuest) => otherGuest.putRecord('decision', randomUUID(), { minutesId })],
  ])('cannot %s a record', async (_verb, sendRequest) => {
    expect((await sendRequest(await createGuest(server))).errorCode).toBe('NOT_FOUND');
  });

  test('cannot move their minutes into the project', async () => {
    const otherGuest = await createGuest(server);
    const otherMinutes = await createMinutes(otherGuest);
    const response = await otherGuest.patchRecord('minutes', otherMinutes.minutesId, { projectId });
    expect(response.errorCode).toBe('NOT_FOUND');
  });

  test('cannot reference a file', async () => {
    const { key } = await uploadPicture(guest);
    const otherGuest = await createGuest(server);
    expect((await otherGuest.patchRecord('company', COMPANY_ID, { logoKey: key })).errorCode).toBe(
      'NOT_FOUND',
    );
  });

  test('has a company of their own under the same id', async () => {
    const otherGuest = await createGuest(server);
    await otherGuest.patchRecord('company', COMPANY_ID, { name: 'Other Ltd' });
    expect(await otherGuest.listRecords('company')).toMatchObject([
      { id: COMPANY_ID, name: 'Other Ltd' },
    ]);
    expect(await guest.listRecords('company')).toMatchObject([{ id: COMPANY_ID, name: null }]);
  });
});
