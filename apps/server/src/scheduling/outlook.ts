import type { Outlook } from '@daybrief/contract';
import { type Delivery, deliveriesAfter, type Schedule, wallClock } from '@daybrief/contract/schedule';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { planEndOf } from '../billing/plan.ts';
import { after } from '../clock.ts';
import type { Context } from '../context.ts';
import { onlyRow } from '../database/rows.ts';
import { firstFreeDay, freeDays } from './free-days.ts';
import { recentlyScheduled } from './scheduler.ts';
import { LEAD_MS } from './timetable.ts';

/** A phone may not be opened for days, and still has to say when each episode is due. */
const DELIVERIES_AHEAD = 14;

interface ChosenSchedule {
  days: number[];
  deliveryTime: string;
  /** The listener's own, unless they are trying another. */
  timezone?: string;
}

/** What will come under a schedule, given the episodes that are made or begun, and a plan that is running out. */
export async function outlookFor({ db, clock }: Context, userId: string, chosen: ChosenSchedule): Promise<Outlook> {
  const now = clock.now();
  const zone = chosen.timezone ?? onlyRow(await db.select().from(users).where(eq(users.id, userId))).timezone;
  const schedule = { zone, time: chosen.deliveryTime, days: chosen.days };
  const made = await recentlyScheduled(db, [userId], now);
  const isOpen = ({ date }: Delivery) => !made.some((episode) => episode.date === date);

  const begun = made.filter(({ at, status }) => at > now && status !== 'failed');
  const open = withinPlan(schedule, now, await planEndOf(db, userId))
    .filter(isOpen)
    .take(DELIVERIES_AHEAD);
  const [named] = deliveriesAfter(schedule, now);
  const isSkipped = named && !isOpen(named) && !begun.some(({ at }) => at.getTime() === named.at.getTime());

  const describe = ({ at }: Delivery) => ({ at: at.toISOString(), ...wallClock(zone, at) });
  return {
    timezone: zone,
    utcOffsetMin: wallClock(zone, now).utcOffsetMin,
    deliveries: [...begun, ...open]
      .sort((a, b) => +a.at - +b.at)
      .slice(0, DELIVERIES_AHEAD)
      .map(describe),
    skipped: isSkipped ? describe(named) : null,
  };
}

function* withinPlan(schedule: Schedule, now: Date, planEnd: Date | null): Generator<Delivery> {
  if (schedule.days.length === 0) return;
  const days = planEnd ? freeDays(schedule.days, firstFreeDay(schedule, planEnd)) : schedule.days;
  for (const delivery of deliveriesAfter(schedule, now)) {
    const isPaidFor = planEnd && delivery.at < after(planEnd, LEAD_MS);
    if (isPaidFor || days.includes(new Date(delivery.date).getUTCDay())) yield delivery;
  }
}
