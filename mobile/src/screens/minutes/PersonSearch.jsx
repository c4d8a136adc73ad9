import { MAX_NAME_LENGTH } from '@chalkline/domain/limits';
import { getComparisonKey } from '@chalkline/domain/openItems';
import { joinParts } from '@chalkline/domain/text';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Chip } from '../../components/Chip.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { MAX_CONTROL_TEXT_SCALE } from '../../components/Text.jsx';
import { TextField } from '../../components/TextField.jsx';

const MAX_VISIBLE_COUNT = 12;

const getPersonLabel = ({ name, firm }) => joinParts(name, firm);

/**
 * Offers `people` as chips, under a field that filters them or takes a new name.
 * `onSelect` receives `{ personId }` or `{ name }`.
 */
export function PersonSearch({
  label,
  people,
  selectedPersonId,
  submitsOnUnmount = false,
  onSelect,
}) {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const nameKey = getComparisonKey(name);
  const matchingPeople = people.filter((person) =>
    getComparisonKey(getPersonLabel(person)).includes(nameKey),
  );

  function selectPerson(selection) {
    setName('');
    onSelect(selection);
  }

  function submitName() {
    if (nameKey) selectPerson({ name });
  }

  // Text that matches a person is only a filter. Any other would be lost by going back.
  const handleUnmount = useLatestCallback(() => {
    if (submitsOnUnmount && matchingPeople.length === 0) submitName();
  });
  useEffect(() => handleUnmount, [handleUnmount]);

  return (
    <View className="gap-2">
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        value={name}
        onValueChange={setName}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior={nameKey ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={submitName}
        trailing={
          <IconButton
            icon={Plus}
            color="accentText"
            label={t('minutes.attendees.addName')}
            disabled={!nameKey}
            onPress={submitName}
          />
        }
      />
      {matchingPeople.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {matchingPeople.slice(0, MAX_VISIBLE_COUNT).map((person) => (
            <Chip
              key={person.id}
              label={getPersonLabel(person)}
              isSelected={person.id === selectedPersonId}
              onPress={() => selectPerson({ personId: person.id })}
            />
          ))}
        </View>
      )}
    </View>
  );
}
