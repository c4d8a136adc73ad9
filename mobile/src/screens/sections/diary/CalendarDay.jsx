import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components/Text.jsx';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';

// A filled circle and a dashed ring differ without their colours too.
export const DAY_STYLES = {
  recorded: { frame: 'border-accent bg-accent', color: 'onAccent' },
  missing: { frame: 'border-dashed border-warning', color: 'warning' },
  today: { frame: 'border-accent-text', color: 'accentText' },
  free: { frame: 'border-transparent', color: 'foreground' },
  future: { frame: 'border-transparent', color: 'muted' },
};

/** The `dayComponent` of the calendar, whose `marking` holds the day's `status`. */
export function CalendarDay({ date, state, marking, onPress }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useDateFormatters();
  const status = marking?.status ?? (state === 'disabled' ? 'future' : 'free');
  const { frame, color } = DAY_STYLES[status];
  const dateText = formatWeekdayDate(date.dateString);
  return (
    <Pressable
      role="button"
      aria-label={marking ? `${dateText}, ${t(`sections.diary.days.${status}`)}` : dateText}
      disabled={status === 'future'}
      onPress={() => onPress(date)}
      className="h-12 w-full items-center justify-center active:opacity-60"
    >
      <View className={clsx('h-9 w-9 items-center justify-center rounded-full border-2', frame)}>
        <Text
          color={color}
          weight={marking ? 'semibold' : 'regular'}
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
      </View>
    </Pressable>
  );
}
