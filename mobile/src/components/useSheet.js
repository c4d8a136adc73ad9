import { useCallback, useState } from 'react';

/** Holds whether a sheet is open. Spread `props` onto the sheet. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, open, close, props: { isOpen, onClose: close } };
}
