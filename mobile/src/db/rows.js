import { splitIntoChunks } from '@chalkline/domain/collections';
import { ENTITIES, getAllFields } from '@chalkline/domain/entities';

// Keeps a statement well below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 250;

function listColumns(entity) {
  const fields = { id: {}, ...getAllFields(entity), deletedAt: {} };
  return Object.entries(fields).map(([name, field]) => ({ name, ...field }));
}

const COLUMNS = Object.fromEntries(
  Object.values(ENTITIES).map((entity) => [entity.name, listColumns(entity)]),
);

export function encodeValue(value) {
  if (typeof value === 'boolean') return Number(value);
  return value !== null && typeof value === 'object' ? JSON.stringify(value) : value;
}

/** Encodes `ids` as the parameter of `json_each(?)`. */
export const encodeDistinctIds = (ids) => JSON.stringify([...new Set(ids)]);

/** Decodes the JSON and boolean columns of `row`. Other columns, also joined ones, are kept. */
export function decodeRow(entityName, row) {
  if (!row) return null;
  const record = { ...row };
  for (const { name, type } of COLUMNS[entityName]) {
    if (row[name] === undefined || row[name] === null) continue;
    if (type === 'json') record[name] = JSON.parse(row[name]);
    if (type === 'boolean') record[name] = Boolean(row[name]);
  }
  return record;
}

/** Inserts or overwrites whole `records`, with no outbox entry. Unknown fields are ignored. */
export async function upsertRows(transaction, entityName, records) {
  const columns = COLUMNS[entityName];
  const names = columns.map(({ name }) => `"${name}"`);
  const assignments = names.slice(1).map((name) => `${name} = excluded.${name}`);
  const placeholders = `(${names.map(() => '?').join()})`;
  for (const batch of splitIntoChunks(records, ROWS_PER_STATEMENT)) {
    await transaction.run(
      `INSERT INTO ${ENTITIES[entityName].table} (${names.join()})
       VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
      batch.flatMap((record) =>
        columns.map(({ name, defaultValue }) => encodeValue(record[name] ?? defaultValue ?? null)),
      ),
    );
    transaction.markChanged(entityName);
  }
}

/** Sets `values` on one row, with no outbox entry. */
export async function updateRow(transaction, entityName, id, values) {
  const assignments = Object.keys(values).map((name) => `"${name}" = ?`);
  await transaction.run(
    `UPDATE ${ENTITIES[entityName].table} SET ${assignments.join()} WHERE id = ?`,
    [...Object.values(values).map(encodeValue), id],
  );
  transaction.markChanged(entityName);
}
