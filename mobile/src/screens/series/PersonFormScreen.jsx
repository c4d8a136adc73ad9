import { emailSchema } from '@chalkline/domain/email';
import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '../../components/FormField.jsx';
import { getNextFieldProps, trimText } from '../../components/formValues.js';
import { useZodForm } from '../../components/useZodForm.js';
import { useCreateRecordMutation } from '../../store/records.js';
import { RecordForm } from './RecordForm.jsx';
import { RecordLoader } from './RecordLoader.jsx';

const { shape } = RECORD_SCHEMAS.person.create;

const formSchema = z.object({
  name: trimText(shape.name),
  firm: trimText(shape.firm),
  role: trimText(shape.role),
  email: trimText(emailSchema.nullable()),
});

function getDefaultValues({ name, firm, role, email }) {
  return { name: name ?? '', firm: firm ?? '', role: role ?? '', email: email ?? '' };
}

function PersonForm({ person, projectId }) {
  const { t } = useTranslation();
  const [createRecord] = useCreateRecordMutation();
  const form = useZodForm(formSchema, { defaultValues: getDefaultValues(person ?? {}) });
  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`series.people.fields.${name}`),
    autoCapitalize: 'words',
    autoCorrect: false,
  });

  return (
    <RecordForm
      entityName="person"
      record={person}
      form={form}
      onCreate={(values) =>
        createRecord({ entityName: 'person', fields: { ...values, projectId } })
      }
      title={t(person ? 'series.people.edit' : 'series.people.new')}
      deletedMessage={t('series.people.removed', { name: person?.name })}
    >
      <FormField
        {...getFieldProps('name')}
        {...getNextFieldProps(form, 'firm')}
        autoFocus={!person}
      />
      <FormField {...getFieldProps('firm')} {...getNextFieldProps(form, 'role')} isOptional />
      <FormField {...getFieldProps('role')} {...getNextFieldProps(form, 'email')} isOptional />
      <FormField
        {...getFieldProps('email')}
        hint={t('series.people.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        enterKeyHint="done"
        isOptional
      />
    </RecordForm>
  );
}

export function PersonFormScreen({ route }) {
  const { projectId, personId } = route.params;
  return (
    <RecordLoader entityName="person" id={personId}>
      {(person) => <PersonForm person={person} projectId={projectId} />}
    </RecordLoader>
  );
}
