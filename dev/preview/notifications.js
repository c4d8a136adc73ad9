// A browser tab is never locked, so Recorder's own banners carry every warning.
export const notifications = {
  requestPermission: async () => {},
  scheduleNotification: async () => {},
  cancelNotification: async () => {},
};
