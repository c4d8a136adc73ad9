import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.jsx';
import { MemberGate } from '../../components/MemberGate.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useExclusiveAction } from '../../components/useExclusiveAction.js';
import { useMessages } from '../../components/useMessages.js';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { useGetRecordQuery } from '../../store/records.js';
import { selectIsMember } from '../../store/session.js';
import { useShareVersionMutation } from '../../store/versions.js';
import { PdfPreview } from './PdfPreview.jsx';

export function VersionPdfScreen({ route }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const isMember = useSelector(selectIsMember);
  const { reportFailure } = useMessages();
  const versionQuery = useGetRecordQuery({ entityName: 'sentVersion', id: route.params.versionId });
  const version = versionQuery.data;
  const [shareVersion, { isLoading }] = useShareVersionMutation();
  const sharePdf = useExclusiveAction(() => reportFailure(shareVersion(version)));

  return (
    <Screen
      title={version ? t('export.issue', { revision: version.revision }) : 'PDF'}
      subtitle={version && formatDateTime(version.sentAt)}
      layout="fixed"
      footer={
        version &&
        isMember && (
          <Button icon={Share} label={t('export.share')} isLoading={isLoading} onPress={sharePdf} />
        )
      }
    >
      <MemberGate>
        <QueryView query={versionQuery} shape="page">
          {({ pdfKey }) => <PdfPreview pdfKey={pdfKey} loadingText={t('common.loading')} />}
        </QueryView>
      </MemberGate>
    </Screen>
  );
}
