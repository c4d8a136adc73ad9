import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { useMessages } from '../../components/useMessages.js';
import { formatDuration } from '../../i18n/dates.js';
import { usePhotoPicker } from './usePhotoPicker.js';

/** Opens the camera with one tap, or the library where the camera is denied. */
export function RecorderPhotoButton({ projectId, minutesId, getOffsetSec, className }) {
  const { t } = useTranslation();
  const { showSuccess } = useMessages();
  const { sources, isBusy, pickAndAddPhotos } = usePhotoPicker();
  if (!sources.camera && !sources.library) return null;

  async function addPhoto() {
    // `offsetSec` is read before the camera opens, since the recording continues meanwhile.
    const offsetSec = getOffsetSec();
    const attachmentIds = await pickAndAddPhotos({
      source: sources.camera ? 'camera' : 'library',
      target: { projectId, minutesId, offsetSec },
    });
    const count = attachmentIds.length;
    if (count > 0)
      showSuccess(t('attachments.addedAt', { count, time: formatDuration(offsetSec) }));
  }

  return (
    <Button
      label={t('attachments.kinds.photo')}
      icon={sources.camera ? Camera : Images}
      variant="secondary"
      size="large"
      className={className}
      isLoading={isBusy}
      onPress={addPhoto}
    />
  );
}
