import './global.css';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary.jsx';
import { ErrorState } from './src/components/ErrorState.jsx';
import { MessageProvider } from './src/components/messages/MessageProvider.jsx';
import { LanguageProvider } from './src/i18n/LanguageProvider.jsx';
import { RootNavigator } from './src/navigation/RootNavigator.jsx';
import { DeviceContext } from './src/store/deviceContext.js';
import { selectPreferences } from './src/store/preferences.js';
import { createServices } from './src/store/services.js';
import { selectSession } from './src/store/session.js';
import { FONTS } from './src/theme/fonts.js';
import { ThemeProvider } from './src/theme/ThemeProvider.jsx';

/** Runs `services` while mounted, and holds the splash screen until stored state is read. */
function useStartup(services) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionLoaded = useSelector((state) => selectSession(state).status !== 'loading');
  const [startError, setStartError] = useState(null);

  const startServices = useCallback(() => {
    setStartError(null);
    services.start().catch(setStartError);
  }, [services]);

  useEffect(() => {
    startServices();
    return () => {
      services.stop();
    };
  }, [services, startServices]);

  // If the fonts fail to load, the app still works in the system font.
  const isReady = isSessionLoaded && (areFontsLoaded || Boolean(fontError));
  useEffect(() => {
    if (isReady || startError) SplashScreen.hide();
  }, [isReady, startError]);

  return { isReady, startError, startServices };
}

function AppContent({ services }) {
  const { language, theme } = useSelector(selectPreferences);
  const { isReady, startError, startServices } = useStartup(services);
  return (
    <LanguageProvider preference={language}>
      <ThemeProvider preference={theme}>
        <MessageProvider>
          <View className="flex-1 bg-background">
            {startError ? (
              <ErrorState error={startError} onRetry={startServices} />
            ) : (
              <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>
            )}
          </View>
        </MessageProvider>
      </ThemeProvider>
    </LanguageProvider>
  );
}

/** Returns the root component. The entry file passes in whatever differs between builds. */
export function createApp({ billing, device, serverUrl }) {
  const services = createServices({ billing, device, serverUrl });
  SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StoreProvider store={services.store}>
              <DeviceContext value={device}>
                <AppContent services={services} />
              </DeviceContext>
            </StoreProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
