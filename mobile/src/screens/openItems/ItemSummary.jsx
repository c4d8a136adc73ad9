import { isOverdue } from '@chalkline/domain/openItems';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Detail } from '../../components/Detail.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Text } from '../../components/Text.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { formatOwner } from './formatOwner.js';

export function ItemStatusPill({ openItem, today }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useDateFormatters();
  const { dueDate, doneAt } = openItem;
  if (doneAt) {
    return <Pill tone="success" label={t('openItems.doneAt', { time: formatDateTime(doneAt) })} />;
  }
  if (isOverdue(openItem, today)) {
    const count = differenceInCalendarDays(parseISO(today), parseISO(dueDate));
    return <Pill tone="warning" label={t('openItems.daysOverdue', { count })} />;
  }
  if (dueDate === today) return <Pill tone="accent" label={t('openItems.dueToday')} />;
  return dueDate ? <Pill label={t('openItems.dueOn', { date: formatDate(dueDate) })} /> : null;
}

/** The read-only content of an item's card. */
export function ItemSummary({ openItem, today }) {
  const { t } = useTranslation();
  const { number, displayTitle, ownerName, location, doneAt } = openItem;
  return (
    <>
      <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="label" color={doneAt ? 'muted' : 'accentText'} className="shrink">
          {number}
        </Text>
        <ItemStatusPill openItem={openItem} today={today} />
      </View>
      <Text
        weight="medium"
        color={doneAt || !displayTitle ? 'muted' : 'foreground'}
        numberOfLines={3}
      >
        {displayTitle || t('openItems.untitled')}
      </Text>
      {Boolean(ownerName || location) && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {Boolean(ownerName) && <Detail icon={User} text={formatOwner(openItem)} />}
          {Boolean(location) && <Detail icon={MapPin} text={location} />}
        </View>
      )}
    </>
  );
}
