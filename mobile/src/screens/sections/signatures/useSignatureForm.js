import { signature } from '@chalkline/domain/entities/signature';
import { formatPathData, isSignatureDrawn } from '@chalkline/domain/signatures';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { trimText } from '../../../components/formValues.js';
import { useExclusiveAction } from '../../../components/useExclusiveAction.js';
import { useMessages } from '../../../components/useMessages.js';
import { useZodForm } from '../../../components/useZodForm.js';
import { useDevice } from '../../../store/deviceContext.js';
import { useSignMinutesMutation } from '../../../store/signatures.js';

const formSchema = z
  .object({
    name: trimText(signature.fields.name.schema),
    capacity: trimText(signature.fields.capacity.schema.unwrap()),
    isDeclined: z.boolean(),
    strokes: z.array(z.array(z.object({ x: z.number(), y: z.number() }))),
  })
  .refine(({ isDeclined, strokes }) => isDeclined || isSignatureDrawn(strokes), {
    path: ['strokes'],
    message: 'sections.pad.required',
  });

export function useSignatureForm({ minutesId, contentSha256 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { reportFailure, showWarning } = useMessages();
  const [signMinutes] = useSignMinutesMutation();
  const form = useZodForm(formSchema, {
    defaultValues: { name: '', capacity: '', isDeclined: false, strokes: [] },
  });

  async function saveSignature({ name, capacity, isDeclined, strokes }) {
    const pathData = isDeclined ? null : formatPathData(strokes);
    const { data, error } = await reportFailure(
      signMinutes({ minutesId, contentSha256, name, capacity, pathData }),
    );
    if (error) return;
    haptics.playSuccess();
    navigation.goBack();
    if (data.missingPictureCount > 0) {
      showWarning(t('export.notices.missingPictures', { count: data.missingPictureCount }));
    }
  }

  return { form, submitForm: useExclusiveAction(form.handleSubmit(saveSignature)) };
}
