import type { Schedule } from '@daybrief/contract/schedule';

// The delivery rules stated a second time, over a whole history at once, with nothing from the code under test.

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

export interface Edit {
  at: number;
  schedule: Schedule;
}

export interface Outage {
  from: number;
  to: number;
}

export interface Expected {
  date: string;
  at: number;
  startsAt: number;
}

const formats = new Map<string, Intl.DateTimeFormat>();

function offsetAt(zone: string, time: number): number {
  const format =
    formats.get(zone) ?? new Intl.DateTimeFormat('sv', { timeZone: zone, dateStyle: 'short', timeStyle: 'medium' });
  formats.set(zone, format);
  return Date.parse(`${format.format(time).replace(' ', 'T')}Z`) - time;
}

/** The first moment at which a zone's clocks show `wall`. If they never do, the offset from before the gap holds. */
function instantOf(zone: string, wall: number): number {
  const byOldOffset = wall - offsetAt(zone, wall - DAY);
  const byNewOffset = wall - offsetAt(zone, wall + DAY);
  const real = [byOldOffset, byNewOffset].filter((time) => time + offsetAt(zone, time) === wall);
  return real.length > 0 ? Math.min(...real) : byOldOffset;
}

/** One listener's scheduled episodes up to `end`. An edit comes before the scheduler's turn of the same minute. */
export function expectedDeliveries(edits: Edit[], outages: Outage[], end: number): Expected[] {
  const byDate = new Map<string, Expected>();
  for (const [index, { at: since, schedule }] of edits.entries()) {
    const until = edits[index + 1]?.at ?? end;
    for (let day = Math.floor(since / DAY) * DAY - DAY; day < until + 2 * DAY; day += DAY) {
      const date = new Date(day).toISOString().slice(0, 10);
      if (!schedule.days.includes(new Date(day).getUTCDay()) || byDate.has(date)) continue;
      const at = instantOf(schedule.zone, Date.parse(`${date}T${schedule.time}Z`));
      const wanted = Math.max(at - 30 * MINUTE, since);
      const startsAt = outages.find(({ from, to }) => from <= wanted && wanted < to)?.to ?? wanted;
      const isOwedAtEdit = startsAt === until && at <= until;
      if (at > since && (startsAt < until || isOwedAtEdit) && startsAt - at < 720 * MINUTE) {
        byDate.set(date, { date, at, startsAt });
      }
    }
  }
  return [...byDate.values()];
}
