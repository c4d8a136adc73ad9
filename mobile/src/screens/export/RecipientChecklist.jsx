import { View } from 'react-native';
import { Checkbox } from '../../components/Checkbox.jsx';
import { FieldFrame } from '../../components/FieldFrame.jsx';

/** Lists `addresses` as checkboxes. `value` holds those that differ from `isCheckedByDefault`. */
export function RecipientChecklist({
  label,
  addresses,
  isCheckedByDefault = false,
  value: toggledAddresses,
  onValueChange,
}) {
  const isChecked = (address) =>
    toggledAddresses.includes(address) ? !isCheckedByDefault : isCheckedByDefault;

  function toggleAddress(address) {
    const otherAddresses = toggledAddresses.filter((toggledAddress) => toggledAddress !== address);
    onValueChange(
      toggledAddresses.includes(address) ? otherAddresses : [...otherAddresses, address],
    );
  }

  return (
    <FieldFrame label={label}>
      <View>
        {addresses.map((address) => (
          <Checkbox
            key={address}
            label={address}
            value={isChecked(address)}
            onValueChange={() => toggleAddress(address)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
