import { skipToken } from '@reduxjs/toolkit/query';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { MemberGate } from '../../../components/MemberGate.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { useExclusiveAction } from '../../../components/useExclusiveAction.js';
import { useMessages } from '../../../components/useMessages.js';
import { useToday } from '../../../i18n/useToday.js';
import { useRenderDiaryPdfQuery, useShareDiaryPdfMutation } from '../../../store/diaries.js';
import { selectIsMember } from '../../../store/session.js';
import { DateChip } from './DateChip.jsx';
import { RangePreview } from './RangePreview.jsx';

export function DiaryExportScreen({ route }) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const isMember = useSelector(selectIsMember);
  const today = useToday();
  const [range, setRange] = useState(route.params);
  const pdfQuery = useRenderDiaryPdfQuery(isMember ? { ...range, today } : skipToken);
  const rendered = pdfQuery.isFetching ? null : pdfQuery.currentData;
  const [shareDiaryPdf, { isLoading }] = useShareDiaryPdfMutation();
  const sharePdf = useExclusiveAction(() => reportFailure(shareDiaryPdf(rendered)));

  /** A date beyond the other end of the range takes that end along. */
  function changeDate(fieldName, date) {
    const changedRange = { ...range, [fieldName]: date };
    const isOrdered = changedRange.fromDate <= changedRange.toDate;
    setRange(isOrdered ? changedRange : { ...range, fromDate: date, toDate: date });
  }

  const getDateProps = (fieldName) => ({
    label: t(`sections.range.${fieldName}`),
    value: range[fieldName],
    onValueChange: (date) => changeDate(fieldName, date),
  });

  return (
    <Screen
      title={t('sections.range.title')}
      subtitle={
        rendered ? t('sections.range.entries', { count: rendered.snapshots.length }) : 'PDF'
      }
      layout="fixed"
      footer={
        <Button
          icon={Share}
          label={t('export.share')}
          disabled={!rendered}
          isLoading={isLoading}
          onPress={sharePdf}
        />
      }
    >
      <MemberGate>
        <View className="-my-1 flex-row flex-wrap items-center gap-x-2">
          <DateChip {...getDateProps('fromDate')} />
          <Icon icon={ArrowRight} color="muted" size={16} />
          <DateChip {...getDateProps('toDate')} />
        </View>
        <RangePreview pdfQuery={pdfQuery} />
      </MemberGate>
    </Screen>
  );
}
