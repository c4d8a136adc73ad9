import { deleteRecord, getRecord, restoreRecord, updateRecord } from './records.js';

/** Lists overwritten texts, each with the `currentText` of its field. */
export async function listConflicts(reader) {
  const conflicts = await reader.getAll(
    `SELECT conflicts.*, projects.name AS projectName FROM conflicts
     LEFT JOIN projects ON projects.id = conflicts.projectId
     WHERE conflicts.deletedAt IS NULL AND projects.deletedAt IS NULL
     ORDER BY conflicts.createdAt DESC`,
  );
  return Promise.all(
    conflicts.map(async (conflict) => {
      const record = await getRecord(reader, conflict.entityName, conflict.recordId);
      return { ...conflict, currentText: record?.[conflict.fieldName] ?? null };
    }),
  );
}

/** Writes the overwritten text back into its field, and removes the conflict. */
export async function restoreConflictText(
  transaction,
  { id, entityName, recordId, fieldName, text },
) {
  await restoreRecord(transaction, entityName, recordId);
  await updateRecord(transaction, entityName, recordId, { [fieldName]: text });
  await deleteRecord(transaction, 'conflict', id);
}

/** Undoes `restoreConflictText` for a `conflict` of `listConflicts`. */
export async function revertConflictText(transaction, conflict) {
  const { id, entityName, recordId, fieldName, currentText } = conflict;
  await updateRecord(transaction, entityName, recordId, { [fieldName]: currentText });
  await restoreRecord(transaction, 'conflict', id);
}
