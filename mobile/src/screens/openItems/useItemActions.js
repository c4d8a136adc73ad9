import { useTranslation } from 'react-i18next';
import { useMessages } from '../../components/useMessages.js';
import {
  useDeleteOpenItemMutation,
  useSetItemDoneMutation,
  useSetItemDueDateMutation,
} from '../../store/openItems.js';
import { useRestoreRecordMutation } from '../../store/records.js';

/** Returns the changes to `openItem`. With a `minutesId` they count as made at that meeting. */
export function useItemActions({ id: openItemId, number, doneAt }) {
  const { t } = useTranslation();
  const { reportFailure, showUndo } = useMessages();
  const [setItemDone] = useSetItemDoneMutation();
  const [setItemDueDate] = useSetItemDueDateMutation();
  const [deleteOpenItem] = useDeleteOpenItemMutation();
  const [restoreRecord] = useRestoreRecordMutation();

  async function setDone(isDone, minutesId) {
    const { error } = await reportFailure(setItemDone({ openItemId, minutesId, isDone }));
    if (!error && !isDone) {
      // Completing again would not restore the done time.
      showUndo(t('openItems.reopened', { number }), () =>
        reportFailure(setItemDone({ openItemId, minutesId, isDone: true, doneAt })),
      );
    }
    return { error };
  }

  async function deleteItem() {
    const { error } = await reportFailure(deleteOpenItem(openItemId));
    if (!error) {
      showUndo(t('openItems.deleted', { number }), () =>
        reportFailure(restoreRecord({ entityName: 'openItem', id: openItemId })),
      );
    }
    return { error };
  }

  return {
    setDone,
    setDueDate: (dueDate, minutesId) =>
      reportFailure(setItemDueDate({ openItemId, minutesId, dueDate })),
    deleteItem,
  };
}
