import { PURGE_AFTER_DAYS } from '@chalkline/domain/limits';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { useDeleteWithUndo } from '../../components/useDeleteWithUndo.js';
import { useMessages } from '../../components/useMessages.js';
import { selectRecordingMinutesId } from '../../store/recorderSlice.js';
import { useGetRecordQuery } from '../../store/records.js';

function useRecordingProjectId() {
  const id = useSelector(selectRecordingMinutesId);
  return useGetRecordQuery({ entityName: 'minutes', id }, { skip: !id }).currentData?.projectId;
}

export function DeleteProjectSheet({ project, onDeleted, ...sheetProps }) {
  const { t } = useTranslation();
  const { showWarning } = useMessages();
  const recordingProjectId = useRecordingProjectId();
  const deleteWithUndo = useDeleteWithUndo();

  async function deleteProject() {
    if (project.id === recordingProjectId) {
      showWarning(t('projects.delete.isRecording'));
      return;
    }
    const record = { entityName: 'project', id: project.id };
    const { error } = await deleteWithUndo(record, t('projects.delete.success'));
    if (!error) onDeleted?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('projects.delete.title', { name: project?.name })}
      message={t('projects.delete.message', { dayCount: PURGE_AFTER_DAYS })}
      confirmLabel={t('projects.delete.action')}
      isDestructive
      onConfirm={deleteProject}
    />
  );
}
