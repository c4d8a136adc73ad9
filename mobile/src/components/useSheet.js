import { useCallback, useState } from 'react';

/** Holds whether a sheet is open. Spread `props` onto the sheet. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  const closeSheet = useCallback(() => setIsOpen(false), []);
  return { isOpen, openSheet, closeSheet, props: { isOpen, onClose: closeSheet } };
}
