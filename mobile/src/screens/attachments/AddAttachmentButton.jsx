import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { useSheet } from '../../components/useSheet.js';
import { SourceSheet } from './SourceSheet.jsx';
import { usePhotoPicker } from './usePhotoPicker.js';

/** Adds photos and scans. If it `isCompact`, it is an icon, which shares a row with others. */
export function AddAttachmentButton({
  projectId,
  minutesId,
  agendaItemId,
  openItemId,
  isCompact = Boolean(agendaItemId),
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const { sources, isBusy, pickAndAddPhotos } = usePhotoPicker();
  const target = { projectId, minutesId, agendaItemId, openItemId };

  async function scanPage(source) {
    const [attachmentId] = await pickAndAddPhotos({ source, isMultiple: false, target });
    if (attachmentId) navigation.navigate('ScanEditor', { attachmentId });
  }

  return (
    <>
      {isCompact ? (
        <IconButton
          label={t('attachments.addPhoto')}
          icon={Camera}
          color="accentText"
          disabled={isBusy}
          onPress={sheet.openSheet}
        />
      ) : (
        <Button
          label={t('attachments.add')}
          icon={Camera}
          variant="secondary"
          isLoading={isBusy}
          onPress={sheet.openSheet}
        />
      )}
      <SourceSheet
        {...sheet.props}
        sources={sources}
        onPickPhotos={(source) => pickAndAddPhotos({ source, target })}
        onScan={scanPage}
      />
    </>
  );
}
