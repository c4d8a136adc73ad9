import Server from 'lucide-react-native/icons/server';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { FormField } from '../../components/FormField.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { selectSession } from '../../store/session.js';
import { formatServerUrl } from './formatServerUrl.js';
import { useServerForm } from './useServerForm.js';

const UNENCRYPTED_PATTERN = /^\s*http:\/\//i;

export function ServerAddressScreen() {
  const { t } = useTranslation();
  const { serverUrl, defaultServerUrl } = useSelector(selectSession);
  const { form, isConnecting, submitForm, restoreDefault } = useServerForm(
    formatServerUrl(serverUrl),
  );
  const address = useWatch({ control: form.control, name: 'address' });
  const canRestoreDefault = Boolean(defaultServerUrl) && serverUrl !== defaultServerUrl;

  return (
    <Screen
      title={t('settings.server.title')}
      footer={
        <Button
          label={t('settings.server.connect')}
          isLoading={isConnecting}
          onPress={submitForm}
        />
      }
    >
      <OfflineNotice message={t('settings.server.offline')} />
      <Text color="muted">{t('settings.server.message')}</Text>
      <FormField
        control={form.control}
        name="address"
        label={t('settings.server.label')}
        placeholder={t('settings.server.placeholder')}
        warning={UNENCRYPTED_PATTERN.test(address) && t('settings.server.unencrypted')}
        hint={!serverUrl && t('settings.server.firstHint')}
        autoFocus={!serverUrl}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Banner
        icon={Server}
        title={t('settings.server.separate.title')}
        message={t('settings.server.separate.message')}
      />
      {canRestoreDefault && (
        <Button
          label={t('settings.server.restoreDefault', {
            address: formatServerUrl(defaultServerUrl),
          })}
          variant="plain"
          disabled={isConnecting}
          onPress={restoreDefault}
        />
      )}
    </Screen>
  );
}
