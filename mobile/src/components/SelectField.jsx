import { OptionSheet } from './OptionSheet.jsx';
import { PickerField } from './PickerField.jsx';
import { useSheet } from './useSheet.js';

/** A choice among `options`, each `{ value, label, description, icon }`, made in a sheet. */
export function SelectField({ label, options, value, onValueChange, isClearable, ...fieldProps }) {
  const sheet = useSheet();
  const sheetOptions = options.map(({ value: optionValue, ...option }) => ({
    ...option,
    isSelected: optionValue === value,
    onPress: () => onValueChange(optionValue),
  }));
  return (
    <>
      <PickerField
        label={label}
        text={sheetOptions.find((option) => option.isSelected)?.label}
        onPress={sheet.openSheet}
        onClear={isClearable ? () => onValueChange(null) : undefined}
        {...fieldProps}
      />
      <OptionSheet {...sheet.props} title={label} options={sheetOptions} />
    </>
  );
}
