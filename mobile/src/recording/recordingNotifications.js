import { MAX_RECORDING_SEC, RECORDING_WARNING_SEC } from '@chalkline/domain/limits';

const NOTIFICATION_IDS = ['limitWarning', 'limitReached', 'interruption'];
// An interruption that ends within this delay needs no notification.
const INTERRUPTION_DELAY_SEC = 5;

// Results are settled and not checked, because a refused notification must not affect the audio.
function scheduleNotifications({ notifications }, texts, delaysSec) {
  const upcoming = Object.entries(delaysSec).filter(([, delaySec]) => delaySec > 0);
  return Promise.allSettled(
    upcoming.map(([id, delaySec]) =>
      notifications.scheduleNotification(id, { ...texts[id], delaySec }),
    ),
  );
}

/** The system delivers these, because a locked Android phone runs no JavaScript timer. */
export function scheduleLimitNotifications(device, texts, elapsedSec) {
  return scheduleNotifications(device, texts, {
    limitWarning: RECORDING_WARNING_SEC - elapsedSec,
    limitReached: MAX_RECORDING_SEC - elapsedSec,
  });
}

export function scheduleInterruptionNotification(device, texts) {
  return scheduleNotifications(device, texts, { interruption: INTERRUPTION_DELAY_SEC });
}

export function cancelNotifications({ notifications }) {
  return Promise.allSettled(NOTIFICATION_IDS.map((id) => notifications.cancelNotification(id)));
}
