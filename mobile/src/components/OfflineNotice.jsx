import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSyncStatus } from '../store/syncStatus.js';
import { Banner } from './Banner.jsx';

/** Renders nothing while the phone is online. */
export function OfflineNotice({ message }) {
  const { t } = useTranslation();
  const isOnline = useSelector((state) => selectSyncStatus(state).isOnline);
  if (isOnline) return null;
  return <Banner icon={CloudOff} message={message ?? t('common.offline')} />;
}
