import { type Delivery, deliveriesAfter, type Schedule } from '@daybrief/contract/schedule';
import { after, before, HOUR, laterOf, MINUTE } from '../clock.ts';

/** A run starts this long before its delivery. */
export const LEAD_MS = 30 * MINUTE;
/** A missed delivery is still made while it is less late than this. */
export const LATE_LIMIT_MS = 12 * HOUR;

/** The deadline of work that has none of its own. Every scheduled run that has begun is due sooner, and so goes first. */
export const onDemandDueAt = (now: Date) => after(now, LEAD_MS);

/** The first delivery after `from` whose date has no scheduled episode yet. */
export function firstOpen(schedule: Schedule, from: Date, takenDates: ReadonlySet<string>): Delivery {
  for (const delivery of deliveriesAfter(schedule, from)) {
    if (!takenDates.has(delivery.date)) return delivery;
  }
  throw new Error('A schedule needs at least one day.');
}

/** Where to look for the delivery that a timetable owes: at its next one, unless that is too late by now. */
export const resumeFrom = (nextAt: Date, now: Date) => laterOf(before(nextAt, 1), before(now, LATE_LIMIT_MS));

/** The delivery whose run starts now, if there is one, and the first that is still to come. */
export function advance(schedule: Schedule, from: Date, now: Date, takenDates: ReadonlySet<string>) {
  const first = firstOpen(schedule, from, takenDates);
  if (first.at > after(now, LEAD_MS)) return { due: null, nextAt: first.at };
  return { due: first, nextAt: firstOpen(schedule, first.at, takenDates).at };
}

/** Stories are prepared `hours` before the delivery, and again an hour before for what came in since. */
export function nextPreparation(deliveryAt: Date, hours: number, lastPreparedAt?: Date): Date | null {
  if (hours === 0) return null;
  const times = [hours, 1].map((ahead) => before(deliveryAt, ahead * HOUR));
  return times.find((time) => !lastPreparedAt || time > lastPreparedAt) ?? null;
}
