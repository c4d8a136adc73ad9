import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { getMinutesTitle } from '../../components/minutesLabels.js';
import { Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';

// An event takes the colour of the first of these kinds that it holds.
const MARKER_CLASSES = { done: 'bg-success', moved: 'bg-warning', raised: 'bg-accent-text' };

function getEntryKey({ kind, previousDueDate, dueDate, previousOwner }) {
  if (kind === 'raised' && dueDate) return 'raisedWithDate';
  if (kind === 'moved' && !previousDueDate) return 'dateSet';
  if (kind === 'moved' && !dueDate) return 'dateRemoved';
  if (kind === 'reassigned' && !previousOwner) return 'ownerSet';
  return kind;
}

function EventContent({ event: { minutes, createdAt, entries } }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime } = useDateFormatters();
  // An imported item has only a day, which is stored as its midnight.
  const isDateOnly = formatTime(createdAt) === '00:00';
  const formatCreatedAt = isDateOnly ? formatDate : formatDateTime;
  const changes = entries.filter(({ kind }) => kind !== 'carried');
  const note = entries.find((entry) => entry.note)?.note;
  const describeEntry = (entry) =>
    t(`openItems.history.${getEntryKey(entry)}`, {
      date: entry.dueDate && formatDate(entry.dueDate),
      previousDate: entry.previousDueDate && formatDate(entry.previousDueDate),
      previousOwner: entry.previousOwner,
    });
  return (
    <View className="flex-1 gap-0.5 py-3">
      <Text variant="caption" color="muted">
        {minutes
          ? `${formatDate(minutes.heldAt, minutes.timeZone)} · ${getMinutesTitle(minutes, t)}`
          : formatCreatedAt(createdAt)}
      </Text>
      {(changes.length > 0 ? changes : entries).map((entry) => (
        <Text key={entry.id} weight="medium">
          {describeEntry(entry)}
        </Text>
      ))}
      {Boolean(note) && <Text color="muted">{note}</Text>}
    </View>
  );
}

function EventRow({ event, isFirst, isLast }) {
  const navigation = useNavigation();
  const markerKind = Object.keys(MARKER_CLASSES).find((kind) =>
    event.entries.some((entry) => entry.kind === kind),
  );
  const content = (
    <>
      <View className="items-center self-stretch">
        <View className={clsx('h-4 w-0.5', !isFirst && 'bg-border')} />
        <View
          className={clsx('h-3 w-3 rounded-full', MARKER_CLASSES[markerKind] ?? 'bg-outline')}
        />
        <View className={clsx('w-0.5 flex-1', !isLast && 'bg-border')} />
      </View>
      <EventContent event={event} />
    </>
  );
  if (!event.minutes) return <View className="flex-row gap-3 px-4">{content}</View>;
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-3 px-4 active:bg-subtle"
      onPress={() => navigation.push('MinutesEditor', { minutesId: event.minutes.id })}
    >
      {content}
      <Icon icon={ChevronRight} color="muted" size={20} />
    </Pressable>
  );
}

/** The timeline of an item. Each meeting in it opens its minutes. */
export function ItemHistory({ events }) {
  const { t } = useTranslation();
  return (
    <Section title={t('openItems.history.title')}>
      <Card contentClassName="py-1">
        {events.map((event, index) => (
          <EventRow
            key={event.key}
            event={event}
            isFirst={index === 0}
            isLast={index === events.length - 1}
          />
        ))}
      </Card>
    </Section>
  );
}
