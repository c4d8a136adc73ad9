import { ENTITIES, getAllFields } from '@chalkline/domain/entities';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../test/support/testServer/database.js';
import { connectDatabase } from '../src/core/database.js';
import { createLogger } from '../src/core/logger.js';
import { migrateDatabase } from '../src/core/migrations.js';

const logger = createLogger({ logLevel: 'silent' });
let testDatabase;
let connections;
let results;
let tables;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  const settings = { databaseUrl: testDatabase.url, databasePoolSize: 4 };
  connections = Array.from({ length: 4 }, () => connectDatabase(settings, logger));
  results = await Promise.allSettled(
    connections.map((connection) => migrateDatabase({ ...connection, logger })),
  );
  tables = await connections[0].database.introspection.getTables();
});

afterAll(async () => {
  await Promise.all(connections.map(({ pool }) => pool.end()));
  await testDatabase.dropDatabase();
});

test('concurrent migrations of an empty database all succeed', () => {
  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test.each(Object.values(ENTITIES))('$table has a column for each field', (entity) => {
  const columnNames = tables
    .find(({ name }) => name === entity.table)
    .columns.map(({ name }) => name);
  expect(columnNames).toEqual(expect.arrayContaining(Object.keys(getAllFields(entity))));
});
