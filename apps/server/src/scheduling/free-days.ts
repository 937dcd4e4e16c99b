import { PLAN_LIMITS } from '@daybrief/contract';
import type { Schedule } from '@daybrief/contract/schedule';
import { after } from '../clock.ts';
import { firstOpen, LEAD_MS } from './timetable.ts';

/** The weekday of the first delivery whose run starts once the plan has ended. */
export const firstFreeDay = (schedule: Schedule, endsAt: Date): number =>
  new Date(firstOpen(schedule, after(endsAt, LEAD_MS - 1), new Set()).date).getUTCDay();

/** Keeps days that are spread over the week, starting with `first`. */
export function freeDays(days: readonly number[], first: number): number[] {
  const inTurn = days.toSorted((a, b) => ((a - first + 7) % 7) - ((b - first + 7) % 7));
  const keptPlaces = Array.from({ length: PLAN_LIMITS.free.maxDays }, (_, n) =>
    Math.floor((n * inTurn.length) / PLAN_LIMITS.free.maxDays),
  );
  return inTurn.filter((_, place) => keptPlaces.includes(place)).sort();
}
