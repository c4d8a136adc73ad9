import { Platform } from 'react-native';
import { pickNativeDate, pressButton } from './userFlows.js';

/** Sets the date or time field `label` to `date`. `modes` are the pickers that the field opens. */
export async function pickDateTime(label, date, modes = ['date', 'time']) {
  await pressButton(label);
  for (const mode of modes) {
    await pickNativeDate(mode, date);
    if (Platform.OS === 'ios') await pressButton(mode === modes.at(-1) ? 'Done' : 'Continue');
  }
}
