import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../components/useMessages.js';
import { getToday } from '../../i18n/dates.js';
import { useShareArchiveMutation } from '../../store/projectArchive.js';

/** Runs one export of `projectId` at a time. Leaving the screen cancels it. */
export function useArchiveExport(projectId) {
  const { t } = useTranslation();
  const { showError, showSuccess, showWarning } = useMessages();
  const [shareArchive] = useShareArchiveMutation();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const [missingFiles, setMissingFiles] = useState([]);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function endExport() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
  }

  async function startExport(omittableKeys) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress({ step: 'syncing', fileIndex: 0, fileCount: 1 });
    setMissingFiles([]);
    const request = {
      projectId,
      omittableKeys,
      today: getToday(),
      onProgress: setProgress,
      signal,
    };
    const { data: result, error } = await shareArchive(request);
    if (signal.aborted) return;
    endExport();
    if (error) showError(error);
    else if (!result.isShared) setMissingFiles(result.missingFiles);
    else if (result.isComplete) showSuccess(t('handover.archive.created'));
    else showWarning(t('handover.archive.createdWithGaps'));
  }

  return {
    progress,
    missingFiles,
    exportFullArchive: () => startExport([]),
    exportPartialArchive: () => startExport(missingFiles.map(({ key }) => key)),
    cancelExport: endExport,
  };
}
