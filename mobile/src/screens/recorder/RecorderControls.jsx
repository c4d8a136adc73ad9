import Bookmark from 'lucide-react-native/icons/bookmark';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import { Button } from '../../components/Button.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useDevice } from '../../store/deviceContext.js';
import {
  useAddMarkerMutation,
  usePauseRecordingMutation,
  useResumeRecordingMutation,
  useStopRecordingMutation,
} from '../../store/recorder.js';
import { selectElapsedSec } from '../../store/recorderSlice.js';
import { RecorderPhotoButton } from '../attachments/RecorderPhotoButton.jsx';

// An outline would look like the checkboxes above it.
const StopIcon = ({ color, size }) => <Square color={color} fill={color} size={size} />;

/** Gives each button half of the row, or a row of its own if its label needs more. */
function ButtonRow({ children }) {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (button) => (
        <View className="min-w-[49.9%] grow p-1">{button}</View>
      ))}
    </View>
  );
}

export function RecorderControls({ minutes, isRecording }) {
  const store = useStore();
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { showError } = useMessages();
  const [addMarker] = useAddMarkerMutation();
  const [pauseRecording] = usePauseRecordingMutation();
  const [resumeRecording] = useResumeRecordingMutation();
  const [stopRecording, { isLoading: isStopping }] = useStopRecordingMutation();

  async function runCommand(command, errorKey) {
    haptics.playSelection();
    const { error } = await command();
    if (error) showError(errorKey ? t(errorKey) : error);
  }

  function togglePause() {
    if (isRecording) runCommand(pauseRecording, 'recorder.saveFailed');
    else runCommand(resumeRecording, 'recorder.startFailed');
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t('recorder.mark')}
          icon={Bookmark}
          variant="secondary"
          size="large"
          onPress={() => runCommand(addMarker)}
        />
        {minutes && (
          <RecorderPhotoButton
            projectId={minutes.projectId}
            minutesId={minutes.id}
            getOffsetSec={() => selectElapsedSec(store.getState())}
          />
        )}
      </ButtonRow>
      <ButtonRow>
        <Button
          label={t(isRecording ? 'recorder.pause' : 'recorder.resume')}
          icon={isRecording ? Pause : Mic}
          variant="secondary"
          size="large"
          onPress={togglePause}
        />
        <Button
          label={t('recorder.stop')}
          icon={StopIcon}
          size="large"
          isLoading={isStopping}
          onPress={() => runCommand(stopRecording, 'recorder.saveFailed')}
        />
      </ButtonRow>
    </>
  );
}
