import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { useMessages } from '../../components/useMessages.js';
import { useZodForm } from '../../components/useZodForm.js';
import { selectSession, useChangeServerMutation } from '../../store/session.js';
import { useRecordingGuard } from './useRecordingGuard.js';

const formSchema = z.object({ address: z.string().trim().min(1) });

export function useServerForm(defaultAddress) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useMessages();
  const runUnlessRecording = useRecordingGuard();
  const { serverUrl } = useSelector(selectSession);
  const [changeServer, { isLoading: isConnecting }] = useChangeServerMutation();
  const form = useZodForm(formSchema, { defaultValues: { address: defaultAddress } });

  async function saveAddress(address) {
    const { error } = await changeServer(address);
    if (error) {
      const message = t([`settings.server.errors.${error.code}`, 'errors.UNKNOWN']);
      form.setError('address', { message });
      return;
    }
    showSuccess(t('settings.server.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  // The first address keeps the guest's data open, so a recording can continue.
  const connectToServer = (address) =>
    serverUrl ? runUnlessRecording(() => saveAddress(address)) : saveAddress(address);

  return {
    form,
    isConnecting,
    submitForm: form.handleSubmit(({ address }) => connectToServer(address)),
    restoreDefault: () => connectToServer(''),
  };
}
