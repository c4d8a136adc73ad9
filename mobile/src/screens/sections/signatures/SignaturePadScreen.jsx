import { getMinutesType } from '@chalkline/domain/minutesTypes';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { Checkbox } from '../../../components/Checkbox.jsx';
import { DiscardGuard } from '../../../components/DiscardGuard.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { getNextFieldProps } from '../../../components/formValues.js';
import { Screen } from '../../../components/Screen.jsx';
import { useListAttendeesQuery } from '../../../store/attendees.js';
import { useRecord } from '../../../store/recordHooks.js';
import { SignatureField } from './SignatureField.jsx';
import { SuggestedTextField } from './SuggestedTextField.jsx';
import { useSignatureForm } from './useSignatureForm.js';

export function SignaturePadScreen({ route }) {
  const { t } = useTranslation();
  const minutes = useRecord('minutes', route.params.minutesId);
  const { data: attendees = [] } = useListAttendeesQuery(route.params.minutesId);
  const { form, submitForm } = useSignatureForm(route.params);
  const {
    control,
    formState: { isDirty, isSubmitting },
  } = form;
  const isDeclined = useWatch({ control, name: 'isDeclined' });
  const presentNames = attendees
    .filter(({ presence }) => presence === 'present')
    .map(({ name }) => name);

  return (
    <Screen
      title={t('sections.signatures.add')}
      footer={
        <Button
          label={t(isDeclined ? 'sections.pad.recordRefusal' : 'sections.pad.sign')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormField
        as={SuggestedTextField}
        control={control}
        name="name"
        label={t('sections.pad.name')}
        suggestions={[...new Set(presentNames)]}
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps(form, 'capacity')}
      />
      <FormField
        as={SuggestedTextField}
        control={control}
        name="capacity"
        label={t('sections.pad.capacity')}
        suggestions={getMinutesType(minutes?.type).capacities.map(
          (capacity) => capacity[minutes.language],
        )}
        enterKeyHint="done"
      />

      {!isDeclined && (
        <FormField
          as={SignatureField}
          control={control}
          name="strokes"
          label={t('sections.pad.signature')}
          hint={t('sections.pad.hint')}
        />
      )}
      <FormField
        as={Checkbox}
        control={control}
        name="isDeclined"
        label={t('sections.signatures.declined')}
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
