import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { useSheet } from '../../components/useSheet.js';
import { AttachmentTiles } from './AttachmentTiles.jsx';
import { SourceSheet } from './SourceSheet.jsx';
import { usePhotoPicker } from './usePhotoPicker.js';

const COMPACT_BUTTON_PROPS = { variant: 'plain', size: 'small', className: 'self-start' };

function getFilter({ minutesId, agendaItemId, openItemId }) {
  if (openItemId) return { openItemId };
  return agendaItemId ? { agendaItemId } : { minutesId };
}

/** Shows and adds the pictures of an open item, of an agenda item, or else all of the minutes. */
export function AttachmentGrid({ projectId, minutesId, agendaItemId, openItemId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const { sources, isBusy, pickAndAddPhotos } = usePhotoPicker();
  const target = { projectId, minutesId, agendaItemId, openItemId };
  const isCompact = Boolean(agendaItemId || openItemId);

  async function scanPage(source) {
    const [attachmentId] = await pickAndAddPhotos({ source, isMultiple: false, target });
    if (attachmentId) navigation.navigate('ScanEditor', { attachmentId });
  }

  return (
    <View className="gap-3">
      <AttachmentTiles where={getFilter(target)} />
      <Button
        label={t(isCompact ? 'attachments.addPhoto' : 'attachments.add')}
        icon={Camera}
        variant="secondary"
        isLoading={isBusy}
        onPress={sheet.open}
        {...(isCompact && COMPACT_BUTTON_PROPS)}
      />
      <SourceSheet
        {...sheet.props}
        sources={sources}
        onPickPhotos={(source) => pickAndAddPhotos({ source, target })}
        onScan={scanPage}
      />
    </View>
  );
}
