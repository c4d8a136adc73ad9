import { resolveSpeakerLabels } from '@chalkline/domain/speakers';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '../../../components/Card.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Pill } from '../../../components/Pill.jsx';
import { Row, RowGroup } from '../../../components/Rows.jsx';
import { Text } from '../../../components/Text.jsx';
import { useListSpeakersQuery } from '../../../store/minutes.js';
import { SELECT_DATA, useMinutesFields } from '../../../store/recordHooks.js';
import { SourceButton } from '../SourceButton.jsx';
import { useDocument } from './documentContext.js';
import { SpeakerSheet } from './SpeakerSheet.jsx';

function SpeakerLine({ speaker, onPress }) {
  const { t } = useTranslation();
  const { label, name, sampleSegmentId, sampleText } = speaker;
  const description = name ? label : sampleText;
  return (
    <View className="flex-row items-center border-t border-border">
      {Boolean(sampleSegmentId) && (
        <View className="-ml-3">
          <SourceButton
            segmentIds={[sampleSegmentId]}
            label={t('minutes.speakers.playSample', { label })}
          />
        </View>
      )}
      <Pressable
        role="button"
        aria-label={t('minutes.speakers.choose', { label })}
        aria-valuetext={name ?? undefined}
        onPress={onPress}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <View className="flex-1">
          <Text weight="medium">{name ?? label}</Text>
          {Boolean(description) && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {description}
            </Text>
          )}
        </View>
        <View>
          {name ? (
            <Icon icon={ChevronDown} color="muted" size={20} />
          ) : (
            <Pill tone="warning" label={t('minutes.speakers.unnamed')} />
          )}
        </View>
      </Pressable>
    </View>
  );
}

export function SpeakersRow() {
  const { t } = useTranslation();
  const { minutesId } = useDocument();
  const { language } = useMinutesFields(minutesId, (minutes) => ({ language: minutes.language }));
  const { data: storedSpeakers = [] } = useListSpeakersQuery(minutesId, SELECT_DATA);
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const speakers = storedSpeakers.map((speaker) => ({
    ...speaker,
    label: resolveSpeakerLabels(speaker.label, {}, language),
  }));

  function selectSpeaker(id) {
    setIsExpanded(true);
    setSelectedId(id);
  }

  if (!isExpanded && speakers.every(({ name }) => name)) {
    const names = new Set(speakers.map(({ name }) => name));
    return (
      <RowGroup>
        <Row
          label={t('minutes.speakers.title')}
          description={[...names].join(', ')}
          aria-expanded={false}
          trailing={<Icon icon={ChevronDown} color="muted" size={20} />}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <Card contentClassName="px-4 pb-1 pt-4">
      <View className="mb-3 gap-1">
        <Text variant="heading" role="heading">
          {t('minutes.speakers.title')}
        </Text>
        {speakers.some(({ name }) => !name) && (
          <Text variant="caption" color="muted">
            {t('minutes.speakers.hint')}
          </Text>
        )}
      </View>
      {speakers.map((speaker) => (
        <SpeakerLine key={speaker.id} speaker={speaker} onPress={() => selectSpeaker(speaker.id)} />
      ))}
      <SpeakerSheet
        speaker={speakers.find(({ id }) => id === selectedId)}
        onClose={() => setSelectedId(null)}
      />
    </Card>
  );
}
