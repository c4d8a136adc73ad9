import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { ErrorState } from '../../../components/ErrorState.jsx';
import { PdfPreview } from '../../export/PdfPreview.jsx';

function listNotices({ missingDayCount, unfinishedCount, missingPictureCount }, t) {
  return [
    missingDayCount > 0 && t('sections.range.missingDays', { count: missingDayCount }),
    unfinishedCount > 0 && t('sections.range.unfinished', { count: unfinishedCount }),
    missingPictureCount > 0 && t('export.notices.missingPictures', { count: missingPictureCount }),
  ].filter(Boolean);
}

export function RangePreview({ pdfQuery: { currentData: rendered, error, refetch } }) {
  const { t } = useTranslation();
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
  const notices = listNotices(rendered ?? {}, t);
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
