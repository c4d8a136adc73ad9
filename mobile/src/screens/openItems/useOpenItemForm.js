import { getComparisonKey } from '@chalkline/domain/openItems';
import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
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
import { useAddPhotosMutation } from '../../store/pictures.js';
import { useReportPhotoErrors } from '../attachments/useReportPhotoErrors.js';

const { shape } = RECORD_SCHEMAS.openItem.create;

const formSchema = z.object({
  projectId: shape.projectId,
  title: trimText(shape.title),
  location: trimText(shape.location),
  photoUris: z.array(z.string()),
  owner: trimText(shape.owner),
  dueDate: shape.dueDate,
  number: trimText(shape.number.nullable()),
});

const EMPTY_VALUES = {
  title: '',
  location: '',
  photoUris: [],
  owner: '',
  dueDate: null,
  number: '',
};

/** `recoveredValues` are those of a form that was open when the system killed the app. */
export function useOpenItemForm(initialProjectId, recoveredValues) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportFailure, showSuccess } = useMessages();
  const [createOpenItem] = useCreateOpenItemMutation();
  const [addPhotos] = useAddPhotosMutation();
  const reportPhotoErrors = useReportPhotoErrors();
  const form = useZodForm(formSchema, {
    defaultValues: { ...EMPTY_VALUES, projectId: initialProjectId },
  });
  useEffect(() => {
    if (recoveredValues) form.reset(recoveredValues, { keepDefaultValues: true });
  }, [form, recoveredValues]);
  const [projectId, number] = useWatch({ control: form.control, name: ['projectId', 'number'] });
  const { data: suggestedNumber } = useGetNextItemNumberQuery({ projectId }, { skip: !projectId });
  const { data: numberKeys } = useListNumberKeysQuery(projectId, { skip: !projectId });

  const submitForm = form.handleSubmit(async ({ photoUris, ...fields }) => {
    const { data: openItemId, error } = await reportFailure(createOpenItem(fields));
    if (error) return;
    const target = { projectId, openItemId };
    const { data: photoResult } = await reportFailure(addPhotos({ uris: photoUris, target }));
    showSuccess(t('openItems.form.added'));
    if (photoResult) reportPhotoErrors(photoResult);
    navigation.goBack();
  });
  const isDuplicateNumber = numberKeys?.includes(getComparisonKey(number));
  return { form, submitForm, projectId, suggestedNumber, isDuplicateNumber };
}
