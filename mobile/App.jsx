import './global.css';
import * as SplashScreen from 'expo-splash-screen';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary.jsx';
import { MessageProvider } from './src/components/messages/MessageProvider.jsx';
import { LanguageProvider } from './src/i18n/LanguageProvider.jsx';
import { RootNavigator } from './src/navigation/RootNavigator.jsx';
import { PurchaseRestorer } from './src/screens/account/PurchaseRestorer.jsx';
import { StartupError } from './src/startup/StartupError.jsx';
import { useStartup } from './src/startup/useStartup.js';
import { DeviceContext } from './src/store/deviceContext.js';
import { selectPreferences } from './src/store/preferences.js';
import { createServices } from './src/store/services.js';
import { ThemeProvider } from './src/theme/ThemeProvider.jsx';

function AppContent({ services, billing }) {
  const { language, theme } = useSelector(selectPreferences);
  const { isReady, hasFailed, retryStartup } = useStartup(services);
  return (
    <LanguageProvider preference={language}>
      <ThemeProvider preference={theme}>
        <MessageProvider>
          <View className="flex-1 bg-background">
            {hasFailed ? (
              <StartupError onRetry={retryStartup} />
            ) : (
              <ErrorBoundary>
                {isReady && <RootNavigator />}
                <PurchaseRestorer billing={billing} />
              </ErrorBoundary>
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
                <AppContent services={services} billing={billing} />
              </DeviceContext>
            </StoreProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
