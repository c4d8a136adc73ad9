import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { DateField } from '../../components/DateFields.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { QueryScreen } from '../../components/QueryScreen.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Section } from '../../components/Section.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { useToday } from '../../i18n/useToday.js';
import { useGetOpenItemDetailQuery } from '../../store/openItems.js';
import { AttachmentGrid } from '../attachments/AttachmentGrid.jsx';
import { DoneTimeField } from './DoneTime.jsx';
import { ItemField, ItemNumberField, ItemOwnerField } from './ItemFields.jsx';
import { ItemHistory } from './ItemHistory.jsx';
import { ItemStatusPill } from './ItemSummary.jsx';
import { useItemActions } from './useItemActions.js';

function ItemDetail({ openItem, photoMinutesId, navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormatters();
  const { setDone, setDueDate, deleteItem } = useItemActions(openItem);
  const { number, projectName, dueDate, firstDueDate, doneAt, events } = openItem;
  const minutesId = events.find(({ minutes }) => minutes)?.minutes.id;

  async function handleDelete() {
    const { error } = await deleteItem();
    if (!error) navigation.goBack();
  }

  return (
    <Screen
      title={t('openItems.itemName', { number })}
      subtitle={projectName}
      headerActions={
        <>
          {minutesId && (
            <IconButton
              icon={FileText}
              label={t('openItems.openMinutes')}
              onPress={() => navigation.push('MinutesEditor', { minutesId })}
            />
          )}
          <IconButton icon={Trash} label={t('openItems.delete')} onPress={handleDelete} />
        </>
      }
      footer={
        <Button
          variant={doneAt ? 'secondary' : 'primary'}
          icon={doneAt ? RotateCcw : Check}
          label={t(doneAt ? 'openItems.reopen' : 'openItems.markDone')}
          onPress={() => setDone(!doneAt)}
        />
      }
    >
      <ItemStatusPill openItem={openItem} today={today} />
      <ItemField openItem={openItem} fieldName="title" multiline />
      {doneAt && <DoneTimeField openItem={openItem} />}
      <ItemOwnerField openItem={openItem} />
      <DateField
        label={t('openItems.fields.dueDate')}
        hint={
          firstDueDate !== dueDate && t('openItems.firstDue', { date: formatDate(firstDueDate) })
        }
        value={dueDate}
        onValueChange={(pickedDate) => setDueDate(pickedDate)}
        isClearable
      />
      <View className="flex-row gap-3">
        <ItemField openItem={openItem} fieldName="location" className="flex-1" />
        <ItemNumberField openItem={openItem} className="w-[45%]" />
      </View>
      <Section title={t('openItems.fields.photoUris')}>
        <AttachmentGrid
          projectId={openItem.projectId}
          minutesId={photoMinutesId}
          openItemId={openItem.id}
        />
      </Section>
      <ItemHistory events={events} />
    </Screen>
  );
}

/** New photos join `draftMinutesId`, the unsent minutes from whose editor the item was opened. */
export function OpenItemDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useGetOpenItemDetailQuery(route.params.openItemId);
  if (!query.data)
    return <QueryScreen title={t('projects.entities.openItem')} query={query} shape="form" />;
  const photoMinutesId = route.params.draftMinutesId ?? query.data.draftMinutesId;
  return (
    <ItemDetail openItem={query.data} photoMinutesId={photoMinutesId} navigation={navigation} />
  );
}
