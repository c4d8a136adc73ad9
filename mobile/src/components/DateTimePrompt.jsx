import { formatIsoDate } from '@chalkline/domain/localDateTime';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useDateFormatters } from '../i18n/useDateFormatters.js';
import { useDevice } from '../store/deviceContext.js';
import { useTheme } from '../theme/useTheme.js';
import { BottomSheet } from './BottomSheet.jsx';
import { Button } from './Button.jsx';

function mergePickedDate(localDateTime, mode, pickedDate) {
  const [day, time] = localDateTime.split('T');
  return mode === 'date'
    ? `${formatIsoDate(pickedDate)}T${time}`
    : `${day}T${format(pickedDate, 'HH:mm')}`;
}

/**
 * Asks for each of `modes` ("date", "time") in turn: in the system's dialogs on Android, and in a
 * sheet on iOS. `initialValue` and the result are "YYYY-MM-DDTHH:mm". It is open while mounted.
 */
export function DateTimePrompt({ title, modes, initialValue, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { colors, colorScheme } = useTheme();
  const { locale } = useDateFormatters();
  const [value, setValue] = useState(initialValue);
  const [modeIndex, setModeIndex] = useState(0);
  const mode = modes[modeIndex];
  const isLastMode = modeIndex === modes.length - 1;

  function completeMode(completedValue) {
    if (isLastMode) {
      onClose();
      onConfirm(completedValue);
    } else {
      setModeIndex(modeIndex + 1);
    }
  }

  // Android's picker resets its open dialog whenever a callback prop changes.
  const handleDismiss = useLatestCallback(onClose);
  const handleChange = useLatestCallback((pickedDate) => {
    const nextValue = mergePickedDate(value, mode, pickedDate);
    setValue(nextValue);
    if (Platform.OS === 'android') completeMode(nextValue);
  });

  const pickerProps = { mode, value: parseISO(value), onChange: handleChange };
  if (Platform.OS === 'android') {
    return <DateTimePicker key={mode} {...pickerProps} is24Hour onDismiss={handleDismiss} />;
  }
  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t(isLastMode ? 'common.done' : 'common.continue')}
          onPress={() => completeMode(value)}
        />
      }
    >
      <View className="-mx-4 items-center">
        <DateTimePicker
          key={mode}
          {...pickerProps}
          accessibilityLabel={t(`common.${mode}`)}
          locale={locale.code}
          themeVariant={colorScheme}
          accentColor={colors.accentText}
        />
      </View>
    </BottomSheet>
  );
}
