import { convertToLocalDateTime, convertToTimestamp } from '@chalkline/domain/localDateTime';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { getToday } from '../i18n/dates.js';
import { useDateFormatters } from '../i18n/useDateFormatters.js';
import { DateTimePrompt } from './DateTimePrompt.jsx';
import { PickerField } from './PickerField.jsx';
import { useSheet } from './useSheet.js';

const DEFAULT_TIME = '09:00';

function PromptField({
  label,
  modes,
  initialValue,
  convertResult,
  onValueChange,
  isClearable,
  ...fieldProps
}) {
  const prompt = useSheet();
  return (
    <>
      <PickerField
        label={label}
        onPress={prompt.openSheet}
        onClear={isClearable ? () => onValueChange(null) : undefined}
        {...fieldProps}
      />
      {prompt.isOpen && (
        <DateTimePrompt
          title={label}
          modes={modes}
          initialValue={initialValue}
          onConfirm={(localDateTime) => onValueChange(convertResult(localDateTime))}
          onClose={prompt.closeSheet}
        />
      )}
    </>
  );
}

/** `value` is a calendar day, "YYYY-MM-DD", or null. */
export function DateField({ value, ...fieldProps }) {
  const { formatDate } = useDateFormatters();
  return (
    <PromptField
      icon={CalendarDays}
      text={value && formatDate(value)}
      modes={['date']}
      initialValue={`${value || getToday()}T${DEFAULT_TIME}`}
      convertResult={(localDateTime) => localDateTime.split('T')[0]}
      {...fieldProps}
    />
  );
}

/** `value` is "HH:mm" or null. */
export function TimeField({ value, ...fieldProps }) {
  return (
    <PromptField
      icon={Clock}
      text={value}
      modes={['time']}
      initialValue={`${getToday()}T${value || DEFAULT_TIME}`}
      convertResult={(localDateTime) => localDateTime.split('T')[1]}
      {...fieldProps}
    />
  );
}

/** `value` is an ISO timestamp or null. It is shown and picked in `timeZone`, or else the phone's. */
export function DateTimeField({ value, timeZone, ...fieldProps }) {
  const { formatDateTime } = useDateFormatters();
  return (
    <PromptField
      icon={CalendarClock}
      text={value && formatDateTime(value, timeZone)}
      modes={['date', 'time']}
      initialValue={convertToLocalDateTime(value || Date.now(), timeZone)}
      convertResult={(localDateTime) => convertToTimestamp(localDateTime, timeZone)}
      {...fieldProps}
    />
  );
}
