import { useTranslation } from 'react-i18next';
import { useDeleteWithUndo } from '../../components/useDeleteWithUndo.js';
import { useMessages } from '../../components/useMessages.js';
import { useSetItemDoneMutation, useSetItemDueDateMutation } from '../../store/openItems.js';

/** Returns the changes to `openItem`. With a `minutesId` they count as made at that meeting. */
export function useItemActions({ id: openItemId, number, doneAt }) {
  const { t } = useTranslation();
  const { reportFailure, showUndo } = useMessages();
  const [setItemDone] = useSetItemDoneMutation();
  const [setItemDueDate] = useSetItemDueDateMutation();
  const deleteWithUndo = useDeleteWithUndo();

  async function setDone(isDone, minutesId) {
    const { error } = await reportFailure(setItemDone({ openItemId, minutesId, isDone }));
    if (!error && !isDone) {
      // Ticking again would not bring back the done time.
      showUndo(t('openItems.reopened', { number }), () =>
        reportFailure(setItemDone({ openItemId, minutesId, isDone: true, doneAt })),
      );
    }
    return { error };
  }

  return {
    setDone,
    setDueDate: (dueDate, minutesId) =>
      reportFailure(setItemDueDate({ openItemId, minutesId, dueDate })),
    deleteItem: () =>
      deleteWithUndo(
        { entityName: 'openItem', id: openItemId },
        t('openItems.deleted', { number }),
      ),
  };
}
