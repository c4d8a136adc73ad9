import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { OptionSheet } from '../../components/OptionSheet.jsx';

/** Offers the `sources` that are not denied. Both callbacks receive "camera" or "library". */
export function SourceSheet({ sources, onPickPhotos, onScan, ...sheetProps }) {
  const { t } = useTranslation();
  const deniedSources = Object.keys(sources).filter((source) => !sources[source]);
  const options = [
    sources.camera && {
      label: t('attachments.sources.camera'),
      icon: Camera,
      onPress: () => onPickPhotos('camera'),
    },
    sources.library && {
      label: t('attachments.sources.library'),
      icon: Images,
      onPress: () => onPickPhotos('library'),
    },
    (sources.camera || sources.library) && {
      label: t(sources.camera ? 'attachments.sources.scan' : 'attachments.sources.libraryScan'),
      icon: ScanLine,
      onPress: () => onScan(sources.camera ? 'camera' : 'library'),
    },
    deniedSources.length > 0 && {
      label: t('attachments.openSettings'),
      description: deniedSources.map((source) => t(`attachments.denied.${source}`)).join(' '),
      icon: Settings,
      tone: 'neutral',
      onPress: () => Linking.openSettings(),
    },
  ];
  return <OptionSheet {...sheetProps} title={t('attachments.add')} options={options} />;
}
