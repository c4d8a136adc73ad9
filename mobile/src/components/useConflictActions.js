import { useTranslation } from 'react-i18next';
import {
  useRestoreConflictTextMutation,
  useRevertConflictTextMutation,
} from '../store/conflicts.js';
import { useDeleteWithUndo } from './useDeleteWithUndo.js';
import { useMessages } from './useMessages.js';

/** Returns the two ways to resolve `conflict`. Either can be undone. */
export function useConflictActions(conflict) {
  const { t } = useTranslation();
  const { reportFailure, showUndo } = useMessages();
  const [restoreConflictText] = useRestoreConflictTextMutation();
  const [revertConflictText] = useRevertConflictTextMutation();
  const deleteWithUndo = useDeleteWithUndo();

  function keepCurrentText() {
    return deleteWithUndo({ entityName: 'conflict', id: conflict.id }, t('projects.conflict.kept'));
  }

  async function restoreText() {
    const { error } = await reportFailure(restoreConflictText(conflict));
    if (error) return;
    showUndo(t('projects.conflict.restored'), () => reportFailure(revertConflictText(conflict)));
  }

  return { keepCurrentText, restoreText };
}
