import Building from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { DateField } from '../../components/DateFields.jsx';
import { DiscardGuard } from '../../components/DiscardGuard.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { FormField } from '../../components/FormField.jsx';
import { getNextFieldProps } from '../../components/formValues.js';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SelectField } from '../../components/SelectField.jsx';
import { useToday } from '../../i18n/useToday.js';
import { useListProjectsQuery } from '../../store/projects.js';
import { OwnerField } from './OwnerField.jsx';
import { PhotosField } from './PhotosField.jsx';
import { useOpenItemForm } from './useOpenItemForm.js';

function OpenItemForm({ projects, initialProjectId, recoveredValues }) {
  const { t } = useTranslation();
  const { form, submitForm, projectId, suggestedNumber, isDuplicateNumber } = useOpenItemForm(
    initialProjectId,
    recoveredValues,
  );
  const { isDirty, isSubmitting } = form.formState;
  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`openItems.fields.${name}`),
  });

  return (
    <Screen
      title={t('openItems.new')}
      footer={
        <Button label={t('openItems.form.add')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormField
        as={SelectField}
        {...getFieldProps('projectId')}
        icon={Building}
        options={projects.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormField
        {...getFieldProps('title')}
        {...getNextFieldProps(form, 'location')}
        placeholder={t('openItems.titlePlaceholder')}
        autoFocus={Boolean(initialProjectId)}
        multiline
      />
      <FormField
        {...getFieldProps('location')}
        placeholder={t('openItems.form.locationPlaceholder')}
        isOptional
      />
      <FormField as={PhotosField} {...getFieldProps('photoUris')} getFormValues={form.getValues} />
      <FormField as={OwnerField} {...getFieldProps('owner')} projectId={projectId} isOptional />
      <FormField as={DateField} {...getFieldProps('dueDate')} isOptional isClearable />
      <FormField
        {...getFieldProps('number')}
        placeholder={suggestedNumber}
        warning={isDuplicateNumber && !isSubmitting && t('openItems.duplicateNumber')}
        autoCorrect={false}
        isOptional
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}

export function OpenItemFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useListProjectsQuery({ today: useToday() });
  const projects = query.data;

  if (!projects?.length) {
    const action = {
      label: t('projects.new'),
      variant: 'primary',
      onPress: () => navigation.replace('ProjectForm'),
    };
    return (
      <Screen title={t('openItems.new')}>
        <QueryView query={query} shape="form">
          {() => (
            <EmptyState
              icon={Building}
              title={t('projects.empty.title')}
              message={t('openItems.form.noProject')}
              action={action}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  const onlyProjectId = projects.length === 1 ? projects[0].id : null;
  const requestedProject = projects.find(({ id }) => id === route.params?.projectId);
  return (
    <OpenItemForm
      projects={projects}
      initialProjectId={requestedProject?.id ?? onlyProjectId}
      recoveredValues={route.params?.formValues}
    />
  );
}
