import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { EmptyState } from '../../components/EmptyState.jsx';
import { ErrorState } from '../../components/ErrorState.jsx';
import { Spinner } from '../../components/Spinner.jsx';
import { Text } from '../../components/Text.jsx';
import { useDevice } from '../../store/deviceContext.js';
import { selectSyncStatus } from '../../store/syncStatus.js';
import { useGetViewerUriQuery } from '../../store/versions.js';
import { useTheme } from '../../theme/useTheme.js';

/** Shows `bytes`, or else the stored file `pdfKey`. It shows `loadingText` until there is a key. */
export function PdfPreview({ pdfKey, bytes, loadingText }) {
  const { t } = useTranslation();
  const { PdfViewer } = useDevice();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const uriQuery = useGetViewerUriQuery(pdfKey && isFocused ? { pdfKey, bytes } : skipToken);

  const isOnline = useSelector((state) => selectSyncStatus(state).isOnline);
  const refetchAfterError = useLatestCallback(() => uriQuery.error && uriQuery.refetch());
  useEffect(() => {
    if (isOnline) refetchAfterError();
  }, [isOnline, refetchAfterError]);

  if (uriQuery.error?.code === 'NETWORK_UNAVAILABLE' && !isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('export.notFetched.title')}
        message={t('export.notFetched.message')}
      />
    );
  }
  if (uriQuery.error) return <ErrorState error={uriQuery.error} onRetry={uriQuery.refetch} />;
  if (!uriQuery.currentData) {
    return (
      <View className="flex-1 items-center justify-center gap-3 rounded-card bg-card p-4">
        <Spinner />
        <Text color="muted" aria-live="polite">
          {loadingText}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-1 overflow-hidden rounded-lg border border-border">
      <PdfViewer
        uri={uriQuery.currentData}
        backgroundColor={colors.subtle}
        fallback={
          <EmptyState
            icon={FileText}
            title={t('export.viewerUnavailable.title')}
            message={t('export.viewerUnavailable.message')}
          />
        }
      />
    </View>
  );
}
