import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useDevice } from '../store/deviceContext.js';
import { useUpdateRecordMutation } from '../store/records.js';
import { useMessages } from './useMessages.js';

const SAVE_INTERVAL_MS = 500;

/**
 * Writes one field of a record: at intervals while it changes, and at once when the component
 * unmounts or the app leaves the foreground. A value that fails to save stays pending.
 * `onSave`, if given, replaces the `updateRecord` mutation and takes its argument.
 */
export function useAutosave({ entityName, id, fieldName, onSave }) {
  const { lifecycle } = useDevice();
  const { showError } = useMessages();
  const [updateRecord] = useUpdateRecordMutation();
  const saveEdit = onSave ?? updateRecord;
  const [saveError, setSaveError] = useState(null);
  const [isSaved, setIsSaved] = useState(true);
  const pendingEditRef = useRef(null);
  const timerRef = useRef(null);

  const flushEdit = useLatestCallback(async () => {
    clearTimeout(timerRef.current);
    timerRef.current = null;
    const edit = pendingEditRef.current;
    if (!edit) return;
    pendingEditRef.current = null;
    const { error } = await saveEdit({
      entityName,
      id,
      fields: { [fieldName]: edit.value },
      seenValues: { [fieldName]: edit.seenValue },
    });
    setSaveError(error ?? null);
    setIsSaved(!error && !pendingEditRef.current);
    if (!error) return;
    pendingEditRef.current = { ...(pendingEditRef.current ?? edit), seenValue: edit.seenValue };
    // The field may have left the screen, so its own error line is not enough.
    if (!saveError) showError(error);
  });

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(() => flushEdit());
    return () => {
      unsubscribe();
      flushEdit();
    };
  }, [lifecycle, flushEdit]);

  /** `seenValue` is the value that the user changed. The server keeps any other as a conflict. */
  function scheduleSave(value, seenValue) {
    pendingEditRef.current = { seenValue, ...pendingEditRef.current, value };
    setIsSaved(false);
    timerRef.current ??= setTimeout(flushEdit, SAVE_INTERVAL_MS);
  }

  return { scheduleSave, flushEdit, isSaved, saveError };
}
