import { getNativeState } from './nativeState.js';
import { requestPermission } from './permissions.js';

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

export const requestPermissionsAsync = async () => requestPermission('notifications');
export const setNotificationChannelAsync = async (id, channel) => ({ id, ...channel });
export const dismissNotificationAsync = async () => {};

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (!(trigger.seconds > 0)) throw new Error(`seconds (${trigger.seconds}) must exceed 0`);
  getNativeState().notifications.set(identifier, { ...content, delaySec: trigger.seconds });
  return identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  getNativeState().notifications.delete(identifier);
}
