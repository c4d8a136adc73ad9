import { ENTITIES } from '@chalkline/domain/entities';

function decodeEntry(row) {
  return {
    ...row,
    fields: JSON.parse(row.fields),
    previous: JSON.parse(row.previous),
    isAttempted: Boolean(row.isAttempted),
    errorDetails: JSON.parse(row.errorDetails),
  };
}

/** Returns the ids of the records that the fields of a mutation point at. */
export function listReferencedIds({ entityName, fields }) {
  return Object.entries(fields)
    .filter(([name, value]) => value && ENTITIES[entityName].fields[name].type === 'reference')
    .map(([, value]) => value);
}

// An attempted entry may have been applied, and the server would ignore its repeat. A new
// reference has to stay behind the entry that creates its target.
function canCoalesce(entry, mutation) {
  return (
    !entry.isAttempted &&
    ['create', 'update'].includes(entry.operation) &&
    listReferencedIds(mutation).length === 0
  );
}

/** Appends `mutation`, or merges an update into the record's last entry. */
export async function enqueueMutation(transaction, mutation) {
  transaction.markChanged('mutation');
  if (mutation.operation === 'update') {
    const lastEntry = await getLastEntry(transaction, mutation);
    if (lastEntry && canCoalesce(lastEntry, mutation)) {
      await coalesceEntry(transaction, lastEntry, mutation);
      return;
    }
  }
  await insertEntry(transaction, { ...mutation, idempotencyKey: transaction.createId() });
}

async function getLastEntry(reader, { entityName, recordId }) {
  const row = await reader.getFirst(
    'SELECT * FROM outbox WHERE recordId = ? AND entityName = ? ORDER BY id DESC LIMIT 1',
    [recordId, entityName],
  );
  return row && decodeEntry(row);
}

async function coalesceEntry(transaction, entry, { fields, previous }) {
  await transaction.run('UPDATE outbox SET fields = ?, previous = ? WHERE id = ?', [
    JSON.stringify({ ...entry.fields, ...fields }),
    JSON.stringify({ ...previous, ...entry.previous }),
    entry.id,
  ]);
  transaction.markChanged('outbox');
}

export async function insertEntry(transaction, entry) {
  await transaction.run(
    `INSERT INTO outbox
       (idempotencyKey, entityName, recordId, operation, fields, previous, isAttempted)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      entry.idempotencyKey,
      entry.entityName,
      entry.recordId,
      entry.operation,
      JSON.stringify(entry.fields ?? {}),
      JSON.stringify(entry.previous ?? {}),
      entry.isAttempted ? 1 : 0,
    ],
  );
  transaction.markChanged('outbox');
}

export async function listEntries(reader) {
  return (await reader.getAll('SELECT * FROM outbox ORDER BY id')).map(decodeEntry);
}

export async function listRefusedEntries(reader) {
  const rows = await reader.getAll('SELECT * FROM outbox WHERE errorCode IS NOT NULL ORDER BY id');
  return rows.map(decodeEntry);
}

/** Ends coalescing for the entry, and returns its final content, or null if it was removed. */
export async function markEntryAttempted(transaction, entryId) {
  await transaction.run('UPDATE outbox SET isAttempted = 1 WHERE id = ?', [entryId]);
  const row = await transaction.getFirst('SELECT * FROM outbox WHERE id = ?', [entryId]);
  return row && decodeEntry(row);
}

/** Stores the server's refusal. An `error` of null makes the entry sendable again. */
export async function setEntryError(transaction, entryId, error) {
  await transaction.run('UPDATE outbox SET errorCode = ?, errorDetails = ? WHERE id = ?', [
    error?.code ?? null,
    error ? JSON.stringify(error.details ?? {}) : null,
    entryId,
  ]);
  transaction.markChanged('outbox');
}

export async function removeEntry(transaction, entryId) {
  await transaction.run('DELETE FROM outbox WHERE id = ?', [entryId]);
  transaction.markChanged('outbox');
}

export async function clearEntryErrors(transaction) {
  await transaction.run('UPDATE outbox SET errorCode = NULL, errorDetails = NULL');
  transaction.markChanged('outbox');
}

/** True until the server has confirmed the creation of `recordId`. */
export async function hasCreateEntry(reader, recordId) {
  const sql = "SELECT 1 FROM outbox WHERE recordId = ? AND operation = 'create'";
  return Boolean(await reader.getFirst(sql, [recordId]));
}

export async function hasSendableEntry(reader) {
  return Boolean(await reader.getFirst('SELECT 1 FROM outbox WHERE errorCode IS NULL'));
}
