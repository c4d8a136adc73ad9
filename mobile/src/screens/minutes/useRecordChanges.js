import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../components/useMessages.js';
import {
  describeDelete,
  describeUpdate,
  useApplyChangesMutation,
  useReorderRecordsMutation,
} from '../../store/recordChanges.js';
import { IGNORE_RESULT } from '../../store/recordHooks.js';

/** Returns the editor's ways to change a record. Each reports its failure. */
export function useRecordChanges() {
  const { t } = useTranslation();
  const { reportFailure, showUndo } = useMessages();
  const [applyChanges] = useApplyChangesMutation(IGNORE_RESULT);
  const [reorderRecords] = useReorderRecordsMutation(IGNORE_RESULT);

  /** `mutationPromise` resolves to the changes that undo it. */
  async function offerUndo(mutationPromise, message) {
    const result = await reportFailure(mutationPromise);
    if (!result.error) showUndo(message, () => reportFailure(applyChanges(result.data)));
    return result;
  }

  /** Returns "Move up" and "Move down" for `id` among `siblingIds`, as options or Button props. */
  function getReorderActions(entityName, id, siblingIds) {
    const otherIds = siblingIds.filter((siblingId) => siblingId !== id);
    const createAction = (label, icon, targetIndex) => ({
      label,
      icon,
      disabled: targetIndex < 0 || targetIndex >= siblingIds.length,
      onPress() {
        const ids = [...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)];
        reportFailure(reorderRecords({ entityName, ids }));
      },
    });
    const index = siblingIds.indexOf(id);
    return [
      createAction(t('minutes.moveUp'), ArrowUp, index - 1),
      createAction(t('minutes.moveDown'), ArrowDown, index + 1),
    ];
  }

  return {
    offerUndo,
    getReorderActions,
    updateFields: (entityName, id, fields) =>
      reportFailure(applyChanges([describeUpdate(entityName, id, fields)])),
    updateWithUndo: (entityName, id, fields, message) =>
      offerUndo(applyChanges([describeUpdate(entityName, id, fields)]), message),
    removeWithUndo: (entityName, id, message) =>
      offerUndo(applyChanges([describeDelete(entityName, id)]), message),
  };
}
