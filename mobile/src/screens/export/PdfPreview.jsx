import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState.jsx';
import { ErrorState } from '../../components/ErrorState.jsx';
import { Spinner } from '../../components/Spinner.jsx';
import { Text } from '../../components/Text.jsx';
import { useDevice } from '../../store/deviceContext.js';
import { useGetViewerUriQuery } from '../../store/versions.js';
import { useTheme } from '../../theme/useTheme.js';

/** Shows `bytes`, or else the stored file `pdfKey`. It shows `loadingText` until there is a key. */
export function PdfPreview({ pdfKey, bytes, loadingText }) {
  const { t } = useTranslation();
  const { PdfViewer } = useDevice();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const uriQuery = useGetViewerUriQuery(pdfKey && isFocused ? { pdfKey, bytes } : skipToken);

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
    <View className="flex-1">
      <PdfViewer
        uri={uriQuery.currentData}
        backgroundColor={colors.background}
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
