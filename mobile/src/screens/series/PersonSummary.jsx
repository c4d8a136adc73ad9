import { joinParts } from '@chalkline/domain/text';
import { View } from 'react-native';
import { Text } from '../../components/Text.jsx';

export const PERSON_SEARCH_FIELDS = ['name', 'firm', 'role', 'email'];

function getInitials(name) {
  const letters = (name.match(/[\p{L}\p{M}]+/gu) ?? []).map((word) => [...word][0].toUpperCase());
  return letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('');
}

/** The content of a row for a person or a contact: initials, name, firm, trade and address. */
export function PersonSummary({ person: { name, firm, role, email } }) {
  const captions = [joinParts(firm, role), email].filter(Boolean);
  return (
    <>
      <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-subtle">
        <Text variant="label" color="accentText" maxFontSizeMultiplier={1.2}>
          {getInitials(name)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
        ))}
      </View>
    </>
  );
}
