import { useEffect, useState } from 'react';

const LOCK_NAME = 'chalkline-preview';

/** Renders `children` in one tab at a time, because a second tab cannot open the database. */
export function SingleTabGuard({ children }) {
  const [lockState, setLockState] = useState('requesting');

  useEffect(() => {
    const holdLock = () => new Promise(() => setLockState('held'));
    navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      if (lock) return holdLock();
      setLockState('waiting');
      return navigator.locks.request(LOCK_NAME, holdLock);
    });
  }, []);

  if (lockState === 'waiting') {
    return (
      <p className="preview-notice">
        The Chalkline preview is open in another tab. Close that tab to continue here.
      </p>
    );
  }
  return lockState === 'held' ? children : null;
}
