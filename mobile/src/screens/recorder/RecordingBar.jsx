import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useSelector } from 'react-redux';
import { selectIsRecordingActive } from '../../store/recorderSlice.js';
import { RecordingStatus } from './RecordingStatus.jsx';
import { useOutcomeMessage } from './useOutcomeMessage.js';

/** Shows the recording under way on other screens, and leads back to Recorder. */
export function RecordingBar() {
  const navigation = useNavigation();
  const isActive = useSelector(selectIsRecordingActive);
  useOutcomeMessage();
  if (!isActive) return null;

  return (
    <RecordingStatus
      labelKey="recorder.returnToRecorder"
      icon={ChevronRight}
      className="mx-3 mb-2"
      onPress={() => navigation.navigate('Recorder', undefined, { pop: true })}
    />
  );
}
