import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.jsx';
import { getSourceKey, SourceContext, usePlayback } from './playback/playbackContext.js';

/** Plays the segments that a line cites, and shows their words. A typed line has no button. */
export function SourceButton({ segmentIds, label }) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const source = useContext(SourceContext);
  if (!playback || !segmentIds?.length) return null;

  const isOpen = source?.key === getSourceKey(segmentIds);
  return (
    <IconButton
      icon={isOpen ? CircleStop : CirclePlay}
      variant={isOpen ? 'tinted' : 'plain'}
      color="accentText"
      label={isOpen ? t('minutes.source.stop') : (label ?? t('minutes.source.play'))}
      onPress={isOpen ? playback.closeSource : () => playback.openSource(segmentIds)}
    />
  );
}
