import { getMinutesType } from '@chalkline/domain/minutesTypes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Text } from '../../components/Text.jsx';
import { getSectionIcon } from './sectionIcons.js';

/** Reminds the speaker of the sections that a recording of this `type` can fill. */
export function DictationPrompts({ type, language }) {
  const { t } = useTranslation();
  const { sections } = getMinutesType(type);
  if (sections.length === 0) return null;
  return (
    <Card>
      <Text variant="caption" color="muted" role="heading">
        {t('sections.prompts')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {sections.map(({ key, label }) => (
          <Pill key={key} tone="accent" icon={getSectionIcon(key)} label={label[language]} />
        ))}
      </View>
    </Card>
  );
}
