import { millisecondsInMinute } from 'date-fns/constants';
import type { Planned } from '../notifications/plan.ts';

const ROUTINE_MIN = 30;
/** A run starts 30 minutes ahead, and has usually finished halfway. */
const AHEAD_MS = 15 * millisecondsInMinute;
/** The system grants an app few wakes a day, so none is spent on routine this near a delivery. */
const SAVING_UP_MIN = 6 * 60;

/** Aims at a little before the next delivery, and failing that at the moment it is announced. */
export function minutesUntilWake(planned: Planned[], nowMs: number): number {
  const aims = planned.flatMap(({ dueMs, firesMs }) => [dueMs - AHEAD_MS, firesMs]).filter((atMs) => atMs > nowMs);
  const minutes = Math.ceil((Math.min(...aims) - nowMs) / millisecondsInMinute);
  return minutes <= SAVING_UP_MIN ? minutes : ROUTINE_MIN;
}
