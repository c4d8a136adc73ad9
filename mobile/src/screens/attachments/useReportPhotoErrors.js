import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../components/useMessages.js';
import { useTranslateError } from '../../i18n/useTranslateError.js';

/** Returns a function that tells the user which of the picked files were not added, and why. */
export function useReportPhotoErrors() {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const { showError } = useMessages();

  return useCallback(
    ({ attachmentIds, errorCodes }) => {
      if (errorCodes.length === 0) return;
      const count = errorCodes.length;
      const fileCount = count + attachmentIds.length;
      const reasons = [...new Set(errorCodes)].map((code) => translateError({ code })).join(' ');
      showError(
        fileCount === 1 ? reasons : t('attachments.notAdded', { count, fileCount, reasons }),
      );
    },
    [showError, t, translateError],
  );
}
