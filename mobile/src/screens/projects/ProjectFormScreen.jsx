import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { DiscardGuard } from '../../components/DiscardGuard.jsx';
import { FormField } from '../../components/FormField.jsx';
import { getNextFieldProps } from '../../components/formValues.js';
import { LanguageField } from '../../components/LanguageField.jsx';
import { QueryScreen } from '../../components/QueryScreen.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useGetRecordQuery } from '../../store/records.js';
import { PositionField } from './PositionField.jsx';
import { useProjectForm } from './useProjectForm.js';

function ProjectForm({ project }) {
  const { t } = useTranslation();
  const { form, submitForm } = useProjectForm(project);
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;

  return (
    <Screen
      title={t(project ? 'projects.edit' : 'projects.new')}
      footer={
        <Button
          label={t(project ? 'common.save' : 'projects.form.create')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('projects.form.name')}
        placeholder={t('projects.form.namePlaceholder')}
        autoFocus={!project}
        autoCapitalize="words"
        {...getNextFieldProps(form, 'clientName')}
      />
      <FormField
        control={control}
        name="clientName"
        label={t('projects.form.clientName')}
        isOptional
        autoCapitalize="words"
        {...getNextFieldProps(form, 'siteAddress')}
      />
      <FormField
        control={control}
        name="siteAddress"
        label={t('projects.form.siteAddress')}
        isOptional
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormField as={PositionField} control={control} name="position" />
      <FormField
        as={LanguageField}
        control={control}
        name="language"
        label={t('projects.form.language')}
        hint={t('projects.form.languageHint')}
        unavailableWarning={t('projects.form.languageUnavailable')}
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}

export function ProjectFormScreen({ route }) {
  const { t } = useTranslation();
  const projectId = route.params?.projectId;
  const query = useGetRecordQuery({ entityName: 'project', id: projectId }, { skip: !projectId });

  if (projectId && !query.data)
    return <QueryScreen title={t('projects.edit')} query={query} shape="form" />;
  return <ProjectForm project={query.data} />;
}
