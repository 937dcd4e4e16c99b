import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

const TASK = 'catch-up';
/** Never runs. The library waits as long as the task that was registered last asked for, even once it is gone. */
const PACER = 'pacer';

/** Must run as the bundle loads, since a wake mounts no screen. */
export function defineBackgroundWake(work: () => Promise<void>): void {
  TaskManager.defineTask(PACER, async () => BackgroundTask.BackgroundTaskResult.Success);
  TaskManager.defineTask(TASK, async () => {
    await work().catch(console.warn);
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

/** Registering a task again changes nothing, so it has to be replaced. */
async function aim(minimumInterval: number): Promise<void> {
  if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
  // Replacing it in the middle of a wake would cancel that wake on Android, and leave it unfinished on iOS.
  const mayBeRunning = AppState.currentState !== 'active';
  if (!mayBeRunning) await BackgroundTask.unregisterTaskAsync(TASK);
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval });
  if (mayBeRunning) await BackgroundTask.registerTaskAsync(PACER, { minimumInterval });
  await BackgroundTask.unregisterTaskAsync(PACER);
}

let queue = Promise.resolve();

/** Asks for the next wake, no sooner than this. The system decides when, and whether. Delivery never depends on it. */
export function requestWakeIn(minutes: number): Promise<void> {
  queue = queue.then(() => aim(minutes)).catch(console.warn);
  return queue;
}
