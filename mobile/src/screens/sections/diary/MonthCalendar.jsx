import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Card } from '../../../components/Card.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';
import { CalendarDay, DAY_STYLES } from './CalendarDay.jsx';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function MonthHeader({ month, addMonth }) {
  const { t } = useTranslation();
  const { formatMonth, locale } = useDateFormatters();
  return (
    <View className="gap-1 pb-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label={t('sections.diary.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text variant="heading" role="heading" className="flex-1 text-center">
          {formatMonth(month.toString('yyyy-MM-dd'))}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('sections.diary.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {locale.localize.day(weekday, { width: 'short' })}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** `onMonthChange` and `onDayPress` receive a day as "YYYY-MM-DD". */
export function MonthCalendar({ today, recordedDates, missingDates, onMonthChange, onDayPress }) {
  const { t } = useTranslation();
  const markDates = (dates, status) => dates.map((date) => [date, { status }]);
  const markedDates = Object.fromEntries([
    ...markDates([today], 'today'),
    ...markDates(missingDates, 'missing'),
    ...markDates(recordedDates, 'recorded'),
  ]);
  const dayCounts = { recorded: new Set(recordedDates).size, missing: missingDates.length };

  return (
    // Seven touch targets need nearly the whole width of a small phone.
    <Card className="max-[359px]:-mx-3" contentClassName="pt-2">
      <Calendar
        initialDate={today}
        maxDate={today}
        firstDay={WEEKDAYS[0]}
        hideExtraDays
        allowSelectionOutOfRange
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
        markedDates={markedDates}
        customHeader={MonthHeader}
        dayComponent={CalendarDay}
        onMonthChange={({ dateString }) => onMonthChange(dateString)}
        onDayPress={({ dateString }) => onDayPress(dateString)}
      />
      <View className="mx-4 mt-2 flex-row flex-wrap justify-center gap-x-5 gap-y-1 border-t border-border py-3">
        {Object.entries(dayCounts).map(([status, count]) => (
          <View key={status} className="flex-row items-center gap-2">
            <View className={clsx('h-4 w-4 rounded-full border-2', DAY_STYLES[status].frame)} />
            <Text variant="caption">{t(`sections.diary.counts.${status}`, { count })}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
