import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

const getRemainingSec = (deadlineMs) => Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));

/** Returns the seconds until `deadlineMs`. It reads the clock, since timers pause in the background. */
export function useCountdown(deadlineMs) {
  const [remainingSec, setRemainingSec] = useState(() => getRemainingSec(deadlineMs));

  useEffect(() => {
    const updateRemainingSec = () => setRemainingSec(getRemainingSec(deadlineMs));
    updateRemainingSec();
    const timer = setInterval(updateRemainingSec, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadlineMs]);

  return remainingSec;
}
