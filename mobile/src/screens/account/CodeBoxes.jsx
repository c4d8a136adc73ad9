import { CODE_DIGIT_COUNT, extractCode } from '@chalkline/domain/signIn';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { FieldFrame } from '../../components/FieldFrame.jsx';
import { Text } from '../../components/Text.jsx';

const ROOT_STYLE = { gap: 8, maxWidth: 420 };
// The default of one character a box would cut off a pasted line before its code.
const MAX_PASTE_LENGTH = 500;

function getBorderClass({ isFocused, error }) {
  if (isFocused) return 'border-2 border-accent-text';
  return error ? 'border border-danger' : 'border border-outline';
}

/** One invisible input lies over the boxes, so that paste and autofill work as in any field. */
export function CodeBoxes({ label, value, onValueChange, error, hint }) {
  const renderBox = ({ index, symbol, isFocused }) => (
    <View
      key={index}
      aria-hidden
      className={clsx(
        'h-16 flex-1 items-center justify-center rounded-control bg-input',
        getBorderClass({ isFocused, error }),
      )}
    >
      <Text variant="title" weight="semibold" isTabular>
        {symbol}
      </Text>
    </View>
  );

  return (
    <FieldFrame isLabelHidden error={error} hint={hint}>
      <CodeField
        aria-label={label}
        value={value}
        onChangeText={(text) => onValueChange(extractCode(text))}
        cellCount={CODE_DIGIT_COUNT}
        renderCell={renderBox}
        rootStyle={ROOT_STYLE}
        maxLength={MAX_PASTE_LENGTH}
        // Android offers no Paste menu while the caret is hidden.
        caretHidden={value !== ''}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
      />
    </FieldFrame>
  );
}
