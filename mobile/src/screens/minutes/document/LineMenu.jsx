import FolderInput from 'lucide-react-native/icons/folder-input';
import Gavel from 'lucide-react-native/icons/gavel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet.jsx';
import { useConvertLineMutation } from '../../../store/minutes.js';
import { useRemoveRaisedItemMutation } from '../../../store/openItems.js';
import { IGNORE_RESULT } from '../../../store/recordHooks.js';
import { useListRecordsQuery } from '../../../store/records.js';
import { useRecordChanges } from '../useRecordChanges.js';
import { useSpeakerText } from '../useSpeakerText.js';
import { useDocument, useReview } from './documentContext.js';

/** The options of an agenda item, a decision or an open item. Open while `row` is given. */
export function LineMenu({ row, onClose }) {
  const { t } = useTranslation();
  const { minutesId } = useDocument();
  const { groups } = useReview();
  const { offerUndo, removeWithUndo, updateWithUndo, getReorderActions } = useRecordChanges();
  const [convertLine] = useConvertLineMutation(IGNORE_RESULT);
  const [removeRaisedItem] = useRemoveRaisedItemMutation(IGNORE_RESULT);
  const resolveSpeakers = useSpeakerText(minutesId);
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const { data: agendaItems = [] } = useListRecordsQuery(
    { entityName: 'agendaItem', where: { minutesId } },
    { skip: !row },
  );
  const { type: entityName, id, carriedEntryId } = row ?? {};
  const group = groups.find(({ lines }) => lines.some((line) => line.id === id));

  function removeLine() {
    const message = t(`minutes.lines.removed.${entityName}`);
    if (entityName === 'openItem') offerUndo(removeRaisedItem(id), message);
    else removeWithUndo(entityName, id, message);
  }

  const removeOption = {
    icon: Trash,
    tone: 'danger',
    label: t('common.remove'),
    onPress: removeLine,
  };

  function getAgendaItemOptions() {
    const siblingIds = groups.map(({ agendaItemId }) => agendaItemId).filter(Boolean);
    return [
      ...getReorderActions(entityName, id, siblingIds),
      { ...removeOption, description: t('minutes.lines.removeAgendaItemHint') },
    ];
  }

  function getCarriedItemOptions() {
    const onPress = () =>
      removeWithUndo('openItemEntry', carriedEntryId, t('minutes.lines.removed.openItem'));
    return [
      {
        ...removeOption,
        label: t('minutes.lines.removeCarried'),
        description: t('minutes.lines.removeCarriedHint'),
        onPress,
      },
    ];
  }

  function getLineOptions() {
    const siblingIds = group.lines
      .filter((line) => line.type === entityName && !line.carriedEntryId)
      .map((line) => line.id);
    const targetEntityName = entityName === 'decision' ? 'openItem' : 'decision';
    return [
      {
        icon: targetEntityName === 'decision' ? Gavel : ListChecks,
        label: t(`minutes.lines.make.${targetEntityName}`),
        onPress: () =>
          offerUndo(convertLine({ entityName, id }), t(`minutes.lines.added.${targetEntityName}`)),
      },
      ...(siblingIds.length > 1 ? getReorderActions(entityName, id, siblingIds) : []),
      groups.length > 1 && {
        icon: FolderInput,
        label: t('minutes.lines.moveTo'),
        hasSubmenu: true,
        onPress: () => setIsChoosingTarget(true),
      },
      removeOption,
    ];
  }

  function getTargetOptions() {
    const targets = [...agendaItems, { id: null, heading: t('minutes.lines.other') }];
    return targets.map((target) => {
      const heading = resolveSpeakers(target.heading) || t('minutes.lines.untitled');
      return {
        label: heading,
        isSelected: target.id === group.agendaItemId,
        onPress: () =>
          updateWithUndo(
            entityName,
            id,
            { agendaItemId: target.id },
            t('minutes.lines.moved', { heading }),
          ),
      };
    });
  }

  function getOptions() {
    if (!row) return [];
    if (entityName === 'agendaItem') return getAgendaItemOptions();
    if (carriedEntryId) return getCarriedItemOptions();
    return isChoosingTarget ? getTargetOptions() : getLineOptions();
  }

  function closeMenu() {
    setIsChoosingTarget(false);
    onClose();
  }

  const titleKey = isChoosingTarget ? 'moveTo' : entityName;
  return (
    <OptionSheet
      isOpen={Boolean(row)}
      onClose={closeMenu}
      title={row && t(`minutes.lines.${titleKey}`)}
      options={getOptions()}
    />
  );
}
