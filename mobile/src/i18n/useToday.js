import { useEffect, useState } from 'react';
import { useDevice } from '../store/deviceContext.js';
import { getToday } from './dates.js';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the phone's calendar day, and follows it past midnight and after a suspension. */
export function useToday() {
  const { lifecycle } = useDevice();
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const refreshToday = () => setToday(getToday());
    const timer = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(refreshToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);

  return today;
}
