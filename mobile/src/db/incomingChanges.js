import { ENTITIES } from '@chalkline/domain/entities';
import { convertCreateToUpdate, hasTypedText } from '@chalkline/domain/mergeFields';
import { listEntries } from './outbox.js';
import { listUnsentUploads } from './recordingUploads.js';
import { restoreRecord } from './records.js';
import { updateRow, upsertRows } from './rows.js';

/** Returns `record` as it will be once the server has applied the outbox `entry`. */
function applyEntry(record, { entityName, operation, fields }) {
  const entity = ENTITIES[entityName];
  switch (operation) {
    case 'create':
      return { ...record, ...convertCreateToUpdate(entity, fields).fields, deletedAt: null };
    case 'update':
      return { ...record, ...fields, ...(hasTypedText(entity, fields) && { deletedAt: null }) };
    case 'delete':
      return { ...record, deletedAt: record.deletedAt ?? new Date().toISOString() };
    default:
      return { ...record, deletedAt: null };
  }
}

function groupEntriesByRecordId(entries) {
  const groups = new Map();
  for (const entry of entries) {
    groups.set(entry.recordId, [...(groups.get(entry.recordId) ?? []), entry]);
  }
  return groups;
}

async function storeRecords(transaction, entityName, records, entriesByRecordId) {
  for (const record of records.filter(({ id }) => entriesByRecordId.has(id))) {
    await transaction.run(
      'INSERT OR REPLACE INTO serverRecords (recordId, entityName, record) VALUES (?, ?, ?)',
      [record.id, entityName, JSON.stringify(record)],
    );
  }
  const unchangedIds = records.map(({ id }) => id).filter((id) => !entriesByRecordId.has(id));
  await transaction.run(
    'DELETE FROM serverRecords WHERE recordId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(unchangedIds)],
  );
  const mergedRecords = records.map(
    (record) => entriesByRecordId.get(record.id)?.reduce(applyEntry, record) ?? record,
  );
  await upsertRows(transaction, entityName, mergedRecords);
}

// The server calls minutes "ready" until it learns of their recording.
async function keepRecordedStatus(transaction, entries) {
  for (const { entityName, operation, recordId } of entries) {
    if (entityName !== 'recording' || operation !== 'create') continue;
    const recording = await transaction.getFirst(
      'SELECT minutesId FROM recordings WHERE id = ? AND deletedAt IS NULL',
      [recordId],
    );
    if (!recording) continue;
    await updateRow(transaction, 'minutes', recording.minutesId, { status: 'recorded' });
  }
}

/** Stores whole records from the server, with this device's waiting edits on top. */
export async function applyChanges(transaction, changes) {
  if (changes.length === 0) return;
  const entries = await listEntries(transaction);
  const entriesByRecordId = groupEntriesByRecordId(entries);
  const unsentUploads = await listUnsentUploads(transaction);
  for (const entityName of Object.keys(ENTITIES)) {
    const records = changes
      .filter((change) => change.entityName === entityName)
      .map(({ record }) => record);
    if (records.length > 0) await storeRecords(transaction, entityName, records, entriesByRecordId);
  }
  await keepRecordedStatus(transaction, entries);
  // Another device that deleted one of these cannot have heard the audio.
  for (const { projectId, minutesId, recordingId } of unsentUploads) {
    await restoreRecord(transaction, 'project', projectId);
    await restoreRecord(transaction, 'minutes', minutesId);
    await restoreRecord(transaction, 'recording', recordingId);
  }
}

/**
 * Applies the server's copies of records whose entries are gone. Call it after a complete pull:
 * an entry that had an effect has replaced its copy by then, and a repeated one has not.
 */
export async function applyServerRecords(transaction) {
  const rows = await transaction.getAll(
    'SELECT * FROM serverRecords WHERE recordId NOT IN (SELECT recordId FROM outbox)',
  );
  const changes = rows.map(({ entityName, record }) => ({
    entityName,
    record: JSON.parse(record),
  }));
  await applyChanges(transaction, changes);
}
