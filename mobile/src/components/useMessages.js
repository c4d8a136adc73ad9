import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTranslateError } from '../i18n/useTranslateError.js';
import { MessageActionsContext } from './messages/contexts.js';

/** Returns the functions that show a message. `action` is `{ label, onPress }`. */
export function useMessages() {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const { addMessage } = useContext(MessageActionsContext);

  return useMemo(() => {
    /** `error` is a text, or an error whose code is translated. */
    function showError(error, action) {
      const text = typeof error === 'string' ? error : translateError(error);
      addMessage({ tone: 'danger', text, action });
    }

    return {
      showError,
      showSuccess: (text, action) => addMessage({ tone: 'success', text, action }),
      showInfo: (text, action) => addMessage({ tone: 'neutral', text, action }),
      showWarning: (text, action) => addMessage({ tone: 'warning', text, action }),
      showUndo: (text, onUndo) =>
        addMessage({ tone: 'neutral', text, action: { label: t('common.undo'), onPress: onUndo } }),

      /** Awaits a mutation, shows its error if it failed, and returns its `{ data, error }`. */
      async reportFailure(mutationPromise) {
        const result = await mutationPromise;
        if (result.error) showError(result.error);
        return result;
      },
    };
  }, [addMessage, t, translateError]);
}
