import { getMonthRange } from '@chalkline/domain/diaryDays';
import { siteDiary } from '@chalkline/domain/minutesTypes/siteDiary';
import FileDown from 'lucide-react-native/icons/file-down';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { getMinutesTypeName } from '../../../components/minutesLabels.js';
import { QueryView } from '../../../components/QueryView.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { useRequireMember } from '../../../components/useRequireMember.js';
import { useToday } from '../../../i18n/useToday.js';
import { useListDiariesQuery } from '../../../store/diaries.js';
import { useRecord } from '../../../store/recordHooks.js';
import { DiaryMonth } from './DiaryMonth.jsx';

export function DiaryCalendarScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const today = useToday();
  const requireMember = useRequireMember();
  const project = useRecord('project', projectId);
  const diariesQuery = useListDiariesQuery(projectId);
  const [month, setMonth] = useState(() => getMonthRange(today));
  const todaysDiary = diariesQuery.data?.findLast(({ date }) => date === today);

  function openExport() {
    const { fromDate, toDate } = month;
    const isCurrentMonth = fromDate <= today && today <= toDate;
    requireMember({
      name: 'DiaryExport',
      params: { projectId, fromDate, toDate: isCurrentMonth ? today : toDate },
    });
  }

  const mainAction = todaysDiary
    ? {
        icon: NotebookPen,
        label: t('sections.diary.openToday'),
        onPress: () => navigation.navigate('MinutesEditor', { minutesId: todaysDiary.id }),
      }
    : {
        icon: Mic,
        label: t('sections.diary.dictateToday'),
        onPress: () => navigation.navigate('Recorder', { projectId, type: siteDiary.key }),
      };

  return (
    <Screen
      title={getMinutesTypeName({ type: siteDiary.key }, t)}
      subtitle={project?.name}
      headerActions={
        diariesQuery.data?.length > 0 && (
          <IconButton icon={FileDown} label={t('sections.range.title')} onPress={openExport} />
        )
      }
      footer={<Button {...mainAction} disabled={!diariesQuery.data} />}
    >
      <QueryView query={diariesQuery} shape="page">
        {(diaries) => (
          <DiaryMonth
            projectId={projectId}
            diaries={diaries}
            month={month}
            today={today}
            onMonthChange={(date) => setMonth(getMonthRange(date))}
          />
        )}
      </QueryView>
    </Screen>
  );
}
