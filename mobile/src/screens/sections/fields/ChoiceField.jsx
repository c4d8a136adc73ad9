import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import { FieldFrame } from '../../../components/FieldFrame.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Text } from '../../../components/Text.jsx';

/** Shows each option in the words that will be printed. Pressing the chosen one clears it. */
export function ChoiceField({ options, language, value, onValueChange, ...frameProps }) {
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} className="gap-2">
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onValueChange(isChecked ? '' : option.value)}
              className={clsx(
                'min-h-12 flex-row items-center gap-3 rounded-control border px-3 py-2.5 active:opacity-70',
                isChecked ? 'border-accent-text bg-highlight' : 'border-outline bg-input',
              )}
            >
              <Icon
                icon={isChecked ? CircleCheck : Circle}
                color={isChecked ? 'accentText' : 'muted'}
              />
              <Text className="flex-1">{option.label[language]}</Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
