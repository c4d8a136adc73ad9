import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { BottomBarHeightContext } from '../components/screenInsets.js';
import { usePhotoRecovery } from '../screens/attachments/usePhotoRecovery.js';
import { BottomBars } from './BottomBars.jsx';
import { ROUTES } from './routes.js';
import { renderScreens, SCREEN_OPTIONS, Stack } from './Stack.jsx';
import { hasRecordingBar, hasTabBar, TABS } from './tabs.js';

const ESTIMATED_TAB_BAR_HEIGHT = 78;

const Tabs = createBottomTabNavigator();

/** Every tab's stack has every route, so that Back always returns to where the user came from. */
export function MainTabs() {
  const [tabBarHeight, setTabBarHeight] = useState(ESTIMATED_TAB_BAR_HEIGHT);
  const [recordingBarHeight, setRecordingBarHeight] = useState(0);
  usePhotoRecovery();

  const renderBottomBars = (barProps) => (
    <BottomBars
      {...barProps}
      onTabBarHeight={setTabBarHeight}
      onRecordingBarHeight={setRecordingBarHeight}
    />
  );

  function renderScreenLayout({ route, children }) {
    const height =
      (hasTabBar(route.name) ? tabBarHeight : 0) +
      (hasRecordingBar(route.name) ? recordingBarHeight : 0);
    return <BottomBarHeightContext value={height}>{children}</BottomBarHeightContext>;
  }

  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderBottomBars}>
      {TABS.map(({ name, rootRouteName }) => (
        <Tabs.Screen key={name} name={name}>
          {() => (
            <Stack.Navigator
              initialRouteName={rootRouteName}
              screenOptions={SCREEN_OPTIONS}
              screenLayout={renderScreenLayout}
            >
              {renderScreens(ROUTES)}
            </Stack.Navigator>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
