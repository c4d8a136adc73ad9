import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AutosaveField } from '../../components/AutosaveField.jsx';
import { Card } from '../../components/Card.jsx';
import { useListMeetingItemsQuery } from '../../store/openItems.js';
import { SELECT_DATA } from '../../store/recordHooks.js';
import { useFindLatestVersionQuery } from '../../store/series.js';
import { SourceButton } from '../minutes/SourceButton.jsx';
import { DoneCheckbox } from './DoneCheckbox.jsx';
import { DoneTimeField } from './DoneTime.jsx';
import { ItemField, ItemNumberField } from './ItemFields.jsx';
import { MeetingItemProperties } from './MeetingItemProperties.jsx';
import { MeetingItemStatus } from './MeetingItemStatus.jsx';
import { useItemActions } from './useItemActions.js';

const INLINE_TEXT_PROPS = {
  isInline: true,
  isLabelHidden: true,
  textVariant: 'body',
  multiline: true,
};

function MeetingItem({ openItem, minutesId, trailing, autoFocus, isHighlighted }) {
  const { t } = useTranslation();
  const { setDone, setDueDate } = useItemActions(openItem);
  const { carriedEntryId, hasLaterEntries, state } = openItem;
  const isIssued = Boolean(useFindLatestVersionQuery(minutesId, SELECT_DATA).data);

  // A completion dates from now, and not from the meeting, once the minutes were issued or the item has
  // later entries. Otherwise it would rewrite those minutes, and void their signatures.
  function handleDoneChange(isDone) {
    const isAfterMeeting = hasLaterEntries || (isDone && isIssued);
    return setDone(isDone, isAfterMeeting ? null : minutesId);
  }

  return (
    <Card isHighlighted={isHighlighted} contentClassName="px-4 pb-2 pt-1">
      <View className="-mx-3 flex-row items-start">
        <DoneCheckbox openItem={openItem} onValueChange={handleDoneChange} />
        <ItemNumberField
          openItem={openItem}
          isInline
          isLabelHidden
          textVariant="label"
          className="mx-1 flex-1"
        />
        <SourceButton segmentIds={openItem.segmentIds} />
        {trailing}
      </View>
      <MeetingItemStatus openItem={openItem} />
      <ItemField
        {...INLINE_TEXT_PROPS}
        openItem={openItem}
        fieldName="title"
        placeholder={t('openItems.titlePlaceholder')}
        autoFocus={autoFocus}
      />
      <MeetingItemProperties
        minutesId={minutesId}
        draftMinutesId={isIssued ? null : minutesId}
        openItem={openItem}
        onDueDateChange={(dueDate) => setDueDate(dueDate, minutesId)}
      />
      {carriedEntryId && (
        <AutosaveField
          {...INLINE_TEXT_PROPS}
          entityName="openItemEntry"
          record={{ id: carriedEntryId, note: state.note }}
          fieldName="note"
          label={t('openItems.fields.note')}
          placeholder={t('openItems.notePlaceholder')}
          className="-mb-1 mt-2 border-t border-border pt-1"
        />
      )}
      {openItem.doneAt && <DoneTimeField openItem={openItem} className="my-2" />}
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
