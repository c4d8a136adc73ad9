import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { DateField } from '../../components/DateFields.jsx';
import { Detail } from '../../components/Detail.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { ItemField, ItemOwnerField } from './ItemFields.jsx';
import { DueDateChip, OwnerChip } from './MeetingItemChips.jsx';

/** Owner, date and location: as chips for a quick check, or as fields. */
export function MeetingItemProperties({ openItem, minutesId, draftMinutesId, onDueDateChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState('chips');
  const { id: openItemId, state, location, duePhrase, isCarried } = openItem;

  if (view === 'chips') {
    return (
      <View>
        <View className="flex-row items-start">
          <View className="flex-1 flex-row flex-wrap gap-x-2">
            <OwnerChip
              openItem={openItem}
              minutesId={minutesId}
              onTypeName={() => setView('ownerField')}
            />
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
      <ItemOwnerField openItem={openItem} minutesId={minutesId} autoFocus={view === 'ownerField'} />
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
          onPress={() => navigation.navigate('OpenItemDetail', { openItemId, draftMinutesId })}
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
