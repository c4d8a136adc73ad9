import { useState } from 'react';

/** Shows the new state at once, until `openItem` has it or `saveDone(isDone)` resolves to an `error`. */
export function useDoneToggle(openItem, saveDone) {
  const isStoredAsDone = Boolean(openItem.doneAt);
  const [pendingValue, setPendingValue] = useState(null);
  if (pendingValue === isStoredAsDone) setPendingValue(null);
  const isDone = pendingValue ?? isStoredAsDone;

  async function toggleDone() {
    setPendingValue(!isDone);
    const { error } = await saveDone(!isDone);
    if (error) setPendingValue(null);
  }

  return { isDone, toggleDone };
}
