import Constants from 'expo-constants';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Compass from 'lucide-react-native/icons/compass';
import Palette from 'lucide-react-native/icons/palette';
import Server from 'lucide-react-native/icons/server';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Row, RowGroup } from '../../components/Rows.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { Wordmark } from '../../components/Wordmark.jsx';
import { selectSession } from '../../store/session.js';
import { AccountCard } from './AccountCard.jsx';
import { CreditRow } from './CreditRow.jsx';
import { DisplayGroup } from './DisplayGroup.jsx';
import { formatServerUrl } from './formatServerUrl.js';
import { RecordingsGroup } from './RecordingsGroup.jsx';
import { SignOutRow } from './SignOutRow.jsx';
import { useRecordingGuard } from './useRecordingGuard.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const runUnlessRecording = useRecordingGuard();
  const { isGuest, serverUrl } = useSelector(selectSession);

  return (
    <Screen title={t('common.tabs.settings')}>
      <AccountCard />
      <RowGroup>
        <Row
          label={t('settings.design.label')}
          description={t('settings.design.description')}
          icon={Palette}
          onPress={() => navigation.navigate('CompanyDesign')}
        />
        <CreditRow />
      </RowGroup>
      <DisplayGroup />
      <RecordingsGroup />
      <RowGroup title={t('settings.groups.more')}>
        <Row
          label={t('projects.deleted.title')}
          icon={ArchiveRestore}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <Row
          label={t('settings.tour')}
          icon={Compass}
          onPress={() => navigation.navigate('Tour')}
        />
        <Row
          label={t('settings.server.title')}
          description={formatServerUrl(serverUrl) || t('common.notSet')}
          icon={Server}
          onPress={() => navigation.navigate('ServerAddress')}
        />
      </RowGroup>
      {Boolean(serverUrl) && (
        <RowGroup title={t('settings.groups.account')}>
          {!isGuest && <SignOutRow />}
          <Row
            label={t(isGuest ? 'settings.deleteGuest' : 'account.delete.title')}
            icon={UserX}
            tone="danger"
            onPress={() => runUnlessRecording(() => navigation.navigate('DeleteAccount'))}
          />
        </RowGroup>
      )}
      <View className="items-center gap-1 py-2">
        <Wordmark />
        <Text variant="caption" color="muted">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}
