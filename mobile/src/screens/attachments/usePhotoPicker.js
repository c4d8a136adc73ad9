import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useMessages } from '../../components/useMessages.js';
import { useDevice } from '../../store/deviceContext.js';
import {
  useAddPhotosMutation,
  useGetPictureSourcesQuery,
  usePickPhotosMutation,
} from '../../store/pictures.js';
import { useReportPhotoErrors } from './useReportPhotoErrors.js';

const ALL_SOURCES = { camera: true, library: true };

/** `pickAndAddPhotos({ source, isMultiple, target })` resolves to the ids of the new attachments. */
export function usePhotoPicker() {
  const { t } = useTranslation();
  const { lifecycle, pictures } = useDevice();
  const { reportFailure, showError, showInfo } = useMessages();
  const reportPhotoErrors = useReportPhotoErrors();
  const { data: sources = ALL_SOURCES, refetch: refetchSources } = useGetPictureSourcesQuery();
  const [pickPhotos, { isLoading: isPicking }] = usePickPhotosMutation();
  const [addPhotos, { isLoading: isAdding }] = useAddPhotosMutation();

  // Permissions can change in the system's Settings.
  useEffect(() => lifecycle.subscribe(refetchSources), [lifecycle, refetchSources]);

  async function reportDenial(source) {
    const availableSources = await pictures.getAvailableSources();
    if (availableSources[source]) return;
    refetchSources();
    const action = { label: t('attachments.openSettings'), onPress: () => Linking.openSettings() };
    showInfo(t(`attachments.denied.${source}`), action);
  }

  async function pickAndAddPhotos(request) {
    const { data: uris = [], error } = await pickPhotos(request);
    if (uris.length === 0) {
      if (error) showError(t(`attachments.pickerFailed.${request.source}`));
      else await reportDenial(request.source);
      return [];
    }
    const { data } = await reportFailure(addPhotos({ uris, target: request.target }));
    if (!data) return [];
    reportPhotoErrors(data);
    return data.attachmentIds;
  }

  return { sources, isBusy: isPicking || isAdding, pickAndAddPhotos };
}
