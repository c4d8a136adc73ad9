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
function getRootRoutes({ hasSeenTour, session }) {
  if (!hasSeenTour) return findRoutes(['Tour']);
  if (session.status !== 'active') return findRoutes(['Welcome', 'SignIn', 'ServerAddress']);
  // Another account has other records, so it starts with new stacks.
  return [{ name: 'Main', component: MainTabs, navigationKey: session.storageId }];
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
  const session = useSelector(selectSession);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {renderScreens(getRootRoutes({ hasSeenTour, session }))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
