import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useMessages } from '../../components/useMessages.js';
import { selectIsRecordingActive } from '../../store/recorderSlice.js';

/** Returns a function that runs an `action` which closes the account, unless a recording runs. */
export function useRecordingGuard() {
  const { t } = useTranslation();
  const { showWarning } = useMessages();
  const isRecordingActive = useSelector(selectIsRecordingActive);

  return function runUnlessRecording(action) {
    return isRecordingActive ? showWarning(t('settings.isRecording')) : action();
  };
}
