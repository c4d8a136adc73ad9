import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const SYNC_TASK_NAME = 'chalkline-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTasks = {
  /** Call this while the entry file loads: a background launch mounts no component. */
  async registerSync(handler) {
    defineTask(SYNC_TASK_NAME, async () => {
      try {
        await handler();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.warn('background sync failed', error);
        return BackgroundTaskResult.Failed;
      }
    });
    await registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
