import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };

/**
 * Picks a date or a time, by `mode`. On Android it is a dialog that opens on mount and ends with
 * `onChange(date)` or `onDismiss()`. On iOS it is an inline control that reports each change.
 */
export function DateTimePicker({ mode, onChange, ...pickerProps }) {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}
