import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { ErrorState } from '../../../components/ErrorState.jsx';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';
import { PdfPreview } from '../../export/PdfPreview.jsx';

function useNotices({
  missingDayCount,
  unfinishedCount,
  unconfirmedDates = [],
  missingPictureCount,
}) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const dates = unconfirmedDates.map((date) => formatDate(date)).join(', ');
  return [
    missingDayCount > 0 && t('sections.range.missingDays', { count: missingDayCount }),
    unfinishedCount > 0 && t('sections.range.unfinished', { count: unfinishedCount }),
    dates && t('sections.range.unconfirmed', { dates }),
    missingPictureCount > 0 && t('export.notices.missingPictures', { count: missingPictureCount }),
  ].filter(Boolean);
}

export function RangePreview({ pdfQuery: { currentData: rendered, error, refetch } }) {
  const { t } = useTranslation();
  const notices = useNotices(rendered ?? {});
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (rendered === null) {
    return (
      <EmptyState
        icon={CalendarX}
        tone="neutral"
        title={t('sections.range.empty.title')}
        message={t('sections.range.empty.message')}
      />
    );
  }
  return (
    <>
      {notices.length > 0 && <Banner tone="warning" message={notices.join('\n')} />}
      <PdfPreview
        pdfKey={rendered?.pdfKey}
        bytes={rendered?.bytes}
        loadingText={t('export.rendering')}
      />
    </>
  );
}
