import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

/** Each screen draws its own header, through the Screen component. */
export const SCREEN_OPTIONS = { headerShown: false };

export function renderScreens(routes) {
  return routes.map((route) => <Stack.Screen key={route.name} {...route} />);
}
