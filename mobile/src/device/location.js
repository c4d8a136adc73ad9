import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export const location = {
  /** Returns `{ lat, lng }`, or null if the user denies access. */
  async getCurrentPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await getCurrentPositionAsync();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
