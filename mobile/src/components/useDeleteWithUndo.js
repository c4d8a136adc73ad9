import { useDeleteRecordMutation, useRestoreRecordMutation } from '../store/records.js';
import { useMessages } from './useMessages.js';

/** Returns `deleteWithUndo({ entityName, id }, message)`, which resolves to `{ error }`. */
export function useDeleteWithUndo() {
  const { reportFailure, showUndo } = useMessages();
  const [deleteRecord] = useDeleteRecordMutation();
  const [restoreRecord] = useRestoreRecordMutation();

  return async function deleteWithUndo(record, message) {
    const { error } = await reportFailure(deleteRecord(record));
    if (!error) showUndo(message, () => reportFailure(restoreRecord(record)));
    return { error };
  };
}
