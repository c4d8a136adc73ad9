import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RowGroup, SwitchRow } from '../../components/Rows.jsx';
import { useMessages } from '../../components/useMessages.js';
import { selectPreferences, useUpdatePreferencesMutation } from '../../store/preferences.js';
import { RetentionRow } from './RetentionRow.jsx';

export function RecordingsGroup() {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const preferences = useSelector(selectPreferences);
  const [updatePreferences] = useUpdatePreferencesMutation();

  return (
    <RowGroup title={t('settings.groups.recordings')} note={t('settings.retention.note')}>
      <SwitchRow
        label={t('settings.wifiOnly.label')}
        description={t('settings.wifiOnly.description')}
        icon={Wifi}
        value={preferences.isWifiOnly}
        onValueChange={(isWifiOnly) => reportFailure(updatePreferences({ isWifiOnly }))}
      />
      <RetentionRow />
    </RowGroup>
  );
}
