import { getNativeState } from './nativeState.js';

// Fakes both expo-task-manager and expo-background-task.
const handlersByName = new Map();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export function defineTask(name, handler) {
  handlersByName.set(name, handler);
}

export async function registerTaskAsync(name) {
  if (!handlersByName.has(name)) throw new Error(`task (${name}) is not defined`);
  getNativeState().backgroundTaskNames.add(name);
}

export async function runBackgroundTasks() {
  for (const name of getNativeState().backgroundTaskNames) await handlersByName.get(name)();
}
