import { ENTITIES } from '@chalkline/domain/entities';
import { convertCreateToUpdate, hasTypedText } from '@chalkline/domain/mergeFields';
import { listEntries } from './outbox.js';
import { listUnsentUploads } from './recordingUploads.js';
import { getRecord, restoreRecord } from './records.js';
import { upsertRows } from './rows.js';

/** Returns the values that the server will set on the record when it applies the outbox entry. */
function getEntryEffect({ entityName, operation, fields }) {
  const entity = ENTITIES[entityName];
  switch (operation) {
    case 'create':
      return { ...convertCreateToUpdate(entity, fields).fields, deletedAt: null };
    case 'update':
      return hasTypedText(entity, fields) ? { ...fields, deletedAt: null } : fields;
    case 'delete':
      return { deletedAt: new Date().toISOString() };
    default:
      return { deletedAt: null };
  }
}

/** Maps each record id to the values that the waiting entries will give it. */
async function getPendingValues(reader) {
  const pendingValues = new Map();
  const addValues = (id, values) => pendingValues.set(id, { ...pendingValues.get(id), ...values });
  for (const entry of await listEntries(reader)) {
    addValues(entry.recordId, getEntryEffect(entry));
    if (entry.entityName !== 'recording' || entry.operation === 'update') continue;
    const recording = await getRecord(reader, 'recording', entry.recordId);
    if (!recording) continue;
    addValues(recording.minutesId, { status: recording.deletedAt ? 'ready' : 'recorded' });
  }
  return pendingValues;
}

async function storeRecords(transaction, entityName, records, pendingValues) {
  for (const record of records.filter(({ id }) => pendingValues.has(id))) {
    await transaction.run(
      'INSERT OR REPLACE INTO serverRecords (recordId, entityName, record) VALUES (?, ?, ?)',
      [record.id, entityName, JSON.stringify(record)],
    );
  }
  const uneditedIds = records.map(({ id }) => id).filter((id) => !pendingValues.has(id));
  await transaction.run(
    'DELETE FROM serverRecords WHERE recordId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(uneditedIds)],
  );
  const mergedRecords = records.map((record) => ({ ...record, ...pendingValues.get(record.id) }));
  await upsertRows(transaction, entityName, mergedRecords);
}

/** Stores whole records from the server, with this device's waiting edits on top. */
export async function applyIncomingChanges(transaction, changes) {
  if (changes.length === 0) return;
  const pendingValues = await getPendingValues(transaction);
  const unsentUploads = await listUnsentUploads(transaction);
  for (const entityName of Object.keys(ENTITIES)) {
    const records = changes
      .filter((change) => change.entityName === entityName)
      .map(({ record }) => record);
    if (records.length > 0) await storeRecords(transaction, entityName, records, pendingValues);
  }
  // A deletion from another device is reverted while the audio exists only on this one.
  for (const { projectId, minutesId } of unsentUploads) {
    await restoreRecord(transaction, 'project', projectId);
    await restoreRecord(transaction, 'minutes', minutesId);
  }
}

/**
 * Applies the server's copies of records whose entries are gone. Call it after a complete pull:
 * an entry that had an effect has replaced its copy by then, and a repeated one has not.
 */
export async function applyServerRecords(transaction) {
  const rows = await transaction.getAll('SELECT * FROM serverRecords');
  const pendingValues = await getPendingValues(transaction);
  const changes = rows
    .filter(({ recordId }) => !pendingValues.has(recordId))
    .map(({ entityName, record }) => ({ entityName, record: JSON.parse(record) }));
  await applyIncomingChanges(transaction, changes);
}
