import ImageIcon from 'lucide-react-native/icons/image';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { Icon } from '../../components/Icon.jsx';
import { ScreenInsetsContext } from '../../components/screenInsets.js';
import { Text } from '../../components/Text.jsx';
import { AnnotatedPicture } from './AnnotatedPicture.jsx';
import { fitPicture } from './geometry.js';
import { MeasuredArea } from './MeasuredArea.jsx';
import { useAttachmentQuery } from './useAttachment.js';
import { usePicture } from './usePicture.js';

function GalleryPicture({ attachment }) {
  const { t } = useTranslation();
  const { uri, loadState } = usePicture(attachment);
  if (!uri) {
    return (
      <View className="flex-1 items-center justify-center gap-2 bg-card p-6">
        <Icon icon={ImageIcon} color="muted" size={32} />
        {loadState === 'pending' && (
          <Text color="muted" className="text-center">
            {t('attachments.viewer.notLoaded')}
          </Text>
        )}
      </View>
    );
  }
  // Downscaling to the view's size would blur the zoom.
  return (
    <AnnotatedPicture
      attachment={attachment}
      uri={uri}
      allowDownscaling={false}
      accessible
      accessibilityLabel={attachment.caption || t(`attachments.kinds.${attachment.kind}`)}
    />
  );
}

function GalleryPage({ attachmentId, area }) {
  const { data: attachment } = useAttachmentQuery(attachmentId);
  if (!attachment) return null;
  return (
    <View style={fitPicture(attachment, area)}>
      <GalleryPicture attachment={attachment} />
    </View>
  );
}

/** Pages through pictures by swiping, and zooms by pinching or a double tap. */
export function AttachmentGallery({ attachmentIds, ...galleryProps }) {
  const { bottomInset, footerHeight } = useContext(ScreenInsetsContext);
  return (
    <View className="flex-1 pt-2" style={{ paddingBottom: bottomInset + footerHeight }}>
      <MeasuredArea>
        {(area) => (
          <View className="absolute inset-0">
            <Gallery
              data={attachmentIds}
              keyExtractor={(attachmentId) => attachmentId}
              renderItem={(attachmentId) => <GalleryPage attachmentId={attachmentId} area={area} />}
              windowSize={3}
              maxScale={4}
              gap={16}
              tapOnEdgeToItem={false}
              {...galleryProps}
            />
          </View>
        )}
      </MeasuredArea>
    </View>
  );
}
