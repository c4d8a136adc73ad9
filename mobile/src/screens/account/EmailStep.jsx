import { typedEmailSchema } from '@chalkline/domain/signIn';
import { useNavigation } from '@react-navigation/native';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { FormField } from '../../components/FormField.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { useZodForm } from '../../components/useZodForm.js';
import { selectSession } from '../../store/session.js';
import { StepHeading } from './StepHeading.jsx';
import { useSendCode } from './useSendCode.js';

const formSchema = z.object({ email: typedEmailSchema });

function ConnectionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serverUrl } = useSelector(selectSession);
  if (serverUrl) return <OfflineNotice message={t('account.email.offline')} />;
  return (
    <Banner
      tone="accent"
      icon={Server}
      message={t('account.email.noServer')}
      action={{
        label: t('projects.noServer.action'),
        onPress: () => navigation.navigate('ServerAddress'),
      }}
    />
  );
}

export function EmailStep({ defaultEmail, isForExport, onSent }) {
  const { t } = useTranslation();
  const { status } = useSelector(selectSession);
  const { control, handleSubmit, setError } = useZodForm(formSchema, {
    defaultValues: { email: defaultEmail ?? '' },
  });
  const { sendCode, isSending } = useSendCode({
    onSent,
    onError: (message) => setError('email', { message }),
  });
  const submitForm = handleSubmit(({ email }) => sendCode(email));

  return (
    <Screen
      title={t('common.signIn')}
      footer={<Button label={t('account.email.send')} isLoading={isSending} onPress={submitForm} />}
    >
      <StepHeading title={t('account.email.title')}>
        <Text color="muted">
          {t(isForExport ? 'account.email.exportMessage' : 'account.email.message')}
        </Text>
      </StepHeading>
      <ConnectionNotice />
      <FormField
        control={control}
        name="email"
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        hint={status === 'active' && t('account.email.guestHint')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
