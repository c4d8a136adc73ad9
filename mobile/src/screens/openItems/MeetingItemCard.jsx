import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AutosaveField } from '../../components/AutosaveField.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { DateField } from '../../components/DateFields.jsx';
import { Detail } from '../../components/Detail.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { useListMeetingItemsQuery } from '../../store/openItems.js';
import { DoneCheckbox } from './DoneCheckbox.jsx';
import { DoneTimeField } from './DoneTime.jsx';
import { ItemField, ItemNumberField, ItemOwnerField } from './ItemFields.jsx';
import { DueDateChip, OwnerChip } from './MeetingItemChips.jsx';
import { MeetingItemStatus } from './MeetingItemStatus.jsx';
import { useItemActions } from './useItemActions.js';

/** Owner, date and location: as chips for a quick check, or as fields. */
function ItemProperties({ openItem, onDueDateChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState('chips');
  const { id: openItemId, state, location, duePhrase, isCarried } = openItem;

  if (view === 'chips') {
    return (
      <View className="-my-1">
        <View className="flex-row items-start">
          <View className="flex-1 flex-row flex-wrap gap-x-2">
            <OwnerChip openItem={openItem} onTypeName={() => setView('ownerField')} />
            <DueDateChip openItem={openItem} onValueChange={onDueDateChange} />
          </View>
          <IconButton
            icon={ChevronDown}
            color="muted"
            label={t('openItems.showFields')}
            className="-mr-2"
            onPress={() => setView('fields')}
          />
        </View>
        {Boolean(location) && (
          <View className="p-1">
            <Detail icon={MapPin} text={location} />
          </View>
        )}
      </View>
    );
  }
  return (
    <View className="gap-3">
      <ItemOwnerField openItem={openItem} autoFocus={view === 'ownerField'} />
      <DateField
        label={t('openItems.fields.dueDate')}
        hint={duePhrase && !isCarried && t('openItems.spokenAs', { duePhrase })}
        value={state.dueDate}
        onValueChange={onDueDateChange}
        isClearable
      />
      <ItemField openItem={openItem} fieldName="location" />
      <View className="-mx-2 -my-1 flex-row items-center justify-between">
        <Button
          variant="plain"
          size="small"
          className="shrink"
          label={t('openItems.photosAndHistory')}
          onPress={() => navigation.navigate('OpenItemDetail', { openItemId })}
        />
        <IconButton
          icon={ChevronUp}
          color="muted"
          label={t('openItems.hideFields')}
          onPress={() => setView('chips')}
        />
      </View>
    </View>
  );
}

function MeetingItem({ openItem, minutesId, trailing, autoFocus, isHighlighted }) {
  const { t } = useTranslation();
  const { setDone, setDueDate } = useItemActions(openItem);
  const { carriedEntryId, hasLaterEntries, state } = openItem;
  // Once the item's history has gone on, a tick is news of today and not of this meeting.
  const handleDoneChange = (isDone) => setDone(isDone, hasLaterEntries ? null : minutesId);

  return (
    <Card isHighlighted={isHighlighted} contentClassName="gap-2.5 p-3">
      <MeetingItemStatus openItem={openItem} />
      <View className="-mx-2 flex-row items-start">
        <DoneCheckbox openItem={openItem} onValueChange={handleDoneChange} />
        <ItemNumberField openItem={openItem} isLabelHidden className="mr-2 flex-1" />
        {trailing}
      </View>
      <ItemField
        openItem={openItem}
        fieldName="title"
        isLabelHidden
        placeholder={t('openItems.titlePlaceholder')}
        autoFocus={autoFocus}
        multiline
      />
      <ItemProperties
        openItem={openItem}
        onDueDateChange={(dueDate) => setDueDate(dueDate, minutesId)}
      />
      {carriedEntryId && (
        <AutosaveField
          entityName="openItemEntry"
          record={{ id: carriedEntryId, note: state.note }}
          fieldName="note"
          label={t('openItems.fields.note')}
          placeholder={t('openItems.fields.note')}
          isLabelHidden
          multiline
        />
      )}
      {openItem.doneAt && <DoneTimeField openItem={openItem} />}
    </Card>
  );
}

/** Edits an item that `minutesId` raised or carries. `trailing` ends its first row. */
export const MeetingItemCard = memo(function MeetingItemCard({ openItemId, ...props }) {
  const { openItem } = useListMeetingItemsQuery(props.minutesId, {
    selectFromResult: ({ data }) => ({ openItem: data?.find(({ id }) => id === openItemId) }),
  });
  return openItem ? <MeetingItem openItem={openItem} {...props} /> : null;
});
