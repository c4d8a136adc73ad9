import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { AnnotatedPicture } from './AnnotatedPicture.jsx';
import { usePicture } from './usePicture.js';

// A tile does not grow with the text size. Its accessible name repeats the state.
const STATE_TEXT_PROPS = { variant: 'caption', weight: 'semibold', maxFontSizeMultiplier: 1.1 };

export function AttachmentTile({ attachment, number, onOpen }) {
  const { t } = useTranslation();
  const { uri, loadState = 'unknown', retryTransfer } = usePicture(attachment);
  const stateText = loadState !== 'loaded' && t(`attachments.loadStates.${loadState}`);
  const name = `${t(`attachments.kinds.${attachment.kind}`)} ${number}`;
  const hasFailed = loadState === 'failed';

  function handlePress() {
    if (hasFailed) retryTransfer();
    // A picture whose upload failed still opens, so that it can be viewed or removed.
    if (uri || !hasFailed) onOpen();
  }

  return (
    <Pressable
      role="button"
      aria-label={[name, attachment.caption, stateText].filter(Boolean).join(', ')}
      onPress={handlePress}
      className="w-1/3 gap-1 p-1 active:opacity-70"
    >
      <View className="aspect-square items-center justify-center overflow-hidden rounded-control border border-border bg-subtle">
        {uri ? (
          <AnnotatedPicture attachment={attachment} uri={uri} />
        ) : (
          <Icon icon={ImageIcon} color="muted" />
        )}
        {loadState === 'pending' && (
          <View className="absolute inset-x-0 bottom-0 flex-row items-center justify-center gap-1 bg-warning-soft py-0.5">
            <Icon icon={uri ? CloudUpload : CloudDownload} color="warning" size={14} />
            <Text {...STATE_TEXT_PROPS} color="warning" numberOfLines={1} className="shrink">
              {stateText}
            </Text>
          </View>
        )}
        {hasFailed && (
          <View className="absolute inset-0 items-center justify-center gap-1 bg-danger-soft/95 p-1">
            <Icon icon={RotateCw} color="danger" size={20} />
            <Text {...STATE_TEXT_PROPS} color="danger" className="text-center">
              {stateText}
            </Text>
          </View>
        )}
      </View>
      {Boolean(attachment.caption) && (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {attachment.caption}
        </Text>
      )}
    </Pressable>
  );
}
