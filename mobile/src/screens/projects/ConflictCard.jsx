import { joinParts } from '@chalkline/domain/text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Text } from '../../components/Text.jsx';
import { useConflictActions } from '../../components/useConflictActions.js';
import { useSpeakerText } from '../minutes/useSpeakerText.js';
import { QuotedText } from './QuotedText.jsx';

/** Offers back a text that an edit on another device overwrote. Either choice can be undone. */
export function ConflictCard({ conflict }) {
  const { t } = useTranslation();
  const { keepCurrentText, restoreText } = useConflictActions(conflict);
  const resolveSpeakers = useSpeakerText(conflict.minutesId);

  return (
    <Card contentClassName="gap-3 p-4">
      <Pill tone="warning" label={t('projects.conflict.status')} />
      <Text variant="label">
        {joinParts(t(`projects.entities.${conflict.entityName}`), conflict.projectName)}
      </Text>
      <QuotedText
        label={t('projects.conflict.currentText')}
        text={resolveSpeakers(conflict.currentText ?? '') || t('projects.conflict.emptyText')}
      />
      <QuotedText
        label={t('projects.conflict.overwrittenText')}
        text={resolveSpeakers(conflict.text)}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="small"
          className="max-w-full grow"
          label={t('projects.conflict.keep')}
          onPress={keepCurrentText}
        />
        <Button
          variant="secondary"
          size="small"
          className="max-w-full grow"
          label={t('projects.conflict.restore')}
          onPress={restoreText}
        />
      </View>
    </Card>
  );
}
