import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { DiscardGuard } from '../../components/DiscardGuard.jsx';
import { pickChangedFields } from '../../components/formValues.js';
import { IconButton } from '../../components/IconButton.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useDeleteWithUndo } from '../../components/useDeleteWithUndo.js';
import { useMessages } from '../../components/useMessages.js';
import { useUpdateRecordMutation } from '../../store/records.js';

/** A screen whose `form` edits or deletes `record`, or else passes its values to `onCreate`. */
export function RecordForm({
  entityName,
  record,
  form,
  onCreate,
  title,
  deletedMessage,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportFailure } = useMessages();
  const [updateRecord] = useUpdateRecordMutation();
  const deleteWithUndo = useDeleteWithUndo();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [seenValues] = useState(record);
  const [isDeleting, setIsDeleting] = useState(false);

  function saveValues(values) {
    if (!record) return onCreate(values);
    const fields = pickChangedFields(values, seenValues);
    return updateRecord({ entityName, id: record.id, fields, seenValues });
  }

  const submitForm = form.handleSubmit(async (values) => {
    const { error } = await reportFailure(saveValues(values));
    if (!error) navigation.goBack();
  });

  async function handleDelete() {
    setIsDeleting(true);
    const { error } = await deleteWithUndo({ entityName, id: record.id }, deletedMessage);
    if (error) setIsDeleting(false);
    else navigation.goBack();
  }

  return (
    <Screen
      title={title}
      headerActions={
        record && (
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            disabled={isDeleting}
            onPress={handleDelete}
          />
        )
      }
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      {children}
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting && !isDeleting} />
    </Screen>
  );
}
