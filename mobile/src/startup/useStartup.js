import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSession } from '../store/session.js';
import { FONTS } from '../theme/fonts.js';

/** Runs `services` while mounted, and holds the splash screen until stored state is read. */
export function useStartup(services) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionLoaded = useSelector((state) => selectSession(state).status !== 'loading');
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(1);

  // Each attempt first stops the one before it, which releases whatever that one had opened.
  useEffect(() => {
    services.startServices().catch((error) => {
      console.warn(`services.startServices failed in attempt ${attemptCount}`, error);
      setHasFailed(true);
    });
    return () => {
      services.stopServices();
    };
  }, [services, attemptCount]);

  // If the fonts fail to load, the app still works in the system font.
  const isReady = isSessionLoaded && (areFontsLoaded || Boolean(fontError));
  useEffect(() => {
    if (isReady || hasFailed) SplashScreen.hide();
  }, [isReady, hasFailed]);

  function retryStartup() {
    setHasFailed(false);
    setAttemptCount(attemptCount + 1);
  }

  return { isReady, hasFailed, retryStartup };
}
