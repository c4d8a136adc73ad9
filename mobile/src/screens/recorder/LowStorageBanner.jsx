import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.jsx';
import { useIsStorageLowQuery } from '../../store/recorder.js';

const POLLING_INTERVAL_MS = 30_000;

export function LowStorageBanner() {
  const { t } = useTranslation();
  const { data: isStorageLow } = useIsStorageLowQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  if (!isStorageLow) return null;
  return (
    <Banner
      tone="warning"
      icon={HardDrive}
      title={t('recorder.lowStorage.title')}
      message={t('recorder.lowStorage.message')}
    />
  );
}
