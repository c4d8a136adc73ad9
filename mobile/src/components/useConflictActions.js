import { useTranslation } from 'react-i18next';
import {
  useRestoreConflictTextMutation,
  useRevertConflictTextMutation,
} from '../store/conflicts.js';
import { useDeleteRecordMutation, useRestoreRecordMutation } from '../store/records.js';
import { useMessages } from './useMessages.js';

/** Returns the two ways to resolve `conflict`. Either can be undone. */
export function useConflictActions(conflict) {
  const { t } = useTranslation();
  const { reportFailure, showUndo } = useMessages();
  const [restoreConflictText] = useRestoreConflictTextMutation();
  const [revertConflictText] = useRevertConflictTextMutation();
  const [deleteRecord] = useDeleteRecordMutation();
  const [restoreRecord] = useRestoreRecordMutation();

  async function keepCurrentText() {
    const record = { entityName: 'conflict', id: conflict.id };
    const { error } = await reportFailure(deleteRecord(record));
    if (!error) showUndo(t('projects.conflict.kept'), () => reportFailure(restoreRecord(record)));
  }

  async function restoreText() {
    const { error } = await reportFailure(restoreConflictText(conflict));
    if (error) return;
    showUndo(t('projects.conflict.restored'), () => reportFailure(revertConflictText(conflict)));
  }

  return { keepCurrentText, restoreText };
}
