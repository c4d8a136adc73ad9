import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../components/useMessages.js';
import {
  usePrepareScanQuery,
  useRestorePhotoMutation,
  useSaveScanMutation,
} from '../../store/pictures.js';
import { useAttachmentQuery, useUpdateAttachment } from './useAttachment.js';

/** `query` yields the picture to crop. It is always made from the original, so cropping can be repeated. */
export function useScanEditor(attachmentId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportFailure, showUndo } = useMessages();
  const attachmentQuery = useAttachmentQuery(attachmentId);
  const attachment = attachmentQuery.data;
  const storageKey = attachment?.storageKey;
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [editedCorners, setCorners] = useState(null);
  const sourceQuery = usePrepareScanQuery(storageKey ? { storageKey, rotationDegrees } : skipToken);
  const [saveScan, { isLoading: isSaving }] = useSaveScanMutation();
  const [restorePhoto, { isLoading: isRestoring }] = useRestorePhotoMutation();
  const updateAttachment = useUpdateAttachment(attachmentId);
  const source = sourceQuery.data;
  const corners = editedCorners ?? source?.corners;

  async function finishScanEdit(mutationPromise, message) {
    const { kind, displayKey, width, height, annotations } = attachment;
    const { error } = await reportFailure(mutationPromise);
    if (error) return;
    showUndo(message, () => updateAttachment({ kind, displayKey, width, height, annotations }));
    // The user may have left while the page was computed.
    if (navigation.isFocused()) navigation.goBack();
  }

  function rotateSource() {
    setRotationDegrees((rotationDegrees + 90) % 360);
    setCorners(null);
  }

  return {
    attachment,
    query: attachment ? sourceQuery : attachmentQuery,
    corners,
    isSaving,
    isBusy: !sourceQuery.currentData || isSaving || isRestoring,
    setCorners,
    rotateSource,
    savePage: () =>
      finishScanEdit(saveScan({ attachmentId, source, corners }), t('attachments.scan.saved')),
    restoreOriginal: () =>
      finishScanEdit(restorePhoto({ attachmentId, storageKey }), t('attachments.scan.restored')),
  };
}
