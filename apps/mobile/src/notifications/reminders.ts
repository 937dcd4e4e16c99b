import { z } from 'zod';
import { useEpisodes } from '../episodes/store';
import { outlook } from '../show/data';
import { storedValue } from '../storage/storedValue';
import { reminderFor } from './messages.ts';
import { useNotificationPermission } from './permission';
import { type Planned, planReminders } from './plan.ts';
import { push } from './push';

const plan = storedValue('account', 'deliveries', z.array(z.object({ dueMs: z.number(), firesMs: z.number() })), [
  (dues: number[]) => dues.map((dueMs) => ({ dueMs, firesMs: dueMs })),
]);

export const plannedReminders = (): Planned[] => plan.get() ?? [];

/** What the system was last given, so that a poll which changes nothing sets nothing. */
let lastSet: string | undefined;
let queue = Promise.resolve();

async function replan(afresh: boolean): Promise<void> {
  const nowMs = Date.now();
  const { episodes } = useEpisodes.getState();
  const promised = outlook.cache.getState().data?.deliveries.map(({ at }) => Date.parse(at));
  const before = plannedReminders();
  const planned = planReminders(before, promised ?? before.map(({ dueMs }) => dueMs), episodes, nowMs);
  if (planned.length + before.length > 0) plan.set(planned);

  if (useNotificationPermission.getState().status !== 'granted') return;
  const reminders = planned.filter(({ firesMs }) => firesMs > nowMs).map((each) => reminderFor(each, episodes));
  const toSet = JSON.stringify(reminders);
  if (afresh || toSet !== lastSet) await push.schedule(reminders);
  lastSet = toSet;
}

/** One after another, so that the last plan stands. `afresh` also sets those that have not changed. */
export function setReminders({ afresh = false } = {}): Promise<void> {
  queue = queue.then(() => replan(afresh)).catch(console.warn);
  return queue;
}
