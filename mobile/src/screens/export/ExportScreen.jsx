import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ErrorState } from '../../components/ErrorState.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { MemberGate } from '../../components/MemberGate.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { selectIsMember } from '../../store/session.js';
import { useGetSnapshotQuery, useRenderPdfQuery } from '../../store/versions.js';
import { ExportActions } from './ExportActions.jsx';
import { ExportNotices } from './ExportNotices.jsx';
import { PdfPreview } from './PdfPreview.jsx';
import { SendSheet } from './SendSheet.jsx';

export function ExportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { minutesId, intent } = route.params;
  const isMember = useSelector(selectIsMember);
  // Without the focus check, each keystroke in CompanyDesign would print a PDF.
  const isActive = useIsFocused() && isMember;
  const snapshotQuery = useGetSnapshotQuery(isActive ? minutesId : skipToken);
  const snapshot = snapshotQuery.currentData;
  const pdfQuery = useRenderPdfQuery(snapshot ?? skipToken);
  const rendered = pdfQuery.isSuccess && !pdfQuery.isFetching ? pdfQuery.currentData : null;
  // The sheet keeps the PDF that the user saw, even if an incoming change renews the preview.
  const [outgoingPdf, setOutgoingPdf] = useState(null);

  return (
    <Screen
      title={t('export.title')}
      subtitle={rendered ? t('export.pages', { count: rendered.pageCount }) : 'PDF'}
      layout="fixed"
      headerActions={
        <IconButton
          icon={Palette}
          label={t('export.design.title')}
          onPress={() => navigation.navigate('CompanyDesign')}
        />
      }
      footer={
        snapshot && (
          <ExportActions
            rendered={rendered}
            revision={snapshot.issue.revision}
            intent={intent}
            onSend={() => setOutgoingPdf(rendered)}
          />
        )
      }
    >
      <MemberGate>
        <QueryView query={snapshotQuery} shape="page">
          {(shownSnapshot) => (
            <>
              <ExportNotices
                snapshot={shownSnapshot}
                rendered={rendered}
                onRetry={pdfQuery.refetch}
              />
              {pdfQuery.isError ? (
                <ErrorState error={pdfQuery.error} onRetry={pdfQuery.refetch} />
              ) : (
                <PdfPreview
                  pdfKey={rendered?.pdfKey}
                  bytes={rendered?.bytes}
                  loadingText={t('export.rendering')}
                />
              )}
            </>
          )}
        </QueryView>
        <SendSheet
          minutesId={minutesId}
          rendered={outgoingPdf}
          onClose={() => setOutgoingPdf(null)}
        />
      </MemberGate>
    </Screen>
  );
}
