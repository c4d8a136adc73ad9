import { attendee as attendeeEntity } from '@chalkline/domain/entities/attendee';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AutosaveField } from '../../components/AutosaveField.jsx';
import { BottomSheet } from '../../components/BottomSheet.jsx';
import { Button } from '../../components/Button.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { useRecord } from '../../store/recordHooks.js';
import { useRecordChanges } from './useRecordChanges.js';

const PRESENCES = attendeeEntity.fields.presence.schema.options;

function PersonFields({ personId }) {
  const { t } = useTranslation();
  const person = useRecord('person', personId);
  if (!person) return null;
  return ['name', 'firm', 'role'].map((fieldName) => (
    <AutosaveField
      key={fieldName}
      entityName="person"
      record={person}
      fieldName={fieldName}
      label={t(`minutes.attendees.fields.${fieldName}`)}
      autoCapitalize="words"
    />
  ));
}

/** Open while `attendee` is given. */
export function AttendeeSheet({ attendee, attendeeIds, onClose }) {
  const { t } = useTranslation();
  const { updateFields, removeWithUndo, getReorderActions } = useRecordChanges();
  if (!attendee) return <BottomSheet isOpen={false} />;

  function removeAttendee() {
    onClose();
    removeWithUndo(
      'attendee',
      attendee.id,
      t('minutes.attendees.removed', { name: attendee.name }),
    );
  }

  const footer = (
    <View className="flex-row items-center gap-2">
      {getReorderActions('attendee', attendee.id, attendeeIds).map((action) => (
        <IconButton key={action.label} variant="secondary" {...action} />
      ))}
      <Button
        variant="plainDanger"
        size="small"
        className="ml-auto shrink"
        label={t('common.remove')}
        onPress={removeAttendee}
      />
    </View>
  );
  return (
    <BottomSheet isOpen onClose={onClose} title={attendee.name} footer={footer}>
      <SegmentedControl
        label={t('minutes.attendees.presence')}
        isLabelHidden
        options={PRESENCES.map((value) => ({
          value,
          label: t(`minutes.attendees.presences.${value}`),
        }))}
        value={attendee.presence}
        onValueChange={(presence) => updateFields('attendee', attendee.id, { presence })}
      />
      <PersonFields key={attendee.personId} personId={attendee.personId} />
    </BottomSheet>
  );
}
