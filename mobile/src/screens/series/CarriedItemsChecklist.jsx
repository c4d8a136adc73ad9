import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Checkbox } from '../../components/Checkbox.jsx';
import { Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { useToday } from '../../i18n/useToday.js';
import { useDevice } from '../../store/deviceContext.js';
import { useListMeetingItemsQuery } from '../../store/openItems.js';
import { ItemSummary } from '../openItems/ItemSummary.jsx';
import { useDoneToggle } from '../openItems/useDoneToggle.js';
import { useItemActions } from '../openItems/useItemActions.js';

// Recorder is a scroll view, so a long list is mounted in pages.
const PAGE_SIZE = 30;

/** The whole card is the checkbox, which enlarges the touch target. */
const ChecklistItem = memo(function ChecklistItem({ openItem, minutesId, today }) {
  const { haptics } = useDevice();
  const { setDone } = useItemActions(openItem);
  const { isDone, toggleDone } = useDoneToggle(openItem, (value) =>
    setDone(value, openItem.hasLaterEntries ? null : minutesId),
  );

  function handlePress() {
    haptics.playSelection();
    toggleDone();
  }

  return (
    <Card
      role="checkbox"
      aria-checked={isDone}
      onPress={handlePress}
      contentClassName="flex-row py-1 pl-1 pr-4"
    >
      <View aria-hidden pointerEvents="none">
        <Checkbox isLabelHidden value={isDone} onValueChange={toggleDone} />
      </View>
      <View className="flex-1 gap-1.5 py-2.5">
        <ItemSummary openItem={openItem} today={today} />
      </View>
    </Card>
  );
});

/** Lists the items that `minutesId` carries, to complete as the meeting goes. */
export function CarriedItemsChecklist({ minutesId }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: meetingItems = [] } = useListMeetingItemsQuery(minutesId);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const carriedItems = meetingItems.filter(({ isCarried }) => isCarried);
  if (carriedItems.length === 0) return null;

  const doneCount = carriedItems.filter(({ doneAt }) => doneAt).length;
  const progress = (
    <Text variant="caption" color="muted">
      {t('series.checklist.progress', { doneCount, itemCount: carriedItems.length })}
    </Text>
  );
  return (
    <Section title={t('series.checklist.title')} trailing={progress}>
      {carriedItems.slice(0, limit).map((openItem) => (
        <ChecklistItem key={openItem.id} openItem={openItem} minutesId={minutesId} today={today} />
      ))}
      {carriedItems.length > limit && (
        <Button
          variant="secondary"
          size="large"
          label={t('series.checklist.showMore')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
