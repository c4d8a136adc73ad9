import { useSelector } from 'react-redux';
import { Text } from '../../components/Text.jsx';
import { formatDuration } from '../../i18n/dates.js';
import { selectElapsedSec } from '../../store/recorderSlice.js';

export function ElapsedTime(textProps) {
  const elapsedSec = useSelector(selectElapsedSec);
  return (
    <Text role="timer" isTabular {...textProps}>
      {formatDuration(elapsedSec)}
    </Text>
  );
}
