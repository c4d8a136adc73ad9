import { ENTITIES, getAllFields } from '@chalkline/domain/entities';
import { expect } from 'vitest';
import { listEntries } from '../../mobile/src/db/outbox.js';
import { createRecord } from '../../mobile/src/db/records.js';
import { test } from './support/fixtures.js';
import { buildProject } from './support/records.js';

test('the migrations give each field of each entity a column', async ({ phone }) => {
  const { database } = await phone.getContext();
  for (const entity of Object.values(ENTITIES)) {
    const columns = await database.getAll('SELECT name FROM pragma_table_info(?)', [entity.table]);
    const expected = ['id', ...Object.keys(getAllFields(entity)), 'deletedAt'];
    expect(columns.map(({ name }) => name)).toEqual(expect.arrayContaining(expected));
  }
});

test('a failed write leaves neither a row nor an outbox entry', async ({ phone }) => {
  const write = phone.runMutation(async (transaction) => {
    await createRecord(transaction, 'project', buildProject());
    await createRecord(transaction, 'project', { name: '' });
  });
  await expect(write).rejects.toThrow();
  expect([await phone.listRecords('project'), await phone.runQuery(listEntries)]).toEqual([[], []]);
});

test('a full database is reported as full device storage', async ({ phone }) => {
  const write = phone.runMutation(async (transaction) => {
    await transaction.getFirst('PRAGMA max_page_count = 1');
    await createRecord(transaction, 'project', { ...buildProject(), glossary: 'a'.repeat(50_000) });
  });
  await expect(write).rejects.toMatchObject({ code: 'DEVICE_STORAGE_FULL' });
});
