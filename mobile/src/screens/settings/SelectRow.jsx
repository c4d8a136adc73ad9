import { OptionSheet } from '../../components/OptionSheet.jsx';
import { Row } from '../../components/Rows.jsx';
import { useSheet } from '../../components/useSheet.js';

/** A row that shows its `value`, and offers all `values` in a sheet. */
export function SelectRow({ label, icon, values, getOption, value, onValueChange }) {
  const sheet = useSheet();
  const options = values.map((optionValue) => ({
    ...getOption(optionValue),
    isSelected: optionValue === value,
    onPress: () => optionValue !== value && onValueChange(optionValue),
  }));
  return (
    <>
      <Row label={label} icon={icon} value={getOption(value).label} onPress={sheet.openSheet} />
      <OptionSheet {...sheet.props} title={label} options={options} />
    </>
  );
}
