import { Temporal } from 'temporal-polyfill';

export interface Schedule {
  /** An IANA time zone. */
  zone: string;
  /** HH:mm on the listener's own clock. */
  time: string;
  /** 0 is Sunday. */
  days: readonly number[];
}

export interface Delivery {
  at: Date;
  /** The chosen day that it is for, as YYYY-MM-DD. */
  date: string;
}

/**
 * Every delivery later than `from`, in order. A time that a clock change skips moves forward
 * by the gap, and a time that occurs twice means the first.
 */
export function* deliveriesAfter({ zone, time, days }: Schedule, from: Date): Generator<Delivery> {
  if (!days.some((day) => Number.isInteger(day) && day >= 0 && day <= 6)) return;
  const plainTime = Temporal.PlainTime.from(time);
  let latest = from.getTime();
  // A gap can move a late evening's delivery past midnight, so yesterday's may be still to come.
  for (let day = dayIn(zone, from).subtract({ days: 1 }); ; day = day.add({ days: 1 })) {
    if (!days.includes(day.dayOfWeek % 7)) continue;
    const at = day.toZonedDateTime({ timeZone: zone, plainTime }).epochMilliseconds;
    if (at <= latest) continue;
    latest = at;
    yield { at: new Date(at), date: day.toString() };
  }
}

export function nextDeliveries(schedule: Schedule, from: Date, count: number): Date[] {
  const instants: Date[] = [];
  for (const { at } of deliveriesAfter(schedule, from)) {
    if (instants.length >= count) break;
    instants.push(at);
  }
  return instants;
}

/** The date in `zone` at an instant, as YYYY-MM-DD. */
export function localDate(zone: string, at: Date): string {
  return dayIn(zone, at).toString();
}

/** What a clock in `zone` says at an instant. */
export function wallClock(zone: string, at: Date): { localDate: string; localTime: string; utcOffsetMin: number } {
  const there = timeIn(zone, at);
  return {
    localDate: there.toPlainDate().toString(),
    localTime: there.toPlainTime().toString({ smallestUnit: 'minute' }),
    utcOffsetMin: there.offsetNanoseconds / 60e9,
  };
}

/** The Monday and the Sunday of the week that holds `date`. */
export function weekOf(date: string): { first: string; last: string } {
  const day = Temporal.PlainDate.from(date);
  const monday = day.subtract({ days: day.dayOfWeek - 1 });
  return { first: monday.toString(), last: monday.add({ days: 6 }).toString() };
}

const timeIn = (zone: string, at: Date) =>
  Temporal.Instant.fromEpochMilliseconds(at.getTime()).toZonedDateTimeISO(zone);

const dayIn = (zone: string, at: Date) => timeIn(zone, at).toPlainDate();
