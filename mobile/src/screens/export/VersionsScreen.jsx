import FileCheck from 'lucide-react-native/icons/file-check';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { useTranslation } from 'react-i18next';
import { List } from '../../components/List.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { Row, RowGroup } from '../../components/Rows.jsx';
import { Screen } from '../../components/Screen.jsx';
import { usePullToSync } from '../../components/usePullToSync.js';
import { useListVersionsQuery } from '../../store/versions.js';
import { ChangesCard } from './ChangesCard.jsx';
import { VersionCard } from './VersionCard.jsx';

export function VersionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { minutesId } = route.params;
  const versionsQuery = useListVersionsQuery(minutesId);
  const refreshProps = usePullToSync();
  const [latestVersion] = versionsQuery.data ?? [];

  return (
    <Screen title={t('export.versions.title')} layout="list">
      <List
        {...refreshProps}
        query={versionsQuery}
        renderItem={({ item }) => (
          <VersionCard version={item} isReplaced={item.revision < latestVersion.revision} />
        )}
        header={
          latestVersion && (
            <>
              <OfflineNotice />
              <ChangesCard minutesId={minutesId} versionId={latestVersion.id} />
            </>
          )
        }
        ListFooterComponent={
          latestVersion && (
            <RowGroup>
              <Row
                icon={MessageSquareWarning}
                label={t('export.versions.objections')}
                onPress={() => navigation.navigate('Objections', { minutesId })}
              />
            </RowGroup>
          )
        }
        empty={{
          icon: FileCheck,
          title: t('export.versions.empty.title'),
          message: t('export.versions.empty.message'),
          action: {
            label: t('export.versions.empty.action'),
            variant: 'primary',
            onPress: () => navigation.navigate('Export', { minutesId, intent: 'send' }),
          },
        }}
      />
    </Screen>
  );
}
