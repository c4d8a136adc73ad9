import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../components/useMessages.js';
import { useDeleteMinutesMutation, useMoveMinutesMutation } from '../../store/minutes.js';
import { useDeleteRecordMutation } from '../../store/records.js';
import { useRetryProcessingMutation } from '../../store/syncStatus.js';
import { useRecordChanges } from './useRecordChanges.js';

// After these the server starts processing automatically, and the editor shows what it waits for.
const WAITING_ERROR_CODES = ['LANGUAGE_UNAVAILABLE', 'INSUFFICIENT_CREDIT'];

export function useMinutesActions(minutesId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportFailure, showSuccess, showError } = useMessages();
  const { offerUndo, updateFields } = useRecordChanges();
  const [retryProcessing] = useRetryProcessingMutation();
  const [moveMinutes] = useMoveMinutesMutation();
  const [deleteMinutes] = useDeleteMinutesMutation();
  const [deleteRecord] = useDeleteRecordMutation();

  return {
    async reprocessMinutes({ language, previousLanguage }) {
      if ((await updateFields('minutes', minutesId, { language })).error) return;
      const { error } = await retryProcessing(minutesId);
      if (!error || WAITING_ERROR_CODES.includes(error.code)) return;
      showError(error);
      await updateFields('minutes', minutesId, { language: previousLanguage });
    },

    async moveToProject({ id: projectId, name }) {
      const { error } = await reportFailure(moveMinutes({ minutesId, projectId }));
      if (!error) showSuccess(t('minutes.move.success', { name }));
    },

    async deleteAudio(recordingId) {
      const { error } = await reportFailure(
        deleteRecord({ entityName: 'recording', id: recordingId }),
      );
      if (!error) showSuccess(t('minutes.deleteAudio.success'));
    },

    async deleteMinutesAndGoBack() {
      const { error } = await offerUndo(deleteMinutes(minutesId), t('minutes.delete.success'));
      if (!error) navigation.goBack();
    },
  };
}
