import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FieldFrame } from '../../components/FieldFrame.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { useMessages } from '../../components/useMessages.js';
import { usePickPhotosMutation } from '../../store/pictures.js';
import { usePhotoPicker } from '../attachments/usePhotoPicker.js';

const SOURCE_ICONS = { camera: Camera, library: Images };

function PickedPhoto({ uri, position, onRemove }) {
  const { t } = useTranslation();
  return (
    <View className="h-[88px] w-[88px] overflow-hidden rounded-control bg-subtle">
      <Image source={{ uri }} style={{ flex: 1 }} />
      <Pressable
        role="button"
        aria-label={t('openItems.form.removePhoto', { position })}
        onPress={onRemove}
        className="absolute right-0 top-0 h-12 w-12 items-end p-1 active:opacity-60"
      >
        <View className="rounded-full bg-ink/80 p-1">
          <Icon icon={X} color="paper" size={16} />
        </View>
      </Pressable>
    </View>
  );
}

/** Holds the URIs of photos for a record that does not exist yet. A denied source is hidden. */
export function PhotosField({ label, value: uris, onValueChange, getFormValues }) {
  const { t } = useTranslation();
  const { showError } = useMessages();
  const { sources } = usePhotoPicker();
  const [pickPhotos, { isLoading }] = usePickPhotosMutation();
  const sourceNames = Object.keys(SOURCE_ICONS);
  const denialHint = sourceNames
    .filter((source) => !sources[source])
    .map((source) => t(`attachments.denied.${source}`))
    .join(' ');

  async function addPhotosFromSource(source) {
    const target = { formValues: getFormValues() };
    const { data: pickedUris, error } = await pickPhotos({ source, target });
    if (error) showError(t(`attachments.pickerFailed.${source}`));
    else onValueChange([...new Set([...uris, ...pickedUris])]);
  }

  const renderSource = (source) => (
    <Pressable
      key={source}
      role="button"
      disabled={isLoading}
      onPress={() => addPhotosFromSource(source)}
      className="min-h-[88px] min-w-[88px] items-center justify-center gap-1 rounded-control bg-subtle px-2 active:opacity-70"
    >
      <Icon icon={SOURCE_ICONS[source]} color="accentText" />
      <Text variant="caption" weight="semibold">
        {t(`openItems.form.${source}`)}
      </Text>
    </Pressable>
  );

  return (
    <FieldFrame label={label} hint={denialHint} isOptional>
      <View className="flex-row flex-wrap gap-2">
        {uris.map((uri, index) => (
          <PickedPhoto
            key={uri}
            uri={uri}
            position={index + 1}
            onRemove={() => onValueChange(uris.filter((otherUri) => otherUri !== uri))}
          />
        ))}
        {sourceNames.filter((source) => sources[source]).map(renderSource)}
      </View>
    </FieldFrame>
  );
}
