import { listSnapshotChanges } from '@chalkline/domain/snapshotChanges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Text } from '../../components/Text.jsx';
import { useGetRecordQuery } from '../../store/records.js';
import { useGetSnapshotQuery } from '../../store/versions.js';

function ChangedText({ label, text, color }) {
  if (!text) return null;
  return (
    <View className="flex-row items-baseline gap-2">
      <Text variant="caption" color="muted" className="min-w-16">
        {label}
      </Text>
      <Text color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function Change({ fieldName, before, after }) {
  const { t } = useTranslation();
  const beforeLabel = after ? t('export.changes.before') : t('export.changes.removed');
  const afterLabel = before ? t('export.changes.after') : t('export.changes.added');
  return (
    <View accessible className="gap-1">
      <Text variant="caption" weight="semibold" color="accentText">
        {t(`export.changes.fields.${fieldName}`)}
      </Text>
      <ChangedText label={beforeLabel} text={before} color="muted" />
      <ChangedText label={afterLabel} text={after} color="foreground" />
    </View>
  );
}

/** Shows how the minutes differ from their latest version, `versionId`. */
export function ChangesCard({ minutesId, versionId }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const version = useGetRecordQuery({ entityName: 'sentVersion', id: versionId }).currentData;
  const snapshot = useGetSnapshotQuery(minutesId).data;
  if (!version || !snapshot) return null;

  const { revision } = version;
  if (snapshot.issue.revision === revision) {
    return <Banner tone="success" message={t('export.changes.none', { revision })} />;
  }
  const changes = listSnapshotChanges(version.snapshot, snapshot, i18n.language);
  return (
    <Card isHighlighted contentClassName="gap-4 p-4">
      <Text variant="heading" role="heading">
        {t('export.changes.title', { revision })}
      </Text>
      {changes.map(({ key, ...change }) => (
        <Change key={key} {...change} />
      ))}
      {changes.length === 0 && <Text>{t('export.changes.other')}</Text>}
      <Button
        label={t('export.changes.sendIssue', { revision: snapshot.issue.revision })}
        onPress={() => navigation.navigate('Export', { minutesId, intent: 'send' })}
      />
    </Card>
  );
}
