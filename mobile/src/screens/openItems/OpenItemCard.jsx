import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwipeableCard } from '../../components/SwipeableCard.jsx';
import { DoneCheckbox } from './DoneCheckbox.jsx';
import { DoneTimeButton } from './DoneTime.jsx';
import { ItemSummary } from './ItemSummary.jsx';
import { useItemActions } from './useItemActions.js';

/** An item that was just completed offers to correct its done time right away. */
export const OpenItemCard = memo(function OpenItemCard({
  openItem,
  today,
  isJustCompleted,
  onComplete,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setDone, deleteItem } = useItemActions(openItem);
  const { id: openItemId, liveMinutesId, doneAt } = openItem;

  function handleDoneChange(isDone) {
    if (isDone) onComplete(openItemId);
    return setDone(isDone);
  }

  const minutesAction = {
    label: t('openItems.minutes'),
    icon: FileText,
    onPress: () => navigation.navigate('MinutesEditor', { minutesId: liveMinutesId }),
  };
  const deleteAction = {
    label: t('common.delete'),
    icon: Trash,
    tone: 'danger',
    onPress: deleteItem,
  };

  return (
    <View>
      <SwipeableCard
        actions={liveMinutesId ? [minutesAction, deleteAction] : [deleteAction]}
        leading={<DoneCheckbox openItem={openItem} onValueChange={handleDoneChange} />}
        contentClassName="gap-1.5 px-4 py-3.5"
        onPress={() => navigation.navigate('OpenItemDetail', { openItemId })}
      >
        <ItemSummary openItem={openItem} today={today} />
      </SwipeableCard>
      {isJustCompleted && doneAt && <DoneTimeButton openItem={openItem} className="-mb-3 ml-1.5" />}
    </View>
  );
});
