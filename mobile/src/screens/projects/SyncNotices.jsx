import { useNavigation } from '@react-navigation/native';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { useListConflictsQuery } from '../../store/conflicts.js';
import { selectSyncStatus, useListRefusedEntriesQuery } from '../../store/syncStatus.js';

export function SyncNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isServerUrlMissing = useSelector((state) => selectSyncStatus(state).isServerUrlMissing);
  const refusedCount = useListRefusedEntriesQuery().data?.length;
  const conflictCount = useListConflictsQuery().data?.length;
  const openProblems = () => navigation.navigate('SyncProblems');

  return (
    <>
      {isServerUrlMissing ? (
        <Banner
          tone="accent"
          icon={Server}
          title={t('projects.noServer.title')}
          message={t('projects.noServer.message')}
          action={{
            label: t('projects.noServer.action'),
            onPress: () => navigation.navigate('ServerAddress'),
          }}
        />
      ) : (
        <OfflineNotice />
      )}
      {refusedCount > 0 && (
        <Banner
          tone="danger"
          title={t('projects.refused.notice', { count: refusedCount })}
          action={{ label: t('projects.refused.action'), onPress: openProblems }}
        />
      )}
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          title={t('projects.conflict.notice', { count: conflictCount })}
          action={{ label: t('projects.conflict.action'), onPress: openProblems }}
        />
      )}
    </>
  );
}
