import { getMinutesType, MINUTES_TYPES } from '@chalkline/domain/minutesTypes';
import { useTranslation } from 'react-i18next';
import { AutosaveField } from '../../components/AutosaveField.jsx';
import { Button } from '../../components/Button.jsx';
import { DateTimeField } from '../../components/DateFields.jsx';
import { LanguageField } from '../../components/LanguageField.jsx';
import { getMinutesTypeIcon, getMinutesTypeName } from '../../components/minutesLabels.js';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SelectField } from '../../components/SelectField.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useChangeMinutesTypeMutation } from '../../store/minutes.js';
import { useChangeHeldAtMutation } from '../../store/openItems.js';
import { useRecording } from '../../store/recordHooks.js';
import { useGetRecordQuery } from '../../store/records.js';
import { useCompanyDefaults } from './useCompanyDefaults.js';
import { useRecordChanges } from './useRecordChanges.js';

function DetailFields({ minutes }) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const { updateFields } = useRecordChanges();
  const [changeHeldAt] = useChangeHeldAtMutation();
  const [changeMinutesType] = useChangeMinutesTypeMutation();
  const recording = useRecording(minutes.id);
  const defaults = useCompanyDefaults(minutes);
  const getFieldProps = (fieldName) => ({
    entityName: 'minutes',
    record: minutes,
    fieldName,
    label: t(`minutes.fields.${fieldName}`),
  });

  return (
    <>
      <SelectField
        label={t('minutes.fields.type')}
        icon={getMinutesTypeIcon(minutes.type)}
        options={MINUTES_TYPES.map((type) => ({
          value: type,
          label: getMinutesTypeName({ type }, t),
          icon: getMinutesTypeIcon(type),
        }))}
        value={minutes.type}
        onValueChange={(type) => reportFailure(changeMinutesType({ minutesId: minutes.id, type }))}
      />
      {getMinutesType(minutes.type).isNameable && (
        <AutosaveField {...getFieldProps('typeName')} isOptional />
      )}
      <AutosaveField {...getFieldProps('sequenceNumber')} />
      <DateTimeField
        label={t('minutes.fields.heldAt')}
        hint={t('minutes.fields.timeZone', { timeZone: minutes.timeZone.replaceAll('_', ' ') })}
        timeZone={minutes.timeZone}
        value={minutes.heldAt}
        onValueChange={(heldAt) => reportFailure(changeHeldAt({ minutesId: minutes.id, heldAt }))}
      />
      <AutosaveField
        {...getFieldProps('place')}
        isOptional
        multiline
        submitBehavior="blurAndSubmit"
      />
      <AutosaveField
        {...getFieldProps('coverTitle')}
        placeholder={defaults.coverTitle}
        hint={t('minutes.fields.followsSettings')}
      />
      {/* With a recording, the language is changed by processing it again. */}
      {!recording && (
        <LanguageField
          label={t('minutes.fields.language')}
          value={minutes.language}
          onValueChange={(language) => updateFields('minutes', minutes.id, { language })}
        />
      )}
    </>
  );
}

export function MinutesDetailsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const minutesQuery = useGetRecordQuery({ entityName: 'minutes', id: route.params.minutesId });
  return (
    <Screen
      title={t('minutes.details.title')}
      footer={<Button label={t('minutes.backToMinutes')} onPress={() => navigation.goBack()} />}
    >
      <QueryView query={minutesQuery} shape="form">
        {(minutes) => <DetailFields minutes={minutes} />}
      </QueryView>
    </Screen>
  );
}
