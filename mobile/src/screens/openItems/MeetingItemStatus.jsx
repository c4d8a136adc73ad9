import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill.jsx';
import { Text } from '../../components/Text.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';

const STATUS_TONES = { carried: 'neutral', overdue: 'warning', done: 'success' };

/** Shows how the minutes print an item, and what has happened to it since. */
export function MeetingItemStatus({ openItem: { state, dueDate, doneAt, isReassignedLater } }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { status, firstDueDate } = state;
  const remarks = [
    firstDueDate !== state.dueDate && t('openItems.firstDue', { date: formatDate(firstDueDate) }),
    dueDate &&
      dueDate !== state.dueDate &&
      t('openItems.since.moved', { date: formatDate(dueDate) }),
    isReassignedLater && t('openItems.since.reassigned'),
    doneAt && status !== 'done' && t('openItems.since.done'),
    !doneAt && status === 'done' && t('openItems.since.reopened'),
  ].filter(Boolean);
  if (status === 'new' && remarks.length === 0) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {status !== 'new' && (
        <Pill tone={STATUS_TONES[status]} label={t(`openItems.statuses.${status}`)} />
      )}
      {remarks.length > 0 && (
        <Text variant="caption" color="muted" className="shrink">
          {remarks.join(' · ')}
        </Text>
      )}
    </View>
  );
}
