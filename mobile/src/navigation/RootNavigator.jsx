import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectPreferences } from '../store/preferences.js';
import { selectSession } from '../store/session.js';
import { useTheme } from '../theme/useTheme.js';
import { MainTabs } from './MainTabs.jsx';
import { ROUTES } from './routes.js';
import { renderScreens, SCREEN_OPTIONS, Stack } from './Stack.jsx';

function findRoutes(routeNames) {
  return routeNames.flatMap((routeName) => ROUTES.filter(({ name }) => name === routeName));
}

/** The navigator shows the first route, and drops every screen that is no longer listed. */
function getRootRoutes({ hasSeenTour, sessionStatus }) {
  if (!hasSeenTour) return findRoutes(['Tour']);
  if (sessionStatus !== 'active') return findRoutes(['Welcome', 'SignIn', 'ServerAddress']);
  return [{ name: 'Main', component: MainTabs }];
}

function createNavigationTheme({ colorScheme, colors }) {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const hasSeenTour = useSelector((state) => selectPreferences(state).hasSeenTour);
  const sessionStatus = useSelector((state) => selectSession(state).status);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {renderScreens(getRootRoutes({ hasSeenTour, sessionStatus }))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
