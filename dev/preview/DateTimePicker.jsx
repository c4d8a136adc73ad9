import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';

export function DateTimePicker({ mode, value, onChange, themeVariant, accessibilityLabel }) {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleChange(event) {
    const { date, time } = { ...parts, [mode]: event.target.value };
    const pickedDate = new Date(`${date}T${time}`);
    if (isValid(pickedDate)) onChange(pickedDate);
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={parts[mode]}
      onChange={handleChange}
      style={{
        colorScheme: themeVariant,
        fontSize: 20,
        padding: 14,
        borderRadius: 14,
        borderWidth: 1,
      }}
    />
  );
}
