import { View } from 'react-native';
import { Checkbox } from '../../components/Checkbox.jsx';
import { FieldFrame } from '../../components/FieldFrame.jsx';

function describeRecipient(address, people) {
  const person = people.find(({ email }) => email?.toLowerCase() === address);
  return person ? { label: person.name, description: address } : { label: address };
}

/** Lists `addresses` as checkboxes. `value` holds those that differ from `isCheckedByDefault`. */
export function RecipientChecklist({
  label,
  addresses,
  people,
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
            {...describeRecipient(address, people)}
            value={isChecked(address)}
            onValueChange={() => toggleAddress(address)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
