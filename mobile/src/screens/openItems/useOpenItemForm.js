import { getComparisonKey } from '@chalkline/domain/openItems';
import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { trimText } from '../../components/formValues.js';
import { useMessages } from '../../components/useMessages.js';
import { useZodForm } from '../../components/useZodForm.js';
import {
  useCreateOpenItemMutation,
  useGetNextItemNumberQuery,
  useListNumberKeysQuery,
} from '../../store/openItems.js';

const { shape } = RECORD_SCHEMAS.openItem.create;

const formSchema = z.object({
  projectId: shape.projectId,
  title: trimText(shape.title),
  location: trimText(shape.location),
  owner: trimText(shape.owner),
  dueDate: shape.dueDate,
  number: trimText(shape.number.nullable()),
});

const EMPTY_VALUES = { title: '', location: '', owner: '', dueDate: null, number: '' };

export function useOpenItemForm(initialProjectId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportFailure, showSuccess } = useMessages();
  const [createOpenItem] = useCreateOpenItemMutation();
  const form = useZodForm(formSchema, {
    defaultValues: { ...EMPTY_VALUES, projectId: initialProjectId },
  });
  const [projectId, number] = useWatch({ control: form.control, name: ['projectId', 'number'] });
  const { data: suggestedNumber } = useGetNextItemNumberQuery({ projectId }, { skip: !projectId });
  const { data: numberKeys } = useListNumberKeysQuery(projectId, { skip: !projectId });

  const submitForm = form.handleSubmit(async (fields) => {
    const { error } = await reportFailure(createOpenItem(fields));
    if (error) return;
    showSuccess(t('openItems.form.added'));
    navigation.goBack();
  });
  const isDuplicateNumber = numberKeys?.includes(getComparisonKey(number));
  return { form, submitForm, projectId, suggestedNumber, isDuplicateNumber };
}
