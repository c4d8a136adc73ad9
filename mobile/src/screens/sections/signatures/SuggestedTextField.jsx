import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/Chip.jsx';
import { TextField } from '../../../components/TextField.jsx';

/** A text field that one of its `suggestions` fills with a tap. */
export function SuggestedTextField({ suggestions, ...fieldProps }) {
  const { value, onValueChange } = fieldProps;
  return (
    <View className="gap-1">
      <TextField {...fieldProps} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {suggestions.map((text) => (
            <Chip
              key={text}
              label={text}
              isSelected={text === value}
              onPress={() => onValueChange(text)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
