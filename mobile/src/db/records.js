import { ENTITIES, getAllFields } from '@chalkline/domain/entities';
import { AppError } from '@chalkline/domain/errors';
import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { enqueueMutation } from './outbox.js';
import { decodeRow, encodeValue, updateRow, upsertRows } from './rows.js';

const SORT_FIELD_NAMES = ['order', 'startSec', 'createdAt', 'sentAt', 'signedAt', 'heldAt'];

/** Returns the record, also if it is a tombstone, or null. */
export async function getRecord(reader, entityName, id) {
  const { table } = ENTITIES[entityName];
  return decodeRow(entityName, await reader.getFirst(`SELECT * FROM ${table} WHERE id = ?`, [id]));
}

/** Returns the live records whose fields equal those of `where`. */
export async function listRecords(reader, entityName, where = {}) {
  const entity = ENTITIES[entityName];
  const conditions = Object.keys(where).map((name) => ` AND "${name}" IS ?`);
  const sortFieldName = SORT_FIELD_NAMES.find((name) => name in getAllFields(entity));
  const rows = await reader.getAll(
    `SELECT * FROM ${entity.table} WHERE deletedAt IS NULL${conditions.join('')}
     ORDER BY ${sortFieldName ? `"${sortFieldName}", rowid` : 'rowid'}`,
    Object.values(where).map(encodeValue),
  );
  return rows.map((row) => decodeRow(entityName, row));
}

/** Returns the id. A record that already has the given (derived) id is restored and updated. */
export async function createRecord(transaction, entityName, { id: givenId, ...input }) {
  if (givenId && (await getRecord(transaction, entityName, givenId))) {
    if (ENTITIES[entityName].operations.includes('update')) {
      await restoreRecord(transaction, entityName, givenId);
      await updateRecord(transaction, entityName, givenId, input);
    }
    return givenId;
  }
  const id = givenId ?? transaction.createId();
  const fields = parseFields(entityName, 'create', input);
  await upsertRows(transaction, entityName, [{ id, ...fields }]);
  await enqueueMutation(transaction, { entityName, recordId: id, operation: 'create', fields });
  if (entityName === 'recording') await setMinutesStatus(transaction, fields.minutesId, 'recorded');
  return id;
}

/**
 * `seenValues` are the values that the user edited, where an incoming change may have replaced
 * them in the row since. With them the server keeps that change's text as a conflict.
 */
export async function updateRecord(transaction, entityName, id, input, seenValues = {}) {
  const record = await requireRecord(transaction, entityName, id);
  const fields = {};
  const previous = {};
  for (const [name, value] of Object.entries(parseFields(entityName, 'update', input))) {
    if (value === undefined || encodeValue(value) === encodeValue(record[name])) continue;
    fields[name] = value;
    previous[name] = name in seenValues ? seenValues[name] : record[name];
  }
  if (Object.keys(fields).length === 0) return;
  await updateRow(transaction, entityName, id, fields);
  const mutation = { entityName, recordId: id, operation: 'update', fields, previous };
  await enqueueMutation(transaction, mutation);
}

export async function updateMatchingRecords(transaction, entityName, where, fields) {
  for (const { id } of await listRecords(transaction, entityName, where)) {
    await updateRecord(transaction, entityName, id, fields);
  }
}

export async function deleteRecord(transaction, entityName, id) {
  const record = await requireRecord(transaction, entityName, id);
  if (record.deletedAt) return;
  if (entityName === 'minutes') await assertNoVersions(transaction, id);
  await updateRow(transaction, entityName, id, { deletedAt: new Date().toISOString() });
  await enqueueMutation(transaction, { entityName, recordId: id, operation: 'delete' });
  if (entityName === 'recording') await setMinutesStatus(transaction, record.minutesId, 'ready');
}

export async function restoreRecord(transaction, entityName, id) {
  const record = await requireRecord(transaction, entityName, id);
  if (!record.deletedAt) return;
  await updateRow(transaction, entityName, id, { deletedAt: null });
  await enqueueMutation(transaction, { entityName, recordId: id, operation: 'restore' });
}

function parseFields(entityName, operation, input) {
  const { data, error } = RECORD_SCHEMAS[entityName][operation].safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new AppError('VALIDATION_FAILED', `${[entityName, ...path].join('.')}: ${message}`, {
    fieldName: path[0],
  });
}

async function requireRecord(reader, entityName, id) {
  const record = await getRecord(reader, entityName, id);
  if (!record) throw new AppError('NOT_FOUND', `${entityName} with id (${id}) does not exist`);
  return record;
}

async function assertNoVersions(reader, minutesId) {
  if (await reader.getFirst('SELECT 1 FROM sentVersions WHERE minutesId = ?', [minutesId])) {
    throw new AppError('MINUTES_HAVE_VERSIONS', `minutesId (${minutesId}) has a sent version`);
  }
}

function setMinutesStatus(transaction, minutesId, status) {
  return updateRow(transaction, 'minutes', minutesId, { status, statusReason: null });
}
