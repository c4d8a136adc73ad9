import { View } from 'react-native';
import { Chip } from '../../../components/Chip.jsx';
import { ChipScrollView } from '../../../components/ChipScrollView.jsx';
import { TextField } from '../../../components/TextField.jsx';

/** A text field that one of its `suggestions` fills with a tap. */
export function SuggestedTextField({ suggestions, ...fieldProps }) {
  const { value, onValueChange } = fieldProps;
  return (
    <View className="gap-1">
      <TextField {...fieldProps} />
      {suggestions.length > 0 && (
        <ChipScrollView>
          {suggestions.map((text) => (
            <Chip
              key={text}
              label={text}
              isSelected={text === value}
              onPress={() => onValueChange(text)}
            />
          ))}
        </ChipScrollView>
      )}
    </View>
  );
}
