import { Chip } from '../../../components/Chip.jsx';
import { DatePrompt } from '../../../components/DatePrompt.jsx';
import { useSheet } from '../../../components/useSheet.js';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';

/** A calendar day, "YYYY-MM-DD", as a chip. `label` is for screen readers and the picker. */
export function DateChip({ label, value, onValueChange }) {
  const { formatDate } = useDateFormatters();
  const prompt = useSheet();

  return (
    <>
      <Chip
        isSelected
        aria-selected={false}
        label={formatDate(value)}
        aria-label={`${label} ${formatDate(value)}`}
        onPress={prompt.openSheet}
      />
      {prompt.isOpen && (
        <DatePrompt
          title={label}
          initialDate={value}
          onConfirm={onValueChange}
          onClose={prompt.closeSheet}
        />
      )}
    </>
  );
}
