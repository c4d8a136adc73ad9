import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '../../components/DateFields.jsx';
import { FormField } from '../../components/FormField.jsx';
import { getNextFieldProps, trimText } from '../../components/formValues.js';
import { useZodForm } from '../../components/useZodForm.js';
import { getToday } from '../../i18n/dates.js';
import { useCreateObjectionMutation } from '../../store/series.js';
import { OwnerField } from '../openItems/OwnerField.jsx';
import { RecordForm } from './RecordForm.jsx';
import { RecordLoader } from './RecordLoader.jsx';

const { shape } = RECORD_SCHEMAS.objection.create;

const formSchema = z.object({
  raisedBy: trimText(shape.raisedBy),
  raisedOn: shape.raisedOn.refine((date) => date <= getToday(), 'series.objections.futureDate'),
  point: z.string().trim().pipe(shape.point),
  text: trimText(shape.text),
  outcome: trimText(shape.outcome),
});

function getDefaultValues({
  raisedBy = '',
  raisedOn = getToday(),
  point = '',
  text = '',
  outcome,
}) {
  return { raisedBy, raisedOn, point, text, outcome: outcome ?? '' };
}

function ObjectionForm({ objection, minutesId, projectId }) {
  const { t } = useTranslation();
  const [createObjection] = useCreateObjectionMutation();
  const form = useZodForm(formSchema, { defaultValues: getDefaultValues(objection ?? {}) });
  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`series.objections.fields.${name}`),
  });

  return (
    <RecordForm
      entityName="objection"
      record={objection}
      form={form}
      onCreate={(values) => createObjection({ ...values, minutesId })}
      title={t(objection ? 'series.objections.edit' : 'series.objections.new')}
      deletedMessage={t('series.objections.deleted')}
    >
      <FormField as={OwnerField} {...getFieldProps('raisedBy')} projectId={projectId} />
      <FormField as={DateField} {...getFieldProps('raisedOn')} />
      <FormField
        {...getFieldProps('point')}
        {...getNextFieldProps(form, 'text')}
        placeholder={t('series.objections.pointPlaceholder')}
        isOptional
      />
      <FormField {...getFieldProps('text')} multiline />
      <FormField
        {...getFieldProps('outcome')}
        hint={t('series.objections.outcomeHint')}
        isOptional
        multiline
      />
    </RecordForm>
  );
}

export function ObjectionFormScreen({ route }) {
  const { objectionId, ...formProps } = route.params;
  return (
    <RecordLoader entityName="objection" id={objectionId}>
      {(objection) => <ObjectionForm objection={objection} {...formProps} />}
    </RecordLoader>
  );
}
