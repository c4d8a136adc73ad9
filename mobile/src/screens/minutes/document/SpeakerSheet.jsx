import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet.jsx';
import { Button } from '../../../components/Button.jsx';
import { Text } from '../../../components/Text.jsx';
import { useMessages } from '../../../components/useMessages.js';
import { useAssignSpeakerMutation } from '../../../store/minutes.js';
import { IGNORE_RESULT } from '../../../store/recordHooks.js';
import { PersonSearch } from '../PersonSearch.jsx';
import { usePlayback } from '../playback/playbackContext.js';
import { SourceButton } from '../SourceButton.jsx';
import { useProjectPeople } from '../useProjectPeople.js';
import { useRecordChanges } from '../useRecordChanges.js';
import { useDocument } from './documentContext.js';

/** Open while `speaker` is given. */
export function SpeakerSheet({ speaker, onClose }) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const { minutesId } = useDocument();
  const playback = usePlayback();
  const { attendees, otherPeople } = useProjectPeople(minutesId);
  const { updateFields } = useRecordChanges();
  const [assignSpeaker] = useAssignSpeakerMutation(IGNORE_RESULT);
  if (!speaker) return <BottomSheet isOpen={false} />;

  const { id: speakerId, label, personId, sampleSegmentId, sampleText } = speaker;
  const attendingPeople = attendees.map((attendee) => ({ ...attendee, id: attendee.personId }));

  function closeSheet() {
    playback?.closeSource();
    onClose();
  }

  function selectPerson(selection) {
    closeSheet();
    reportFailure(assignSpeaker({ speakerId, minutesId, ...selection }));
  }

  function clearPerson() {
    closeSheet();
    updateFields('speaker', speakerId, { personId: null });
  }

  return (
    <BottomSheet isOpen onClose={closeSheet} title={t('minutes.speakers.choose', { label })}>
      {Boolean(sampleSegmentId) && (
        <View className="-ml-3 flex-row items-center gap-1">
          <SourceButton segmentIds={[sampleSegmentId]} />
          <Text color="muted" numberOfLines={3} className="flex-1">
            {sampleText}
          </Text>
        </View>
      )}
      <PersonSearch
        label={t('minutes.speakers.name')}
        people={[...attendingPeople, ...otherPeople]}
        selectedPersonId={personId}
        onSelect={selectPerson}
      />
      {Boolean(personId) && (
        <Button
          variant="secondary"
          size="small"
          label={t('minutes.speakers.clear')}
          onPress={clearPerson}
        />
      )}
    </BottomSheet>
  );
}
