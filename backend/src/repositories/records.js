import { ENTITIES, getAllFields } from '@chalkline/domain/entities';
import { sql } from 'kysely';
import { recordChanges } from './changes.js';

// `account` is `{ database, userId }`. Writes need the one that `withAccountLock` provides.

const ROOT_ENTITY_NAMES = ['company', 'project', 'conflict'];
// PostgreSQL allows 65,535 parameters in one statement.
const INSERT_BATCH_SIZE = 1000;

const isRootEntity = (entity) => ROOT_ENTITY_NAMES.includes(entity.name);

/** Joins the parents of `entity`, up to the one table that has an `ownerId` column. */
function joinParents(query, entity) {
  if (isRootEntity(entity)) return query;
  const [fieldName, field] = Object.entries(getAllFields(entity)).find(
    ([, { isParent }]) => isParent,
  );
  const parent = ENTITIES[field.entityName];
  return joinParents(
    query.innerJoin(parent.table, `${parent.table}.id`, `${entity.table}.${fieldName}`),
    parent,
  );
}

/** The access rule: a user can access the records of the projects that they own. */
function selectAccessibleRecords({ database, userId }, entity) {
  const columnNames = ['id', ...Object.keys(getAllFields(entity)), 'deletedAt'];
  return joinParents(database.selectFrom(entity.table), entity)
    .select(columnNames.map((columnName) => `${entity.table}.${columnName}`))
    .where('ownerId', '=', userId);
}

function encodeRow(entity, values) {
  const fields = getAllFields(entity);
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      fields[name]?.type === 'json' && value !== null ? JSON.stringify(value) : value,
    ]),
  );
}

function buildRow(entity, userId, record) {
  const row = isRootEntity(entity) ? { id: record.id, ownerId: userId } : { id: record.id };
  for (const [fieldName, field] of Object.entries(getAllFields(entity))) {
    row[fieldName] = record[fieldName] ?? field.defaultValue;
  }
  return encodeRow(entity, row);
}

/** Lists the records whose columns equal `filter`. An array matches any of its ids. */
export function listRecords(account, entityName, filter) {
  const entity = ENTITIES[entityName];
  let query = selectAccessibleRecords(account, entity);
  for (const [columnName, value] of Object.entries(filter)) {
    const operand = Array.isArray(value) ? sql`any(${value}::uuid[])` : value;
    query = query.where(`${entity.table}.${columnName}`, value === null ? 'is' : '=', operand);
  }
  return query.execute();
}

export function listLiveRecords(account, entityName, filter) {
  return listRecords(account, entityName, { ...filter, deletedAt: null });
}

/** Lists `{ id, sizeBytes }`, where the size is that of the row as text. */
export function listRecordSizes(database, entityName, ids) {
  return database
    .selectFrom(`${ENTITIES[entityName].table} as record`)
    .select(['id', sql`octet_length(record::text)`.as('sizeBytes')])
    .where('id', '=', sql`any(${ids}::uuid[])`)
    .execute();
}

export async function findRecord(account, entityName, id) {
  const [record] = await listRecords(account, entityName, { id });
  return record;
}

export async function findOwnerId(database, entityName, id) {
  const entity = ENTITIES[entityName];
  const row = await joinParents(database.selectFrom(entity.table), entity)
    .select('ownerId')
    .where(`${entity.table}.id`, '=', id)
    .executeTakeFirst();
  return row?.ownerId;
}

/** Inserts `records`, with defaults for missing fields. Returns the ids that did not exist yet. */
export async function insertRecords(account, entityName, records) {
  const entity = ENTITIES[entityName];
  const insertedIds = [];
  for (let startIndex = 0; startIndex < records.length; startIndex += INSERT_BATCH_SIZE) {
    const batch = records.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
    const rows = await account.database
      .insertInto(entity.table)
      .values(batch.map((record) => buildRow(entity, account.userId, record)))
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute();
    insertedIds.push(...rows.map(({ id }) => id));
  }
  await recordChanges(account, entityName, insertedIds);
  return insertedIds;
}

export async function updateRecords(account, entityName, ids, values) {
  if (ids.length === 0 || Object.keys(values).length === 0) return;
  const entity = ENTITIES[entityName];
  await account.database
    .updateTable(entity.table)
    .set(encodeRow(entity, values))
    .where('id', '=', sql`any(${ids}::uuid[])`)
    // Every account's company has the same id.
    .$if(isRootEntity(entity), (query) => query.where('ownerId', '=', account.userId))
    .execute();
  await recordChanges(account, entityName, ids);
}

export function updateRecord(account, entityName, id, values) {
  return updateRecords(account, entityName, [id], values);
}

/** Deletes records permanently, with their descendants, instead of leaving tombstones. */
export async function eraseRecords(account, entityName, ids) {
  await account.database
    .deleteFrom(ENTITIES[entityName].table)
    .where('id', '=', sql`any(${ids}::uuid[])`)
    .execute();
  await recordChanges(account, entityName, ids);
}
