import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField, TimeField } from '../../../components/DateFields.jsx';
import { Section } from '../../../components/Section.jsx';
import { useRecord } from '../../../store/recordHooks.js';
import { useCompanyDefaults } from '../useCompanyDefaults.js';
import { useRecordChanges } from '../useRecordChanges.js';
import { useDocument } from './documentContext.js';
import { DocumentField } from './DocumentField.jsx';

export function ClosingRow() {
  const { t } = useTranslation();
  const { minutesId } = useDocument();
  const minutes = useRecord('minutes', minutesId);
  const defaults = useCompanyDefaults(minutes);
  const { updateFields } = useRecordChanges();

  function changeDate(nextMeetingDate) {
    const fields = nextMeetingDate
      ? { nextMeetingDate }
      : { nextMeetingDate, nextMeetingTime: null };
    updateFields('minutes', minutesId, fields);
  }

  return (
    <View className="mt-2 border-t border-border pt-5">
      <Section title={t('minutes.closing')}>
        <DateField
          label={t('minutes.fields.nextMeetingDate')}
          isClearable
          value={minutes.nextMeetingDate}
          onValueChange={changeDate}
        />
        {Boolean(minutes.nextMeetingDate) && (
          <TimeField
            label={t('minutes.fields.nextMeetingTime')}
            placeholder={t('minutes.fields.nextMeetingTime')}
            isLabelHidden
            isClearable
            value={minutes.nextMeetingTime}
            onValueChange={(nextMeetingTime) =>
              updateFields('minutes', minutesId, { nextMeetingTime })
            }
          />
        )}
        {['approvalText', 'authorLine'].map((fieldName) => (
          <DocumentField
            key={fieldName}
            entityName="minutes"
            record={minutes}
            fieldName={fieldName}
            label={t(`minutes.fields.${fieldName}`)}
            isLabelHidden={false}
            isInline={false}
            placeholder={defaults[fieldName] ?? undefined}
            hint={t('minutes.fields.followsSettings')}
          />
        ))}
      </Section>
    </View>
  );
}
