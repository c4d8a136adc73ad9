import {
  getFocusedRouteNameFromRoute,
  NavigationContainerRefContext,
  NavigationContext,
} from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { RecordingBar } from '../screens/recorder/RecordingBar.jsx';
import { TabBar } from './TabBar.jsx';
import { hasRecordingBar, hasTabBar, TABS } from './tabs.js';

/** Floats the recording bar and the tab bar over the focused screen, and reports their heights. */
export function BottomBars({ state, navigation, insets, onRecordingBarHeight, onTabBarHeight }) {
  // The container dispatches to the focused stack, which the recording bar is not part of.
  const containerNavigation = useContext(NavigationContainerRefContext);
  const routeName =
    getFocusedRouteNameFromRoute(state.routes[state.index]) ?? TABS[state.index].rootRouteName;

  return (
    <View
      pointerEvents="box-none"
      className="absolute items-center"
      style={{ bottom: insets.bottom, left: insets.left, right: insets.right }}
    >
      {hasRecordingBar(routeName) && (
        <View
          className="w-full max-w-content"
          onLayout={(event) => onRecordingBarHeight(event.nativeEvent.layout.height)}
        >
          <NavigationContext value={containerNavigation}>
            <RecordingBar />
          </NavigationContext>
        </View>
      )}
      {hasTabBar(routeName) && (
        <View
          className="w-full max-w-content"
          onLayout={(event) => onTabBarHeight(event.nativeEvent.layout.height)}
        >
          <TabBar state={state} navigation={navigation} />
        </View>
      )}
    </View>
  );
}
