import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.jsx';
import { QueryScreen } from '../../components/QueryScreen.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { AttachmentControls } from './AttachmentControls.jsx';
import { AttachmentGallery } from './AttachmentGallery.jsx';
import { useAttachmentQuery } from './useAttachment.js';

/** Opens at `attachmentId`. The optional `attachmentIds` are the pictures to swipe through. */
export function AttachmentViewerScreen({ route }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const { attachmentId, attachmentIds = [attachmentId] } = route.params;
  const [index, setIndex] = useState(attachmentIds.indexOf(attachmentId));
  const [isFullScreen, setIsFullScreen] = useState(false);
  const query = useAttachmentQuery(attachmentIds[index]);
  const attachment = query.data;
  const toggleFullScreen = () => setIsFullScreen((value) => !value);

  const kindName = t(`attachments.kinds.${attachment?.kind ?? 'photo'}`);
  const total = attachmentIds.length;
  if (!attachment) return <QueryScreen title={kindName} query={query} shape="page" />;
  return (
    <Screen
      layout="list"
      hasHeader={!isFullScreen}
      title={
        total > 1
          ? t('attachments.viewer.position', { kindName, number: index + 1, total })
          : kindName
      }
      subtitle={t('attachments.viewer.addedAt', { time: formatDateTime(attachment.createdAt) })}
      headerActions={
        <IconButton
          icon={Maximize}
          label={t('attachments.viewer.enterFullScreen')}
          onPress={toggleFullScreen}
        />
      }
      footer={!isFullScreen && <AttachmentControls attachment={attachment} />}
    >
      <AttachmentGallery
        attachmentIds={attachmentIds}
        initialIndex={index}
        onIndexChange={setIndex}
        onTap={toggleFullScreen}
      />

      {isFullScreen && (
        <IconButton
          icon={Minimize}
          label={t('attachments.viewer.leaveFullScreen')}
          variant="secondary"
          className="absolute right-2 top-1"
          onPress={toggleFullScreen}
        />
      )}
    </Screen>
  );
}
