import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'catch-up';
const EVERY_MIN = 30;

/** Must run as the bundle loads, since a wake mounts no screen. */
export function defineBackgroundWake(work: () => Promise<void>): void {
  TaskManager.defineTask(TASK, async () => {
    await work();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

/** The system decides when, and whether, the app is woken. Delivery never depends on it. */
export function requestBackgroundWakes(): void {
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MIN }).catch(console.warn);
}
