import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../components/useMessages.js';
import { useDevice } from '../../store/deviceContext.js';
import { useRecoverPickedPhotosMutation } from '../../store/pictures.js';
import { IGNORE_RESULT } from '../../store/recordHooks.js';
import { useReportPhotoErrors } from './useReportPhotoErrors.js';

/** Adds a photo that was taken while Android killed the app to free memory for the camera. */
export function usePhotoRecovery() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lifecycle } = useDevice();
  const { showSuccess } = useMessages();
  const reportPhotoErrors = useReportPhotoErrors();
  const [recoverPickedPhotos] = useRecoverPickedPhotosMutation(IGNORE_RESULT);

  useEffect(() => {
    function reopenItemForm(formValues) {
      const params = { screen: 'OpenItemForm', params: { formValues }, initial: false };
      navigation.navigate('Main', { screen: 'OpenItemsTab', params });
    }

    async function recoverPhotos() {
      const { data } = await recoverPickedPhotos();
      if (!data) return;
      if (data.formValues) return reopenItemForm(data.formValues);
      const count = data.attachmentIds.length;
      if (count > 0) showSuccess(t('attachments.recovered', { count }));
      reportPhotoErrors(data);
    }
    recoverPhotos();
    // The picker's result can arrive after the first screen has mounted.
    return lifecycle.subscribe((isActive) => isActive && recoverPhotos());
  }, [lifecycle, navigation, recoverPickedPhotos, reportPhotoErrors, showSuccess, t]);
}
