import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AutosaveField } from '../../components/AutosaveField.jsx';
import { Banner } from '../../components/Banner.jsx';
import { useDeleteWithUndo } from '../../components/useDeleteWithUndo.js';
import { useTranslateError } from '../../i18n/useTranslateError.js';
import { AttachmentLink } from './AttachmentLink.jsx';
import { ToolButton } from './ToolButton.jsx';
import { usePicture } from './usePicture.js';

// A longer caption scrolls, and so leaves room for the picture.
const CAPTION_STYLE = { maxHeight: 100 };

export function AttachmentControls({ attachment }) {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const { uri, loadState, errorCode, retryTransfer } = usePicture(attachment);
  const attachmentId = attachment.id;

  async function removeAttachment() {
    const message = t(`attachments.viewer.removed.${attachment.kind}`);
    const { error } = await deleteWithUndo({ entityName: 'attachment', id: attachmentId }, message);
    if (!error && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      {loadState === 'failed' && (
        <Banner
          tone="danger"
          title={t(uri ? 'attachments.viewer.uploadFailed' : 'attachments.viewer.downloadFailed')}
          message={
            errorCode === 'NOT_FOUND'
              ? t('attachments.viewer.notOnServer')
              : translateError({ code: errorCode })
          }
          action={{ label: t('common.retry'), onPress: retryTransfer }}
        />
      )}
      {attachment.minutesId && <AttachmentLink attachment={attachment} />}
      <AutosaveField
        entityName="attachment"
        record={attachment}
        fieldName="caption"
        label={t('attachments.viewer.caption')}
        placeholder={t('attachments.viewer.captionPlaceholder')}
        isLabelHidden
        multiline
        scrollEnabled
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={CAPTION_STYLE}
      />
      <View className="flex-row">
        <ToolButton
          label={t('attachments.viewer.draw')}
          icon={PenLine}
          disabled={!uri}
          onPress={() => navigation.navigate('AnnotationEditor', { attachmentId })}
        />
        <ToolButton
          label={t(`attachments.viewer.scan.${attachment.kind}`)}
          icon={ScanLine}
          disabled={!uri}
          onPress={() => navigation.navigate('ScanEditor', { attachmentId })}
        />
        <ToolButton label={t('common.remove')} icon={Trash} onPress={removeAttachment} />
      </View>
    </>
  );
}
