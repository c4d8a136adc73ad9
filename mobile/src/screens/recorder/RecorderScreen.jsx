import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { useRefreshCreditMutation } from '../../store/credit.js';
import { selectOutcome, selectRecordingMinutesId } from '../../store/recorderSlice.js';
import { ActiveRecorder } from './ActiveRecorder.jsx';
import { RecorderSetup } from './RecorderSetup.jsx';

/** Shows the recording under way, or else prepares one for `route.params`. */
export function RecorderScreen({ navigation, route }) {
  const activeMinutesId = useSelector(selectRecordingMinutesId);
  const outcome = useSelector(selectOutcome);
  const [refreshCredit] = useRefreshCreditMutation();
  // The id outlasts the recording, which can also end without a tap on this screen.
  const [minutesId, setMinutesId] = useState(activeMinutesId);
  if (activeMinutesId && activeMinutesId !== minutesId) setMinutesId(activeMinutesId);

  // A failure is not reported: offline, the last synced balance applies.
  useFocusEffect(
    useCallback(() => {
      refreshCredit();
    }, [refreshCredit]),
  );

  const hasEnded = minutesId !== null && activeMinutesId === null;
  const isSaved = outcome?.minutesId === minutesId;
  useFocusEffect(
    useCallback(() => {
      if (!hasEnded) return;
      if (isSaved) navigation.replace('RecordingDetails', { minutesId });
      else navigation.goBack();
    }, [hasEnded, isSaved, minutesId, navigation]),
  );

  return minutesId ? <ActiveRecorder minutesId={minutesId} /> : <RecorderSetup {...route.params} />;
}
