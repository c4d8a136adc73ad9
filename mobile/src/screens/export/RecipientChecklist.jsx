import { View } from 'react-native';
import { Checkbox } from '../../components/Checkbox.jsx';
import { FieldFrame } from '../../components/FieldFrame.jsx';

/** Lists `addresses`, all ticked except those in `value`. */
export function RecipientChecklist({ label, addresses, value: excludedAddresses, onValueChange }) {
  function setIncluded(address, isIncluded) {
    const otherAddresses = excludedAddresses.filter((excluded) => excluded !== address);
    onValueChange(isIncluded ? otherAddresses : [...otherAddresses, address]);
  }

  return (
    <FieldFrame label={label}>
      <View>
        {addresses.map((address) => (
          <Checkbox
            key={address}
            label={address}
            value={!excludedAddresses.includes(address)}
            onValueChange={(isIncluded) => setIncluded(address, isIncluded)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
