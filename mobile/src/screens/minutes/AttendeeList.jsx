import { joinParts } from '@chalkline/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill.jsx';
import { Row, RowGroup } from '../../components/Rows.jsx';
import { Text } from '../../components/Text.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useAddAttendeeMutation } from '../../store/attendees.js';
import { AttendeeSheet } from './AttendeeSheet.jsx';
import { PersonSearch } from './PersonSearch.jsx';
import { useProjectPeople } from './useProjectPeople.js';

export function AttendeeList({ minutesId }) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const { attendees, otherPeople } = useProjectPeople(minutesId);
  const [addAttendee] = useAddAttendeeMutation();
  const [selectedId, setSelectedId] = useState(null);

  return (
    <View className="gap-3">
      {attendees.length === 0 && (
        <Text variant="caption" color="muted">
          {t('minutes.attendees.hint')}
        </Text>
      )}
      {attendees.length > 0 && (
        <RowGroup>
          {attendees.map(({ id, name, firm, role, presence }) => (
            <Row
              key={id}
              label={name}
              description={joinParts(role, firm)}
              badge={
                <Pill
                  label={t(`minutes.attendees.presences.${presence}`)}
                  tone={presence === 'present' ? 'success' : 'neutral'}
                />
              }
              onPress={() => setSelectedId(id)}
            />
          ))}
        </RowGroup>
      )}
      <PersonSearch
        label={t('minutes.attendees.add')}
        people={otherPeople}
        submitsOnUnmount
        onSelect={(selection) => reportFailure(addAttendee({ minutesId, ...selection }))}
      />
      <AttendeeSheet
        attendee={attendees.find(({ id }) => id === selectedId)}
        attendeeIds={attendees.map(({ id }) => id)}
        onClose={() => setSelectedId(null)}
      />
    </View>
  );
}
