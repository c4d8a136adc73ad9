import { clsx } from 'clsx';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon.jsx';
import { MAX_CONTROL_TEXT_SCALE, Text } from '../../components/Text.jsx';
import { selectRecorderStatus } from '../../store/recorderSlice.js';
import { TONES } from '../../theme/tones.js';
import { ElapsedTime } from './ElapsedTime.jsx';
import { useAlertNames } from './RecorderAlerts.jsx';

/** The timer, with the state or the most urgent alert. `labelKey` and `icon` say what a press does. */
export function RecordingStatus({ labelKey, icon, onPress, className }) {
  const { t } = useTranslation();
  const status = useSelector(selectRecorderStatus);
  const [alertName] = useAlertNames();

  const isRecording = status === 'recording';
  const { color, fill, border } = TONES[isRecording && !alertName ? 'accent' : 'warning'];
  const label = t(alertName ? `recorder.alerts.${alertName}.title` : `recorder.statuses.${status}`);
  return (
    <Pressable
      role="button"
      aria-label={t(labelKey, { status: label })}
      onPress={onPress}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 rounded-card border px-4 py-2 active:opacity-70',
        fill,
        border,
        className,
      )}
    >
      <Icon icon={isRecording ? Mic : MicOff} color={color} size={22} />
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        numberOfLines={2}
        className="flex-1"
      >
        {label}
      </Text>
      <ElapsedTime variant="label" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE} color={color} />
      <Icon icon={icon} color="muted" size={20} />
    </Pressable>
  );
}
