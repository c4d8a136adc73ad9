import { listMissingDays } from '@chalkline/domain/diaryDays';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMinutesTitle } from '../../../components/minutesLabels.js';
import { MinutesStatusPill } from '../../../components/MinutesStatusPill.jsx';
import { Row, RowGroup } from '../../../components/Rows.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';
import { DaySheet } from './DaySheet.jsx';
import { MonthCalendar } from './MonthCalendar.jsx';

/** The calendar and the entries of `month`, `{ fromDate, toDate }`. */
export function DiaryMonth({ projectId, diaries, month, today, onMonthChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekdayDate } = useDateFormatters();
  const [newDiaryDate, setNewDiaryDate] = useState(null);
  const monthDiaries = diaries
    .filter(({ date }) => date >= month.fromDate && date <= month.toDate)
    .reverse();
  const listDates = (entries) => entries.map(({ date }) => date);
  const openDiary = ({ id }) => navigation.navigate('MinutesEditor', { minutesId: id });

  function handleDayPress(pressedDate) {
    const diary = monthDiaries.find(({ date }) => date === pressedDate);
    if (diary) openDiary(diary);
    else setNewDiaryDate(pressedDate);
  }

  return (
    <>
      <MonthCalendar
        today={today}
        recordedDates={listDates(monthDiaries)}
        missingDates={listMissingDays(listDates(diaries), { ...month, today })}
        onMonthChange={onMonthChange}
        onDayPress={handleDayPress}
      />
      {monthDiaries.length === 0 ? (
        <Text color="muted" className="px-4 text-center">
          {t('sections.diary.empty')}
        </Text>
      ) : (
        <RowGroup>
          {monthDiaries.map((diary) => (
            <Row
              key={diary.id}
              label={formatWeekdayDate(diary.date)}
              description={getMinutesTitle(diary, t)}
              trailing={
                diary.status === 'ready' ? undefined : <MinutesStatusPill status={diary.status} />
              }
              onPress={() => openDiary(diary)}
            />
          ))}
        </RowGroup>
      )}
      <DaySheet
        projectId={projectId}
        date={newDiaryDate}
        today={today}
        onClose={() => setNewDiaryDate(null)}
      />
    </>
  );
}
