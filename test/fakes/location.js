import { getNativeState } from './nativeState.js';
import { requestPermission } from './permissions.js';

export const requestForegroundPermissionsAsync = async () => requestPermission('location');

export async function getCurrentPositionAsync() {
  const { coordinates } = getNativeState();
  if (!coordinates) throw new Error('Current location is unavailable');
  return { coords: coordinates, timestamp: Date.now() };
}
