import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useTranslateError } from '../i18n/useTranslateError.js';
import { EmptyState } from './EmptyState.jsx';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('common.loadFailed')}
      message={translateError(error)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
