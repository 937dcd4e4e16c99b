// Stands in for expo-background-task and expo-task-manager, with the habits that their native sources show.
const work = new Map<string, () => Promise<unknown>>();
const registered = new Set<string>();
let intervalMin = 0;

/** `inMin` is the wake that the system holds. `wasCutShort` is set if a running task was unregistered. */
export const wakes = { inMin: null as number | null, isRunning: false, wasCutShort: false };

export const taskManager = { defineTask: (name: string, task: () => Promise<unknown>) => work.set(name, task) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1 },
  BackgroundTaskStatus: { Available: 2 },
  getStatusAsync: async () => 2,
  async registerTaskAsync(name: string, { minimumInterval }: { minimumInterval: number }) {
    if (registered.has(name)) return;
    registered.add(name);
    intervalMin = minimumInterval;
    if (registered.size === 1) wakes.inMin = intervalMin;
  },
  async unregisterTaskAsync(name: string) {
    if (!registered.delete(name) || registered.size > 0) return;
    wakes.inMin = null;
    wakes.wasCutShort ||= wakes.isRunning;
  },
};

/** Runs the registered tasks, and then asks for the next wake. */
export async function wake(): Promise<void> {
  wakes.isRunning = true;
  await Promise.all([...registered].map((name) => work.get(name)?.()));
  Object.assign(wakes, { isRunning: false, inMin: intervalMin });
}
