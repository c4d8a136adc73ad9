import { useRef } from 'react';

/** Defers a sheet's action until the sheet is gone, so that the action may present another one. */
export function useActionAfterClose(onClose) {
  const pendingActionRef = useRef(null);

  function runActionAfterClose(action) {
    pendingActionRef.current = action;
    onClose();
  }

  function runPendingAction() {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
  }

  return { runActionAfterClose, runPendingAction };
}
