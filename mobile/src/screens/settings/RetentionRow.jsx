import { COMPANY_ID } from '@chalkline/domain/entities/company';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useSheet } from '../../components/useSheet.js';
import { useGetRecordQuery, useUpdateRecordMutation } from '../../store/records.js';
import { SelectRow } from './SelectRow.jsx';

const COMPANY = { entityName: 'company', id: COMPANY_ID };
const DAY_COUNTS = [null, 7, 30, 90, 365];

export function RetentionRow() {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const { data: company } = useGetRecordQuery(COMPANY);
  const [updateRecord] = useUpdateRecordMutation();
  const confirmSheet = useSheet();
  const [unconfirmedDayCount, setUnconfirmedDayCount] = useState(0);

  const saveDayCount = (audioRetentionDays) =>
    reportFailure(updateRecord({ ...COMPANY, fields: { audioRetentionDays } }));

  // A period also applies to existing recordings, so choosing one can erase audio at once.
  function chooseDayCount(dayCount) {
    if (dayCount === null) return saveDayCount(null);
    setUnconfirmedDayCount(dayCount);
    confirmSheet.openSheet();
  }

  const getOption = (count) => ({
    label: count ? t('settings.retention.days', { count }) : t('settings.retention.never'),
  });

  return (
    <>
      <SelectRow
        label={t('settings.retention.label')}
        icon={Hourglass}
        values={DAY_COUNTS}
        getOption={getOption}
        value={company?.audioRetentionDays ?? null}
        onValueChange={chooseDayCount}
      />
      <ConfirmSheet
        {...confirmSheet.props}
        title={t('settings.retention.title', { dayCount: unconfirmedDayCount })}
        message={t('settings.retention.message', { dayCount: unconfirmedDayCount })}
        confirmLabel={t('settings.retention.confirm', { dayCount: unconfirmedDayCount })}
        isDestructive
        onConfirm={() => saveDayCount(unconfirmedDayCount)}
      />
    </>
  );
}
