import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState.jsx';

export function StartupError({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('account.startup.title')}
      message={t('account.startup.message')}
      action={{ label: t('common.retry'), variant: 'primary', onPress: onRetry }}
    />
  );
}
